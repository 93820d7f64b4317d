import type { LocalRecord } from '@/sync/localRecord';
import type { RecordState } from '@/sync/recordState';

import { compareStrings, createWordEntry, type WordEntry } from './wordEntry';

export interface WordIndex {
  /** Newest first. */
  entries: WordEntry[];
  entriesById: ReadonlyMap<string, WordEntry>;
  entriesByTermKey: ReadonlyMap<string, WordEntry>;
}

interface CachedEntry {
  schedule: LocalRecord<'reviewSchedule'> | undefined;
  usage: LocalRecord<'wordUsage'> | undefined;
  entry: WordEntry;
}

/**
 * Returns a memoized selector. The index is rebuilt only when a word record changes, and unchanged
 * entries keep their identity, so that their list rows do not render again.
 */
export function createWordIndexSelector(): (state: RecordState) => WordIndex {
  const cachedEntries = new WeakMap<LocalRecord<'word'>, CachedEntry>();
  let previous: { records: RecordState['records']; index: WordIndex } | undefined;

  function findEntry({ records }: RecordState, word: LocalRecord<'word'>): WordEntry | undefined {
    const schedule = records.reviewSchedule.get(word.id);
    const usage = records.wordUsage.get(word.id);
    const cached = cachedEntries.get(word);
    if (word.data === null || (cached && cached.schedule === schedule && cached.usage === usage)) {
      return cached?.entry;
    }
    const entry = createWordEntry({
      id: word.id,
      word: word.data,
      schedule: schedule?.data ?? null,
      usage: usage?.data ?? null,
      isPending: word.isPending || schedule?.isPending === true,
      rejectionReason: word.rejectionReason ?? schedule?.rejectionReason ?? null,
    });
    cachedEntries.set(word, { schedule, usage, entry });
    return entry;
  }

  return (state) => {
    const { records } = state;
    if (
      previous?.records.word !== records.word ||
      previous.records.reviewSchedule !== records.reviewSchedule ||
      previous.records.wordUsage !== records.wordUsage
    ) {
      const entries = [...records.word.values()].flatMap((word) => findEntry(state, word) ?? []);
      previous = { records, index: createWordIndex(entries) };
    }
    return previous.index;
  };
}

function createWordIndex(entries: WordEntry[]): WordIndex {
  entries.sort(
    (first, second) =>
      compareStrings(second.createdAt, first.createdAt) || compareStrings(first.id, second.id),
  );
  return {
    entries,
    entriesById: new Map(entries.map((entry) => [entry.id, entry])),
    entriesByTermKey: new Map(entries.map((entry) => [entry.termKey, entry])),
  };
}
