import { z } from 'zod';

import { groupItems } from '../../../collections/group-items';
import { readContentDirectory } from '../../../content-files';
import { pluralizeNoun } from '../../text/inflection';
import type { Word } from '../words';
import { CONTEXT_NAMES, type ContextName } from './contexts';
import { type EntryForm, inflectEntry } from './inflect-entry';
import { getMatchKey } from './match-key';

/** Adds the plurals, since the tagger gives no lemma to a noun that starts the sentence. */
const lemmaListSchema = z.string().transform((text) =>
  text
    .split(/,\s+/)
    .flatMap((lemma) => [lemma, pluralizeNoun(lemma)])
    .map(getMatchKey),
);

const lexiconGroupSchema = z.strictObject({
  context: z.enum(CONTEXT_NAMES),
  examples: z.record(z.string(), z.string()),
  counterExamples: z.array(z.string()).min(1),
  /** By hard term: its plain term, or several plain terms, each with the collocates that it suits. */
  replacements: z.record(z.string(), z.union([z.string(), z.record(z.string(), lemmaListSchema)])),
  /** By hard term: the collocates with which it has another sense. */
  exceptions: z.record(z.string(), lemmaListSchema).default({}),
});

type LexiconGroup = z.infer<typeof lexiconGroupSchema>;

/** One inflected form of a lexicon entry, with its conditions. */
export interface Replacement extends EntryForm {
  context: ContextName;
  requiredCollocates?: string[];
  excludedCollocates?: string[];
}

export const LEXICON_GROUPS = readContentDirectory(
  'simplifier/lexicon',
  z.array(lexiconGroupSchema),
).flat();

const replacementsByFirstKey = new Map(
  groupItems(
    LEXICON_GROUPS.flatMap(listReplacements).sort(compareSpecificity),
    ({ keys }) => keys[0] ?? '',
  ),
);

/** Returns the replacements whose words start at `index`, the most specific first. */
export function findReplacements(words: Word[], index: number): Replacement[] {
  const candidates = replacementsByFirstKey.get(getMatchKey(words[index]?.text ?? '')) ?? [];
  return candidates.filter(({ keys }) =>
    keys.every((key, offset) => key === getMatchKey(words[index + offset]?.text ?? '')),
  );
}

function listReplacements({ context, replacements, exceptions }: LexiconGroup): Replacement[] {
  return Object.entries(replacements).flatMap(([hardTerm, plainTerms]) => {
    const choices: [string, string[]?][] =
      typeof plainTerms === 'string' ? [[plainTerms]] : Object.entries(plainTerms);
    return choices.flatMap(([plainTerm, requiredCollocates]) =>
      inflectEntry(context, hardTerm, plainTerm).map((form) => ({
        ...form,
        context,
        requiredCollocates,
        excludedCollocates: exceptions[hardTerm],
      })),
    );
  });
}

/** Orders longer phrases first, and then the entries that name their collocates. */
function compareSpecificity(first: Replacement, second: Replacement): number {
  return (
    second.keys.length - first.keys.length ||
    Number(second.requiredCollocates !== undefined) - Number(first.requiredCollocates !== undefined)
  );
}
