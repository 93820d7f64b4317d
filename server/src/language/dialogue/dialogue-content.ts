import { SCENARIOS, type Scenario } from '@offcuff/domain';
import { z } from 'zod';

import { readContentFile, readContentText } from '../../content-files';
import {
  ANSWER_ELEMENTS,
  answerPhraseSchema,
  loadScenarioPlans,
  loadSituations,
  type ScenarioPlan,
  type Situation,
} from './scenario-plans';

const SIGNALS = [
  'repeatRequest',
  'clarificationRequest',
  'alreadySaid',
  'greeting',
  'unsure',
  'guess',
  'denial',
  'timeRequest',
  'memoryRequest',
  'farewell',
  'example',
  'result',
  'reason',
  'cause',
  'improvement',
  'time',
  'amount',
  'positive',
  'negative',
  'distress',
] as const;
export type Signal = (typeof SIGNALS)[number];

const textListSchema = z.array(z.string().min(1)).min(1);

const signalsSchema = z.record(
  z.enum(SIGNALS),
  z.strictObject({
    cues: textListSchema,
    ignoresNegation: z.boolean().default(false),
    example: z.string(),
    counterExample: z.string(),
  }),
);

const topicSchema = z.strictObject({
  topic: z.string(),
  isPersonal: z.boolean().default(false),
  cues: textListSchema,
  example: z.string(),
});

const questionFormSchema = z.strictObject({
  name: z.string(),
  openings: textListSchema,
  /** A word or two fully answer it. */
  isClosed: z.boolean().default(false),
  /** An earlier statement with this signal has answered it. */
  answerSignal: z.enum(SIGNALS).optional(),
  /** The persona's answer on the question's topic would miss the point. */
  overridesTopic: z.boolean().default(false),
  replies: textListSchema.optional(),
  example: z.string(),
  counterExample: z.string(),
});

const subjectSchema = z.strictObject({
  match: z.enum(['nounPhrase', 'name', 'cue']),
  scenarios: z.array(z.enum(SCENARIOS)),
  cues: textListSchema,
  questions: textListSchema,
  example: z.string(),
  counterExample: z.string(),
});

const factRuleSchema = z.strictObject({
  kind: z.string(),
  cues: textListSchema,
  object: z.enum(['name', 'occupation', 'nounPhrase', 'activity']),
  /** If present, the object must end in one of these. */
  headNouns: textListSchema.optional(),
  notePrefix: z.string(),
  questions: textListSchema.default([]),
  example: z.strictObject({ text: z.string(), note: z.string() }),
  counterExample: z.string(),
});

const vocabularySchema = z.strictObject({
  occupations: textListSchema,
  vagueNouns: textListSchema,
  evaluativeAdjectives: textListSchema,
  incompleteActivities: textListSchema,
  pastimes: textListSchema,
  termCues: textListSchema,
  personNouns: textListSchema,
  emptyNouns: textListSchema,
  anaphors: textListSchema,
  echoWords: textListSchema,
  leadInWords: textListSchema,
  farewellEndings: textListSchema,
});

const followUpPhrasesSchema = z.record(
  z.enum([...ANSWER_ELEMENTS, 'subject', 'recall']),
  answerPhraseSchema,
);

export type QuestionForm = z.infer<typeof questionFormSchema>;
export type Subject = z.infer<typeof subjectSchema>;
export type FactRule = z.infer<typeof factRuleSchema>;
export type Vocabulary = z.infer<typeof vocabularySchema>;

export interface DialogueContent {
  plans: Record<Scenario, ScenarioPlan>;
  situations: Situation[];
  signals: z.infer<typeof signalsSchema>;
  topics: z.infer<typeof topicSchema>[];
  questionForms: QuestionForm[];
  subjects: Subject[];
  factRules: FactRule[];
  vocabulary: Vocabulary;
  followUpPhrases: z.infer<typeof followUpPhrasesSchema>;
  modelInstructions: string;
}

export function loadDialogueContent(): DialogueContent {
  return {
    plans: loadScenarioPlans(),
    situations: loadSituations(),
    signals: readContentFile('dialogue/signals.yaml', signalsSchema),
    topics: readContentFile('dialogue/topics.yaml', z.array(topicSchema)),
    questionForms: readContentFile('dialogue/question-forms.yaml', z.array(questionFormSchema)),
    subjects: readContentFile('dialogue/subjects.yaml', z.array(subjectSchema)),
    factRules: readContentFile('dialogue/facts.yaml', z.array(factRuleSchema)),
    vocabulary: readContentFile('dialogue/vocabulary.yaml', vocabularySchema),
    followUpPhrases: readContentFile('dialogue/follow-up-phrases.yaml', followUpPhrasesSchema),
    modelInstructions: readContentText('prompts/persona-reply.md'),
  };
}
