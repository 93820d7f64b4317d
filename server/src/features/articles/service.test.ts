import { randomUUID } from 'node:crypto';

import type { Level, TextSpan } from '@offcuff/domain';
import { describe, expect, it } from 'vitest';

import { createArticleInput, SAMPLE_PARAGRAPHS } from '../../../test/sample-articles';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { type LibraryArticleInput, saveLibraryArticle } from './library-writer';
import type { Article } from './schemas';
import { isLibrarySentence, sampleLibrarySentences } from './service';

const SENTENCE = 'Staff expected a quiet start, but the waiting list grew within a week.';

const server = await setUpTestServer();
const { database } = server.context;
const learner = await server.createLearner();

async function addArticle(
  overrides: Partial<LibraryArticleInput> = {},
  cefr: Level = 'C1',
): Promise<string> {
  const id = randomUUID();
  await saveLibraryArticle(database, createArticleInput(overrides), { id, cefr });
  return id;
}

async function getArticle(id: string): Promise<Article> {
  return (await learner.api.get(`/articles/${id}`).expect(200)).body;
}

describe('GET /articles/{id}', () => {
  it('returns the body with its credit', async () => {
    const article = await getArticle(await addArticle({ url: 'https://post.example/tools' }));

    expect(article).toMatchObject({
      body: SAMPLE_PARAGRAPHS.join('\n\n'),
      author: 'Ana Ruiz',
      publisher: 'Town Post',
      url: 'https://post.example/tools',
      license: 'CC-BY-4.0',
      publishedAt: '2026-05-04',
      isExplainer: false,
    });
  });

  it('locates an inflected, split phrase', async () => {
    const { body, phrases } = await getArticle(
      await addArticle({ paragraphs: ['We met.', 'They pushed it back.'] }),
    );

    const getText = ({ start, end }: TextSpan): string => body.slice(start, end);
    expect(phrases.map(({ term, spans }) => [term, spans.map(getText)])).toEqual([
      ['push back', ['pushed', 'back']],
    ]);
  });

  it('includes a glossary of the harder words', async () => {
    const { glossary } = await getArticle(
      await addArticle({ paragraphs: ['It corroborates it.'] }),
    );

    expect(glossary).toMatchObject([{ key: 'corroborates', term: 'corroborate' }]);
  });

  it('includes the base forms of inflected words', async () => {
    const { inflections } = await getArticle(await addArticle());

    expect(inflections).toContainEqual({ key: 'grew', baseForm: 'grow' });
  });

  it('rebuilds the glossary after the body changes', async () => {
    const id = await addArticle();
    await getArticle(id);

    await saveLibraryArticle(database, createArticleInput({ paragraphs: ['It is meagre.'] }), {
      id,
    });

    expect((await getArticle(id)).glossary).toMatchObject([{ key: 'meagre' }]);
  });

  it('answers 404 for an unknown id', async () => {
    expect((await learner.api.get(`/articles/${randomUUID()}`)).status).toBe(404);
  });
});

describe('isLibrarySentence', () => {
  it('accepts a stored sentence', async () => {
    expect(await isLibrarySentence(database, await addArticle(), SENTENCE)).toBe(true);
  });

  it('rejects a part of a sentence', async () => {
    expect(await isLibrarySentence(database, await addArticle(), 'a quiet start')).toBe(false);
  });

  it('rejects a sentence of a pasted text', async () => {
    const { body } = await learner.api.post('/pasted-texts').send({ body: SENTENCE });

    expect(await isLibrarySentence(database, body.id, SENTENCE)).toBe(false);
  });
});

describe('sampleLibrarySentences', () => {
  it('returns whole library sentences of the level and the length', async () => {
    const paragraphs = [
      `Too short. ${SENTENCE} She said, “We are all very pleased with the result.”`,
    ];
    const articleId = await addArticle({ paragraphs }, 'B1');
    await learner.api.post('/pasted-texts').send({ body: 'We all went to the park with the dog.' });

    const sentences = await sampleLibrarySentences(database, { level: 'B1', count: 5 });

    expect(sentences).toMatchObject([{ text: SENTENCE, articleId }]);
  });
});
