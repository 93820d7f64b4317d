import { and, eq, gt, inArray, lte } from 'drizzle-orm';

import type { Database } from '../../db/database';
import { upsertRows } from '../../db/upsert';
import type { UserTransaction } from '../accounts/user-transaction';
import { recordVersions } from './tables';

export type RecordVersion = Omit<typeof recordVersions.$inferSelect, 'userId'>;

const PRIMARY_KEY = [recordVersions.userId, recordVersions.type, recordVersions.id];

/**
 * Makes the next pull send these records, after the server has changed or deleted their data.
 * `updatedAt` is left alone, so the change never wins against a device's edit.
 */
export async function markRecordsChanged(
  { database, userId, version }: UserTransaction,
  type: string,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) {
    return;
  }
  await database
    .insert(recordVersions)
    .values([...new Set(ids)].map((id) => ({ userId, type, id, version })))
    .onConflictDoUpdate({ target: PRIMARY_KEY, set: { version } });
}

export function saveRecordVersions(
  { database, userId }: UserTransaction,
  rows: RecordVersion[],
): Promise<void> {
  return upsertRows(
    database,
    recordVersions,
    rows.map((row) => ({ ...row, userId })),
  );
}

export function findRecordVersions(
  { database, userId }: UserTransaction,
  type: string,
  ids: string[],
): Promise<RecordVersion[]> {
  return database
    .select()
    .from(recordVersions)
    .where(
      and(
        eq(recordVersions.userId, userId),
        eq(recordVersions.type, type),
        inArray(recordVersions.id, ids),
      ),
    );
}

/** Returns the type and version of the first `count` changes after `afterVersion`. */
export function listNextChanges(
  database: Database,
  userId: string,
  { afterVersion, count }: { afterVersion: number; count: number },
): Promise<Pick<RecordVersion, 'type' | 'version'>[]> {
  return database
    .select({ type: recordVersions.type, version: recordVersions.version })
    .from(recordVersions)
    .where(and(eq(recordVersions.userId, userId), gt(recordVersions.version, afterVersion)))
    .orderBy(recordVersions.version)
    .limit(count);
}

export function listRecordVersions(
  database: Database,
  userId: string,
  { afterVersion, lastVersion }: { afterVersion: number; lastVersion: number },
): Promise<Pick<RecordVersion, 'type' | 'id' | 'version' | 'updatedAt'>[]> {
  const { type, id, version, updatedAt } = recordVersions;
  return database
    .select({ type, id, version, updatedAt })
    .from(recordVersions)
    .where(
      and(eq(recordVersions.userId, userId), gt(version, afterVersion), lte(version, lastVersion)),
    );
}
