import type { WordEntry } from '@/stores/wordEntry';

import { useRecordState } from './useRecords';
import { useUserScope } from './useUserScope';

/** Returns the wordbook, newest first. */
export function useWords(): WordEntry[] {
  return useRecordState(useUserScope().words.selectEntries);
}

export function useWord(id: string): WordEntry | undefined {
  const { words } = useUserScope();
  return useRecordState((state) => words.selectEntries(state).find((entry) => entry.id === id));
}

export function useWordsByTermKey(): ReadonlyMap<string, WordEntry> {
  return useRecordState(useUserScope().words.selectEntriesByTermKey);
}
