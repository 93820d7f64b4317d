import { createInitialSchedule, type ReviewSchedule } from '@offcuff/domain';

import type { RecordData } from '@/sync/recordSchemas';

import {
  countWordsByStatus,
  createWordEntry,
  findNextReviewDate,
  listDueWords,
  searchWords,
  type WordFilter,
} from './wordEntry';

function createEntry(word: Partial<RecordData<'word'>>, schedule: Partial<ReviewSchedule>) {
  return createWordEntry({
    id: word.term ?? '',
    word: {
      term: '',
      definition: '',
      example: '',
      sourceType: 'manual',
      sourceId: null,
      sourceTitle: null,
      addedDate: '2026-10-01',
      createdAt: '2026-10-01T09:00:00.000Z',
      ...word,
    },
    schedule: { ...createInitialSchedule('2026-10-01'), ...schedule },
    usage: null,
    isPending: false,
    rejectionReason: null,
  });
}

const ENTRIES = [
  createEntry({ term: 'object', definition: 'To push back.' }, { nextReview: '2026-10-05' }),
  createEntry({ term: 'push back', sourceType: 'reading' }, { nextReview: '2026-10-02' }),
  createEntry({ term: 'I’m in the café' }, { status: 'known', nextReview: '2026-10-09' }),
];

it.each<[WordFilter, string[]]>([
  [{ query: ' PUSH ' }, ['push back', 'object']],
  [{ query: "i'm in the cafe" }, ['I’m in the café']],
  [{ query: '.*' }, []],
  [{ status: 'known' }, ['I’m in the café']],
  [{ query: 'push', sourceType: 'manual' }, ['object']],
])('searches for %j and finds %j', (filter, expectedTerms) => {
  expect(searchWords(ENTRIES, filter).map(({ term }) => term)).toEqual(expectedTerms);
});

it('lists due entries with the most overdue first', () => {
  expect(listDueWords(ENTRIES, '2026-10-05').map(({ term }) => term)).toEqual([
    'push back',
    'object',
  ]);
});

it('finds the earliest review date', () => {
  expect(findNextReviewDate(ENTRIES)).toBe('2026-10-02');
});

it('counts entries by status', () => {
  expect(countWordsByStatus(ENTRIES)).toEqual({ known: 1, halfKnown: 0, struggling: 2 });
});
