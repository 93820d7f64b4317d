import { GOALS, LEVELS } from '@offcuff/domain';
import { z } from 'zod';

import { timeZoneSchema } from '../../http/schemas';

export const profileSettingsSchema = z.object({
  level: z.enum(LEVELS),
  goals: z
    .array(z.enum(GOALS))
    .min(1)
    .overwrite((goals) => [...new Set(goals)]),
  timeZone: timeZoneSchema,
});
