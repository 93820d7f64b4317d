import { type Database, type PooledDatabase, runTransaction } from '../../db/database';
import { findRecordHandler, RECORD_HANDLERS } from './record-handlers';
import { listNextChanges, listRecordVersions } from './record-versions';
import type { SyncRecord } from './schemas';

const MAX_PAGE_RECORD_COUNT = 2000;

interface PageEnd {
  /** The `afterVersion` of the next pull. */
  version: number;
  hasMore: boolean;
}

/** Returns a page of the records changed after `afterVersion`, read from one snapshot. */
export function pullRecords(
  database: PooledDatabase,
  userId: string,
  afterVersion: number,
): Promise<PageEnd & { records: SyncRecord[] }> {
  return runTransaction(
    database,
    async (snapshot) => {
      const pageEnd = await findPageEnd(snapshot, userId, afterVersion);
      const range = { afterVersion, lastVersion: pageEnd.version };
      return { ...pageEnd, records: await readChangedRecords(snapshot, userId, range) };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

/** A page ends with a whole version, so one number is enough to resume from. */
async function findPageEnd(
  database: Database,
  userId: string,
  afterVersion: number,
): Promise<PageEnd> {
  const changes = await listNextChanges(database, userId, {
    afterVersion,
    count: MAX_PAGE_RECORD_COUNT,
  });
  let filledFraction = 0;
  for (const { type, version } of changes) {
    filledFraction += 1 / (findRecordHandler(type)?.maxPullCount ?? MAX_PAGE_RECORD_COUNT);
    if (filledFraction >= 1) {
      return { version, hasMore: true };
    }
  }
  return {
    version: changes.at(-1)?.version ?? afterVersion,
    hasMore: changes.length === MAX_PAGE_RECORD_COUNT,
  };
}

async function readChangedRecords(
  database: Database,
  userId: string,
  range: { afterVersion: number; lastVersion: number },
): Promise<SyncRecord[]> {
  const rows = await listRecordVersions(database, userId, range);
  const records: SyncRecord[] = [];
  for (const handler of RECORD_HANDLERS) {
    const typeRows = rows.filter(({ type }) => type === handler.type);
    if (typeRows.length > 0) {
      const ids = typeRows.map(({ id }) => id);
      const dataById = await handler.readRecords(database, userId, ids);
      records.push(...typeRows.map((row) => ({ ...row, data: dataById.get(row.id) ?? null })));
    }
  }
  return records;
}
