import { z } from 'zod';

import { readContentFile } from '../../content-files';

const wordListSchema = z.string().transform((text) => text.split(/,\s+/));
const wordSetSchema = wordListSchema.transform((words) => new Set(words));

export const GRADING_WORDS = readContentFile(
  'games/grading/words.yaml',
  z.strictObject({
    framing: wordSetSchema,
    negations: wordSetSchema,
    implicitNegations: wordListSchema,
    formulas: wordListSchema,
    reversals: wordListSchema,
    particles: wordSetSchema,
    times: wordSetSchema,
    grammar: wordSetSchema,
    auxiliaries: wordSetSchema,
    beforePrepositionTo: wordSetSchema,
    beforeQuestion: wordSetSchema,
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
  z.array(
    z
      .string()
      .transform((line) => line.split(' / '))
      .pipe(z.tuple([wordListSchema, wordListSchema])),
  ),
);
