import { randomUUID } from 'node:crypto';

import { countWords, type Level } from '@offcuff/domain';
import { and, asc, desc, eq, gte, isNull, lt } from 'drizzle-orm';

import { shuffleItems } from '../../collections/shuffle-items';
import type { Database } from '../../db/database';
import type { Paragraph } from './schemas';
import { articles } from './tables';

const SAMPLED_ARTICLE_COUNT = 12;
/** Starts with a capital, ends with a period or question mark, and holds no part of a quotation. */
const SELF_CONTAINED_SENTENCE = /^\p{Lu}[^"“”]*[.?]$/u;

const isInLibrary = isNull(articles.userId);

interface LibrarySentence {
  text: string;
  articleId: string;
  articleTitle: string;
  publisher: string | null;
}

type SampledRow = Pick<
  typeof articles.$inferSelect,
  'id' | 'title' | 'publisher' | 'body' | 'paragraphs'
>;

interface WordCountRange {
  minWordCount?: number;
  maxWordCount?: number;
}

interface SampleOptions extends WordCountRange {
  level: Level;
  count: number;
}

/** Returns whether `sentence` is a stored sentence of a library article, not of a pasted text. */
export async function isLibrarySentence(
  database: Database,
  articleId: string,
  sentence: string,
): Promise<boolean> {
  const rows = await database
    .select({ body: articles.body, paragraphs: articles.paragraphs })
    .from(articles)
    .where(and(eq(articles.id, articleId), isInLibrary));
  return rows.flatMap(listSentences).includes(sentence);
}

/** Returns up to `count` random sentences. The cost does not depend on the library's size. */
export async function sampleLibrarySentences(
  database: Database,
  { level, count, ...wordCountRange }: SampleOptions,
): Promise<LibrarySentence[]> {
  const rows = await sampleArticleRows(database, level);
  const sentences = rows
    .flatMap((row) =>
      listSentences(row).map((text) => ({
        text,
        articleId: row.id,
        articleTitle: row.title,
        publisher: row.publisher,
      })),
    )
    .filter(({ text }) => isSampleSentence(text, wordCountRange));
  return shuffleItems(sentences).slice(0, count);
}

/** Returns whether `text` can be shown without its article. */
export function isSampleSentence(
  text: string,
  { minWordCount = 8, maxWordCount = 24 }: WordCountRange,
): boolean {
  const wordCount = countWords(text);
  return (
    SELF_CONTAINED_SENTENCE.test(text) && wordCount >= minWordCount && wordCount <= maxWordCount
  );
}

/** Ids are hashes, so the rows on both sides of a random id are a random sample. */
async function sampleArticleRows(database: Database, level: Level): Promise<SampledRow[]> {
  const { id, title, publisher, body, paragraphs } = articles;
  const pivotId = randomUUID();
  const sides = [
    { condition: gte(id, pivotId), order: asc(id) },
    { condition: lt(id, pivotId), order: desc(id) },
  ];
  const queries = sides.map(({ condition, order }) =>
    database
      .select({ id, title, publisher, body, paragraphs })
      .from(articles)
      .where(and(isInLibrary, eq(articles.cefr, level), condition))
      .orderBy(order)
      .limit(SAMPLED_ARTICLE_COUNT / sides.length),
  );
  return (await Promise.all(queries)).flat();
}

function listSentences({ body, paragraphs }: { body: string; paragraphs: Paragraph[] }): string[] {
  return paragraphs.flatMap(({ sentences }) =>
    sentences.map(({ start, end }) => body.slice(start, end)),
  );
}
