import { FEEDBACK_ITEM_STATES } from '@offcuff/domain';
import { and, eq, inArray } from 'drizzle-orm';
import { z } from 'zod';

import { setMistakesIgnored } from '../mistakes/service';
import { recordUuidSchema } from '../sync/field-schemas';
import { defineRecordHandler } from '../sync/record-handler';
import { FEEDBACK_RECORD_TYPE, ITEM_STATE_RECORD_TYPE, listFeedback } from './feedback-store';
import { feedbackSchema } from './schemas';
import { feedbackItems } from './tables';

/** Written by the server only. The id of a feedback record is the id of its draft. */
export const feedbackHandler = defineRecordHandler({
  type: FEEDBACK_RECORD_TYPE,
  idSchema: recordUuidSchema,
  dataSchema: feedbackSchema,
  maxPullCount: 25,
  async readRecords(database, userId, draftIds) {
    const feedbackList = await listFeedback(database, userId, draftIds);
    return new Map(feedbackList.map((feedback) => [feedback.draftId, feedback]));
  },
});

/** The id of a state record is the id of its item. A state for a replaced item is dropped. */
export const itemStateHandler = defineRecordHandler({
  type: ITEM_STATE_RECORD_TYPE,
  idSchema: recordUuidSchema,
  dataSchema: z.object({ state: z.enum(FEEDBACK_ITEM_STATES) }),
  maxPullCount: 2000,
  async readRecords(database, userId, ids) {
    const rows = await database
      .select({ id: feedbackItems.id, state: feedbackItems.state })
      .from(feedbackItems)
      .where(and(eq(feedbackItems.userId, userId), inArray(feedbackItems.id, ids)));
    return new Map(rows.map(({ id, state }) => [id, { state }]));
  },
  async saveRecords(transaction, records) {
    for (const { id, data } of records) {
      const [item] = await transaction.database
        .update(feedbackItems)
        .set(data)
        .where(and(eq(feedbackItems.userId, transaction.userId), eq(feedbackItems.id, id)))
        .returning();
      if (item) {
        const occurrences = { sourceId: item.draftId, occurrenceKeys: [item.occurrenceKey] };
        await setMistakesIgnored(transaction, occurrences, data.state === 'ignored');
      }
    }
  },
});
