import type { LocalRecord } from '@/sync/localRecord';
import type { RecordMap, RecordState } from '@/sync/recordState';

import { compareStrings } from './compareStrings';
import { memoizeLastCall } from './memoizeLastCall';
import { createWordEntry, type WordEntry } from './wordEntry';

/** Memoized. An unchanged entry keeps its identity, so that its list row does not render again. */
export interface WordSelectors {
  /** Newest first. */
  selectEntries(state: RecordState): WordEntry[];
  selectEntriesByTermKey(state: RecordState): ReadonlyMap<string, WordEntry>;
}

type WordRecord = LocalRecord<'word'> & { data: NonNullable<LocalRecord<'word'>['data']> };

interface EntryRecords {
  word: WordRecord;
  schedule: LocalRecord<'reviewSchedule'> | undefined;
  usage: LocalRecord<'wordUsage'> | undefined;
}

export function createWordSelectors(): WordSelectors {
  const cache = new WeakMap<WordRecord, EntryRecords & { entry: WordEntry }>();

  function getEntry(records: EntryRecords): WordEntry {
    const cached = cache.get(records.word);
    if (cached && cached.schedule === records.schedule && cached.usage === records.usage) {
      return cached.entry;
    }
    const entry = joinRecords(records);
    cache.set(records.word, { ...records, entry });
    return entry;
  }

  // Separate steps, so that a review answer does not sort the wordbook again.
  const getSortedWords = memoizeLastCall(sortLiveWords);
  const getEntries = memoizeLastCall(
    (words: WordRecord[], schedules: RecordMap<'reviewSchedule'>, usages: RecordMap<'wordUsage'>) =>
      words.map((word) =>
        getEntry({ word, schedule: schedules.get(word.id), usage: usages.get(word.id) }),
      ),
  );
  const getEntriesByTermKey = memoizeLastCall(
    (entries: WordEntry[]) => new Map(entries.map((entry) => [entry.termKey, entry])),
  );

  function selectEntries({ records }: RecordState): WordEntry[] {
    return getEntries(getSortedWords(records.word), records.reviewSchedule, records.wordUsage);
  }

  return {
    selectEntries,
    selectEntriesByTermKey: (state) => getEntriesByTermKey(selectEntries(state)),
  };
}

function sortLiveWords(words: RecordMap<'word'>): WordRecord[] {
  return [...words.values()]
    .filter((word): word is WordRecord => word.data !== null)
    .sort(
      (first, second) =>
        compareStrings(second.data.createdAt, first.data.createdAt) ||
        compareStrings(first.id, second.id),
    );
}

function joinRecords({ word, schedule, usage }: EntryRecords): WordEntry {
  return createWordEntry({
    id: word.id,
    word: word.data,
    schedule: schedule?.data ?? null,
    usage: usage?.data ?? null,
    isPending: word.isPending || schedule?.isPending === true,
    rejectionReason: word.rejectionReason ?? schedule?.rejectionReason ?? null,
  });
}
