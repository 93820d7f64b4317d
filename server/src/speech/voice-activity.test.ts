import { describe, expect, it } from 'vitest';

import { createNoise, createSilence, createSpeech } from '../../test/synthetic-audio';
import { calculateWpm, measureSpeechTiming } from './pace';
import { ANALYSIS_SAMPLE_RATE, concatenateSamples } from './pcm';
import { findSpeechRanges, measureFrameLevels } from './voice-activity';

function detectSpeech(...chunks: Int16Array[]) {
  return findSpeechRanges(measureFrameLevels(concatenateSamples(chunks), ANALYSIS_SAMPLE_RATE));
}

describe('findSpeechRanges', () => {
  it.each([
    ['no audio', []],
    ['silence', [createSilence(2)]],
    ['a DC offset', [createSilence(1), createSilence(1).fill(4000)]],
    ['steady noise', [createNoise(3)]],
    ['steady noise after digital silence', [createSilence(0.5), createNoise(2)]],
    ['a click', [createSilence(1), createNoise(0.06), createSilence(1)]],
  ])('finds no speech in %s', (_, chunks) => {
    expect(detectSpeech(...chunks)).toEqual([]);
  });

  it('finds speech over background noise', () => {
    const speech = concatenateSamples([createSilence(1), createSpeech(2), createSilence(1)]);
    const noisySpeech = createNoise(4).map((noise, index) => noise / 8 + speech[index]);

    expect(detectSpeech(noisySpeech)).toEqual([{ start: 100, end: 300 }]);
  });
});

describe('measureSpeechTiming', () => {
  it('measures from the first to the last speech', () => {
    const ranges = detectSpeech(
      createSilence(2),
      createSpeech(1),
      createSilence(1),
      createSpeech(1),
      createSilence(3),
    );

    expect(measureSpeechTiming(ranges).speakingSeconds).toBe(3);
  });

  it('counts only gaps of 250 ms or more as pauses', () => {
    const ranges = [
      { start: 50, end: 100 },
      { start: 124, end: 200 },
      { start: 225, end: 300 },
    ];

    expect(measureSpeechTiming(ranges).pauseCount).toBe(1);
  });
});

describe('calculateWpm', () => {
  it('gives 140 for 210 words in 90 seconds', () => {
    expect(calculateWpm(210, 90)).toBe(140);
  });
});
