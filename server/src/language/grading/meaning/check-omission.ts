import type { Comparison } from '../comparison';
import { hasSynonym, type Word } from '../sentence/word';

/** A word that this share of the references express is part of the meaning. */
const MIN_REFERENCE_SHARE = 0.6;

/**
 * Refuses an answer that is a reference with a part cut out. It has no word of its own, so no
 * unknown synonym can stand for what is missing.
 */
export function checkOmission({ answer, acceptedAnswers, references }: Comparison): string | null {
  const isRequired = (word: Word): boolean =>
    word.isContent &&
    word.partOfSpeech !== 'ADV' &&
    references.filter(({ words }) => hasSynonym(words, word)).length >=
      references.length * MIN_REFERENCE_SHARE;

  const omittedWord = acceptedAnswers
    .filter(({ words }) =>
      answer.words.every(({ normal }) => words.some((word) => word.normal === normal)),
    )
    .flatMap(({ words }) => words)
    .find((word) => !hasSynonym(answer.words, word) && isRequired(word));
  return omittedWord ? `The part about “${omittedWord.text}” seems to be missing.` : null;
}
