import { randomUUID } from 'node:crypto';

import { screen, userEvent } from '@testing-library/react-native';

import type { Article, Simplification } from '@/api/reading';

import { createErrorResponse } from './fakeBackend';
import { createSignedInDevice, renderApp, type TestDevice } from './renderApp';

export const HARD_SENTENCE = 'The figures corroborated our plan.';

export const SIMPLIFICATION: Simplification = {
  simplifiedSentence: 'The figures supported our plan.',
  changes: [{ start: 12, end: 21 }],
  hardWords: [],
};

/** Builds an article from paragraphs, each a list of sentences. */
export function createArticle(
  paragraphTexts: string[][],
  overrides: Partial<Article> = {},
): Article {
  const body = paragraphTexts.map((sentences) => sentences.join(' ')).join('\n\n');
  let offset = 0;
  const paragraphs = paragraphTexts.map((sentences) => ({
    isHeading: false,
    sentences: sentences.map((sentence) => {
      const start = body.indexOf(sentence, offset);
      offset = start + sentence.length;
      return { start, end: offset };
    }),
  }));
  return {
    id: randomUUID(),
    source: 'business',
    title: 'The launch',
    cefr: 'C1',
    minutes: 4,
    publishedAt: '2026-05-04',
    isExplainer: false,
    author: 'Ana Ruiz',
    publisher: 'Town Post',
    url: 'https://post.example/launch',
    license: 'CC-BY-4.0',
    body,
    paragraphs,
    phrases: [],
    glossary: [],
    inflections: [],
    ...overrides,
  };
}

/** Has the split phrase `pushed it back`, the hard word `corroborated` and the plural `figures`. */
export function createAnnotatedArticle(overrides: Partial<Article> = {}): Article {
  const entry = { pronunciation: null, partOfSpeech: 'verb', example: '' };
  const phraseSpans = [
    { start: 3, end: 9 },
    { start: 13, end: 17 },
  ];
  return createArticle([['We pushed it back.', HARD_SENTENCE, 'Nobody minded.']], {
    phrases: [{ term: 'push back', spans: phraseSpans }],
    glossary: [
      { ...entry, key: 'push back', term: 'push back', definition: 'To delay.' },
      {
        ...entry,
        key: 'corroborated',
        term: 'corroborate',
        definition: 'To support with evidence.',
      },
    ],
    inflections: [{ key: 'figures', baseForm: 'figure' }],
    ...overrides,
  });
}

/** Returns a device whose server has `articles`, a one-word dictionary and `SIMPLIFICATION`. */
export async function createReadingDevice(articles: Article[]): Promise<TestDevice> {
  const device = await createSignedInDevice();
  const { backend } = device;
  backend.setHandler('GET', '/articles', ({ query }) => ({
    articles: articles.filter(({ source }) =>
      query.has('source') ? source === query.get('source') : source !== 'pasted',
    ),
    nextCursor: null,
  }));
  backend.setHandler(
    'GET',
    '/articles/{id}',
    ({ path }) =>
      articles.find(({ id }) => path.endsWith(id)) ?? createErrorResponse(404, 'articleNotFound'),
  );
  backend.setHandler('POST', '/ai/simplify', () => SIMPLIFICATION);
  backend.setHandler('POST', '/ai/define', ({ body }) => {
    const { term } = body as { term: string };
    const senses = [
      { partOfSpeech: 'noun', definition: 'A number.', example: 'Sales figures rose.' },
      { partOfSpeech: 'noun', definition: 'A diagram.', example: '' },
    ];
    return term === 'figures'
      ? { term: 'figure', pronunciation: 'ˈfɪɡjɚ', senses }
      : { term, pronunciation: null, senses: [] };
  });
  return device;
}

/** Launches the app in the Reader, and waits for the text. */
export async function renderReader(device: TestDevice, { id, body }: Article): Promise<void> {
  await renderApp(device, { name: 'Reader', params: { articleId: id } });
  await screen.findAllByLabelText(body.slice(0, 5), { exact: false });
}

export async function openReader(article: Article): Promise<TestDevice> {
  const device = await createReadingDevice([article]);
  await renderReader(device, article);
  return device;
}

export async function tapWord(word: string): Promise<void> {
  await userEvent.press(await screen.findByText(word));
}
