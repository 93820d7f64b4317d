import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, type PgTable } from 'drizzle-orm/pg-core';

import type { Database } from './database';

/**
 * Inserts `rows`, replacing those with the same composite primary key. The rows travel as one JSON
 * parameter, because Drizzle's `values()` spends longer building a large statement than PostgreSQL
 * spends running it.
 */
export async function upsertRows<Table extends PgTable>(
  database: Database,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const columns = Object.entries(getTableColumns(table));
  const columnDefinitions = sql.join(
    columns.map(([name, column]) => sql`${sql.identifier(name)} ${sql.raw(column.getSQLType())}`),
    sql`, `,
  );
  await database
    .insert(table)
    .select(
      sql`select * from jsonb_to_recordset(${JSON.stringify(rows)}) as (${columnDefinitions})`,
    )
    .onConflictDoUpdate({
      target: getTableConfig(table).primaryKeys.flatMap((primaryKey) => primaryKey.columns),
      set: selectExcludedColumns(table),
    });
}

function selectExcludedColumns(table: PgTable): Record<string, SQL> {
  return Object.fromEntries(
    Object.keys(getTableColumns(table)).map((fieldName) => [
      fieldName,
      sql`excluded.${sql.identifier(toSnakeCase(fieldName))}`,
    ]),
  );
}
