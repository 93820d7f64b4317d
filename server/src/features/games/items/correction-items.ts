import { findWords, type TextSpan, type WordSpan } from '@offcuff/domain';

import type { Phrase } from '../../../language/checker/checker-item';
import { normalizeAnswer } from '../../../language/grading/normalize-answer';
import type { Tone } from '../../../language/grading/rewrite-task';
import { widenCorrection } from '../../../language/text/widen-correction';
import type { GameItem } from './game-item';

/** Without its neighbors, a fault such as `about` would also match `talk about`. */
const FAULT_CONTEXT_WORD_COUNT = 1;
/** A missing word depends on an earlier one: `provide us the` is wrong, but `give us the` is not. */
const GAP_CONTEXT_WORD_COUNT = 2;
const MIN_KEPT_WORD_SHARE = 0.4;
const TARGET_TONES: Partial<Record<string, Tone>> = { tooCasual: 'formal', tooFormal: 'casual' };

interface Correction extends Pick<GameItem, 'source' | 'origin' | 'situation'> {
  patternId: string;
  faultySentence: string;
  /** The sentence with this one fault corrected. */
  correctedSentence: string;
  /** The sentence with all of its known faults corrected. */
  exampleSentence: string;
  explanation: string;
  phrase: Phrase | null;
}

/**
 * Returns a `fixSentence` item, and also a `toneShift` item for a fault of formality. Returns none
 * if the correction changes only what grading ignores, such as a capital letter or a comma, or if
 * it is a new sentence, which no learner could be expected to guess.
 */
export function createCorrectionItems(correction: Correction): GameItem[] {
  const { faultySentence, correctedSentence, phrase, ...details } = correction;
  if (!isPlayable(normalizeAnswer(faultySentence), normalizeAnswer(correctedSentence))) {
    return [];
  }
  const item: GameItem = {
    ...details,
    game: 'fixSentence',
    prompt: faultySentence,
    faults: [findFault(correction)],
    acceptedAnswers: [details.exampleSentence, correctedSentence],
    targetTone: null,
    distractors: [],
    phrase: phrase ?? { term: extractTerm(correction), definition: details.explanation },
  };
  const targetTone = TARGET_TONES[details.patternId];
  return targetTone ? [item, { ...item, game: 'toneShift', targetTone }] : [item];
}

function isPlayable(faultyText: string, correctedText: string): boolean {
  const correctedWords = correctedText.split(' ');
  const keptWords = correctedWords.filter((word) => faultyText.split(' ').includes(word));
  return (
    faultyText !== correctedText && keptWords.length >= correctedWords.length * MIN_KEPT_WORD_SHARE
  );
}

/** Words in the wrong tone are wrong beside any neighbors. */
function findFault({ faultySentence, correctedSentence, patternId }: Correction): string {
  const changedWords = findChangedWords(faultySentence, correctedSentence, 0);
  if (changedWords && TARGET_TONES[patternId]) {
    return changedWords;
  }
  const contextWordCount = changedWords ? FAULT_CONTEXT_WORD_COUNT : GAP_CONTEXT_WORD_COUNT;
  return findChangedWords(faultySentence, correctedSentence, contextWordCount);
}

/** Returns the corrected words as a phrase that makes sense in a wordbook. */
function extractTerm({ faultySentence, correctedSentence, exampleSentence }: Correction): string {
  const span = findChangedSpan(correctedSentence, faultySentence, 0);
  const suggestion = correctedSentence.slice(span.start, span.end);
  const { start, end } = widenCorrection(correctedSentence, { ...span, suggestion });
  const words = correctedSentence.slice(start, end).trim().split(' ');
  // The added words may hold another of the sentence's faults, which `exampleSentence` lacks.
  while (words.length > 1 && !exampleSentence.includes(words.join(' '))) {
    words.pop();
  }
  return words.join(' ');
}

function findChangedWords(
  sentence: string,
  otherSentence: string,
  contextWordCount: number,
): string {
  const { start, end } = findChangedSpan(sentence, otherSentence, contextWordCount);
  return sentence.slice(start, end);
}

/**
 * Returns the words of `sentence` that differ from `otherSentence`, with context on each side. If
 * there are none, the span is empty and lies where `otherSentence` has more words.
 */
function findChangedSpan(
  sentence: string,
  otherSentence: string,
  contextWordCount: number,
): TextSpan {
  const words = findWords(sentence);
  const otherWords = findWords(otherSentence);
  const prefixLength = countSharedWords(words, otherWords);
  const suffixLength = countSharedWords(
    words.slice(prefixLength).reverse(),
    otherWords.slice(prefixLength).reverse(),
  );
  const changedWords = words.slice(
    Math.max(0, prefixLength - contextWordCount),
    words.length - suffixLength + contextWordCount,
  );
  const gapOffset = words[prefixLength - 1]?.end ?? 0;
  return {
    start: changedWords[0]?.start ?? gapOffset,
    end: changedWords.at(-1)?.end ?? gapOffset,
  };
}

function countSharedWords(words: WordSpan[], otherWords: WordSpan[]): number {
  const index = words.findIndex(({ text }, wordIndex) => text !== otherWords[wordIndex]?.text);
  return index < 0 ? words.length : index;
}
