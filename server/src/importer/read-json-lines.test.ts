import { describe, expect, it } from 'vitest';

import { importContent, SAMPLE_HTML } from '../../test/import-harness';
import { SAMPLE_PARAGRAPHS } from '../../test/sample-articles';

const RECORD = { title: 'A library of tools', body: SAMPLE_PARAGRAPHS.join('\n\n') };
const LINE = JSON.stringify(RECORD);

function createLine(overrides: object): string {
  return JSON.stringify({ ...RECORD, ...overrides });
}

describe('importing JSON Lines', () => {
  it('prefers a record’s own credit to the options', async () => {
    const credit = { source: 'business', publisher: 'Daily', license: 'CC-BY-4.0', author: 'Ana' };

    const { articles } = await importContent(createLine(credit), { source: 'academic' });

    expect(articles).toMatchObject([credit]);
  });

  it('reads a source in any case', async () => {
    const { articles } = await importContent(createLine({ source: ' Business' }));

    expect(articles).toMatchObject([{ source: 'business' }]);
  });

  it('fills in what a record lacks from the options', async () => {
    const { articles } = await importContent(LINE, { source: 'academic' });

    expect(articles).toMatchObject([
      { source: 'academic', publisher: 'Town Post', license: 'CC0-1.0' },
    ]);
  });

  it.each([
    ['a byte order mark', `\uFEFF${LINE}\n${LINE}`],
    ['CRLF', `${LINE}\r\n${LINE}\r\n`],
    ['blank lines', `\n\n${LINE}\n \n${LINE}\n\n`],
    ['UTF-16', Buffer.from(`\uFEFF${LINE}\n${LINE}`, 'utf16le')],
    ['HTML bodies', `${createLine({ body: SAMPLE_HTML })}\n${LINE}`],
  ])('reads a file with %s', async (_name, content) => {
    const { articles } = await importContent(content);

    expect(articles.map(({ paragraphs }) => paragraphs)).toEqual([
      SAMPLE_PARAGRAPHS,
      SAMPLE_PARAGRAPHS,
    ]);
  });

  it.each([
    ['Tools &amp; tents &#8211; <b>free</b>', 'Tools & tents – free'],
    ['R&D when x < 5 and y > 2', 'R&D when x < 5 and y > 2'],
  ])('reads the title "%s" as "%s"', async (title, expectedTitle) => {
    expect((await importContent(createLine({ title }))).articles[0]?.title).toBe(expectedTitle);
  });

  it.each([
    '2026-05-04',
    '2026/05/04',
    '2026-05-04T23:30:00-08:00',
    'Mon, 04 May 2026 00:30:00 +0900',
    'May 4, 2026',
  ])('keeps the calendar date of "%s"', async (publishedAt) => {
    const { articles } = await importContent(createLine({ publishedAt }));

    expect(articles[0]?.publishedAt).toBe('2026-05-04');
  });

  it.each([
    ['malformed', 'broken JSON', '{"title": '],
    ['malformed', 'no body', '{"title": "Tools"}'],
    ['malformed', 'a blank title', createLine({ title: ' ' })],
    ['malformed', 'an ambiguous date', createLine({ publishedAt: '01/02/2026' })],
    ['too short', 'three words', createLine({ body: 'Tools are useful.' })],
    ['too long', '10,005 words', createLine({ body: 'The team met on Monday. '.repeat(2001) })],
    [
      'not English',
      'German',
      createLine({ body: 'Die Bücherei verleiht jetzt Werkzeug. '.repeat(30) }),
    ],
    ['garbled', 'doubly encoded text', createLine({ title: 'The townâ€™s tools' })],
  ])('reports "%s" for %s and continues', async (reason, _name, badLine) => {
    const { results } = await importContent(`${badLine}\n${LINE}`);

    expect(results).toMatchObject([
      { outcome: 'skipped', reason, label: 'line 1' },
      { outcome: 'imported' },
    ]);
  });

  it('skips a record with no licence and names the option', async () => {
    const { results } = await importContent(LINE, { license: undefined });

    expect(results).toMatchObject([
      { reason: 'no credit', detail: expect.stringContaining('--license') },
    ]);
  });
});
