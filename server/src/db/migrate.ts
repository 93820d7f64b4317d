import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { MIGRATIONS_DIRECTORY } from '../paths';
import type { PooledDatabase } from './database';

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(database: PooledDatabase): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the lock, even after a failure.
    client.release(true);
  }
}
