import type { Token } from '../text/tokenize';
import { listLemmas, type ParsedSentence } from './parse-sentence';

const ARTICLES = new Set(['a', 'an', 'the']);
/** Words that a sentence cannot lose while both of their neighbors stay. */
const REQUIRED_WORDS = new Set([
  ...['a', 'an', 'the', 'to', 'of', 'for', 'with', 'at', 'in'],
  ...['am', 'is', 'are', 'was', 'were', 'be', 'been'],
]);

/**
 * Returns whether `answer` copies an accepted answer around one word but drops that word or
 * changes its form. The checker misses many such slips, because it has no model sentence.
 */
export function hasSlip(answer: ParsedSentence, acceptedAnswers: ParsedSentence[]): boolean {
  const acceptedTexts = acceptedAnswers.map(({ tokens }) => joinWords(tokens));
  const isAttested = (tokens: Token[]): boolean =>
    acceptedTexts.some((text) => text.includes(joinWords(tokens)));
  const answerWindows = [...listWindows(answer.tokens, 2), ...listWindows(answer.tokens, 3)].filter(
    (window) => !isAttested(window),
  );
  return acceptedAnswers
    .flatMap(({ tokens }) => listWindows(tokens, 3))
    .some((expected) => answerWindows.some((actual) => isSlip(actual, expected)));
}

function isSlip(actual: Token[], [before, word, after]: Token[]): boolean {
  const hasSameContext =
    actual.at(0)?.normal === before?.normal && actual.at(-1)?.normal === after?.normal;
  if (!hasSameContext || !word) {
    return false;
  }
  const actualWord = actual.length === 3 ? actual[1] : undefined;
  return actualWord ? isOtherForm(actualWord, word) : REQUIRED_WORDS.has(word.normal);
}

function isOtherForm(token: Token, expectedToken: Token): boolean {
  const expectedLemmas = listLemmas(expectedToken);
  return (
    !ARTICLES.has(token.normal) && listLemmas(token).some((lemma) => expectedLemmas.includes(lemma))
  );
}

function listWindows(tokens: Token[], size: number): Token[][] {
  return tokens.slice(size - 1).map((_, index) => tokens.slice(index, index + size));
}

function joinWords(tokens: Token[]): string {
  return ` ${tokens.map(({ normal }) => normal).join(' ')} `;
}
