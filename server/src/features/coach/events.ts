import { and, asc, eq } from 'drizzle-orm';

import type { Database } from '../../db/database';
import type { EventChange, LearnerEvent } from '../../language/coach/events/learner-event';
import type { UserTransaction } from '../accounts/user-transaction';
import { coachEvents } from './tables';

/** Returns the soonest first, with past events that the Coach has not asked about yet. */
export function listEvents(database: Database, userId: string): Promise<LearnerEvent[]> {
  const { name, startDate, endDate } = coachEvents;
  return database
    .select({ name, startDate, endDate })
    .from(coachEvents)
    .where(eq(coachEvents.userId, userId))
    .orderBy(asc(startDate), asc(coachEvents.id));
}

export async function saveEventChange(
  transaction: UserTransaction,
  { removedEvent, addedEvent }: EventChange,
): Promise<void> {
  const { database, userId } = transaction;
  if (removedEvent) {
    await deleteEvent(transaction, removedEvent);
  }
  if (addedEvent) {
    // A concurrent message may have added the same event.
    await deleteEvent(transaction, addedEvent);
    await database.insert(coachEvents).values({ ...addedEvent, userId });
  }
}

/** Returns whether the event existed. */
export async function deleteEvent(
  { database, userId }: UserTransaction,
  { name, startDate }: LearnerEvent,
): Promise<boolean> {
  const deletedRows = await database
    .delete(coachEvents)
    .where(
      and(
        eq(coachEvents.userId, userId),
        eq(coachEvents.name, name),
        eq(coachEvents.startDate, startDate),
      ),
    )
    .returning({ id: coachEvents.id });
  return deletedRows.length > 0;
}
