import { countWords, READING_LIMITS } from '@offcuff/domain';

import type { LibraryArticleInput } from '../features/articles/library-writer';
import { isEnglishText } from '../language/checker/detect-english';
import { truncateText } from '../language/text/truncate-text';
import { ImportError } from './import-error';
import { MAX_ARTICLE_WORD_COUNT, MAX_CREDIT_LENGTH, MIN_ARTICLE_WORD_COUNT } from './limits';
import type { ArticleCandidate } from './types';

/** U+FFFD, or UTF-8 punctuation and accented letters that were decoded as Windows-1252. */
const GARBLED_CHARACTERS = /\uFFFD|â€|Ã[\u00A1-\u00BF]/;
const YEAR_FIRST_DATE = /^\d{4}[-/]\d{2}[-/]\d{2}/;
/** Numeric dates in any other order, such as 01/02/2024, are ambiguous. */
const MONTH_NAME = /\b(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)/i;

/** Returns `candidate` as a library article, or throws an ImportError with the reason. */
export function validateCandidate(candidate: ArticleCandidate): LibraryArticleInput {
  const { title, paragraphs, author, publisher, license } = candidate;
  const body = paragraphs.join('\n\n');
  assertLength(body);
  assertEnglish(body);
  if (!title) {
    throw new ImportError('malformed', 'title is missing');
  }
  if (GARBLED_CHARACTERS.test([title, author, body].join('\n'))) {
    throw new ImportError('garbled', 'the text is not in its declared encoding; save it as UTF-8');
  }
  if (!publisher) {
    throw new ImportError('no credit', 'publisher is missing; pass --publisher');
  }
  if (!license) {
    throw new ImportError('no credit', 'license is missing; pass --license');
  }

  return {
    title: truncateText(title, READING_LIMITS.maxTitleLength),
    paragraphs,
    source: candidate.source ?? 'news',
    author: author ? truncateText(author, MAX_CREDIT_LENGTH) : null,
    publisher: truncateText(publisher, MAX_CREDIT_LENGTH),
    url: candidate.url ?? null,
    license: truncateText(license, MAX_CREDIT_LENGTH),
    publishedAt: candidate.publishedAt ? parsePublicationDate(candidate.publishedAt) : null,
  };
}

export function assertEnglish(text: string): void {
  if (!isEnglishText(text)) {
    throw new ImportError('not English', 'detected another language');
  }
}

function assertLength(body: string): void {
  const wordCount = countWords(body);
  if (wordCount < MIN_ARTICLE_WORD_COUNT) {
    throw new ImportError('too short', `${wordCount} words, minimum ${MIN_ARTICLE_WORD_COUNT}`);
  }
  if (wordCount > MAX_ARTICLE_WORD_COUNT) {
    throw new ImportError('too long', `${wordCount} words, maximum ${MAX_ARTICLE_WORD_COUNT}`);
  }
  if (body.length > READING_LIMITS.maxPastedTextLength) {
    const limit = READING_LIMITS.maxPastedTextLength;
    throw new ImportError('too long', `${body.length} characters, maximum ${limit}`);
  }
}

/** Returns the calendar date that the publisher wrote, whatever its time zone. */
function parsePublicationDate(dateText: string): string {
  const date = parseCalendarDate(dateText.trim());
  if (!date || Number.isNaN(date.getTime())) {
    throw new ImportError('malformed', `publishedAt "${dateText}" must be written YYYY-MM-DD`);
  }
  return date.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

function parseCalendarDate(dateText: string): Date | undefined {
  const yearFirstDate = YEAR_FIRST_DATE.exec(dateText)?.[0];
  if (yearFirstDate) {
    return new Date(yearFirstDate.replaceAll('/', '-'));
  }
  return MONTH_NAME.test(dateText)
    ? new Date(`${dateText.replace(/\d+:\d+.*/, '')} UTC`)
    : undefined;
}
