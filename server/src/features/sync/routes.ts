import { SYNC_LIMITS } from '@offcuff/domain';
import { z } from 'zod';

import { defineRoute } from '../../http/define-route';
import { pullRecords } from './pull';
import { pushMutations } from './push';
import { recordUuidSchema } from './field-schemas';
import {
  epochMillisecondsSchema,
  mutationResultSchema,
  mutationSchema,
  syncRecordSchema,
} from './schemas';

const pushRoute = defineRoute(
  {
    operationId: 'pushMutations',
    summary: 'Apply the queued edits of a device, each accepted or rejected on its own',
    method: 'post',
    path: '/sync/push',
    access: 'user',
    rateLimit: 'sync',
    maxBodyBytes: SYNC_LIMITS.maxPushBytes,
    body: z.object({
      deviceId: recordUuidSchema,
      // A malformed mutation passes here, so that it gets its own result.
      mutations: z.array(mutationSchema.or(z.unknown())).max(SYNC_LIMITS.maxMutationCount),
    }),
    response: z
      .object({ results: z.array(mutationResultSchema), serverTime: epochMillisecondsSchema })
      .meta({ id: 'PushResponse' }),
  },
  async ({ context, user, body }) => ({
    results: await pushMutations(context, user.id, body),
    serverTime: context.clock.getNow().getTime(),
  }),
);

const pullRoute = defineRoute(
  {
    operationId: 'pullRecords',
    summary: 'Get a page of the records that changed after a version',
    method: 'get',
    path: '/sync/pull',
    access: 'user',
    query: z.object({ afterVersion: z.coerce.number().int().min(0).default(0) }),
    response: z
      .object({
        records: z.array(syncRecordSchema),
        version: z.int().describe('The `afterVersion` of the next pull'),
        hasMore: z.boolean(),
        serverTime: epochMillisecondsSchema,
      })
      .meta({ id: 'PullResponse' }),
  },
  async ({ context, user, query }) => ({
    ...(await pullRecords(context.database, user.id, query.afterVersion)),
    serverTime: context.clock.getNow().getTime(),
  }),
);

export const syncRoutes = [pushRoute, pullRoute];
