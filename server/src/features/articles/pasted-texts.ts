import { countWords, READING_LIMITS } from '@offcuff/domain';
import { and, eq, ne } from 'drizzle-orm';

import type { ServerContext } from '../../context';
import { requireFirstRow } from '../../db/rows';
import { ApiError } from '../../http/api-error';
import { isEnglishText } from '../../language/checker/detect-english';
import {
  hasFinalPunctuation,
  normalizeLine,
  splitParagraphs,
} from '../../language/text/split-paragraphs';
import { truncateText } from '../../language/text/truncate-text';
import { runUserTransaction } from '../accounts/user-transaction';
import { createArticleId } from './library-writer';
import type { ArticleSummary } from './schemas';
import { createSummary } from './summaries';
import { articles } from './tables';

export const MAX_PASTED_TEXT_COUNT = 100;
const MAX_DERIVED_TITLE_LENGTH = 60;
/** The line above a paper's title: a year and page range, a volume, a DOI or an arXiv identifier. */
const PUBLICATION_LINE = /\(\d{4}\),? \d+[-–]\d+$|\bVol(?:\.|ume) \d|\bdoi[.:]|^arXiv:/i;

interface PastedTextInput {
  title?: string | null;
  body: string;
}

/** Saves a private text. Pasting the same text again renames it instead of adding a copy. */
export async function savePastedText(
  context: ServerContext,
  userId: string,
  input: PastedTextInput,
): Promise<ArticleSummary> {
  const paragraphs = removePublicationLines(splitParagraphs(input.body));
  assertReadableText(paragraphs.join('\n'));
  const text = await context.workers.annotator.runTask('analyzeText', paragraphs);
  const id = createArticleId(userId, text.body);
  const title = normalizeLine(input.title ?? '') || deriveTitle(paragraphs);

  return runUserTransaction(context, userId, async ({ database, now }) => {
    const otherTexts = and(eq(articles.userId, userId), ne(articles.id, id));
    if ((await database.$count(articles, otherTexts)) >= MAX_PASTED_TEXT_COUNT) {
      const message = `You can keep ${MAX_PASTED_TEXT_COUNT} texts. Delete one to add another.`;
      throw new ApiError(409, 'tooManyTexts', message);
    }
    const rows = await database
      .insert(articles)
      .values({ ...text, id, userId, source: 'pasted', title, publishedAt: now })
      .onConflictDoUpdate({ target: articles.id, set: { title, publishedAt: now } })
      .returning();
    return createSummary(requireFirstRow(rows));
  });
}

/** Does nothing unless `articleId` is one of this user's texts, so a repeated request succeeds. */
export async function deletePastedText(
  context: ServerContext,
  userId: string,
  articleId: string,
): Promise<void> {
  await runUserTransaction(context, userId, ({ database }) =>
    database.delete(articles).where(and(eq(articles.id, articleId), eq(articles.userId, userId))),
  );
}

function removePublicationLines(paragraphs: string[]): string[] {
  const titleIndex = paragraphs.findIndex(
    (paragraph) => hasFinalPunctuation(paragraph) || !PUBLICATION_LINE.test(paragraph),
  );
  return paragraphs.slice(Math.max(0, titleIndex));
}

/** An opening line that is not a sentence is the text's own title, and is kept whole. */
function deriveTitle([firstParagraph = '', secondParagraph]: string[]): string {
  const isTitle = secondParagraph !== undefined && !hasFinalPunctuation(firstParagraph);
  return truncateText(
    firstParagraph,
    isTitle ? READING_LIMITS.maxTitleLength : MAX_DERIVED_TITLE_LENGTH,
  );
}

function assertReadableText(text: string): void {
  const wordCount = countWords(text);
  if (wordCount === 0 || wordCount > READING_LIMITS.maxPastedWordCount) {
    const maxWordCount = READING_LIMITS.maxPastedWordCount.toLocaleString('en-GB');
    throw new ApiError(400, 'invalidInput', `Paste between 1 and ${maxWordCount} words.`);
  }
  if (!isEnglishText(text)) {
    throw new ApiError(422, 'notEnglish', 'This doesn’t look like English. Try another text.');
  }
}
