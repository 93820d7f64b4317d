import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';

import { recordUuidSchema } from '../sync/field-schemas';
import { defineRecordHandler } from '../sync/record-handler';
import { termUsages } from './tables';

/** Written only by the server: the latest use of a word and the number of uses, under its id. */
export const usageHandler = defineRecordHandler({
  type: 'wordUsage',
  idSchema: recordUuidSchema,
  dataSchema: z.object({
    useCount: z.int(),
    sentence: z.string(),
    sourceType: z.enum(termUsages.sourceType.enumValues),
    lastUsedAt: z.iso.datetime(),
  }),
  maxPullCount: 1000,
  async readRecords(database, userId, ids) {
    const { wordId, sentence, sourceType, usedAt } = termUsages;
    const useCount = sql`count(*) over (partition by ${wordId})`.mapWith(Number);
    const rows = await database
      .selectDistinctOn([wordId], { wordId, sentence, sourceType, usedAt, useCount })
      .from(termUsages)
      .where(and(eq(termUsages.userId, userId), inArray(wordId, ids)))
      .orderBy(wordId, desc(usedAt));
    return new Map(
      rows.map((row) => [row.wordId, { ...row, lastUsedAt: row.usedAt.toISOString() }]),
    );
  },
});
