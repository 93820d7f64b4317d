import { randomUUID } from 'node:crypto';

import {
  type DevicePracticeType,
  getPracticeRecordId,
  type LocalDate,
  type ReviewSchedule,
} from '@offcuff/domain';

import type { DraftData } from '../src/features/drafts/schemas';
import type { MutationResult, SyncRecord } from '../src/features/sync/schemas';
import { getWordId } from '../src/features/words/word-id';
import type { WordData } from '../src/features/words/word-records';
import type { TestUser } from './test-user';

export const FIRST_DEVICE_ID = '00000000-0000-4000-8000-000000000001';
export const SECOND_DEVICE_ID = '00000000-0000-4000-8000-000000000002';

interface TestMutation<Data = object> {
  type: string;
  id: string;
  data: Data;
  /** In 1970, which no server clock refuses. Override it to order two writes of one record. */
  updatedAt: number;
}

export function createWordMutation(
  userId: string,
  fields: Partial<WordData> & { term: string },
): TestMutation<WordData> {
  const createdAt = fields.createdAt ?? new Date().toISOString();
  const data: WordData = {
    definition: '',
    example: '',
    sourceType: 'manual',
    sourceId: null,
    sourceTitle: null,
    addedDate: createdAt.slice(0, 10),
    createdAt,
    ...fields,
  };
  return { type: 'word', id: getWordId(userId, fields.term), data, updatedAt: 1 };
}

export function createScheduleMutation(
  userId: string,
  { term, ...fields }: Partial<ReviewSchedule> & { term: string; nextReview: LocalDate },
): TestMutation {
  const data: ReviewSchedule = { status: 'halfKnown', ease: 2.1, intervalDays: 1, ...fields };
  return { type: 'reviewSchedule', id: getWordId(userId, term), data, updatedAt: 1 };
}

export function createDraftMutation({
  id = randomUUID(),
  ...fields
}: Partial<DraftData> & { id?: string }): TestMutation {
  const data: DraftData = {
    type: 'email',
    title: 'Update',
    prompt: null,
    audience: null,
    body: '',
    ...fields,
  };
  return { type: 'draft', id, data, updatedAt: 1 };
}

export function createPracticeMutation(type: DevicePracticeType, date: LocalDate): TestMutation {
  const data = { type, date };
  return { type: 'practice', id: getPracticeRecordId(data), data, updatedAt: 1 };
}

export function createFinishedArticleMutation(articleId: string): TestMutation {
  return { type: 'finishedArticle', id: articleId, data: {}, updatedAt: 1 };
}

export async function sendMutations(
  user: TestUser,
  mutations: unknown[],
  deviceId = FIRST_DEVICE_ID,
): Promise<MutationResult[]> {
  const { body } = await user.api.post('/sync/push').send({ deviceId, mutations }).expect(200);
  return body.results;
}

/** Returns the records of `type` on the first page of a full pull, tombstones included. */
export async function fetchRecords(user: TestUser, type: string): Promise<SyncRecord[]> {
  const { body } = await user.api.get('/sync/pull').expect(200);
  return body.records.filter((record: SyncRecord) => record.type === type);
}
