import { GOALS, LEVELS } from '@offcuff/domain';
import { z } from 'zod';

import { readContentDirectory } from '../../content-files';

export const PHRASE_KINDS = [
  'phrasalVerb',
  'idiom',
  'collocation',
  'expression',
  'jargon',
] as const;
export const REGISTERS = ['informal', 'neutral', 'formal'] as const;

const textSchema = z.string().min(1);
const senseSchema = z.strictObject({ definition: textSchema, example: textSchema });

const phraseSchema = senseSchema.extend({
  /** The base form. `someone`, `something`, `your`, `someone’s` and `yourself` are slots. */
  term: textSchema,
  kind: z.enum(PHRASE_KINDS),
  /** The first word of a `verb` inflects, and so does any word of a `noun`. */
  partOfSpeech: z.enum(['verb', 'noun', 'adjective', 'adverb', 'phrase']),
  register: z.enum(REGISTERS),
  level: z.enum(LEVELS),
  goals: z.array(z.enum(GOALS)).min(1),
  /** Whether an object may follow the verb directly: `push it back`. */
  isSeparable: z.boolean().default(false),
  /** Whether the particle never takes an object: `settle in`, but not `settle in Houston`. */
  isIntransitive: z.boolean().default(false),
  /** Other wordings with the same meaning. Each is found and defined under its own wording. */
  variants: z.array(textSchema).default([]),
  otherSenses: z.array(senseSchema).default([]),
  /** A sentence that holds one of the lemmas in `cues` uses the words literally. */
  literalUse: z.strictObject({ cues: z.array(textSchema).min(1), example: textSchema }).optional(),
});

export type Phrase = z.infer<typeof phraseSchema>;

export function readPhrases(): Phrase[] {
  return readContentDirectory('phrases', z.array(phraseSchema)).flat();
}
