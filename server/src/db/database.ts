import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

import { ConfigError } from '../config';
import type { Logger } from '../logger';

const MAX_CONNECTION_COUNT = 20;
const CONNECTION_TIMEOUT_MILLISECONDS = 5000;

/** The connection pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export type PooledDatabase = NodePgDatabase & { $client: pg.Pool };

/** Opens a pool. Throws a `ConfigError` that names `DATABASE_URL` if no connection succeeds. */
export async function connectDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<PooledDatabase> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MILLISECONDS,
  });
  // An 'error' event with no listener ends the process. The pool covers idle clients only.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new ConfigError(`DATABASE_URL: cannot connect to PostgreSQL (${message || code})`);
  }
  return drizzle({ client: pool, casing: 'snake_case' });
}

export async function assertDatabaseReachable(database: Database): Promise<void> {
  await database.execute('select 1');
}
