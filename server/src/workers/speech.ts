import { Aligner } from '../speech/aligner';
import {
  analyzeReading,
  findClearestStressError,
  type PronunciationResult,
} from '../speech/analyze-pronunciation';
import type { StressNote } from '../speech/stress-tips';
import type { SpokenSegment } from '../speech/turn-transcription';
import type { MonoAudio } from '../speech/wav';

const aligner = await Aligner.create();

export function analyzePronunciation(input: {
  audio: MonoAudio;
  text: string;
}): PronunciationResult {
  return analyzeReading(aligner, input.audio, input.text);
}

export function findTurnStressHint(segments: SpokenSegment[]): StressNote | null {
  return findClearestStressError(aligner, segments);
}
