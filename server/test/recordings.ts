import { readFileSync } from 'node:fs';

/** From the public-domain LibriVox reading of Sense and Sensibility; 16 kHz mono. */
export const READ_SENTENCE = {
  text: 'He might even have been made amiable himself.',
  /** From the word timestamps in PocketSphinx's test data: 8 words in 2.81 s. */
  wpm: 171,
  wavFile: readFileSync(new URL('recordings/read-sentence.wav', import.meta.url)),
};
