import { bigint, index, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { defineUserId } from '../accounts/tables';

/**
 * The sync state of each record, whose data is in its feature's own table. A row with no data there
 * is a tombstone.
 */
export const recordVersions = pgTable(
  'record_versions',
  {
    userId: defineUserId().notNull(),
    type: text().notNull(),
    id: text().notNull(),
    /** The user's version at the last change. */
    version: bigint({ mode: 'number' }).notNull(),
    /** Epoch milliseconds of the winning write; 0 if no device has written the record. */
    updatedAt: bigint({ mode: 'number' }).notNull().default(0),
    deviceId: text().notNull().default(''),
    /** The latest `updatedAt` received from each device, which identifies a resent mutation. */
    receipts: jsonb().$type<Record<string, number>>().notNull().default({}),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.type, table.id] }),
    index().on(table.userId, table.version),
  ],
);
