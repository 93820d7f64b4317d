import { readFileSync } from 'node:fs';

/** Synthesized with `flite -voice rms`; 16 kHz mono. */
export const READ_SENTENCE = {
  text: 'We should develop a more reliable plan together.',
  /** From the synthesizer's phone timestamps: 8 words in 2.97 s. */
  wpm: 162,
  wavFile: readFileSync(new URL('recordings/read-sentence.wav', import.meta.url)),
};
