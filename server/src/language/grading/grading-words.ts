import { z } from 'zod';

import { readContentFile } from '../../content-files';

const wordListSchema = z.string().transform((text) => text.split(/,\s+/));
const wordSetSchema = wordListSchema.transform((words) => new Set(words));

export const GRADING_WORDS = readContentFile(
  'games/grading/words.yaml',
  z.strictObject({
    framing: wordSetSchema,
    negations: wordSetSchema,
    times: wordSetSchema,
    casual: wordListSchema,
    formal: wordListSchema,
  }),
);

export const SYNONYM_GROUPS = readContentFile(
  'games/grading/synonyms.yaml',
  z.array(wordListSchema),
);

export const OPPOSITES = readContentFile(
  'games/grading/opposites.yaml',
  z.array(z.tuple([wordListSchema, wordListSchema])),
);
