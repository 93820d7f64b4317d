import { SCENARIOS } from '@offcuff/domain';
import { z } from 'zod';

import { readContentDirectory } from '../../content-files';
import { ANSWER_ELEMENTS } from './scenario-plans';

export const PERSONA_TINTS = ['blue', 'gold', 'green', 'plum', 'red'] as const;

const LINE_KINDS = [
  'welcomeBack',
  'greeting',
  'recall',
  'neutral',
  'reasoned',
  'detailed',
  'positive',
  'negative',
  'sympathy',
  'figure',
  'unsure',
  'alreadySaid',
  'waiting',
  'backToQuestion',
  'repeat',
  'explanation',
  'withdrawal',
  'unintelligible',
  'tooShort',
  'transition',
  'deflection',
  'dislike',
  'forgotten',
  'lastQuestion',
  'farewell',
] as const;
export type LineKind = (typeof LINE_KINDS)[number];

const linesSchema = z.array(z.string().min(1)).min(1);

const personaDefinitionSchema = z
  .strictObject({
    id: z.string().regex(/^[a-z]+$/),
    listIndex: z.int(),
    name: z.string(),
    shortName: z.string(),
    style: z.string(),
    description: z.string(),
    scenarios: z.array(z.enum(SCENARIOS)).min(1),
    coinCost: z.int().min(0),
    tint: z.enum(PERSONA_TINTS),
    voice: z.string(),
    deviceVoice: z.strictObject({ language: z.string(), pitch: z.number(), rate: z.number() }),
    /** Describes the persona to a language model. */
    character: z.string(),
    /** Maximum number of follow-ups to one planned question. */
    followUpLimit: z.int().min(1),
    /** Asked for when an example or a result claims an improvement. */
    insistsOn: z.enum(ANSWER_ELEMENTS).nullable(),
    /** Cues. Asked whether it likes anything else, the persona says yes. */
    dislikes: z.array(z.string().min(1)),
    openers: z.partialRecord(z.enum(SCENARIOS), linesSchema),
    lines: z.record(z.enum(LINE_KINDS), linesSchema),
    followUps: z.record(z.enum(ANSWER_ELEMENTS), linesSchema),
    /** Replies to the learner's questions, keyed by a topic of `dialogue/topics.yaml`. */
    answers: z.record(z.string(), z.string()),
  })
  .refine((persona) => persona.scenarios.every((scenario) => persona.openers[scenario]), {
    error: 'openers must have lines for every entry of scenarios',
  });

export type PersonaDefinition = z.infer<typeof personaDefinitionSchema>;

export function loadPersonaDefinitions(): PersonaDefinition[] {
  return readContentDirectory('personas', personaDefinitionSchema).sort(
    (first, second) => first.listIndex - second.listIndex,
  );
}
