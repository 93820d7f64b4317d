import { z } from 'zod';

import { defineRoute } from '../../http/define-route';
import { answerItem } from './answer-item';
import { createRound } from './create-round';
import { getGameMenu } from './menu';
import {
  answerRequestSchema,
  answerResultSchema,
  gameMenuSchema,
  gameRoundSchema,
  roundRequestSchema,
} from './schemas';

const getGameMenuRoute = defineRoute(
  {
    operationId: 'getGameMenu',
    summary: 'List the game packs, and count the items from the user’s own mistakes',
    method: 'get',
    path: '/games',
    access: 'user',
    response: gameMenuSchema,
  },
  ({ context, user }) => getGameMenu(context, user.id),
);

const createRoundRoute = defineRoute(
  {
    operationId: 'createGameRound',
    summary: 'Start a round of five items',
    method: 'post',
    path: '/ai/games',
    access: 'profile',
    rateLimit: 'ai',
    body: roundRequestSchema,
    response: gameRoundSchema,
    errors: { 403: 'The pack is locked', 404: 'No such pack or pattern' },
  },
  ({ context, user, profile, body }) =>
    createRound(context, { userId: user.id, level: profile.level }, body),
);

const answerItemRoute = defineRoute(
  {
    operationId: 'answerGameItem',
    summary: 'Grade an item. Repeating the request returns the first verdict and pays nothing',
    method: 'post',
    path: '/games/{roundId}/answers',
    access: 'profile',
    rateLimit: 'ai',
    params: z.object({ roundId: z.uuid() }),
    body: answerRequestSchema,
    response: answerResultSchema,
    errors: {
      404: 'The user has no such round or item',
      409: 'The round is more than 24 hours old',
      502: 'The language model failed; the item can be answered again',
    },
  },
  ({ context, user, params, body }) =>
    answerItem(context, { ...body, userId: user.id, roundId: params.roundId }),
);

export const gameRoutes = [getGameMenuRoute, createRoundRoute, answerItemRoute];
