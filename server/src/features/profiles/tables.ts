import { GOALS, LEVELS } from '@offcuff/domain';
import { sql } from 'drizzle-orm';
import { check, date, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { defineInstant } from '../../db/columns';
import { defineUserId } from '../accounts/tables';

export const profiles = pgTable(
  'profiles',
  {
    id: uuid().primaryKey().defaultRandom(),
    authUserId: defineUserId().notNull().unique(),
    level: text({ enum: LEVELS }).notNull(),
    goals: text({ enum: GOALS }).array().notNull(),
    timeZone: text().notNull(),
    /** Equals the sum of the user's coin transactions. */
    coins: integer().notNull().default(0),
    /** Length of the run of practice dates that ends on `lastActiveDate`. */
    streakDays: integer().notNull().default(0),
    lastActiveDate: date(),
    createdAt: defineInstant().notNull(),
  },
  (table) => [check('profiles_coins_not_negative', sql`${table.coins} >= 0`)],
);
