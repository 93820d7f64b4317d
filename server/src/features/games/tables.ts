import { GAMES } from '@offcuff/domain';
import { bigint, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { defineInstant } from '../../db/columns';
import type { Verdict } from '../../language/grading/rewrite-task';
import { defineUserId } from '../accounts/tables';
import type { GameItem } from './items/game-item';

export interface RoundItem extends GameItem {
  id: string;
  /** Null until the item is answered. The answer itself is not kept. */
  verdict: Verdict | null;
}

export const gameRounds = pgTable(
  'game_rounds',
  {
    id: uuid().primaryKey(),
    userId: defineUserId().notNull(),
    game: text({ enum: GAMES }).notNull(),
    packId: text(),
    patternId: text(),
    /** Copies, so that a round can be finished after the content has changed. */
    items: jsonb().$type<RoundItem[]>().notNull(),
    correct: integer().notNull().default(0),
    coinsEarned: integer().notNull().default(0),
    playedAt: defineInstant().notNull(),
    finishedAt: defineInstant(),
    /** The user's version at creation. It orders rounds that share a `playedAt`. */
    version: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    index().on(table.userId, table.game, table.version),
    index().on(table.userId, table.finishedAt),
  ],
);
