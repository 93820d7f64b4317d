import { FEEDBACK_CATEGORIES, FEEDBACK_ITEM_STATES, type FeedbackCategory } from '@offcuff/domain';
import {
  bigint,
  boolean,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineInstant } from '../../db/columns';
import type { Phrase } from '../../language/checker/checker-item';
import { defineUserId } from '../accounts/tables';

/** The latest check of a draft. It has no foreign key to the draft, which may not be synced yet. */
export const draftChecks = pgTable(
  'draft_checks',
  {
    userId: defineUserId().notNull(),
    draftId: uuid().notNull(),
    /** The user's version at the last change. A model's result applies only while it is equal. */
    version: bigint({ mode: 'number' }).notNull(),
    status: text({ enum: ['checking', 'reviewed', 'failed'] }).notNull(),
    isFullReview: boolean().notNull(),
    /** The text that the items' offsets refer to. */
    body: text().notNull(),
    /** Digest of every field of the request that affects the result. */
    inputDigest: text().notNull(),
    coinsEarned: integer().notNull().default(0),
    /** While checking, the process renews this. Once it has passed, that process has exited. */
    leaseExpiresAt: defineInstant().notNull(),
    // The first check measures the learner's unaided writing, so re-checks leave these alone.
    firstWordCount: integer().notNull(),
    firstItemCount: integer().notNull(),
    firstCheckedAt: defineInstant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.draftId] }),
    index().on(table.userId, table.firstCheckedAt),
  ],
);

export const draftScores = pgTable(
  'draft_scores',
  {
    userId: uuid().notNull(),
    draftId: uuid().notNull(),
    grammar: integer().notNull(),
    wordChoice: integer().notNull(),
    tone: integer().notNull(),
    structure: integer().notNull(),
    reasons: jsonb().$type<Record<FeedbackCategory, string[]>>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.draftId] }),
    foreignKey({
      name: 'draft_scores_check_fk',
      columns: [table.userId, table.draftId],
      foreignColumns: [draftChecks.userId, draftChecks.draftId],
    }).onDelete('cascade'),
  ],
);

export const feedbackItems = pgTable(
  'feedback_items',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    draftId: uuid().notNull(),
    start: integer().notNull(),
    end: integer().notNull(),
    sentenceStart: integer().notNull(),
    sentenceEnd: integer().notNull(),
    category: text({ enum: FEEDBACK_CATEGORIES }).notNull(),
    message: text().notNull(),
    suggestion: text(),
    state: text({ enum: FEEDBACK_ITEM_STATES }).notNull(),
    ruleId: text().notNull(),
    patternId: text().notNull(),
    phrase: jsonb().$type<Phrase>(),
    /** Identifies the same advice across checks of the draft. */
    occurrenceKey: text().notNull(),
  },
  (table) => [
    index().on(table.userId, table.draftId, table.start),
    foreignKey({
      name: 'feedback_items_check_fk',
      columns: [table.userId, table.draftId],
      foreignColumns: [draftChecks.userId, draftChecks.draftId],
    }).onDelete('cascade'),
  ],
);

/** Outlives its draft, so that the same text is never rewarded twice. */
export const rewardedBodies = pgTable(
  'rewarded_bodies',
  {
    userId: defineUserId().notNull(),
    bodyDigest: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.bodyDigest] })],
);
