import { DRAFT_LIMITS } from '@offcuff/domain';
import { v5 as createUuidV5 } from 'uuid';

import {
  isLaterWrite,
  type Mutation,
  type RecordWrite,
  type StoredRecord,
} from '../sync/record-handler';
import type { DraftData } from './schemas';

const COPY_TITLE_SUFFIX = ' (conflicted copy)';

/** Last write wins, and text that loses to a write made without seeing it is kept as a copy. */
export function resolveDraftMutation(
  mutation: Mutation<DraftData>,
  stored: StoredRecord<DraftData>,
): RecordWrite<DraftData>[] {
  const isConflict = stored.deviceId !== mutation.deviceId && stored.version > mutation.baseVersion;
  if (isLaterWrite(mutation, stored)) {
    return isConflict ? [mutation, ...copyLosingText(stored, mutation)] : [mutation];
  }
  return copyLosingText(mutation, stored);
}

function copyLosingText(
  { id, data, updatedAt, deviceId }: RecordWrite<DraftData>,
  winner: RecordWrite<DraftData>,
): RecordWrite<DraftData>[] {
  if (data === null || (winner.data && hasSameText(data, winner.data))) {
    return [];
  }
  const copyId = createUuidV5(`${deviceId}:${updatedAt}`, id);
  const title = data.title.slice(0, DRAFT_LIMITS.maxTitleLength - COPY_TITLE_SUFFIX.length);
  const copyTitle = `${title.toWellFormed() || 'Untitled'}${COPY_TITLE_SUFFIX}`;
  return [{ id: copyId, data: { ...data, title: copyTitle }, updatedAt, deviceId }];
}

function hasSameText(first: DraftData, second: DraftData): boolean {
  return (
    first.title === second.title && first.prompt === second.prompt && first.body === second.body
  );
}
