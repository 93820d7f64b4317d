import {
  createInitialSchedule,
  getTermKey,
  isReviewDue,
  type ReviewAnswer,
  scheduleNextReview,
} from '@offcuff/domain';
import { v5 as createUuidV5 } from 'uuid';

import type { Clock } from '@/platform/services';
import type { LocalRecord } from '@/sync/localRecord';
import type { RecordStore, WriteRecord } from '@/sync/recordStore';

import { getToday } from './getToday';
import {
  parseWordContent,
  parseWordSource,
  type WordContentInput,
  type WordSourceInput,
} from './wordInput';
import { createWordSelectors, type WordSelectors } from './wordSelectors';

export type UndoAction = () => Promise<void>;
export type NewWord = WordContentInput & WordSourceInput;
export type AddWordResult = { outcome: 'added' | 'duplicate'; id: string } | { outcome: 'invalid' };
export type EditWordResult =
  { outcome: 'saved' | 'duplicate'; id: string } | { outcome: 'invalid' };

export interface WordStore extends WordSelectors {
  /** For a term that is already saved, updates only the source. */
  addWord(input: NewWord): Promise<AddWordResult>;
  /** A different term key gives the entry a new id. Renaming to a saved term changes nothing. */
  editWord(id: string, input: Required<WordContentInput>): Promise<EditWordResult>;
  deleteWord(id: string): Promise<UndoAction>;
  /** Changes the schedule only if the entry is due. */
  answerReview(id: string, answer: ReviewAnswer): Promise<UndoAction>;
}

interface WordContext {
  userId: string;
  records: RecordStore;
  clock: Clock;
}

export function createWordStore(context: WordContext): WordStore {
  return {
    ...createWordSelectors(),
    addWord: (input) => addWord(context, input),
    editWord: (id, input) => editWord(context, id, input),
    deleteWord: (id) => deleteWord(context, id),
    answerReview: (id, answer) => answerReview(context, id, answer),
  };
}

async function addWord(
  { userId, records, clock }: WordContext,
  input: NewWord,
): Promise<AddWordResult> {
  const content = parseWordContent(input);
  if (!content) {
    return { outcome: 'invalid' };
  }
  const id = getWordId(userId, content.term);
  const source = parseWordSource(input);

  return records.editRecords((writeRecord, state) => {
    const word = state.records.word.get(id);
    const intent = getAddIntent(word);
    if (word?.data) {
      writeRecord({ type: 'word', id, data: { ...word.data, ...source }, intent });
      return { outcome: 'duplicate', id };
    }
    const dates = { addedDate: getToday(clock), createdAt: clock.getNow().toISOString() };
    writeRecord({ type: 'word', id, data: { ...content, ...source, ...dates }, intent });
    // A review made on another device can outlive the deletion of its word.
    if (state.records.reviewSchedule.get(id)?.data) {
      writeRecord({ type: 'reviewSchedule', id, data: null });
    }
    return { outcome: 'added', id };
  });
}

async function editWord(
  { userId, records }: WordContext,
  id: string,
  input: WordContentInput,
): Promise<EditWordResult> {
  const content = parseWordContent(input);
  if (!content) {
    return { outcome: 'invalid' };
  }
  const newId = getWordId(userId, content.term);

  return records.editRecords((writeRecord, state) => {
    const word = state.records.word.get(id)?.data;
    if (!word) {
      return { outcome: 'invalid' };
    }
    if (newId !== id && state.records.word.get(newId)?.data) {
      return { outcome: 'duplicate', id: newId };
    }
    writeRecord({ type: 'word', id: newId, data: { ...word, ...content } });
    if (newId !== id) {
      const schedule = state.records.reviewSchedule.get(id)?.data ?? null;
      writeRecord({ type: 'reviewSchedule', id: newId, data: schedule });
      writeTombstones(writeRecord, id);
    }
    return { outcome: 'saved', id: newId };
  });
}

async function deleteWord({ records }: WordContext, id: string): Promise<UndoAction> {
  const { word, schedule } = await records.editRecords((writeRecord, state) => {
    writeTombstones(writeRecord, id);
    return {
      word: state.records.word.get(id)?.data,
      schedule: state.records.reviewSchedule.get(id)?.data ?? null,
    };
  });

  return () =>
    records.editRecords((writeRecord) => {
      if (word) {
        writeRecord({ type: 'word', id, data: word });
        writeRecord({ type: 'reviewSchedule', id, data: schedule });
      }
    });
}

function answerReview(
  { records, clock }: WordContext,
  id: string,
  answer: ReviewAnswer,
): Promise<UndoAction> {
  return records.editRecords<UndoAction>((writeRecord, state) => {
    const today = getToday(clock);
    const word = state.records.word.get(id)?.data;
    const storedSchedule = state.records.reviewSchedule.get(id)?.data ?? null;
    const schedule = word && (storedSchedule ?? createInitialSchedule(word.addedDate));
    if (!schedule || !isReviewDue(schedule, today)) {
      return async () => undefined;
    }
    writeRecord({ type: 'reviewSchedule', id, data: scheduleNextReview(schedule, answer, today) });
    return () =>
      records.editRecords((writeUndo) =>
        writeUndo({ type: 'reviewSchedule', id, data: storedSchedule }),
      );
  });
}

/** The server applies only the source of an `add` to a live entry, which would drop a queued edit. */
function getAddIntent(word: LocalRecord<'word'> | undefined): LocalRecord['intent'] {
  return word?.isPending && word.intent === 'replace' ? 'replace' : 'add';
}

function writeTombstones(writeRecord: WriteRecord, id: string): void {
  writeRecord({ type: 'word', id, data: null });
  writeRecord({ type: 'reviewSchedule', id, data: null });
}

export function getWordId(userId: string, term: string): string {
  return createUuidV5(getTermKey(term), userId);
}
