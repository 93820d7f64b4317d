import type { SpokenSegment } from '../../../speech/turn-transcription';

/** About ten seconds of alignment for turns of ordinary length. */
const MAX_TURNS_PER_THREAD = 16;

/**
 * Bounds the spoken turns that await stress analysis in this process. Past the bound a turn is
 * analyzed without its audio, so that overload costs a stress hint instead of delaying every tip.
 */
export class StressBacklog {
  private turnCount = 0;

  constructor(private readonly threadCount: number) {}

  async runAnalysis<Result>(
    segments: SpokenSegment[],
    analyzeTurn: (segments: SpokenSegment[]) => Promise<Result>,
  ): Promise<Result> {
    if (segments.length === 0 || this.turnCount >= this.threadCount * MAX_TURNS_PER_THREAD) {
      return analyzeTurn([]);
    }
    this.turnCount += 1;
    try {
      return await analyzeTurn(segments);
    } finally {
      this.turnCount -= 1;
    }
  }
}
