import {
  createInitialSchedule,
  getTermKey,
  isReviewDue,
  type LocalDate,
  type ReviewSchedule,
  type WordSourceType,
  type WordStatus,
} from '@offcuff/domain';

import type { RecordData } from '@/sync/recordSchemas';

import { compareStrings } from './compareStrings';

/** A word with its review schedule and its latest use, which sync as three records. */
export interface WordEntry extends RecordData<'word'>, ReviewSchedule {
  id: string;
  termKey: string;
  usage: RecordData<'wordUsage'> | null;
  isPending: boolean;
  rejectionReason: string | null;
  /** The term and the definition, folded once so that a search only compares. */
  searchTexts: { term: string; definition: string };
}

export interface WordFilter {
  query?: string;
  status?: WordStatus;
  sourceType?: WordSourceType;
}

interface WordEntryParts extends Pick<WordEntry, 'id' | 'usage' | 'isPending' | 'rejectionReason'> {
  word: RecordData<'word'>;
  schedule: ReviewSchedule | null;
}

export function createWordEntry({ word, schedule, ...fields }: WordEntryParts): WordEntry {
  return {
    termKey: getTermKey(word.term),
    searchTexts: { term: foldSearchText(word.term), definition: foldSearchText(word.definition) },
    ...fields,
    ...word,
    ...(schedule ?? createInitialSchedule(word.addedDate)),
  };
}

/** Returns the entries that pass `filter`. Matches in the term come before those in the definition. */
export function searchWords(
  entries: readonly WordEntry[],
  { query = '', status, sourceType }: WordFilter,
): WordEntry[] {
  const foldedQuery = foldSearchText(query);
  const candidates = entries.filter(
    (entry) =>
      (!status || entry.status === status) && (!sourceType || entry.sourceType === sourceType),
  );
  const hasTermMatch = (entry: WordEntry): boolean => entry.searchTexts.term.includes(foldedQuery);
  const definitionMatches = candidates.filter(
    (entry) => !hasTermMatch(entry) && entry.searchTexts.definition.includes(foldedQuery),
  );
  return [...candidates.filter(hasTermMatch), ...definitionMatches];
}

/** Returns every due entry, the most overdue first. */
export function listDueWords(entries: readonly WordEntry[], today: LocalDate): WordEntry[] {
  return entries
    .filter((entry) => isReviewDue(entry, today))
    .sort(
      (first, second) =>
        compareStrings(first.nextReview, second.nextReview) ||
        compareStrings(first.createdAt, second.createdAt),
    );
}

export function findNextReviewDate(entries: readonly WordEntry[]): LocalDate | null {
  return entries.reduce<LocalDate | null>(
    (earliest, { nextReview }) =>
      earliest === null || nextReview < earliest ? nextReview : earliest,
    null,
  );
}

export function countWordsByStatus(entries: readonly WordEntry[]): Record<WordStatus, number> {
  const counts = { known: 0, halfKnown: 0, struggling: 0 };
  for (const { status } of entries) {
    counts[status] += 1;
  }
  return counts;
}

/** Like the term key, but also without accents, so that `cafe` finds `café`. */
function foldSearchText(text: string): string {
  return getTermKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '');
}
