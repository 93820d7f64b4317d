import { FEEDBACK_CATEGORIES } from '@offcuff/domain';
import { z } from 'zod';

import { readContentDirectory } from '../../content-files';

const patternSchema = z.strictObject({
  id: z.string().regex(/^[a-z][A-Za-z]+$/),
  title: z.string().min(1),
  category: z.enum(FEEDBACK_CATEGORIES),
});

/** A learner-facing kind of mistake. Mistake histories store its id, so an id never changes. */
export type MistakePattern = z.infer<typeof patternSchema>;

export function loadPatterns(): Map<string, MistakePattern> {
  const patterns = readContentDirectory('checker/patterns', z.array(patternSchema)).flat();
  return new Map(patterns.map((pattern) => [pattern.id, pattern]));
}
