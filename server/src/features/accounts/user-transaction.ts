import { eq, sql } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { type Database, runTransaction } from '../../db/database';
import { createAccountDeletedError } from './errors';
import { users } from './tables';

export interface UserTransaction {
  database: Database;
  userId: string;
  /** Greater than the version of every earlier transaction of this user. */
  version: number;
  now: Date;
}

/**
 * Runs `operation` with the user's row locked, which serializes that user's writes and rejects any
 * that arrive after the account is deleted. `operation` must not call a provider or a worker.
 */
export function runUserTransaction<Result>(
  context: Pick<ServerContext, 'database' | 'clock'>,
  userId: string,
  operation: (transaction: UserTransaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context.database, async (database) => {
    const [user] = await database
      .update(users)
      .set({ version: sql`${users.version} + 1` })
      .where(eq(users.id, userId))
      .returning({ version: users.version });
    if (!user) {
      throw createAccountDeletedError();
    }
    return operation({ database, userId, version: user.version, now: context.clock.getNow() });
  });
}
