import { ConfigError, parseDatabaseUrl } from '../config';
import { connectDatabase, type PooledDatabase } from '../db/database';
import { createLogger } from '../logger';

/** Runs an entry point, and reports a `ConfigError` as its message and exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof ConfigError)) {
      throw error;
    }
    console.error(error.message);
    process.exit(1);
  }
}

/** Runs `command` with a connection to `DATABASE_URL`, and closes the connection afterwards. */
export function runDatabaseCommand(
  command: (database: PooledDatabase) => Promise<void>,
): Promise<void> {
  return runCommand(async () => {
    const database = await connectDatabase(parseDatabaseUrl(process.env), createLogger('warn'));
    try {
      await command(database);
    } finally {
      await database.$client.end();
    }
  });
}
