import { type AtomFeed, parseFeed, type RdfFeed, type RssFeed } from 'feedsmith';

import { describeError, ImportError } from './import-error';

/** Text fields may hold HTML. */
export interface FeedEntry {
  title?: string;
  link?: string;
  summary?: string;
  content?: string;
  author?: string;
  publishedAt?: string;
}

interface Feed {
  title?: string;
  entries: FeedEntry[];
}

/** Parses RSS, RDF or Atom `text` into one shape. Throws an ImportError. */
export function parseAnyFeed(text: string): Feed {
  const { format, feed } = runFeedsmith(text);
  switch (format) {
    case 'rss':
      return { title: feed.title, entries: (feed.items ?? []).map(convertRssItem) };
    case 'rdf':
      return { title: feed.title, entries: (feed.items ?? []).map(convertRdfItem) };
    case 'atom':
      return { title: feed.title?.value, entries: (feed.entries ?? []).map(convertAtomEntry) };
    case 'json':
      throw new ImportError('malformed', 'JSON Feed is not supported');
  }
}

function runFeedsmith(text: string): ReturnType<typeof parseFeed<string>> {
  try {
    return parseFeed(text);
  } catch (error) {
    throw new ImportError('malformed', describeError(error));
  }
}

function convertRssItem(item: RssFeed.Item<string>): FeedEntry {
  return {
    title: item.title,
    link: item.link ?? item.guid?.value,
    summary: item.description,
    content: item.content?.encoded,
    author: item.dc?.creators?.join(', ') ?? item.authors?.[0]?.name,
    publishedAt: item.pubDate ?? item.dc?.dates?.[0],
  };
}

function convertRdfItem(item: RdfFeed.Item<string>): FeedEntry {
  return {
    title: item.title,
    link: item.link,
    summary: item.description,
    content: item.content?.encoded,
    author: item.dc?.creators?.join(', '),
    publishedAt: item.dc?.dates?.[0],
  };
}

function convertAtomEntry(entry: AtomFeed.Entry<string>): FeedEntry {
  return {
    title: entry.title?.value,
    link: entry.links?.find((link) => (link.rel ?? 'alternate') === 'alternate')?.href,
    summary: entry.summary?.value,
    content: entry.content?.value,
    author: entry.authors?.map((author) => author.name).join(', '),
    publishedAt: entry.published ?? entry.updated,
  };
}
