import {
  fillEmptyWordFields,
  getTermKey,
  SYNC_LIMITS,
  WORD_LIMITS,
  WORD_SOURCE_TYPES,
} from '@offcuff/domain';
import { and, eq, inArray } from 'drizzle-orm';
import { z } from 'zod';

import { upsertRows } from '../../db/upsert';
import { defineText } from '../../http/schemas';
import {
  defineRecordHandler,
  isLaterWrite,
  type Mutation,
  type RecordWrite,
  resolveLastWrite,
  type StoredRecord,
} from '../sync/record-handler';
import { recordDateSchema, recordInstantSchema, recordUuidSchema } from '../sync/field-schemas';
import { wordEntries } from './tables';
import { deleteWordUsages } from './usages';
import { getWordId } from './word-id';

export const WORDBOOK_FULL_REASON = 'Your wordbook is full. Delete some words to add another.';

const wordSchema = z.object({
  term: defineText(WORD_LIMITS.maxTermLength),
  definition: defineText(WORD_LIMITS.maxDefinitionLength),
  example: defineText(WORD_LIMITS.maxExampleLength),
  sourceType: z.enum(WORD_SOURCE_TYPES),
  sourceId: defineText(SYNC_LIMITS.maxSourceIdLength).nullable(),
  sourceTitle: defineText(SYNC_LIMITS.maxSourceTitleLength).nullable(),
  addedDate: recordDateSchema,
  createdAt: recordInstantSchema,
});

export type WordData = z.output<typeof wordSchema>;

export const wordHandler = defineRecordHandler({
  type: 'word',
  idSchema: recordUuidSchema,
  dataSchema: wordSchema,
  maxPullCount: 1000,
  quota: {
    maxCount: WORD_LIMITS.maxEntryCount,
    rejectionReason: WORDBOOK_FULL_REASON,
    countRecords: (database, userId) =>
      database.$count(wordEntries, eq(wordEntries.userId, userId)),
  },
  async readRecords(database, userId, ids) {
    const rows = await database
      .select()
      .from(wordEntries)
      .where(and(eq(wordEntries.userId, userId), inArray(wordEntries.id, ids)));
    return new Map(rows.map((row) => [row.id, { ...row, createdAt: row.createdAt.toISOString() }]));
  },
  findRejectionReason({ userId }, { id, data: { term } }) {
    return getTermKey(term) !== '' && id === getWordId(userId, term)
      ? null
      : 'The term isn’t valid.';
  },
  resolveMutation: resolveWordMutation,
  saveRecords: ({ database, userId }, records) =>
    upsertRows(
      database,
      wordEntries,
      records.map(({ id, data }) => ({ ...data, userId, id, createdAt: new Date(data.createdAt) })),
    ),
  async deleteRecords(transaction, ids) {
    await deleteWordUsages(transaction, ids);
    await transaction.database
      .delete(wordEntries)
      .where(and(eq(wordEntries.userId, transaction.userId), inArray(wordEntries.id, ids)));
  },
});

function resolveWordMutation(
  mutation: Mutation<WordData>,
  stored: StoredRecord<WordData>,
): RecordWrite<WordData>[] {
  const { intent, data } = mutation;
  if (intent === 'fill') {
    // Keeps the stored `updatedAt`, so that an edit still queued on another device wins.
    return data && stored.data ? [{ ...stored, data: fillEmptyWordFields(stored.data, data) }] : [];
  }
  if (intent === 'add' && data && stored.data && isLaterWrite(mutation, stored)) {
    const { sourceType, sourceId, sourceTitle } = data;
    return [{ ...mutation, data: { ...stored.data, sourceType, sourceId, sourceTitle } }];
  }
  return resolveLastWrite(mutation, stored);
}
