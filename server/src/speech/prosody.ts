import { ANALYSIS_SAMPLE_RATE } from './pcm';
import { estimatePitch } from './pitch';
import { calculateMedian } from './statistics';
import { getFrameLength } from './voice-activity';

export interface ProsodyFrame {
  /** In decibels. */
  energy: number;
  /** In decibels, after pre-emphasis, which favors the higher frequencies of vocal effort. */
  emphasizedEnergy: number;
  /** Semitones from the median of the utterance; null if unvoiced. */
  pitch: number | null;
}

const FRAME_STEP = getFrameLength(ANALYSIS_SAMPLE_RATE);
const WINDOW_LENGTH = 400;
const PRE_EMPHASIS = 0.97;
const MIN_POWER = 1e-10;
const MAX_VOICED_DECIBELS_BELOW_PEAK = 30;
/** A larger distance from the median is an octave error. */
const MAX_SEMITONES_FROM_MEDIAN = 9;
const SEMITONES_PER_OCTAVE = 12;

/** Measures 16 kHz `samples` every 10 ms, in 25 ms windows. */
export function measureProsody(samples: Float32Array): ProsodyFrame[] {
  const emphasizedSamples = samples.map(
    (sample, index) => sample - PRE_EMPHASIS * (samples[index - 1] ?? 0),
  );
  const frames = Array.from({ length: Math.floor(samples.length / FRAME_STEP) }, (_, index) => ({
    energy: measureEnergy(samples, index * FRAME_STEP),
    emphasizedEnergy: measureEnergy(emphasizedSamples, index * FRAME_STEP),
  }));

  const minVoicedEnergy =
    Math.max(...frames.map(({ energy }) => energy)) - MAX_VOICED_DECIBELS_BELOW_PEAK;
  const frequencies = frames.map(({ energy }, index) =>
    energy < minVoicedEnergy ? null : estimatePitch(samples, index * FRAME_STEP),
  );
  const medianFrequency = calculateMedian(frequencies.filter((frequency) => frequency !== null));
  return frames.map((frame, index) => ({
    ...frame,
    pitch: convertToSemitones(frequencies[index] ?? null, medianFrequency),
  }));
}

function measureEnergy(samples: Float32Array, offset: number): number {
  const window = samples.subarray(offset, offset + WINDOW_LENGTH);
  const power = window.reduce((total, sample) => total + sample * sample, 0) / window.length;
  return 10 * Math.log10(power + MIN_POWER);
}

function convertToSemitones(frequency: number | null, medianFrequency: number): number | null {
  if (frequency === null) {
    return null;
  }
  const semitones = SEMITONES_PER_OCTAVE * Math.log2(frequency / medianFrequency);
  return Math.abs(semitones) > MAX_SEMITONES_FROM_MEDIAN ? null : semitones;
}
