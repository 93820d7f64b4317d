import type { AlignedWord, Aligner } from './aligner';
import { convertToFloatSamples } from './pcm';
import { getStressedSyllableIndex } from './pronunciations';
import { measureProsody } from './prosody';
import type { SpokenWord } from './spoken-words';
import { calculateMean } from './statistics';
import { measureStressMargin } from './stress';
import type { StressNote } from './stress-tips';
import { formatStress } from './syllables';

export interface StressHint extends StressNote {
  /** Index among the words of the text, as `findWords` counts them. */
  wordIndex: number;
  margin: number;
}

interface StressAnalysisInput {
  /** 16 kHz mono PCM. */
  samples: Int16Array;
  words: readonly SpokenWord[];
  minMargin: number;
}

/** Nearly all learners who read the given text score higher; most who say another, lower. */
const MIN_MATCH_SCORE = -0.0047;

/** Returns the words that were probably stressed wrongly, or null if the audio is another text. */
export function analyzeStress(
  aligner: Aligner,
  { samples, words, minMargin }: StressAnalysisInput,
): StressHint[] | null {
  const floatSamples = convertToFloatSamples(samples);
  const alignedWords = aligner.alignWords(
    floatSamples,
    words.map(({ text }) => text),
  );
  if (!alignedWords || calculateMatchScore(alignedWords) < MIN_MATCH_SCORE) return null;

  const frames = measureProsody(floatSamples);
  return words.flatMap(({ text: word, wordIndex }, index): StressHint[] => {
    const alignedWord = alignedWords[index];
    const stressedIndex = getStressedSyllableIndex(word);
    if (!alignedWord || stressedIndex === null) return [];

    const margin = measureStressMargin(alignedWord, stressedIndex, frames);
    const display = margin > minMargin ? formatStress(word) : null;
    return display === null ? [] : [{ word, wordIndex, display, margin }];
  });
}

/** Averages the score per frame with that per phone, where a skipped phone weighs more. */
function calculateMatchScore(alignedWords: readonly AlignedWord[]): number {
  const phones = alignedWords.flatMap((word) => word.phones);
  const meanScore = calculateMean(phones.map(({ score }) => score));
  const meanFrameCount = calculateMean(phones.map(({ start, end }) => end - start));
  const scoresPerFrame = phones.map(({ score, start, end }) => score / (end - start));
  return calculateMean([meanScore / meanFrameCount, calculateMean(scoresPerFrame)]);
}
