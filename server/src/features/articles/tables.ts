import { LEVELS } from '@offcuff/domain';
import { isNull } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineInstant } from '../../db/columns';
import { defineUserId } from '../accounts/tables';
import { type Annotations, type Paragraph, TEXT_SOURCES } from './schemas';

export const articles = pgTable(
  'articles',
  {
    id: uuid().primaryKey(),
    /** The owner of a pasted text. Null for a library article. */
    userId: defineUserId(),
    source: text({ enum: TEXT_SOURCES }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    paragraphs: jsonb().$type<Paragraph[]>().notNull(),
    /** Null until the article is first opened, and again once its body or the lexicon changes. */
    annotations: jsonb().$type<Annotations>(),
    cefr: text({ enum: LEVELS }).notNull(),
    minutes: integer().notNull(),
    isExplainer: boolean().notNull().default(false),
    author: text(),
    publisher: text(),
    url: text(),
    license: text(),
    publishedAt: defineInstant().notNull(),
  },
  (table) => [
    index().on(table.publishedAt, table.id).where(isNull(table.userId)),
    index().on(table.source, table.publishedAt, table.id).where(isNull(table.userId)),
    index().on(table.cefr, table.publishedAt, table.id).where(isNull(table.userId)),
    index().on(table.cefr, table.id).where(isNull(table.userId)),
    index().on(table.userId, table.publishedAt, table.id),
  ],
);

/** `articleId` has no foreign key, because an offline device can report a deleted article. */
export const finishedArticles = pgTable(
  'finished_articles',
  { userId: defineUserId().notNull(), articleId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.articleId] })],
);
