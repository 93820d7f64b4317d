import type { TextSpan } from '@offcuff/domain';
import { Dialect, type Lint, LocalLinter, SuggestionKind } from 'harper.js';
import { binary } from 'harper.js/binary';

export interface HarperLint extends TextSpan {
  ruleName: string;
  /** Replacements for the span, best first. */
  suggestions: string[];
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

/** Copies `lint` out of WebAssembly memory and frees it. */
function consumeLint(lint: Lint, text: string): Omit<HarperLint, 'ruleName'> {
  const span = lint.span();
  const { start, end } = span;
  const suggestions = lint.suggestions().map((suggestion) => {
    const prefix = suggestion.kind() === SuggestionKind.InsertAfter ? text.slice(start, end) : '';
    const replacement = prefix + suggestion.get_replacement_text();
    suggestion.free();
    return replacement;
  });
  span.free();
  lint.free();
  return { start, end, suggestions };
}
