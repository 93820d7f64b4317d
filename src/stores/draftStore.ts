import { countWords } from '@offcuff/domain';

import type { LocalRecord } from '@/sync/localRecord';
import type { RecordData } from '@/sync/recordSchemas';
import type { RecordMap, RecordState } from '@/sync/recordState';
import type { RecordStore } from '@/sync/recordStore';

import { compareStrings } from './compareStrings';
import { memoizeLastCall } from './memoizeLastCall';
import type { UndoAction } from './wordStore';

export type DraftFields = RecordData<'draft'>;

export interface Draft extends DraftFields {
  id: string;
  wordCount: number;
  /** An ISO instant. */
  updatedAt: string;
  version: number;
  isPending: boolean;
  rejectionReason: string | null;
}

export interface DraftStore {
  /** The most recently edited first. Memoized. */
  selectDrafts(state: RecordState): Draft[];
  /**
   * An editor passes as `baseVersion` the `version` that it opened, so that text which arrives from
   * another device while it is open is kept as a copy.
   */
  saveDraft(id: string, fields: DraftFields, baseVersion?: number): Promise<void>;
  deleteDraft(id: string): Promise<UndoAction>;
}

export function createDraftStore(records: RecordStore): DraftStore {
  function saveDraft(id: string, fields: DraftFields, baseVersion?: number): Promise<void> {
    const { type, title, prompt, audience, body } = fields;
    const data = { type, title, prompt, audience, body };
    return records.editRecords((writeRecord, state) => {
      const storedData = state.records.draft.get(id)?.data;
      if (!storedData || !hasSameFields(storedData, data)) {
        writeRecord({ type: 'draft', id, data, baseVersion });
      }
    });
  }

  async function deleteDraft(id: string): Promise<UndoAction> {
    const deletedData = await records.editRecords((writeRecord, state) => {
      writeRecord({ type: 'draft', id, data: null });
      return state.records.draft.get(id)?.data;
    });
    return async () => (deletedData ? saveDraft(id, deletedData) : undefined);
  }

  return { selectDrafts: createDraftSelector(), saveDraft, deleteDraft };
}

/** Caches each draft too, so that a keystroke does not recount the words of every other draft. */
function createDraftSelector(): DraftStore['selectDrafts'] {
  const cachedDrafts = new WeakMap<LocalRecord<'draft'>, Draft>();

  function findDraft(record: LocalRecord<'draft'>): Draft | undefined {
    const { id, data, version, isPending, rejectionReason } = record;
    if (data && !cachedDrafts.has(record)) {
      const updatedAt = new Date(record.updatedAt).toISOString();
      const wordCount = countWords(data.body);
      cachedDrafts.set(record, {
        ...data,
        id,
        wordCount,
        updatedAt,
        version,
        isPending,
        rejectionReason,
      });
    }
    return cachedDrafts.get(record);
  }

  const getDrafts = memoizeLastCall((recordMap: RecordMap<'draft'>) =>
    [...recordMap.values()]
      .flatMap((record) => findDraft(record) ?? [])
      .sort((first, second) => compareStrings(second.updatedAt, first.updatedAt)),
  );
  return (state) => getDrafts(state.records.draft);
}

function hasSameFields(first: DraftFields, second: DraftFields): boolean {
  return (Object.keys(second) as (keyof DraftFields)[]).every(
    (name) => first[name] === second[name],
  );
}
