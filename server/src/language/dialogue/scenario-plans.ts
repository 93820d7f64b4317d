import type { Scenario } from '@offcuff/domain';
import { z } from 'zod';

import { readContentDirectory, readContentFile } from '../../content-files';

/** What a good answer can hold, and a follow-up can ask for. */
export const ANSWER_ELEMENTS = ['example', 'result', 'reason', 'figure'] as const;
export type AnswerElement = (typeof ANSWER_ELEMENTS)[number];

export const answerPhraseSchema = z.strictObject({
  term: z.string(),
  definition: z.string(),
  /** A possible answer that uses `term`. */
  example: z.string(),
});

const questionSchema = z.strictObject({
  text: z.string(),
  expects: z.enum(ANSWER_ELEMENTS).optional(),
  /** Selects the persona's answer to "And you?". */
  topic: z.string().optional(),
  /** A kind of `dialogue/facts.yaml`. The question is not asked once such a fact is known. */
  skipIfKnown: z.string().optional(),
  /** Asked after a brief answer. A question without one gets no follow-up. */
  probe: z.string().optional(),
  phrase: answerPhraseSchema,
});

const stageSchema = z.strictObject({
  /** Completes the sentence "You talked about". */
  subject: z.string(),
  questionCount: z.int().min(1),
  questions: z.array(questionSchema).min(1),
});

const planSchema = z.strictObject({
  roleIntroduction: z.string().includes('{role}').optional(),
  termIntroduction: z.string().includes('{term}').optional(),
  /** Said between a situation's last question and the plan's own. */
  rolePlayEnding: z.string().optional(),
  /** The first stage opens the conversation and the last one closes it. */
  stages: z.array(stageSchema).min(3),
  contextQuestions: z.array(questionSchema.extend({ text: z.string().includes('{term}') })),
});

const situationSchema = z.strictObject({
  introduction: z.string(),
  cues: z.array(z.string()).min(1),
  stages: z.array(stageSchema).min(1),
});

export type AnswerPhrase = z.infer<typeof answerPhraseSchema>;
export type Question = z.infer<typeof questionSchema>;
export type Stage = z.infer<typeof stageSchema>;
export type ScenarioPlan = z.infer<typeof planSchema>;
/** A role play that opens a custom scenario whose context holds one of `cues`. */
export type Situation = z.infer<typeof situationSchema>;

export function loadScenarioPlans(): Record<Scenario, ScenarioPlan> {
  return {
    interview: readContentFile('scenarios/interview.yaml', planSchema),
    smallTalk: readContentFile('scenarios/small-talk.yaml', planSchema),
    meeting: readContentFile('scenarios/meeting.yaml', planSchema),
    custom: readContentFile('scenarios/custom.yaml', planSchema),
  };
}

export function loadSituations(): Situation[] {
  return readContentDirectory('scenarios/situations', situationSchema);
}
