import { pathToFileURL } from 'node:url';

import { afterAll, describe, expect, it } from 'vitest';

import {
  collectImport,
  importContent,
  SAMPLE_HTML,
  writeTemporaryFile,
} from '../../test/import-harness';
import { startLoopbackServer } from '../../test/loopback-server';
import { SAMPLE_PARAGRAPHS } from '../../test/sample-articles';
import { IMPORT_LIMITS } from './limits';

const PAGE = `<html><head><title>Page title</title></head><body>${SAMPLE_HTML}</body></html>`;

const publisher = await startLoopbackServer((request, response) => {
  if (request.url === '/feed') {
    response.end(createRss(createSummaryItem('/page')));
  } else if (request.url === '/page') {
    response.end(PAGE);
  } else if (request.url === '/latin1') {
    response.setHeader('Content-Type', 'text/html; charset=ISO-8859-1');
    response.end(Buffer.from(PAGE, 'latin1'));
  } else if (request.url === '/stalled') {
    response.write('<html>');
  } else {
    response.writeHead(404).end();
  }
});
afterAll(() => publisher.stop());

function createRss(items: string, encoding = 'UTF-8'): string {
  return `<?xml version="1.0" encoding="${encoding}"?>
    <rss version="2.0" xmlns:dc="http://purl.org/dc/elements/1.1/"
      xmlns:content="http://purl.org/rss/1.0/modules/content/">
    <channel><title>Town Post</title>${items}</channel></rss>`;
}

function createSummaryItem(link: string, summary = 'A short summary.'): string {
  return `<item><title>Feed title</title><link>${link}</link><description>${summary}</description></item>`;
}

const FULL_ITEM = `<item><title>Café tools</title><dc:creator>Ana Ruiz</dc:creator>
  <pubDate>Mon, 04 May 2026 08:00:00 GMT</pubDate>
  <content:encoded><![CDATA[${SAMPLE_HTML}]]></content:encoded></item>`;
const ATOM_FEED = `<feed xmlns="http://www.w3.org/2005/Atom"><title>Town Post</title><entry>
  <id>tools</id><title type="html">Café &lt;em&gt;tools&lt;/em&gt;</title><author><name>Ana Ruiz</name></author>
  <updated>2026-05-04T08:00:00Z</updated>
  <content type="html"><![CDATA[${SAMPLE_HTML}]]></content></entry></feed>`;

describe('importing a feed', () => {
  it.each([
    ['RSS', createRss(FULL_ITEM)],
    ['RSS in ISO-8859-1', Buffer.from(createRss(FULL_ITEM, 'ISO-8859-1'), 'latin1')],
    ['RSS after a byte order mark and blank lines', `\uFEFF\r\n\r\n${createRss(FULL_ITEM)}`],
    ['Atom', ATOM_FEED],
  ])('reads the full text of %s', async (_name, content) => {
    const { articles } = await importContent(content);

    expect(articles).toMatchObject([
      {
        title: 'Café tools',
        author: 'Ana Ruiz',
        publishedAt: '2026-05-04',
        paragraphs: SAMPLE_PARAGRAPHS,
      },
    ]);
  });

  it('loads the linked page of a summary and keeps the feed’s title', async () => {
    const { articles } = await collectImport([
      { location: `${publisher.url}/feed`, license: 'CC0' },
    ]);

    expect(articles).toMatchObject([
      { title: 'Feed title', url: `${publisher.url}/page`, paragraphs: SAMPLE_PARAGRAPHS },
    ]);
  });

  it('loads the linked page of a long excerpt', async () => {
    const excerpt = `${'The team met on Monday. '.repeat(30)}[…]`;

    const { articles } = await importContent(
      createRss(createSummaryItem(`${publisher.url}/page`, excerpt)),
    );

    expect(articles[0]?.paragraphs).toEqual(SAMPLE_PARAGRAPHS);
  });

  it('decodes a page by its Content-Type', async () => {
    const { articles } = await importContent(
      createRss(createSummaryItem(`${publisher.url}/latin1`)),
    );

    expect(articles[0]?.paragraphs).toEqual(SAMPLE_PARAGRAPHS);
  });

  it('skips an unreachable page and continues', async () => {
    const { results } = await importContent(
      createRss(createSummaryItem(`${publisher.url}/gone`) + FULL_ITEM),
    );

    expect(results).toMatchObject([
      { reason: 'unreachable', detail: 'HTTP status 404' },
      { outcome: 'imported' },
    ]);
  });

  it('skips a summary in another language without loading its page', async () => {
    const summary = 'Die Bücherei verleiht jetzt Werkzeug. '.repeat(5);

    const { results } = await importContent(
      createRss(createSummaryItem(`${publisher.url}/page`, summary)),
    );

    expect(results).toMatchObject([{ reason: 'not English' }]);
  });

  it('does not follow a link to a local file', async () => {
    const fileUrl = pathToFileURL(writeTemporaryFile(PAGE)).href;

    const { results } = await importContent(createRss(createSummaryItem(fileUrl)));

    expect(results).toMatchObject([{ reason: 'too short' }]);
  });

  it.each([
    ['unreachable', '/stalled', { timeoutMilliseconds: 100 }],
    ['too large', '/page', { maxBytes: 100 }],
  ])('reports "%s" for %s with the limit %o', async (reason, pagePath, limit) => {
    const location = writeTemporaryFile(createRss(createSummaryItem(publisher.url + pagePath)));
    const limits = { ...IMPORT_LIMITS, linkedPage: { ...IMPORT_LIMITS.linkedPage, ...limit } };

    expect((await collectImport([{ location }], limits)).results).toMatchObject([{ reason }]);
  });

  it('continues with the next input after one that fails', async () => {
    const locations = [
      `${publisher.url}/gone`,
      writeTemporaryFile('title,body'),
      `${publisher.url}/feed`,
    ];

    const { results } = await collectImport(
      locations.map((location) => ({ location, license: 'CC0' })),
    );

    expect(results).toMatchObject([
      { outcome: 'failed', reason: 'unreachable' },
      { outcome: 'failed', reason: 'malformed' },
      { outcome: 'imported' },
    ]);
  });
});
