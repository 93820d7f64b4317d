import { describe, expect, it } from 'vitest';

import { decodePcm, resampleAudio } from './pcm';

const AMPLITUDE = 10_000;

function createTone(hertz: number, sampleRate: number) {
  return new Int16Array(sampleRate).map(
    (_, index) => AMPLITUDE * Math.sin((2 * Math.PI * hertz * index) / sampleRate),
  );
}

describe('decodePcm', () => {
  it('reads bytes that start at an odd offset', () => {
    expect(decodePcm(Buffer.from([9, 1, 0, 255, 255]).subarray(1))).toEqual(Int16Array.of(1, -1));
  });

  it('rejects an odd byte count', () => {
    expect(() => decodePcm(Buffer.alloc(3))).toThrow(RangeError);
  });
});

describe('resampleAudio', () => {
  it.each([8000, 44_100, 48_000])('keeps a tone recorded at %i Hz', (sampleRate) => {
    const expectedSamples = createTone(200, 16_000);

    const samples = resampleAudio(createTone(200, sampleRate), sampleRate, 16_000);

    const errors = samples.map((sample, index) => Math.abs(sample - expectedSamples[index]));
    expect(samples).toHaveLength(16_000);
    expect(Math.max(...errors.slice(1, -1))).toBeLessThan(AMPLITUDE / 100);
  });

  it('attenuates a tone that the output rate cannot represent', () => {
    const samples = resampleAudio(createTone(15_000, 48_000), 48_000, 16_000);

    expect(Math.max(...samples.slice(1))).toBeLessThan(AMPLITUDE / 10);
  });
});
