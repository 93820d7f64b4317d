import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';

import { ConfigError } from '../config';
import type { Logger } from '../logger';

const MAX_CONNECTION_COUNT = 20;
const CONNECTION_TIMEOUT_MILLISECONDS = 5000;
/** Releases the row locks of a process that has stopped responding. */
const IDLE_TRANSACTION_TIMEOUT_MILLISECONDS = 30_000;
const CASING = 'snake_case';

/** The connection pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export type PooledDatabase = NodePgDatabase & { $client: pg.Pool };

/** Each Drizzle instance caches column names, so a connection keeps its instance. */
const databasesByClient = new WeakMap<pg.PoolClient, Database>();

export function createPool(
  databaseUrl: string,
  logger: Logger,
  maxConnectionCount: number,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MILLISECONDS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MILLISECONDS,
  });
  // An 'error' event with no listener ends the process. The pool covers idle clients only.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Opens a pool. Throws a `ConfigError` that names `DATABASE_URL` if no connection succeeds. */
export async function connectDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<PooledDatabase> {
  const pool = createPool(databaseUrl, logger, MAX_CONNECTION_COUNT);
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new ConfigError(`DATABASE_URL: cannot connect to PostgreSQL (${message || code})`);
  }
  return drizzle({ client: pool, casing: CASING });
}

/** Replaces `database.transaction`, which never releases its connection if `begin` fails. */
export async function runTransaction<Result>(
  database: PooledDatabase,
  operation: (transaction: Database) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const clientDatabase = databasesByClient.get(client) ?? drizzle({ client, casing: CASING });
    databasesByClient.set(client, clientDatabase);
    return await clientDatabase.transaction(operation, config);
  } finally {
    client.release();
  }
}

export async function assertDatabaseReachable(database: Database): Promise<void> {
  await database.execute('select 1');
}
