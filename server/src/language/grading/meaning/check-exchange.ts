import type { Comparison } from '../comparison';
import type { ParsedSentence } from '../sentence/parse-sentence';
import { isSameWord, listKeyWords } from '../sentence/word';

/** Refuses a copy of an accepted answer in which two words trade places: `export A as B`. */
export function checkExchange({ answer, acceptedAnswers }: Comparison): string | null {
  const [exchange] = acceptedAnswers.flatMap((other) => describeExchange(answer, other) ?? []);
  return exchange ? `${exchange} seem to have changed places.` : null;
}

function describeExchange(answer: ParsedSentence, reference: ParsedSentence): string | null {
  const [words, referenceWords] = [listKeyWords(answer.words), listKeyWords(reference.words)];
  const [first, second, ...otherChanges] = words.flatMap((word, index) => {
    const original = referenceWords[index];
    return original && !isSameWord(word, original) ? { word, original, index } : [];
  });
  if (!first || !second || otherChanges.length > 0 || words.length !== referenceWords.length) {
    return null;
  }
  // Neighbors, and the two sides of `and` or `or`, can come in either order.
  const isOrdered = words
    .slice(first.index + 1, second.index)
    .some(({ partOfSpeech }) => partOfSpeech !== 'CCONJ');
  const isExchanged =
    isSameWord(first.word, second.original) && isSameWord(second.word, first.original);
  return isOrdered && isExchanged ? `“${first.word.text}” and “${second.word.text}”` : null;
}
