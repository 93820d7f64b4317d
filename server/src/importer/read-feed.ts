import { countWords } from '@offcuff/domain';

import { convertToLine, convertToParagraphs } from './html-text';
import { MIN_ARTICLE_WORD_COUNT } from './limits';
import type { LoadedDocument } from './load-document';
import { type FeedEntry, parseAnyFeed } from './parse-feed';
import { readPage } from './read-page';
import { removeBoilerplate } from './remove-boilerplate';
import type { ArticleCandidate, ImportInput, ImportItem } from './types';
import { assertEnglish } from './validate-candidate';
import { resolveWebUrl } from './web-url';

/** The language of a shorter summary cannot be detected reliably. */
const MIN_DETECTABLE_WORD_COUNT = 20;
/** A longer entry that ends in an ellipsis is a full text followed by teasers. */
const MAX_EXCERPT_WORD_COUNT = 300;
const TRUNCATION_MARK = /(?:…|\.{3})\]?$|(?:read more|continue reading).{0,5}$/i;

type PageLoader = (url: string) => Promise<LoadedDocument>;

/** Returns one item per entry of the feed. Throws an ImportError if the feed is malformed. */
export function readFeed(
  document: LoadedDocument,
  input: ImportInput,
  loadPage: PageLoader,
): ImportItem[] {
  const feed = parseAnyFeed(document.text);
  return feed.entries.map((entry, index) => {
    const title = convertToLine(entry.title);
    const url = resolveWebUrl(entry.link, document.url);
    return {
      label: title ?? url ?? `entry ${index + 1}`,
      loadCandidate: async () => {
        const content = await loadEntryContent(entry, url, loadPage);
        return {
          title: title ?? content.title,
          paragraphs: content.paragraphs,
          source: input.source,
          author: convertToLine(entry.author) ?? content.author,
          publisher: input.publisher ?? convertToLine(feed.title),
          url,
          license: input.license ?? content.license,
          publishedAt: entry.publishedAt ?? content.publishedAt,
        };
      },
    };
  });
}

/** Uses the entry's own text if that is a full article, and the linked page otherwise. */
async function loadEntryContent(
  entry: FeedEntry,
  url: string | undefined,
  loadPage: PageLoader,
): Promise<ArticleCandidate> {
  const paragraphs = convertToParagraphs(entry.content ?? entry.summary ?? '');
  const text = paragraphs.join('\n');
  if (countWords(text) >= MIN_DETECTABLE_WORD_COUNT) {
    assertEnglish(text);
  }

  if (url && isExcerpt(text)) {
    return readPage(await loadPage(url));
  }
  // Some publishers put their whole page template into the entry.
  if (entry.content?.includes('<div')) {
    return { paragraphs: readPage({ text: entry.content }).paragraphs };
  }
  return { paragraphs: removeBoilerplate(paragraphs) };
}

function isExcerpt(text: string): boolean {
  const wordCount = countWords(text);
  const isTruncated = wordCount <= MAX_EXCERPT_WORD_COUNT && TRUNCATION_MARK.test(text);
  return isTruncated || wordCount < MIN_ARTICLE_WORD_COUNT;
}
