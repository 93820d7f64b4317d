import { describe, expect, it } from 'vitest';

import type { AlignedWord, Aligner } from './aligner';
import { analyzeReading, findClearestStressError } from './analyze-pronunciation';
import { concatenateSamples } from './pcm';
import { estimatePitch } from './pitch';

interface Syllable {
  frameCount: number;
  amplitude: number;
  hertz: number;
}

const STRONG = { frameCount: 25, amplitude: 12_000, hertz: 220 };
const WEAK = { frameCount: 8, amplitude: 2500, hertz: 170 };
const ONSET_FRAME_COUNT = 8;

function createTone({ frameCount, amplitude, hertz }: Syllable) {
  return new Int16Array(frameCount * 160).map(
    (_, index) => amplitude * Math.sin((2 * Math.PI * hertz * index) / 16_000),
  );
}

/** Builds the audio and the alignment of "hotel", which is stressed on its second syllable. */
function sayHotel(first: Syllable, second: Syllable) {
  const onset = { frameCount: ONSET_FRAME_COUNT, amplitude: 0, hertz: 0 };
  const parts = Object.entries({ HH: onset, OW: first, T: onset, EH: second, L: onset });
  let end = 0;
  const phones = parts.map(([phone, { frameCount }]) => {
    end += frameCount;
    return { phone, start: end - frameCount, end, score: 0 };
  });
  const alignedWord: AlignedWord = { phones, isBeforePause: false };
  return {
    samples: concatenateSamples(parts.map(([, syllable]) => createTone(syllable))),
    aligner: { alignWords: () => [alignedWord] } as unknown as Aligner,
  };
}

describe('analyzeReading', () => {
  it('gives a hint when another syllable is longer, louder and higher', () => {
    const { aligner, samples } = sayHotel(STRONG, WEAK);

    expect(analyzeReading(aligner, { samples, sampleRate: 16_000 }, 'Hotel')).toMatchObject({
      stressHints: [{ word: 'hotel', wordIndex: 0, display: 'ho·TEL' }],
    });
  });

  it.each([
    ['the expected syllable is the strongest', WEAK, STRONG],
    ['the syllables are equally strong', STRONG, STRONG],
  ])('gives no hint when %s', (_, first, second) => {
    const { aligner, samples } = sayHotel(first, second);

    expect(analyzeReading(aligner, { samples, sampleRate: 16_000 }, 'Hotel')).toMatchObject({
      stressHints: [],
    });
  });
});

describe('findClearestStressError', () => {
  it('returns one hint for a turn with several errors', () => {
    const { aligner, samples } = sayHotel(STRONG, WEAK);
    const segment = { text: 'Hotel', samples };

    expect(findClearestStressError(aligner, [segment, segment])).toEqual({
      word: 'hotel',
      display: 'ho·TEL',
    });
  });
});

describe('estimatePitch', () => {
  it.each([80, 200, 400])('finds a tone of %i Hz', (hertz) => {
    const samples = new Float32Array(createTone({ ...STRONG, hertz }));

    expect(estimatePitch(samples, 0)).toBeCloseTo(hertz, 0);
  });

  it('finds no pitch in silence', () => {
    expect(estimatePitch(new Float32Array(1000), 0)).toBeNull();
  });
});
