import { z } from 'zod';

import { readContentFile } from '../../../content-files';
import { activitySchema } from '../named-activities';

const stepSchema = activitySchema.extend({ headline: z.string(), advice: z.string() });

const eventPlanSchema = z.strictObject({
  /** The cues of each name by which the Coach refers to an event of this kind. */
  names: z.record(z.string(), z.array(z.string()).min(1)),
  isDeadline: z.boolean().default(false),
  rehearsal: stepSchema,
  finalStep: stepSchema,
  steps: z.array(stepSchema).min(2),
});

export type PreparationStep = z.output<typeof stepSchema>;
export type EventPlan = z.output<typeof eventPlanSchema>;

export const EVENT_PLANS = readContentFile('coach/events.yaml', z.array(eventPlanSchema));

export function findEventPlan(eventName: string): EventPlan | undefined {
  return EVENT_PLANS.find(({ names }) => Object.hasOwn(names, eventName));
}
