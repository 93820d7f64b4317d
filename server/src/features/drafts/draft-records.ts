import { countWords, DRAFT_LIMITS } from '@offcuff/domain';
import { and, eq, inArray, type SQL } from 'drizzle-orm';

import { upsertRows } from '../../db/upsert';
import { recordUuidSchema } from '../sync/field-schemas';
import { defineRecordHandler } from '../sync/record-handler';
import { deleteFeedback } from '../writing/feedback-store';
import { resolveDraftMutation } from './draft-conflicts';
import { draftSchema } from './schemas';
import { writingDrafts } from './tables';

export const draftHandler = defineRecordHandler({
  type: 'draft',
  idSchema: recordUuidSchema,
  dataSchema: draftSchema,
  maxPullCount: 25,
  quota: {
    maxCount: DRAFT_LIMITS.maxDraftCount,
    rejectionReason: 'You have too many drafts. Delete some to add another.',
    countRecords: (database, userId) =>
      database.$count(writingDrafts, eq(writingDrafts.userId, userId)),
  },
  async readRecords(database, userId, ids) {
    const rows = await database.select().from(writingDrafts).where(matchDrafts(userId, ids));
    return new Map(rows.map((row) => [row.id, row]));
  },
  resolveMutation: resolveDraftMutation,
  saveRecords: ({ database, userId }, records) =>
    upsertRows(
      database,
      writingDrafts,
      records.map(({ id, data }) => ({ ...data, userId, id, wordCount: countWords(data.body) })),
    ),
  async deleteRecords(transaction, ids) {
    await transaction.database.delete(writingDrafts).where(matchDrafts(transaction.userId, ids));
    await deleteFeedback(transaction, ids);
  },
});

function matchDrafts(userId: string, ids: string[]): SQL | undefined {
  return and(eq(writingDrafts.userId, userId), inArray(writingDrafts.id, ids));
}
