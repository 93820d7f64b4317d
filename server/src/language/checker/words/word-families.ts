import { z } from 'zod';

import { readContentFile } from '../../../content-files';

const wordMapSchema = z.record(z.string(), z.string());
const { nounsByVerb, nounsByAdjective } = readContentFile(
  'checker/word-families.yaml',
  z.object({ nounsByVerb: wordMapSchema, nounsByAdjective: wordMapSchema }),
);

function invertWordMap(wordMap: Record<string, string>): Map<string, string> {
  return new Map(Object.entries(wordMap).map(([key, value]) => [value, key]));
}

export const NOUNS_BY_RELATED_WORD = new Map(
  Object.entries({ ...nounsByVerb, ...nounsByAdjective }),
);
export const VERBS_BY_NOUN = invertWordMap(nounsByVerb);
export const ADJECTIVES_BY_NOUN = invertWordMap(nounsByAdjective);

/** The word classes that `word-families.yaml` defines, in the format of `classes/`. */
export const WORD_FAMILY_CLASSES: Record<string, string> = {
  verbWithNoun: Object.keys(nounsByVerb).join(' '),
  nounWithVerb: Object.values(nounsByVerb).join(' '),
  adjectiveWithNoun: Object.keys(nounsByAdjective).join(' '),
  nounWithAdjective: Object.values(nounsByAdjective).join(' '),
};
