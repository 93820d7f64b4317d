import { randomUUID } from 'node:crypto';

import { createInitialSchedule, type ReviewSchedule } from '@offcuff/domain';

import type { DraftFields } from '@/stores/draftStore';
import { getToday } from '@/stores/getToday';
import { getWordId } from '@/stores/wordStore';
import type { RecordData } from '@/sync/recordSchemas';
import { createRecordStorage } from '@/sync/recordStorage';
import { getUserKeyPrefix } from '@/sync/userStorage';

import type { TestRecord } from './fakeSyncServer';
import type { TestDevice } from './renderApp';

/** Puts a synced record on the device and on its backend. Call it before the app launches. */
export async function seedRecord(
  { backend, services }: TestDevice,
  record: TestRecord,
): Promise<void> {
  backend.sync.setRecord(record);
  await createRecordStorage(services.storage, getUserKeyPrefix(backend.account.id)).saveState([
    {
      ...record,
      updatedAt: Date.now(),
      version: 0,
      isPending: false,
      intent: 'replace',
      rejectionReason: null,
    },
  ]);
}

/** Seeds an entry, which is new and due unless `schedule` says otherwise. Returns its id. */
export async function seedWord(
  device: TestDevice,
  fields: Partial<RecordData<'word'>> & { term: string },
  schedule?: Partial<ReviewSchedule>,
): Promise<string> {
  const { clock } = device.services;
  const id = getWordId(device.backend.account.id, fields.term);
  const data: RecordData<'word'> = {
    definition: `The meaning of ${fields.term}.`,
    example: '',
    sourceType: 'manual',
    sourceId: null,
    sourceTitle: null,
    addedDate: getToday(clock),
    createdAt: clock.getNow().toISOString(),
    ...fields,
  };
  await seedRecord(device, { type: 'word', id, data });
  if (schedule) {
    const scheduleData = { ...createInitialSchedule(data.addedDate), ...schedule };
    await seedRecord(device, { type: 'reviewSchedule', id, data: scheduleData });
  }
  return id;
}

/** Returns the id of the draft. */
export async function seedDraft(device: TestDevice, fields: Partial<DraftFields>): Promise<string> {
  const id = randomUUID();
  const data: DraftFields = {
    type: 'email',
    title: '',
    prompt: null,
    audience: null,
    body: '',
    ...fields,
  };
  await seedRecord(device, { type: 'draft', id, data });
  return id;
}
