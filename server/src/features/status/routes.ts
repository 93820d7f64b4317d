import { z } from 'zod';

import { assertDatabaseReachable } from '../../db/database';
import { defineRoute } from '../../http/define-route';

const getHealthRoute = defineRoute(
  {
    operationId: 'getHealth',
    summary: 'Succeed once the server can serve every call',
    method: 'get',
    path: '/health',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  async ({ context }) => {
    await assertDatabaseReachable(context.database);
    return { status: 'ok' as const };
  },
);

const getCapabilitiesRoute = defineRoute(
  {
    operationId: 'getCapabilities',
    summary: 'Report which optional providers are configured',
    method: 'get',
    path: '/capabilities',
    access: 'public',
    response: z
      .object({
        hasLanguageModel: z.boolean(),
        hasTranscriber: z.boolean(),
        hasSpeaker: z.boolean(),
        hasMailer: z.boolean(),
      })
      .meta({ id: 'Capabilities' }),
  },
  ({ context: { providers } }) => ({
    hasLanguageModel: providers.languageModel !== null,
    hasTranscriber: providers.transcriber !== null,
    hasSpeaker: providers.speaker !== null,
    hasMailer: providers.mailer !== null,
  }),
);

export const statusRoutes = [getHealthRoute, getCapabilitiesRoute];
