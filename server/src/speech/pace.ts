import { type FrameRange, FRAMES_PER_SECOND, getEnclosingRange } from './voice-activity';

export interface SpeechTiming {
  /** From the first to the last speech, pauses included. */
  speakingSeconds: number;
  pauseCount: number;
}

const SECONDS_PER_MINUTE = 60;
const MIN_PAUSE_FRAMES = 25;

export function measureSpeechTiming(speechRanges: readonly FrameRange[]): SpeechTiming {
  const { start, end } = getEnclosingRange(speechRanges);
  const rangesAfterPause = speechRanges.filter(
    (range, index) => range.start - (speechRanges[index - 1]?.end ?? start) >= MIN_PAUSE_FRAMES,
  );
  return {
    speakingSeconds: (end - start) / FRAMES_PER_SECOND,
    pauseCount: rangesAfterPause.length,
  };
}

/** Returns whole words per minute. For an average over turns, pass the totals. */
export function calculateWpm(wordCount: number, speakingSeconds: number): number {
  if (speakingSeconds <= 0) {
    throw new RangeError(`speakingSeconds must be positive, received ${speakingSeconds}`);
  }
  return Math.round((wordCount / speakingSeconds) * SECONDS_PER_MINUTE);
}
