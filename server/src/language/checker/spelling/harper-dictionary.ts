import { Dialect, LocalLinter } from 'harper.js';
import { binary } from 'harper.js/binary';

/** Returns true if a dictionary has the lowercase `word`. */
export type DictionaryLookup = (word: string) => Promise<boolean>;

/**
 * Starts Harper with only its spelling rule on. A lookup is slow for an unknown word, because
 * Harper then searches for corrections.
 */
export async function createHarperDictionary(): Promise<DictionaryLookup> {
  const linter = new LocalLinter({ binary, dialect: Dialect.American });
  await linter.setup();
  const ruleNames = Object.keys(await linter.getDefaultLintConfig());
  await linter.setLintConfig(
    Object.fromEntries(ruleNames.map((name) => [name, name === 'SpellCheck'])),
  );

  return async (word) => {
    const lints = await linter.lint(word, { language: 'plaintext' });
    for (const lint of lints) {
      lint.free();
    }
    return lints.length === 0;
  };
}
