import { z } from 'zod';

import { readContentFile } from '../../content-files';

const wordListSchema = z.string().transform((text) => text.split(/,\s+/));
const wordSetSchema = wordListSchema.transform((words) => new Set(words));

export const GRADING_WORDS = readContentFile(
  'games/grading/words.yaml',
  z.strictObject({
    framing: wordSetSchema,
    negations: wordSetSchema,
    implicitNegations: wordSetSchema,
    formulas: wordListSchema,
    reversals: wordSetSchema,
    particles: wordSetSchema,
    times: wordSetSchema,
    grammar: wordSetSchema,
    modals: wordSetSchema,
    possessives: wordSetSchema,
    homophones: z.array(wordListSchema),
    rivals: z.array(wordSetSchema),
    collectiveNouns: wordSetSchema,
    beforeInfinitive: wordSetSchema,
    timelessVerbs: wordSetSchema,
    interchangeable: z.array(wordSetSchema),
    persons: z.array(wordSetSchema),
    converses: wordSetSchema,
    numbers: wordSetSchema,
    sameFacts: z.array(wordSetSchema),
    formalPhrasalVerbs: wordSetSchema,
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

export const LINKS = readContentFile(
  'games/grading/links.yaml',
  z.array(
    z.strictObject({
      kind: z.string(),
      beforeFirst: wordListSchema.default([]),
      beforeSecond: wordListSchema.default([]),
    }),
  ),
);
