import { describe, expect, it } from 'vitest';

import type { SpokenSegment } from '../../../speech/turn-transcription';
import { StressBacklog } from './stress-backlog';

const SEGMENTS = [{ text: 'Hello.', samples: new Int16Array() }];

function analyzeTurns(backlog: StressBacklog, turnCount: number): Promise<boolean[]> {
  const hasAudio = async (segments: SpokenSegment[]): Promise<boolean> => segments.length > 0;
  return Promise.all(
    Array.from({ length: turnCount }, () => backlog.runAnalysis(SEGMENTS, hasAudio)),
  );
}

describe('StressBacklog', () => {
  it('withholds the audio once 16 turns are waiting for one thread', async () => {
    const results = await analyzeTurns(new StressBacklog(1), 17);

    expect(results.indexOf(false)).toBe(16);
  });

  it('passes the audio again once the backlog has cleared', async () => {
    const backlog = new StressBacklog(1);
    await analyzeTurns(backlog, 17);

    expect(await analyzeTurns(backlog, 1)).toEqual([true]);
  });
});
