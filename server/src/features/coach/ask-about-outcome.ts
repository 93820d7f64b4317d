import { randomUUID } from 'node:crypto';

import { getLocalDate } from '@offcuff/domain';

import type { ServerContext } from '../../context';
import { createOutcomeQuestion } from '../../language/coach/replies/event-replies';
import { runUserTransaction } from '../accounts/user-transaction';
import { findProfile } from '../profiles/service';
import { deleteEvent, listEvents } from './events';
import { saveReply } from './messages';

/** Posts one question about the latest event that is over, and forgets all events that are over. */
export async function askAboutOutcome(context: ServerContext, userId: string): Promise<void> {
  const [profile, events] = await Promise.all([
    findProfile(context.database, userId),
    listEvents(context.database, userId),
  ]);
  const today = profile && getLocalDate(context.clock.getNow(), profile.timeZone);
  const [latestEvent, ...earlierEvents] = events
    .filter(({ endDate }) => today && endDate < today)
    .reverse();
  if (!latestEvent) {
    return;
  }
  await runUserTransaction(context, userId, async (transaction) => {
    for (const event of earlierEvents) {
      await deleteEvent(transaction, event);
    }
    // Of two concurrent requests, only one deletes the event.
    if (await deleteEvent(transaction, latestEvent)) {
      const question = { ...createOutcomeQuestion(latestEvent), suggestion: null };
      await saveReply(transaction, randomUUID(), question);
    }
  });
}
