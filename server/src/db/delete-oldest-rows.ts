import { desc, eq, inArray } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Database } from './database';

interface Retention {
  userId: string;
  /** Greater for a newer row. */
  orderColumn: PgColumn;
  keptCount: number;
}

/** Deletes the user's rows of `table` other than the newest `keptCount`. */
export async function deleteOldestRows(
  database: Database,
  table: PgTable & { id: PgColumn; userId: PgColumn },
  { userId, orderColumn, keptCount }: Retention,
): Promise<void> {
  const oldestIds = database
    .select({ id: table.id })
    .from(table)
    .where(eq(table.userId, userId))
    .orderBy(desc(orderColumn))
    .offset(keptCount);
  await database.delete(table).where(inArray(table.id, oldestIds));
}
