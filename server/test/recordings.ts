import { readFileSync } from 'node:fs';

/** From the public-domain LibriVox reading of Sense and Sensibility; 16 kHz mono. */
export const READ_SENTENCE = {
  text: 'He might even have been made amiable himself.',
  wavFile: readFileSync(new URL('recordings/read-sentence.wav', import.meta.url)),
};
