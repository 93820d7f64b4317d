import { findWords, type Level } from '@offcuff/domain';

import { splitSentences } from '../text/split-sentences';
import { isRareWord } from '../text/word-frequency';

// A linear model fitted to the three levels of OneStopEnglish (Vajjala and Lučić, 2018).
const INTERCEPT = -1.8821;
const RARE_WORD_RATIO_WEIGHT = 5.8731;
const SENTENCE_LENGTH_WEIGHT = 0.0817;
const MAX_B1_SCORE = 0.75;
const MAX_B2_SCORE = 1.267;

const WINDOW_WORD_COUNT = 200;
const WINDOW_STEP = 50;

/** Estimates the CEFR level of `text` from its rare words and its sentence length. */
export function estimateDifficulty(text: string): Level {
  const words = findWords(text).map((word) => word.text);
  const wordsPerSentence = words.length / Math.max(1, splitSentences(text).length);
  const score =
    INTERCEPT +
    RARE_WORD_RATIO_WEIGHT * getRareWordRatio(words) +
    SENTENCE_LENGTH_WEIGHT * wordsPerSentence;

  if (score <= MAX_B1_SCORE) {
    return 'B1';
  }
  return score <= MAX_B2_SCORE ? 'B2' : 'C1';
}

/** Pools fixed windows, because the share of rare distinct words grows with text length. */
function getRareWordRatio(words: string[]): number {
  // Capitalized words are left out: a name is rare without being hard.
  const lowercaseWords = words.filter((word) => /^[a-z]+$/.test(word));
  const lastWindowStart = Math.max(0, lowercaseWords.length - WINDOW_WORD_COUNT);
  let distinctWordCount = 0;
  let rareWordCount = 0;
  for (let start = 0; start <= lastWindowStart; start += WINDOW_STEP) {
    const distinctWords = [...new Set(lowercaseWords.slice(start, start + WINDOW_WORD_COUNT))];
    distinctWordCount += distinctWords.length;
    rareWordCount += distinctWords.filter(isRareWord).length;
  }
  return rareWordCount / Math.max(1, distinctWordCount);
}
