import type { TextSpan } from '@offcuff/domain';
import { Dialect, type Lint, LocalLinter, SuggestionKind } from 'harper.js';
import { binary } from 'harper.js/binary';

export interface HarperLint extends TextSpan {
  ruleName: string;
  /** Harper's first replacement for the span. */
  suggestion: string | undefined;
}

export type HarperLinter = (text: string) => Promise<HarperLint[]>;

/** Starts Harper with only `ruleNames` on. Throws if Harper has no rule of one of the names. */
export async function createHarperLinter(ruleNames: string[]): Promise<HarperLinter> {
  const linter = new LocalLinter({ binary, dialect: Dialect.American });
  await linter.setup();
  const knownNames = Object.keys(await linter.getDefaultLintConfig());
  const unknownNames = ruleNames.filter((name) => !knownNames.includes(name));
  if (unknownNames.length > 0) throw new Error(`Unknown Harper rules: ${unknownNames.join(', ')}`);
  await linter.setLintConfig(
    Object.fromEntries(knownNames.map((name) => [name, ruleNames.includes(name)])),
  );

  return async (text) => {
    const lintsByRule = await linter.organizedLints(text, { language: 'plaintext', dedup: false });
    return Object.entries(lintsByRule).flatMap(([ruleName, lints]) =>
      lints.map((lint) => ({ ruleName, ...consumeLint(lint, text) })),
    );
  };
}

/**
 * Returns a lookup in Harper's dictionary. It is separate from the rules because Harper searches
 * for corrections to every unknown word, names included, which takes most of its running time.
 */
export async function createHarperDictionary(): Promise<(word: string) => Promise<boolean>> {
  const lintSpelling = await createHarperLinter(['SpellCheck']);
  return async (word) => (await lintSpelling(word)).length === 0;
}

/** Copies `lint` out of WebAssembly memory and frees it. */
function consumeLint(lint: Lint, text: string): Omit<HarperLint, 'ruleName'> {
  const span = lint.span();
  const { start, end } = span;
  const [suggestion] = lint.suggestions().map((edit) => {
    const prefix = edit.kind() === SuggestionKind.InsertAfter ? text.slice(start, end) : '';
    const replacement = prefix + edit.get_replacement_text();
    edit.free();
    return replacement;
  });
  span.free();
  lint.free();
  return { start, end, suggestion };
}
