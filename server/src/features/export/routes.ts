import { z } from 'zod';

import { defineRoute } from '../../http/define-route';
import { listWordContents } from '../words/service';
import { exportUserData } from './service';
import { formatWordbookCsv } from './wordbook-csv';

const EXPORT_CONTRACT = { method: 'get', access: 'user', rateLimit: 'export' } as const;

const exportDataRoute = defineRoute(
  {
    ...EXPORT_CONTRACT,
    operationId: 'exportData',
    summary: 'Get every record of the account, by table, without credentials',
    path: '/me/export',
    response: z
      .object({
        exportedAt: z.iso.datetime(),
        tables: z.record(z.string(), z.array(z.unknown())),
      })
      .meta({ id: 'DataExport' }),
  },
  ({ context, user }) => exportUserData(context, user.id),
);

const exportWordbookRoute = defineRoute(
  {
    ...EXPORT_CONTRACT,
    operationId: 'exportWordbook',
    summary: 'Get the wordbook as CSV that Anki imports',
    path: '/me/export/wordbook',
    response: z.object({ csv: z.string() }),
  },
  async ({ context, user }) => ({
    csv: formatWordbookCsv(await listWordContents(context.database, user.id)),
  }),
);

export const exportRoutes = [exportDataRoute, exportWordbookRoute];
