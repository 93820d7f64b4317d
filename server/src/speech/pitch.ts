import { ANALYSIS_SAMPLE_RATE } from './pcm';

const MIN_LAG = Math.floor(ANALYSIS_SAMPLE_RATE / 450);
const MAX_LAG = Math.ceil(ANALYSIS_SAMPLE_RATE / 65);
const WINDOW_LENGTH = 400;
const MAX_APERIODICITY = 0.2;

/** Estimates the pitch in hertz at `offset` with YIN (de Cheveigné and Kawahara, 2002). Null if unvoiced. */
export function estimatePitch(samples: Float32Array, offset: number): number | null {
  if (offset + WINDOW_LENGTH + MAX_LAG > samples.length) {
    return null;
  }

  let differenceSum = 0;
  let bestAperiodicity = MAX_APERIODICITY;
  let bestLag: number | null = null;
  for (let lag = 1; lag <= MAX_LAG; lag += 1) {
    const difference = sumSquaredDifferences(samples, offset, lag);
    differenceSum += difference;
    const aperiodicity = (difference * lag) / differenceSum;
    if (lag >= MIN_LAG && aperiodicity < bestAperiodicity) {
      bestAperiodicity = aperiodicity;
      bestLag = lag;
    } else if (bestLag !== null) {
      // The first minimum is the period; later ones are its multiples.
      break;
    }
  }
  return bestLag === null ? null : ANALYSIS_SAMPLE_RATE / bestLag;
}

function sumSquaredDifferences(samples: Float32Array, offset: number, lag: number): number {
  let sum = 0;
  for (let index = offset; index < offset + WINDOW_LENGTH; index += 1) {
    const difference = (samples[index] ?? 0) - (samples[index + lag] ?? 0);
    sum += difference * difference;
  }
  return sum;
}
