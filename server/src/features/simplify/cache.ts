import { eq, gt, lt, or } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import { calculateDigest } from '../../digest';
import { runUserTransaction } from '../accounts/user-transaction';
import { selectEngine } from './engines';
import { simplifications } from './tables';

export const CACHE_LIFETIME_MILLISECONDS = 90 * 24 * 60 * 60 * 1000;

export interface CacheEntry {
  engineVersion: string;
  /** Null for a shared entry. */
  ownerId: string | null;
  sentence: string;
}

export async function findCachedSimplification(
  database: Database,
  entry: CacheEntry,
): Promise<string | null> {
  const [row] = await database
    .select({ simplifiedSentence: simplifications.simplifiedSentence })
    .from(simplifications)
    .where(eq(simplifications.cacheKey, computeCacheKey(entry)));
  return row?.simplifiedSentence ?? null;
}

export async function cacheSimplification(
  context: ServerContext,
  entry: CacheEntry,
  simplifiedSentence: string,
): Promise<void> {
  async function insertRow(database: Database): Promise<void> {
    await database
      .insert(simplifications)
      .values({
        cacheKey: computeCacheKey(entry),
        engineVersion: entry.engineVersion,
        userId: entry.ownerId,
        simplifiedSentence,
        createdAt: context.clock.getNow(),
      })
      .onConflictDoNothing();
  }

  if (entry.ownerId === null) {
    await insertRow(context.database);
  } else {
    await runUserTransaction(context, entry.ownerId, ({ database }) => insertRow(database));
  }
}

/** Deletes expired entries and those of other engine versions, which no lookup can match. */
export async function deleteStaleSimplifications(context: ServerContext): Promise<void> {
  const { version } = selectEngine(context);
  const { engineVersion, createdAt } = simplifications;
  const oldestCreatedAt = new Date(context.clock.getNow().getTime() - CACHE_LIFETIME_MILLISECONDS);
  // Two ranges can use the index on `engineVersion`, whereas `<>` scans the table.
  await context.database
    .delete(simplifications)
    .where(
      or(lt(engineVersion, version), gt(engineVersion, version), lt(createdAt, oldestCreatedAt)),
    );
}

function computeCacheKey({ engineVersion, ownerId, sentence }: CacheEntry): string {
  return calculateDigest([engineVersion, ownerId, sentence]);
}
