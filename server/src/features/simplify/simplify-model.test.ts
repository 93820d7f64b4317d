import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { createFakeLanguageModel } from '../../../test/fake-language-model';
import { createArticleInput } from '../../../test/sample-articles';
import { setUpTestServer } from '../../../test/set-up-test-server';
import type { TestUser } from '../../../test/test-user';
import { saveLibraryArticle } from '../articles/library-writer';
import { simplifications } from './tables';

const SENTENCE = 'The 12 trustees did not acquiesce.';
const REWRITE = 'The 12 trustees did not agree.';

const languageModel = createFakeLanguageModel();
const server = await setUpTestServer({ providers: { languageModel } });
const { database, config } = server.context;
const builtInServer = await setUpTestServer({ environment: { DATABASE_URL: config.databaseUrl } });

const articleId = randomUUID();
await saveLibraryArticle(database, createArticleInput({ paragraphs: [SENTENCE] }), {
  id: articleId,
});

function requestSimplification(learner: TestUser, fields = {}) {
  return learner.api.post('/ai/simplify').send({ sentence: SENTENCE, ...fields });
}

beforeEach(async () => {
  await database.delete(simplifications);
  languageModel.respondWith(() => ({ simplifiedSentence: REWRITE }));
});

describe('POST /ai/simplify with a language model', () => {
  it('returns the rewrite of the model', async () => {
    const { body } = await requestSimplification(await server.createLearner());

    expect(body.simplifiedSentence).toBe(REWRITE);
  });

  it('sends the sentence as data, outside the instructions', async () => {
    await requestSimplification(await server.createLearner());

    expect(languageModel.requests).toMatchObject([
      { input: { sentence: SENTENCE }, instructions: expect.not.stringContaining(SENTENCE) },
    ]);
  });

  it.each([
    ['changes a number', 'The 21 trustees did not agree.'],
    ['invents a number', 'The 12 trustees did not agree in 2020.'],
    ['drops the negation', 'The 12 trustees agreed.'],
  ])('fails when the rewrite %s', async (_, simplifiedSentence) => {
    languageModel.respondWith(() => ({ simplifiedSentence }));

    expect((await requestSimplification(await server.createLearner())).status).toBe(502);
  });

  it('fails instead of using the built-in engine when the provider fails', async () => {
    languageModel.failRequests();

    const { status, body } = await requestSimplification(await server.createLearner());

    expect([status, body.code]).toEqual([502, 'providerFailed']);
  });
});

describe('the cache', () => {
  it('answers a repeated sentence without the model', async () => {
    const learner = await server.createLearner();
    await requestSimplification(learner);
    languageModel.failRequests();

    expect((await requestSimplification(learner)).body.simplifiedSentence).toBe(REWRITE);
  });

  it('shares a library sentence between users', async () => {
    await requestSimplification(await server.createLearner(), { articleId });
    await requestSimplification(await server.createLearner(), { articleId });

    expect(languageModel.requests).toHaveLength(1);
  });

  it('does not share a sentence that only claims to be from a library article', async () => {
    const fields = { articleId, sentence: 'My 12 cousins did not acquiesce.' };

    await requestSimplification(await server.createLearner(), fields);
    await requestSimplification(await server.createLearner(), fields);

    expect(languageModel.requests).toHaveLength(2);
  });

  it('does not answer with the result of another engine', async () => {
    await requestSimplification(await builtInServer.createLearner(), { articleId }).expect(200);

    const { body } = await requestSimplification(await server.createLearner(), { articleId });

    expect(body.simplifiedSentence).toBe(REWRITE);
  });

  it('loses only the private sentences of a deleted account', async () => {
    const [learner, otherLearner] = [await server.createLearner(), await server.createLearner()];
    await requestSimplification(learner);
    await requestSimplification(learner, { articleId });
    await requestSimplification(otherLearner);

    await learner.api.delete('/me').expect(204);

    const rows = await database.select().from(simplifications);
    expect(rows.map(({ userId }) => userId).sort()).toEqual([otherLearner.id, null].sort());
  });
});
