import { z } from 'zod';

import { defineRoute } from '../../http/define-route';
import { endConversation } from './end-conversation';
import { listConversations } from './history';
import { getReplyAudio, getRequestOrigin } from './reply-audio';
import { conversationDetailSchema, conversationOverviewSchema, summarySchema } from './schemas';
import { sendAudio } from './send-audio';
import { listTurns, requireConversation } from './store';
import { createDetail } from './views';

const conversationParamsSchema = z.object({ conversationId: z.uuid().toLowerCase() });

const listConversationsRoute = defineRoute(
  {
    operationId: 'listConversations',
    summary: 'List past conversations that have a user turn, newest first',
    method: 'get',
    path: '/conversations',
    access: 'user',
    query: z.object({ cursor: z.uuid().or(z.literal('')).optional() }),
    response: z.object({
      conversations: z.array(conversationOverviewSchema),
      nextCursor: z.string().nullable(),
    }),
  },
  ({ context, user, query }) => listConversations(context, user.id, query.cursor),
);

const getConversationRoute = defineRoute(
  {
    operationId: 'getConversation',
    summary: 'Get a conversation with its transcript and, once it has ended, its summary',
    method: 'get',
    path: '/conversations/{conversationId}',
    access: 'user',
    params: conversationParamsSchema,
    response: conversationDetailSchema,
    errors: { 404: 'No such conversation' },
  },
  async ({ context, user, params, request }) => {
    const conversation = await requireConversation(
      context.database,
      user.id,
      params.conversationId,
    );
    const turns = await listTurns(context.database, conversation.id);
    return createDetail(context, getRequestOrigin(context, request), conversation, turns);
  },
);

const endConversationRoute = defineRoute(
  {
    operationId: 'endConversation',
    summary: 'End a conversation without a socket; repeating it returns the same summary',
    method: 'post',
    path: '/conversations/{conversationId}/end',
    access: 'profile',
    params: conversationParamsSchema,
    response: summarySchema,
    errors: { 404: 'No such conversation' },
  },
  ({ context, user, params }) => endConversation(context, user.id, params.conversationId),
);

const getReplyAudioRoute = defineRoute(
  {
    operationId: 'getReplyAudio',
    summary: 'Get a persona’s turn as speech, through the signed `audioUrl`; supports byte ranges',
    method: 'get',
    path: '/reply-audio/{conversationId}/{turnId}/{expiresAt}/{signature}/reply.mp3',
    access: 'public',
    params: conversationParamsSchema.extend({
      turnId: z.uuid(),
      expiresAt: z.coerce.number().int(),
      signature: z.string(),
    }),
    binaryResponseType: 'audio/mpeg',
    errors: { 403: 'The URL is forged or has expired', 502: 'The Speaker failed' },
  },
  async ({ context, params, request, response }) =>
    sendAudio(request, response, await getReplyAudio(context, params)),
);

export const conversationRoutes = [
  listConversationsRoute,
  getConversationRoute,
  endConversationRoute,
  getReplyAudioRoute,
];
