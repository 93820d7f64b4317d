import { z } from 'zod';

import { readContentFile } from '../../../content-files';
import { phraseListSchema } from '../structure/phrase-list';

const wordSetSchema = phraseListSchema.transform((phrases) => new Set(phrases.flat()));

export const SCORE_WORDS = readContentFile(
  'checker/scores/words.yaml',
  z.strictObject({
    complexGrammar: phraseListSchema,
    vagueWords: phraseListSchema,
    secondPerson: phraseListSchema,
    courtesy: phraseListSchema,
    linkingWords: wordSetSchema,
    wordClasses: z.record(z.string(), wordSetSchema),
    unlikelySuccessors: z.record(z.string(), z.array(z.string())),
    functionWords: wordSetSchema,
  }),
);
