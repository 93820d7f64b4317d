import type { ServerContext } from './context';
import { deleteExpiredSessions } from './features/accounts/sessions';
import { deleteExpiredRateLimits } from './features/rate-limits/service';

const CLEANUP_INTERVAL_MILLISECONDS = 10 * 60 * 1000;

export async function deleteExpiredRows({ database, clock }: ServerContext): Promise<void> {
  const now = clock.getNow();
  await deleteExpiredSessions(database, now);
  await deleteExpiredRateLimits(database, now);
}

/** Deletes expired rows periodically, which is safe in every process. Returns a stop function. */
export function scheduleCleanup(context: ServerContext): () => void {
  const intervalId = setInterval(
    () => context.backgroundTasks.startTask('deleteExpiredRows', () => deleteExpiredRows(context)),
    CLEANUP_INTERVAL_MILLISECONDS,
  );
  return () => clearInterval(intervalId);
}
