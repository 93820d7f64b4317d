import { z } from 'zod';

import { readContentDirectory, readContentFile } from '../../../content-files';
import { EVENT_PLANS } from '../events/event-plans';
import { activitySchema } from '../named-activities';
import { compileCue } from './compile-cue';
import { INTENT_IDS } from './intent';

/** `content/coach/intents/1-follow-ups.yaml` defines each. */
const CONDITIONS = [
  'date',
  'laterDate',
  'eventName',
  'quotation',
  'familiarWords',
  'lastSubject',
  'lastCard',
  'lastEvent',
  'outcomeQuestion',
] as const;

const wordListSchema = z.string().transform((words) => words.split(' '));

const vocabularySchema = z.strictObject({
  wordClasses: z.record(z.string(), wordListSchema),
  expansions: z.record(z.string(), wordListSchema),
});

const topicSchema = z.strictObject({
  words: wordListSchema,
  rule: z.string(),
  patternIds: z.array(z.string()).min(1),
});

const adviceSchema = activitySchema.extend({ area: z.string(), text: z.string() });

const intentRuleSchema = z
  .strictObject({
    id: z.enum(INTENT_IDS),
    requires: z.array(z.enum(CONDITIONS)).default([]),
    cues: z.array(z.string()).min(1),
    exceptions: z.array(z.string()).default([]),
    advice: adviceSchema.optional(),
    examples: z.array(z.string()).min(1),
  })
  .refine(({ id, advice }) => (id === 'advice') === (advice !== undefined));

export type Condition = (typeof CONDITIONS)[number];
export type GrammarTopic = z.output<typeof topicSchema>;
/** A reply that is the same for every learner. */
export type Advice = z.output<typeof adviceSchema>;

interface IntentRule extends Omit<z.output<typeof intentRuleSchema>, 'cues' | 'exceptions'> {
  cues: RegExp[];
  exceptions: RegExp[];
}

export interface IntentContent {
  /** In order of precedence. */
  rules: IntentRule[];
  eventNames: { name: string; cues: RegExp[] }[];
  expansions: Map<string, string[]>;
  topics: GrammarTopic[];
  /** Every word of a cue. A misspelled word is corrected only to one of these. */
  cueWords: Set<string>;
}

export function loadIntentContent(): IntentContent {
  const { expansions, ...vocabulary } = readContentFile('coach/vocabulary.yaml', vocabularySchema);
  const topics = readContentFile('coach/topics.yaml', z.array(topicSchema));
  const rules = readContentDirectory('coach/intents', z.array(intentRuleSchema)).flat();
  const eventNames = EVENT_PLANS.flatMap(({ names }) =>
    Object.entries(names).map(([name, cues]) => ({ name, cues })),
  );
  const wordClasses = { ...vocabulary.wordClasses, topic: topics.flatMap(({ words }) => words) };
  const compileCues = (cues: string[]): RegExp[] => cues.map((cue) => compileCue(cue, wordClasses));
  const literalWords = [...rules, ...eventNames].flatMap(
    ({ cues }) => cues.join(' ').match(/[a-z]+/g) ?? [],
  );

  return {
    rules: rules.map((rule) => ({
      ...rule,
      cues: compileCues(rule.cues),
      exceptions: compileCues(rule.exceptions),
    })),
    eventNames: eventNames.map(({ name, cues }) => ({ name, cues: compileCues(cues) })),
    expansions: new Map(Object.entries(expansions)),
    topics,
    cueWords: new Set([...literalWords, ...Object.values(wordClasses).flat()]),
  };
}
