import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

/** Returns the `set` of a multi-row upsert that replaces every column with the inserted value. */
export function selectExcludedColumns(table: PgTable): Record<string, SQL> {
  return Object.fromEntries(
    Object.keys(getTableColumns(table)).map((fieldName) => [
      fieldName,
      sql`excluded.${sql.identifier(toSnakeCase(fieldName))}`,
    ]),
  );
}
