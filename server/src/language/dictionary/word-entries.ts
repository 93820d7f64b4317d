import { z } from 'zod';

import { readContentDirectory, readContentFile } from '../../content-files';
import { PARTS_OF_SPEECH } from './sense';

const wordEntrySchema = z.strictObject({
  term: z.string().min(1),
  partOfSpeech: z.enum(PARTS_OF_SPEECH),
  definition: z.string().min(1),
  example: z.string().min(1),
});

export type WordEntry = z.infer<typeof wordEntrySchema>;

export function readFunctionWordEntries(): WordEntry[] {
  return readContentFile('dictionary/function-words.yaml', z.array(wordEntrySchema));
}

/** Returns one entry per sense. The senses of a word are in order of frequency. */
export function readContentWordEntries(): WordEntry[] {
  return readContentDirectory('dictionary/words', z.array(wordEntrySchema)).flat();
}
