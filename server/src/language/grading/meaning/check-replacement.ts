import type { Comparison } from '../comparison';
import type { ParsedSentence } from '../sentence/parse-sentence';
import {
  hasGrammaticalNegation,
  hasSameWord,
  hasSynonym,
  listKeyWords,
  type Word,
} from '../sentence/word';

/** A verb and its particle count as one word. */
const MAX_REPLACED_WORD_COUNT = 2;

interface Replacement {
  removed: Word;
  added: Word;
}

/** Refuses a copy of an accepted answer in which one word gives way to an unrelated one. */
export function checkReplacement({
  answer,
  acceptedAnswers,
  references,
}: Comparison): string | null {
  // With a negation on one side only, an opposite keeps the meaning: `not easy`, `hard`.
  const isNegative = hasGrammaticalNegation(answer.words);
  const replacements = acceptedAnswers
    .filter(({ words }) => hasGrammaticalNegation(words) === isNegative)
    .flatMap((other) => findReplacement(answer, other) ?? []);
  const removedWords = replacements.map(({ removed }) => removed);
  const referenceWords = references.flatMap(({ words }) => words);
  const unexplained = replacements.find(
    ({ added }) => !hasSameWord(referenceWords, added) && !hasSynonym(removedWords, added),
  );
  return unexplained
    ? `We’re not sure that “${unexplained.added.text}” means the same as “${unexplained.removed.text}” here.`
    : null;
}

function findReplacement(answer: ParsedSentence, reference: ParsedSentence): Replacement | null {
  const [answerWords, referenceWords] = [listKeyWords(answer.words), listKeyWords(reference.words)];
  const [added, removed] = [
    findOnlyChange(answerWords, referenceWords),
    findOnlyChange(referenceWords, answerWords),
  ];
  return added &&
    removed &&
    (added.isContent || removed.isContent) &&
    removed.partOfSpeech !== 'ADV'
    ? { added, removed }
    : null;
}

/** Returns the one word that is left of `words` without the start and end that `otherWords` share. */
function findOnlyChange(words: Word[], otherWords: Word[]): Word | undefined {
  const startIndex = words.findIndex((word, index) => word.lemma !== otherWords[index]?.lemma);
  const endIndex = words.findLastIndex(
    (word, index) => word.lemma !== otherWords.at(index - words.length)?.lemma,
  );
  const changedWords = startIndex < 0 ? [] : words.slice(startIndex, endIndex + 1);
  const [word, ...otherChanges] = changedWords.filter(
    ({ isContent, partOfSpeech }) => isContent || partOfSpeech === 'VERB',
  );
  return changedWords.length <= MAX_REPLACED_WORD_COUNT && otherChanges.length === 0
    ? word
    : undefined;
}
