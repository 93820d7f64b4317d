import { z } from 'zod';

import { suggestionSchema } from '../../language/coach/suggestion';

export const dashboardSchema = z
  .object({
    suggestion: suggestionSchema,
    latestWpm: z.int().nullable().describe('Null until a conversation has a spoken turn'),
    lastPartnerName: z.string().nullable(),
    newestArticleIds: z.array(z.string()).describe('The newest articles at the level of the user'),
    mistakeItemCount: z.int().describe('Recent sentences of the user that a game can use'),
  })
  .meta({ id: 'Dashboard' });

export type Dashboard = z.infer<typeof dashboardSchema>;
