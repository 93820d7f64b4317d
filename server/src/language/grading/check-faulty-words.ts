import type { Comparison } from './comparison';
import { containsWords } from './normalize-answer';
import { hasSameWord, type Word } from './sentence/word';

/** Refuses an answer that rewords around the fault, but keeps the words that make it one. */
export function checkFaultyWords(comparison: Comparison): string | null {
  const keptWord = comparison.task.targetTone
    ? findWordInWrongTone(comparison)
    : findKeptFaultyWord(comparison);
  return keptWord ? `“${keptWord.text}” still seems to need changing.` : null;
}

/** Finds another form of a one-word fault: `resignation` for `resign`. */
function findWordInWrongTone(comparison: Comparison): Word | undefined {
  const faultyWords = listFaultyWords(comparison).filter(({ normal }) =>
    comparison.task.faults.some((fault) => fault.toLowerCase() === normal),
  );
  return comparison.answer.words.find((word) => word.isContent && hasSameWord(faultyWords, word));
}

/** A faulty word can be right elsewhere, so it counts only before the same word as in the prompt. */
function findKeptFaultyWord(comparison: Comparison): Word | undefined {
  const { answer, prompt } = comparison;
  const faultyWords = listFaultyWords(comparison);
  const isKept = (faultyWord: Word): boolean =>
    answer.words.some(
      (word) =>
        word.lemma === faultyWord.lemma &&
        getNextLemma(word, answer.words) === getNextLemma(faultyWord, prompt.words),
    );
  // A noun or a preposition often survives a valid fix: `talk about` for `discuss about`.
  const canBeFault = (word: Word): boolean =>
    prompt.clauses.some(({ verb }) => verb === word) ||
    (word.isContent && word.partOfSpeech === 'ADV');
  return faultyWords.filter(canBeFault).find(isKept);
}

/** Returns the words of the faults that no accepted answer has. */
function listFaultyWords({ task, prompt, acceptedAnswers }: Comparison): Word[] {
  return prompt.words
    .filter((word) => task.faults.some((fault) => containsWords(fault, word.text)))
    .filter((word) => !acceptedAnswers.some(({ words }) => hasSameWord(words, word)));
}

function getNextLemma(word: Word, words: Word[]): string | undefined {
  return words[words.indexOf(word) + 1]?.lemma;
}
