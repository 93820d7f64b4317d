import { countWords } from '@offcuff/domain';

import type { Aligner } from './aligner';
import { analyzeStress, type StressHint } from './analyze-stress';
import { calculateWpm, measureSpeechTiming } from './pace';
import { ANALYSIS_SAMPLE_RATE, resampleAudio } from './pcm';
import { findSpokenWords } from './spoken-words';
import type { StressNote } from './stress-tips';
import type { SpokenSegment } from './turn-transcription';
import {
  findSpeechRanges,
  getEnclosingRange,
  getFrameLength,
  measureFrameLevels,
} from './voice-activity';
import type { MonoAudio } from './wav';

export interface PronunciationReport {
  wpm: number;
  pauseCount: number;
  stressHints: StressHint[];
}

export type PronunciationResult = PronunciationReport | 'noSpeech' | 'textMismatch';

const DRILL_STRESS_MARGIN = 4.4;
/** Stricter, because a transcript can be wrong and nobody asked for the hint. */
const CONVERSATION_STRESS_MARGIN = 5.5;
/** Bounds the CPU time of one turn's hint. */
const MAX_ANALYZED_TURN_SAMPLES = 25 * ANALYSIS_SAMPLE_RATE;
/** The acoustic model estimates the background noise from the audio around the speech. */
const CONTEXT_FRAMES = 20;

/** Analyzes a recording of someone reading `text`. */
export function analyzeReading(
  aligner: Aligner,
  audio: MonoAudio,
  text: string,
): PronunciationResult {
  const samples = resampleAudio(audio.samples, audio.sampleRate, ANALYSIS_SAMPLE_RATE);
  const speechRanges = findSpeechRanges(measureFrameLevels(samples, ANALYSIS_SAMPLE_RATE));
  if (speechRanges.length === 0) {
    return 'noSpeech';
  }

  const { start, end } = getEnclosingRange(speechRanges);
  const frameLength = getFrameLength(ANALYSIS_SAMPLE_RATE);
  const stressHints = analyzeStress(aligner, {
    samples: samples.subarray(
      Math.max(0, start - CONTEXT_FRAMES) * frameLength,
      (end + CONTEXT_FRAMES) * frameLength,
    ),
    words: findSpokenWords(text),
    minMargin: DRILL_STRESS_MARGIN,
  });
  if (stressHints === null) {
    return 'textMismatch';
  }

  const { speakingSeconds, pauseCount } = measureSpeechTiming(speechRanges);
  return { wpm: calculateWpm(countWords(text), speakingSeconds), pauseCount, stressHints };
}

/** Returns the clearest stress error in the opening segments of a conversation turn, if any. */
export function findClearestStressError(
  aligner: Aligner,
  segments: readonly SpokenSegment[],
): StressNote | null {
  const hints: StressHint[] = [];
  let analyzedSampleCount = 0;
  for (const { text, samples } of segments) {
    if (analyzedSampleCount >= MAX_ANALYZED_TURN_SAMPLES) {
      break;
    }
    analyzedSampleCount += samples.length;
    const input = { samples, words: findSpokenWords(text), minMargin: CONVERSATION_STRESS_MARGIN };
    hints.push(...(analyzeStress(aligner, input) ?? []));
  }
  const [clearestHint] = hints.toSorted((first, second) => second.margin - first.margin);
  return clearestHint ? { word: clearestHint.word, display: clearestHint.display } : null;
}
