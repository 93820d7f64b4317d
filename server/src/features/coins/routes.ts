import { defineRoute } from '../../http/define-route';
import { numericCursorQuerySchema } from '../../http/schemas';
import { coinHistoryPageSchema, listCoinHistory } from './history';

const listCoinHistoryRoute = defineRoute(
  {
    operationId: 'listCoinHistory',
    summary: 'List the coins earned and spent, newest first',
    method: 'get',
    path: '/coins/history',
    access: 'user',
    query: numericCursorQuerySchema,
    response: coinHistoryPageSchema,
  },
  ({ context, user, query }) => listCoinHistory(context, user.id, query.cursor),
);

export const coinRoutes = [listCoinHistoryRoute];
