import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import pg from 'pg';

import { type Environment, parseDatabaseUrl } from '../src/config';
import { connectDatabase } from '../src/db/database';
import { createLogger } from '../src/logger';

/** Returns the process environment on top of the defaults in `development.env`. */
export function readDevelopmentEnvironment(): Environment {
  const defaults = parseEnv(readFileSync(new URL('development.env', import.meta.url), 'utf8'));
  return { ...defaults, ...process.env };
}

/** Returns the address of `databaseName` on the development PostgreSQL server. */
export function getSiblingDatabaseUrl(databaseName: string): string {
  return replaceDatabaseName(parseDatabaseUrl(readDevelopmentEnvironment()), databaseName);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await runMaintenanceQueries(databaseUrl, async (pool, databaseName) => {
    const { rowCount } = await pool.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) {
      await pool.query(`create database ${pg.escapeIdentifier(databaseName)}`);
    }
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQueries(databaseUrl, async (pool, databaseName) => {
    await pool.query(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
  });
}

async function runMaintenanceQueries(
  databaseUrl: string,
  runQueries: (pool: pg.Pool, databaseName: string) => Promise<void>,
): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const { $client: pool } = await connectDatabase(maintenanceUrl, createLogger('silent'));
  try {
    await runQueries(pool, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } finally {
    await pool.end();
  }
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}
