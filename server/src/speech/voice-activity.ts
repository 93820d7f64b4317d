import { FULL_SCALE_AMPLITUDE } from './pcm';

/** Frame indexes; `end` is exclusive. */
export interface FrameRange {
  start: number;
  end: number;
}

export const FRAMES_PER_SECOND = 100;

// Levels are whole decibels relative to full scale.
const MIN_LEVEL = -100;
// Low, because iOS records with no automatic gain.
const MIN_SPEECH_LEVEL = -65;
const MIN_LEVEL_ABOVE_NOISE = 10;
const MAX_LEVEL_BELOW_PEAK = 30;
const MIN_SPEECH_LEVEL_SPREAD = 6;
const NOISE_QUANTILE = 0.1;
// Not the maximum, so that one knock on the microphone does not mask quiet speech.
const PEAK_QUANTILE = 0.99;
const LOUD_QUANTILE = 0.9;
const MIN_RUN_FRAMES = 5;
const MIN_TOTAL_SPEECH_FRAMES = 12;

export function getFrameLength(sampleRate: number): number {
  return Math.round(sampleRate / FRAMES_PER_SECOND);
}

/** Returns the level of each complete 10 ms frame. */
export function measureFrameLevels(samples: Int16Array, sampleRate: number): number[] {
  const frameLength = getFrameLength(sampleRate);
  return Array.from({ length: Math.floor(samples.length / frameLength) }, (_, frameIndex) =>
    measureLevel(samples.subarray(frameIndex * frameLength, (frameIndex + 1) * frameLength)),
  );
}

/** Returns the runs of speech in order. Silence, steady noise and a lone click have none. */
export function findSpeechRanges(frameLevels: readonly number[]): FrameRange[] {
  const histogram = buildHistogram(frameLevels);
  const threshold = Math.max(
    getLevelQuantile(histogram, NOISE_QUANTILE) + MIN_LEVEL_ABOVE_NOISE,
    getLevelQuantile(histogram, PEAK_QUANTILE) - MAX_LEVEL_BELOW_PEAK,
    MIN_SPEECH_LEVEL,
  );
  const ranges = findRunsAbove(frameLevels, threshold);
  if (countFrames(ranges) < MIN_TOTAL_SPEECH_FRAMES) {
    return [];
  }

  const { start, end } = getEnclosingRange(ranges);
  return isSteady(frameLevels.slice(start, end)) ? [] : ranges;
}

/** Returns the range from the first to the last frame of `ranges`; empty if there are none. */
export function getEnclosingRange(ranges: readonly FrameRange[]): FrameRange {
  return { start: ranges[0]?.start ?? 0, end: ranges.at(-1)?.end ?? 0 };
}

export function countFrames(ranges: readonly FrameRange[]): number {
  return ranges.reduce((total, { start, end }) => total + end - start, 0);
}

/** Uses the variance, so that a microphone's DC offset does not count as sound. */
function measureLevel(frame: Int16Array): number {
  let sum = 0;
  let sumOfSquares = 0;
  for (let index = 0; index < frame.length; index += 1) {
    const sample = frame[index] ?? 0;
    sum += sample;
    sumOfSquares += sample * sample;
  }
  const variance = Math.max(0, sumOfSquares / frame.length - (sum / frame.length) ** 2);
  return Math.max(MIN_LEVEL, Math.round(10 * Math.log10(variance / FULL_SCALE_AMPLITUDE ** 2)));
}

function findRunsAbove(frameLevels: readonly number[], threshold: number): FrameRange[] {
  const runs: FrameRange[] = [];
  let start = 0;
  for (let index = 0; index <= frameLevels.length; index += 1) {
    if ((frameLevels[index] ?? MIN_LEVEL) > threshold) {
      continue;
    }
    if (index - start >= MIN_RUN_FRAMES) {
      runs.push({ start, end: index });
    }
    start = index + 1;
  }
  return runs;
}

/** Detects noise that follows digital silence, which the noise floor alone takes for speech. */
function isSteady(frameLevels: readonly number[]): boolean {
  const histogram = buildHistogram(frameLevels);
  const spread =
    getLevelQuantile(histogram, LOUD_QUANTILE) - getLevelQuantile(histogram, NOISE_QUANTILE);
  return spread < MIN_SPEECH_LEVEL_SPREAD;
}

/** Counts frames per level. Unlike sorting, this is cheap enough to repeat for every audio chunk. */
function buildHistogram(frameLevels: readonly number[]): Uint32Array {
  const histogram = new Uint32Array(1 - MIN_LEVEL);
  for (const level of frameLevels) {
    histogram[level - MIN_LEVEL] = (histogram[level - MIN_LEVEL] ?? 0) + 1;
  }
  return histogram;
}

function getLevelQuantile(histogram: Uint32Array, quantile: number): number {
  let remainingCount = quantile * histogram.reduce((total, count) => total + count, 0);
  return MIN_LEVEL + histogram.findIndex((count) => (remainingCount -= count) <= 0);
}
