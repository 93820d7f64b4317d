import { z } from 'zod';

import { defineRoute } from '../../http/define-route';
import { coinHistoryPageSchema, listCoinHistory } from './history';

const listCoinHistoryRoute = defineRoute(
  {
    operationId: 'listCoinHistory',
    summary: 'List the coins earned and spent, newest first',
    method: 'get',
    path: '/coins/history',
    access: 'user',
    query: z.object({
      cursor: z
        .string()
        .regex(/^\d{1,15}$/, 'Expected the nextCursor of a previous page')
        .optional(),
    }),
    response: coinHistoryPageSchema,
  },
  ({ context, user, query }) => listCoinHistory(context, user.id, query.cursor),
);

export const coinRoutes = [listCoinHistoryRoute];
