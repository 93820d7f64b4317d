import { z } from 'zod';

import { readContentFile } from '../../content-files';
import { compileCue } from './compile-cue';

const INTENT_IDS = [
  'alternative',
  'checkSentence',
  'coins',
  'compareSentences',
  'compareTerms',
  'defineTerm',
  'discouraged',
  'email',
  'essay',
  'exam',
  'fillers',
  'game',
  'greeting',
  'help',
  'interview',
  'meeting',
  'mistakes',
  'next',
  'pace',
  'pastEvent',
  'possibleTerm',
  'presentation',
  'progress',
  'pronounceTerm',
  'pronunciation',
  'reading',
  'settings',
  'smallTalk',
  'speaking',
  'streak',
  'thanks',
  'tone',
  'topic',
  'translate',
  'words',
  'writing',
  'writingProgress',
] as const;

export type IntentId = (typeof INTENT_IDS)[number];

const wordListSchema = z.string().transform((words) => words.split(' '));

const vocabularySchema = z.strictObject({
  wordClasses: z.record(z.string(), wordListSchema),
  expansions: z.record(z.string(), wordListSchema),
  topics: z.array(
    z.strictObject({
      words: wordListSchema,
      rule: z.string(),
      patternIds: z.array(z.string()).min(1),
    }),
  ),
});

const intentSchema = z.strictObject({
  id: z.enum(INTENT_IDS),
  cues: z.array(z.string()).min(1),
  examples: z.array(z.string()).min(1),
});

export type GrammarTopic = z.output<typeof vocabularySchema>['topics'][number];

export interface IntentContent {
  /** In order of precedence. */
  intents: { id: IntentId; cues: RegExp[]; examples: string[] }[];
  expansions: Map<string, string[]>;
  topics: GrammarTopic[];
  /** Every word of a cue. A misspelled word is corrected only to one of these. */
  cueWords: Set<string>;
}

export function loadIntentContent(): IntentContent {
  const { expansions, topics, ...vocabulary } = readContentFile(
    'coach/vocabulary.yaml',
    vocabularySchema,
  );
  const intents = readContentFile('coach/intents.yaml', z.array(intentSchema));
  const wordClasses = { ...vocabulary.wordClasses, topic: topics.flatMap(({ words }) => words) };
  const literalWords = intents.flatMap(({ cues }) => cues.join(' ').match(/[a-z]+/g) ?? []);

  return {
    intents: intents.map((intent) => ({
      ...intent,
      cues: intent.cues.map((cue) => compileCue(cue, wordClasses)),
    })),
    expansions: new Map(Object.entries(expansions)),
    topics,
    cueWords: new Set([...literalWords, ...Object.values(wordClasses).flat()]),
  };
}
