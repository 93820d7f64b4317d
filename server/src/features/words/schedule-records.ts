import { EASE, MAX_INTERVAL_DAYS, WORD_LIMITS, WORD_STATUSES } from '@offcuff/domain';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { upsertRows } from '../../db/upsert';
import { recordDateSchema, recordUuidSchema } from '../sync/field-schemas';
import { defineRecordHandler } from '../sync/record-handler';
import { reviewSchedules } from './tables';
import { WORDBOOK_FULL_REASON } from './word-records';

/** The id of a schedule is the id of its word. */
export const scheduleHandler = defineRecordHandler({
  type: 'reviewSchedule',
  idSchema: recordUuidSchema,
  dataSchema: z.object({
    status: z.enum(WORD_STATUSES),
    ease: z.number().min(EASE.min).max(EASE.max),
    intervalDays: z.int().min(0).max(MAX_INTERVAL_DAYS),
    nextReview: recordDateSchema,
  }),
  maxPullCount: 2000,
  quota: {
    maxCount: WORD_LIMITS.maxEntryCount,
    rejectionReason: WORDBOOK_FULL_REASON,
    countRecords: (database, userId) =>
      database.$count(reviewSchedules, eq(reviewSchedules.userId, userId)),
  },
  async readRecords(database, userId, ids) {
    const rows = await database.select().from(reviewSchedules).where(matchSchedules(userId, ids));
    return new Map(rows.map((row) => [row.wordId, row]));
  },
  saveRecords: ({ database, userId }, records) =>
    upsertRows(
      database,
      reviewSchedules,
      records.map(({ id, data }) => ({ ...data, userId, wordId: id })),
    ),
  async deleteRecords({ database, userId }, ids) {
    await database.delete(reviewSchedules).where(matchSchedules(userId, ids));
  },
});

function matchSchedules(userId: string, wordIds: string[]): SQL | undefined {
  return and(eq(reviewSchedules.userId, userId), inArray(reviewSchedules.wordId, wordIds));
}
