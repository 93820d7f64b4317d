import { findTermWords } from './findTermWords';

interface SentencePart {
  text: string;
  isTerm: boolean;
}

/** Splits `sentence` around the first use of `term`, which may be split or inflected. */
export function splitByTerm(sentence: string, term: string): SentencePart[] {
  const termWords = findTermWords(sentence, term);
  const parts = termWords.flatMap((word, index) => [
    { text: sentence.slice(termWords[index - 1]?.end ?? 0, word.start), isTerm: false },
    { text: word.text, isTerm: true },
  ]);
  return [...parts, { text: sentence.slice(termWords.at(-1)?.end ?? 0), isTerm: false }];
}
