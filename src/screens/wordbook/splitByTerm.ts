import { findWords, getTermKey, type WordSpan } from '@offcuff/domain';

/** Room for the object of a split phrasal verb: `push the date back`. */
const MAX_GAP_WORD_COUNT = 3;
const REGULAR_ENDING = /^.?(?:s|es|ed|ing)$/;

export interface SentencePart {
  text: string;
  isTerm: boolean;
}

/** Splits `sentence` around the first use of `term`, which may be split or regularly inflected. */
export function splitByTerm(sentence: string, term: string): SentencePart[] {
  const words = findWords(sentence);
  const termKeys = findWords(term).map(({ text }) => getTermKey(text));
  const matchedWords = findTermWords(words, termKeys, words.length) ?? [];

  const parts = matchedWords.flatMap((word, index) => [
    { text: sentence.slice(matchedWords[index - 1]?.end ?? 0, word.start), isTerm: false },
    { text: word.text, isTerm: true },
  ]);
  return [...parts, { text: sentence.slice(matchedWords.at(-1)?.end ?? 0), isTerm: false }];
}

/** Returns one word per key, in order, with at most `maxSkipCount` words before the first. */
function findTermWords(
  words: WordSpan[],
  [termKey, ...laterKeys]: string[],
  maxSkipCount: number,
): WordSpan[] | null {
  if (termKey === undefined) {
    return [];
  }
  const index = words.slice(0, maxSkipCount + 1).findIndex(({ text }) => isFormOf(text, termKey));
  const word = words[index];
  const laterWords = word && findTermWords(words.slice(index + 1), laterKeys, MAX_GAP_WORD_COUNT);
  return word && laterWords ? [word, ...laterWords] : null;
}

function isFormOf(word: string, termKey: string): boolean {
  const wordKey = getTermKey(word);
  const stem = termKey.replace(/[ey]$/, '');
  return (
    wordKey === termKey ||
    (stem.length > 1 && wordKey.startsWith(stem) && REGULAR_ENDING.test(wordKey.slice(stem.length)))
  );
}
