import { readFileSync } from 'node:fs';

import { GAMES, SCENARIOS, WORD_SOURCE_TYPES } from '@offcuff/domain';
import yaml from 'js-yaml';
import { z } from 'zod';

import { checkRequestSchema } from '../../src/features/writing/schemas';

const entrySchema = z.object({ daysAgo: z.int().positive() });

const draftSchema = entrySchema.extend({
  ...checkRequestSchema.pick({ type: true, title: true, audience: true }).shape,
  body: z.string(),
  isChecked: z.boolean().default(true),
});

const conversationSchema = entrySchema.extend({
  personaId: z.string(),
  scenario: z.enum(SCENARIOS),
  wpm: z.int(),
  answers: z.array(z.string()),
});

const roundSchema = entrySchema.extend({ game: z.enum(GAMES), correctCount: z.int() });

const savedTermsSchema = entrySchema.extend({
  sourceType: z.enum(WORD_SOURCE_TYPES),
  terms: z.array(z.string()),
});

const routineSchema = z.object({
  signUpDaysAgo: z.int(),
  reviewDaysAgo: z.array(z.int()),
  readingDaysAgo: z.array(z.int()),
  rounds: z.array(roundSchema),
  savedTerms: z.array(savedTermsSchema),
  coachMessages: z.array(entrySchema.extend({ text: z.string() })),
});

export type DemoDraft = z.infer<typeof draftSchema>;
export type DemoConversation = z.infer<typeof conversationSchema>;
export type DemoRound = z.infer<typeof roundSchema>;
export type DemoTerms = z.infer<typeof savedTermsSchema>;

export interface DemoHistory extends z.infer<typeof routineSchema> {
  drafts: DemoDraft[];
  conversations: DemoConversation[];
}

export function readDemoHistory(): DemoHistory {
  return {
    ...routineSchema.parse(readYamlFile('routine.yaml')),
    drafts: z.array(draftSchema).parse(readYamlFile('drafts.yaml')),
    conversations: z.array(conversationSchema).parse(readYamlFile('conversations.yaml')),
  };
}

function readYamlFile(fileName: string): unknown {
  return yaml.load(readFileSync(new URL(fileName, import.meta.url), 'utf8'));
}
