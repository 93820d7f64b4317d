import { measureSpeechTiming, type SpeechTiming } from './pace';
import { ANALYSIS_SAMPLE_RATE, concatenateSamples, resampleAudio } from './pcm';
import {
  findSpeechRanges,
  type FrameRange,
  getEnclosingRange,
  getFrameLength,
  measureFrameLevels,
} from './voice-activity';

/** The longer a segment is, the shorter the pause that ends it. Values are 10 ms frames. */
const CUT_RULES = [
  { minSegmentFrames: 150, minPauseFrames: 35 },
  { minSegmentFrames: 600, minPauseFrames: 15 },
  // Whisper reads at most 30 s at a time.
  { minSegmentFrames: 2500, minPauseFrames: 0 },
] as const;
/** Audio kept around the speech, for quiet consonants at the edges of words. */
const PADDING_FRAMES = 25;

/** Cuts a stream of audio at pauses, into 16 kHz segments of speech that never overlap. */
export class SpeechSegmenter {
  private readonly frameLevels: number[] = [];
  private incompleteFrame: Int16Array = new Int16Array();
  private pendingChunks: Int16Array[] = [];
  private pendingStartFrame = 0;

  constructor(private readonly sampleRate: number) {}

  /** Returns the segments that `samples` completes. */
  appendAudio(samples: Int16Array): Int16Array[] {
    const unmeasuredSamples = concatenateSamples([this.incompleteFrame, samples]);
    const newLevels = measureFrameLevels(unmeasuredSamples, this.sampleRate);
    this.frameLevels.push(...newLevels);
    this.incompleteFrame = unmeasuredSamples.slice(
      newLevels.length * getFrameLength(this.sampleRate),
    );
    this.pendingChunks.push(samples);
    return this.cutAtPauses();
  }

  /** Returns the speech after the last cut, or null if there is none. */
  flushAudio(): Int16Array | null {
    const ranges = this.findPendingSpeech();
    if (ranges.length === 0) {
      return null;
    }
    return this.cutSegment(getEnclosingRange(ranges), this.frameLevels.length);
  }

  measureTiming(): SpeechTiming {
    return measureSpeechTiming(findSpeechRanges(this.frameLevels));
  }

  private cutAtPauses(): Int16Array[] {
    const ranges = this.findPendingSpeech();
    const segments: Int16Array[] = [];
    let segmentStart: number | null = null;
    for (const [index, { start, end }] of ranges.entries()) {
      segmentStart ??= start;
      const pauseEnd = ranges[index + 1]?.start ?? this.frameLevels.length;
      if (shouldCut(end - segmentStart, pauseEnd - end)) {
        const pauseMiddle = Math.floor((end + pauseEnd) / 2);
        segments.push(this.cutSegment({ start: segmentStart, end }, pauseMiddle));
        segmentStart = null;
      }
    }
    return segments;
  }

  private findPendingSpeech(): FrameRange[] {
    return findSpeechRanges(this.frameLevels)
      .filter(({ end }) => end > this.pendingStartFrame)
      .map(({ start, end }) => ({ start: Math.max(start, this.pendingStartFrame), end }));
  }

  /** Returns `speech` with padding that stops at `limitFrame`, and drops the audio up to there. */
  private cutSegment(speech: FrameRange, limitFrame: number): Int16Array {
    const startFrame = Math.max(speech.start - PADDING_FRAMES, this.pendingStartFrame);
    const endFrame = Math.min(speech.end + PADDING_FRAMES, limitFrame);
    const frameLength = getFrameLength(this.sampleRate);
    const startIndex = (startFrame - this.pendingStartFrame) * frameLength;
    const endIndex = (endFrame - this.pendingStartFrame) * frameLength;

    const pendingSamples = concatenateSamples(this.pendingChunks);
    this.pendingChunks = [pendingSamples.subarray(endIndex)];
    this.pendingStartFrame = endFrame;
    const segment = pendingSamples.slice(startIndex, endIndex);
    return resampleAudio(segment, this.sampleRate, ANALYSIS_SAMPLE_RATE);
  }
}

function shouldCut(segmentFrames: number, pauseFrames: number): boolean {
  return CUT_RULES.some(
    (rule) => segmentFrames >= rule.minSegmentFrames && pauseFrames >= rule.minPauseFrames,
  );
}
