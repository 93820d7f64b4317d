import { defineRoute } from '../../http/define-route';
import { getDashboard } from './dashboard';
import { dashboardSchema } from './schemas';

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

export const coachRoutes = [getDashboardRoute];
