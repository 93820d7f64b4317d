import { describe, expect, it } from 'vitest';

import { importContent, SAMPLE_HTML } from '../../test/import-harness';
import { SAMPLE_PARAGRAPHS } from '../../test/sample-articles';

function createPage(articleHtml: string): string {
  return `<!doctype html><html><head><title>Our tools - Town Post</title>
    <link rel="canonical" href="https://post.example/tools?utm_source=feed#top">
    <link rel="license" href="//creativecommons.org/licenses/by-sa/4.0/">
    <meta property="og:site_name" content="The Town Post">
    <meta property="article:published_time" content="2026-05-04T08:00:00Z">
    <meta name="author" content="Ana Ruiz"></head>
    <body><nav><a href="/">Home</a></nav><article><h1>Our tools</h1>${articleHtml}</article></body></html>`;
}

describe('importing an HTML page', () => {
  it('reads the article and its credit', async () => {
    const { articles } = await importContent(createPage(SAMPLE_HTML), {
      publisher: undefined,
      license: undefined,
    });

    expect(articles).toEqual([
      {
        title: 'Our tools',
        paragraphs: SAMPLE_PARAGRAPHS,
        source: 'news',
        author: 'Ana Ruiz',
        publisher: 'The Town Post',
        url: 'https://post.example/tools',
        license: 'CC-BY-SA-4.0',
        publishedAt: '2026-05-04',
      },
    ]);
  });

  it.each([
    ['a reading-time label', `<p>3 min read</p>${SAMPLE_HTML}`],
    [
      'a caption',
      `<figure><figcaption>A drill lies on a shelf in the new tool shed.</figcaption></figure>${SAMPLE_HTML}`,
    ],
    ['footnote markers', SAMPLE_HTML.replace('week.', 'week.<sup class="reference">[1]</sup>')],
    ['a script', SAMPLE_HTML.replace('week.', 'week.<script>track("page")</script>')],
    [
      'a link on its own line',
      SAMPLE_HTML.replace('</p>', '</p><p><a href="/more">Read our guide.</a></p>'),
    ],
    [
      'a reference list',
      `${SAMPLE_HTML}<h2>References</h2><p>Ruiz, A. (2026) Tools. Town Press.</p>`,
    ],
  ])('leaves out %s', async (_name, articleHtml) => {
    const { articles } = await importContent(createPage(articleHtml));

    expect(articles[0]?.paragraphs).toEqual(SAMPLE_PARAGRAPHS);
  });

  it('skips a page with no article', async () => {
    const { results } = await importContent(createPage('<p>Page not found</p>'));

    expect(results).toMatchObject([{ outcome: 'skipped', reason: 'too short' }]);
  });
});
