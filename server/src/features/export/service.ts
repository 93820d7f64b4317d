import { type SQL, sql } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { type Database, runTransaction } from '../../db/database';
import { findUserTables } from './user-tables';

/** Credentials, and the cached audio of replies whose text is exported. */
const OMITTED_COLUMNS = ['password_hash', 'code_hash', 'mp3_data'];

type Row = Record<string, unknown>;

interface DataExport {
  exportedAt: string;
  tables: Record<string, Row[]>;
}

/** Returns every row that belongs to `userId`, from one snapshot. */
export function exportUserData(context: ServerContext, userId: string): Promise<DataExport> {
  return runTransaction(
    context.database,
    async (database) => {
      const tables: DataExport['tables'] = {};
      for (const [tableName, condition] of await findUserTables(database, userId)) {
        tables[tableName] = await selectRows(database, tableName, condition);
      }
      return { exportedAt: context.clock.getNow().toISOString(), tables };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

async function selectRows(database: Database, tableName: string, condition: SQL): Promise<Row[]> {
  const { rows } = await database.execute<{ fields: Row }>(sql`
    select to_jsonb(source_row) - ${sql.param(OMITTED_COLUMNS)}::text[] as fields
    from ${sql.identifier(tableName)} as source_row
    where ${condition}
  `);
  return rows.map(({ fields }) => fields);
}
