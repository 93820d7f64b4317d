import pg from 'pg';

import type { PooledDatabase } from '../src/db/database';

/** Tables that hold no row of any one user. */
export const SHARED_TABLES = ['rate_limits', 'socket_io_attachments'];

/** Returns every row as text, by table. The table list is PostgreSQL's, so no table is missed. */
export async function dumpDatabase({
  $client: pool,
}: PooledDatabase): Promise<Record<string, string[]>> {
  const { rows: tables } = await pool.query<{ tablename: string }>(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const dump: Record<string, string[]> = {};
  for (const { tablename } of tables) {
    const { rows } = await pool.query<{ text: string }>(
      `select t::text as text from ${pg.escapeIdentifier(tablename)} t order by 1`,
    );
    dump[tablename] = rows.map(({ text }) => text);
  }
  return dump;
}
