import type { ServerContext } from './context';
import { deleteExpiredSessions } from './features/accounts/sessions';
import { deleteExpiredResetCodes } from './features/password-reset/codes';
import { deleteExpiredRateLimits } from './features/rate-limits/service';
import { deleteStaleSimplifications } from './features/simplify/cache';

const CLEANUP_INTERVAL_MILLISECONDS = 10 * 60 * 1000;

export async function deleteExpiredRows(context: ServerContext): Promise<void> {
  const { database, clock } = context;
  const now = clock.getNow();
  await deleteExpiredSessions(database, now);
  await deleteExpiredResetCodes(database, now);
  await deleteExpiredRateLimits(database, now);
  await deleteStaleSimplifications(context);
}

/** Deletes expired rows periodically, which is safe in every process. Returns a stop function. */
export function scheduleCleanup(context: ServerContext): () => void {
  const intervalId = setInterval(
    () => context.backgroundTasks.startTask('deleteExpiredRows', () => deleteExpiredRows(context)),
    CLEANUP_INTERVAL_MILLISECONDS,
  );
  return () => clearInterval(intervalId);
}
