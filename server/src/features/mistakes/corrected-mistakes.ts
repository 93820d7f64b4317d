import { doSpansOverlap } from '@offcuff/domain';
import { and, desc, eq, inArray, isNotNull, lte, ne, not, sql } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { applyItems } from '../../language/checker/corrected-text';
import { mistakes } from './tables';

type MistakeRow = typeof mistakes.$inferSelect;

export interface CorrectedMistake extends MistakeRow {
  /** The sentence with this mistake's suggestion applied. */
  correctedSentence: string;
  /** The sentence with the suggestions of its other mistakes applied as well. */
  fullyCorrectedSentence: string;
}

interface MistakeQuery {
  userId: string;
  patternId?: string;
  count: number;
  maxSentenceLength: number;
}

const isCorrectable = and(
  not(mistakes.isIgnored),
  isNotNull(mistakes.suggestion),
  ne(mistakes.category, 'structure'),
);

/** Returns the newest mistakes that have a suggestion and that the user has not ignored. */
export async function listCorrectedMistakes(
  database: Database,
  { userId, patternId, count, maxSentenceLength }: MistakeQuery,
): Promise<CorrectedMistake[]> {
  const rows = await database
    .select()
    .from(mistakes)
    .where(
      and(
        eq(mistakes.userId, userId),
        patternId === undefined ? undefined : eq(mistakes.patternId, patternId),
        isCorrectable,
        lte(sql`length(${mistakes.sentence})`, maxSentenceLength),
      ),
    )
    .orderBy(desc(mistakes.createdAt))
    .limit(count);
  const siblingRows = await listMistakesInSentences(database, userId, rows);

  return rows.map((row) => {
    const siblings = siblingRows.filter(
      ({ sourceId, sentence }) => sourceId === row.sourceId && sentence === row.sentence,
    );
    return {
      ...row,
      correctedSentence: applySuggestions(row.sentence, [row]),
      fullyCorrectedSentence: applySuggestions(row.sentence, [row, ...siblings]),
    };
  });
}

async function listMistakesInSentences(
  database: Database,
  userId: string,
  rows: MistakeRow[],
): Promise<MistakeRow[]> {
  if (rows.length === 0) {
    return [];
  }
  const sourceIds = rows.map(({ sourceId }) => sourceId);
  const sentences = rows.map(({ sentence }) => sentence);
  return database
    .select()
    .from(mistakes)
    .where(
      and(
        eq(mistakes.userId, userId),
        inArray(mistakes.sourceId, sourceIds),
        inArray(mistakes.sentence, sentences),
        isCorrectable,
      ),
    );
}

/** Of two rows whose spans overlap, only the earlier one in `rows` is applied. */
function applySuggestions(sentence: string, rows: MistakeRow[]): string {
  const disjointRows = rows
    .filter((row, index) => !rows.slice(0, index).some((other) => doSpansOverlap(row, other)))
    .sort((first, second) => first.start - second.start);
  return applyItems(
    sentence,
    disjointRows.map((row) => ({ ...row, phrase: null })),
  );
}
