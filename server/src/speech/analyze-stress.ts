import type { AlignedPhone, AlignedWord, Aligner } from './aligner';
import { ANALYSIS_SAMPLE_RATE, convertToFloatSamples } from './pcm';
import { getStressedSyllableIndex } from './pronunciations';
import { measureProsody } from './prosody';
import type { SpokenWord } from './spoken-words';
import { calculateMean, calculateMedian } from './statistics';
import { measureStressMargin } from './stress';
import type { StressNote } from './stress-tips';
import { formatStress } from './syllables';
import { countFrames, findSpeechRanges, measureFrameLevels } from './voice-activity';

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
const MIN_MATCH_SCORE = -0.00445;
/** The aligner takes extra speech for silence, so a short text fits somewhere in any long recording. */
const MIN_ALIGNED_SPEECH_SHARE = 0.35;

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
  if (!alignedWords || !matchesAudio(alignedWords, samples)) {
    return null;
  }

  const frames = measureProsody(floatSamples);
  return words.flatMap(({ text: word, wordIndex }, index): StressHint[] => {
    const alignedWord = alignedWords[index];
    const stressedIndex = getStressedSyllableIndex(word);
    if (!alignedWord || stressedIndex === null) {
      return [];
    }

    const margin = measureStressMargin(alignedWord, stressedIndex, frames);
    const display = margin > minMargin ? formatStress(word) : null;
    return display === null ? [] : [{ word, wordIndex, display, margin }];
  });
}

function matchesAudio(alignedWords: readonly AlignedWord[], samples: Int16Array): boolean {
  const phones = alignedWords.flatMap((word) => word.phones);
  const speechRanges = findSpeechRanges(measureFrameLevels(samples, ANALYSIS_SAMPLE_RATE));
  return (
    countFrames(phones) >= MIN_ALIGNED_SPEECH_SHARE * countFrames(speechRanges) &&
    calculateMatchScore(phones) >= MIN_MATCH_SCORE
  );
}

/**
 * Averages three acoustic scores per frame: the overall one; the mean over phones, where a skipped
 * phone weighs more; and their median. An accent lowers some phones, and another text most of them.
 */
function calculateMatchScore(phones: readonly AlignedPhone[]): number {
  const meanScore = calculateMean(phones.map(({ score }) => score));
  const meanFrameCount = countFrames(phones) / phones.length;
  const scoresPerFrame = phones.map(({ score, start, end }) => score / (end - start));
  return calculateMean([
    meanScore / meanFrameCount,
    calculateMean(scoresPerFrame),
    calculateMedian(scoresPerFrame),
  ]);
}
