import { countWords } from '@offcuff/domain';

import { findTermWord } from './sentence-context';

const MAX_DEFINITION_LENGTH = 110;
const MIN_EXAMPLE_WORD_COUNT = 3;

/** Splits a WordNet gloss into a short definition and an example that uses `term`, or ''. */
export function parseGloss(gloss: string, term: string): { definition: string; example: string } {
  const [definition = ''] = gloss.split(/[;:,]\s*(?:e\.g\.,? )?"/);
  const example = Array.from(gloss.matchAll(/"([^"]+)"/g), ([, quotation = '']) => quotation).find(
    (quotation) =>
      countWords(quotation) >= MIN_EXAMPLE_WORD_COUNT &&
      findTermWord(quotation, term) !== undefined,
  );
  return {
    definition: formatQuotes(shortenDefinition(definition)),
    example: formatQuotes(example ?? ''),
  };
}

/** Keeps the first clause, and the following ones while they fit. */
function shortenDefinition(definition: string): string {
  const clauses = definition
    .split(/;(?![^(]*\))/)
    .map((clause) => clause.trim())
    .filter((clause) => clause !== '');
  while (clauses.length > 1 && clauses.join('; ').length > MAX_DEFINITION_LENGTH) {
    clauses.pop();
  }
  return clauses.join('; ');
}

function formatQuotes(text: string): string {
  return text.replaceAll('`', '‘').replaceAll("'", '’').replaceAll('--', ' – ');
}
