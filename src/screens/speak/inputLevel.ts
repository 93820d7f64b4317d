const FULL_SCALE_AMPLITUDE = 32_768;
// In decibels relative to full scale: a quiet room, and loud speech.
const MIN_DECIBELS = -55;
const MAX_DECIBELS = -15;

/** Returns the loudness of `samples`, from 0 to 1. */
export function measureInputLevel(samples: Int16Array): number {
  const sumOfSquares = samples.reduce((total, sample) => total + sample * sample, 0);
  const amplitude = Math.sqrt(sumOfSquares / Math.max(1, samples.length));
  const decibels = 20 * Math.log10(amplitude / FULL_SCALE_AMPLITUDE);
  return Math.min(1, Math.max(0, (decibels - MIN_DECIBELS) / (MAX_DECIBELS - MIN_DECIBELS)));
}
