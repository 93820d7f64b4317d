import { z } from 'zod';

import { readContentFile } from '../../../content-files';

const groupSchema = z.strictObject({
  patternId: z.string(),
  message: z.string(),
  example: z.string(),
  corrected: z.string(),
  /** Harper's rule names, separated by whitespace. */
  rules: z.string().transform((names) => names.trim().split(/\s+/)),
});

/** Harper rules that share a mistake pattern and a message written for learners. */
export type HarperRuleGroup = z.infer<typeof groupSchema>;

export function loadHarperRuleGroups(): HarperRuleGroup[] {
  return readContentFile('checker/harper.yaml', z.array(groupSchema));
}
