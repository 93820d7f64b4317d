import { getTermKey } from '@offcuff/domain';
import { z } from 'zod';

import { readContentFile } from '../../content-files';

const wordContrastSchema = z.strictObject({
  terms: z.tuple([z.string().lowercase(), z.string().lowercase()]),
  explanation: z.string().min(1),
});

export type WordContrast = z.infer<typeof wordContrastSchema>;

export function loadWordContrasts(): WordContrast[] {
  return readContentFile('coach/word-contrasts.yaml', z.array(wordContrastSchema));
}

/** Returns the contrast between `terms`, in either order. */
export function findWordContrast(
  contrasts: WordContrast[],
  terms: string[],
): WordContrast | undefined {
  const termKeys = terms.map(getTermKey);
  return contrasts.find((contrast) => contrast.terms.every((term) => termKeys.includes(term)));
}
