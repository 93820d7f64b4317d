import { z } from 'zod';

import { readContentFile } from '../../../content-files';
import { phraseListSchema } from './phrase-list';

const adviceIdSchema = z.enum([
  'missing-greeting',
  'missing-sign-off',
  'missing-purpose',
  'late-purpose',
  'long-paragraph',
  'missing-connectors',
  'stacked-connectors',
  'missing-conclusion',
  'long-sentence',
  'short-sentences',
  'repeated-opener',
]);

export type AdviceId = z.infer<typeof adviceIdSchema>;

export const STRUCTURE_ADVICE = readContentFile(
  'checker/structure/advice.yaml',
  z.record(adviceIdSchema, z.strictObject({ patternId: z.string(), message: z.string() })),
);

export const STRUCTURE_MARKERS = readContentFile(
  'checker/structure/markers.yaml',
  z.strictObject({
    greetings: phraseListSchema,
    signOffs: phraseListSchema,
    purposes: phraseListSchema,
    connectors: phraseListSchema,
    additiveConnectors: phraseListSchema,
    conclusions: phraseListSchema,
  }),
);
