import { defineRoute } from '../../http/define-route';
import { numericCursorQuerySchema } from '../../http/schemas';
import { askAboutOutcome } from './ask-about-outcome';
import { askCoach } from './ask-coach';
import { getDashboard } from './dashboard';
import { listCoachMessages } from './messages';
import {
  coachMessagePageSchema,
  coachMessageSchema,
  coachRequestSchema,
  dashboardSchema,
} from './schemas';

const getDashboardRoute = defineRoute(
  {
    operationId: 'getDashboard',
    summary: 'Get the next suggested activity and the figures of the Home screen',
    method: 'get',
    path: '/coach/dashboard',
    access: 'profile',
    response: dashboardSchema,
  },
  ({ context, profile }) => getDashboard(context, profile),
);

const askCoachRoute = defineRoute(
  {
    operationId: 'askCoach',
    summary: 'Send a message to the Coach and get its reply',
    method: 'post',
    path: '/coach',
    access: 'profile',
    rateLimit: 'ai',
    body: coachRequestSchema,
    response: coachMessageSchema,
    errors: { 502: 'The language model failed. Nothing was stored' },
  },
  ({ context, profile, body }) => askCoach(context, profile, body),
);

const listCoachMessagesRoute = defineRoute(
  {
    operationId: 'listCoachMessages',
    summary: 'List the chat with the Coach, newest first',
    method: 'get',
    path: '/coach/messages',
    access: 'user',
    query: numericCursorQuerySchema,
    response: coachMessagePageSchema,
  },
  async ({ context, user, query }) => {
    if (!query.cursor) {
      await askAboutOutcome(context, user.id);
    }
    return listCoachMessages(context.database, user.id, query.cursor);
  },
);

export const coachRoutes = [getDashboardRoute, askCoachRoute, listCoachMessagesRoute];
