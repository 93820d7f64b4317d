import { z } from 'zod';

import { defineRoute } from '../../http/define-route';
import { mistakeDetailSchema, progressSchema } from './schemas';
import { getMistakeDetail, getProgress } from './service';

const getProgressRoute = defineRoute(
  {
    operationId: 'getProgress',
    summary: 'Get the charts and the mistake history of the Profile screen',
    method: 'get',
    path: '/progress',
    access: 'profile',
    response: progressSchema,
  },
  ({ context, profile }) => getProgress(context, profile),
);

const getMistakeDetailRoute = defineRoute(
  {
    operationId: 'getMistakeDetail',
    summary: 'Get the sentences in which the user made one kind of mistake',
    method: 'get',
    path: '/progress/mistakes/{patternId}',
    access: 'user',
    params: z.object({ patternId: z.string() }),
    response: mistakeDetailSchema,
    errors: { 404: 'The pattern is not in the recent history' },
  },
  ({ context, user, params }) => getMistakeDetail(context, user.id, params.patternId),
);

export const progressRoutes = [getProgressRoute, getMistakeDetailRoute];
