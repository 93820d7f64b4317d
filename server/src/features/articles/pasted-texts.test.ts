import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../test/set-up-test-server';
import type { TestUser } from '../../../test/test-user';
import { MAX_PASTED_TEXT_COUNT } from './pasted-texts';
import { articles } from './tables';

const TEXT = { title: 'Team update', body: 'We have agreed to move the\r\nlaunch to Monday.' };

const server = await setUpTestServer();

async function pasteText(learner: TestUser, text: object = TEXT): Promise<string> {
  return (await learner.api.post('/pasted-texts').send(text).expect(200)).body.id;
}

async function listTitles(learner: TestUser, query: object): Promise<string[]> {
  const { body } = await learner.api.get('/articles').query(query);
  return body.articles.map(({ title }: { title: string }) => title);
}

describe('a pasted text', () => {
  it('has its hard line wraps repaired', async () => {
    const learner = await server.createLearner();

    const { body } = await learner.api.get(`/articles/${await pasteText(learner)}`);

    expect(body.body).toBe('We have agreed to move the launch to Monday.');
  });

  it('takes its opening as the title if it has none', async () => {
    const learner = await server.createLearner();

    await pasteText(learner, { title: ' ', body: 'The team met again on Monday. '.repeat(4) });

    expect(await listTitles(learner, { source: 'pasted' })).toEqual([
      'The team met again on Monday. The team met again on Monday.…',
    ]);
  });

  it('keeps a long title line whole', async () => {
    const learner = await server.createLearner();
    const title = 'How distributed software teams learn from the failures of their own releases';

    await pasteText(learner, { body: `${title}\n\nThe team met again on Monday.` });

    expect(await listTitles(learner, { source: 'pasted' })).toEqual([title]);
  });

  it('takes its title from below the name of a journal', async () => {
    const learner = await server.createLearner();
    const lines = ['Urban Ecology 14 (2025) 211–229', 'Trees and heat', 'We measured the trees.'];

    await pasteText(learner, { body: lines.join('\n\n') });

    expect(await listTitles(learner, { source: 'pasted' })).toEqual(['Trees and heat']);
  });

  it('is saved once when it is sent twice', async () => {
    const learner = await server.createLearner();

    await Promise.all([pasteText(learner), pasteText(learner)]);

    expect(await listTitles(learner, { source: 'pasted' })).toEqual([TEXT.title]);
  });

  it('is in neither the library nor another learner’s list', async () => {
    const otherLearner = await server.createLearner();

    await pasteText(await server.createLearner());

    expect(await listTitles(otherLearner, {})).toEqual([]);
    expect(await listTitles(otherLearner, { source: 'pasted' })).toEqual([]);
  });

  it('cannot be opened by another learner', async () => {
    const id = await pasteText(await server.createLearner());
    const otherLearner = await server.createLearner();

    expect((await otherLearner.api.get(`/articles/${id}`)).status).toBe(404);
  });

  it('can be deleted by its owner', async () => {
    const learner = await server.createLearner();
    const id = await pasteText(learner);

    await learner.api.delete(`/pasted-texts/${id}`).expect(204);

    expect((await learner.api.get(`/articles/${id}`)).status).toBe(404);
  });

  it('cannot be deleted by another learner', async () => {
    const learner = await server.createLearner();
    const id = await pasteText(learner);

    await (await server.createLearner()).api.delete(`/pasted-texts/${id}`);

    expect((await learner.api.get(`/articles/${id}`)).status).toBe(200);
  });

  it('is deleted with the account', async () => {
    const learner = await server.createLearner();
    const id = await pasteText(learner);

    await learner.api.delete('/me');

    expect(await server.context.database.$count(articles, eq(articles.id, id))).toBe(0);
  });
});

describe('POST /pasted-texts', () => {
  it.each([
    ['10,000 words', 200, 'The team met on Monday. '.repeat(2000)],
    ['10,001 words', 400, `${'The team met on Monday. '.repeat(2000)}Good.`],
    ['no words', 400, ' … '],
    ['Spanish', 422, 'Mañana tenemos una reunión importante con todos los clientes. '.repeat(5)],
  ])('answers %s with %i', async (_name, expectedStatus, body) => {
    const learner = await server.createLearner();

    expect((await learner.api.post('/pasted-texts').send({ body })).status).toBe(expectedStatus);
  });

  it('refuses a text beyond the limit per learner', async () => {
    const learner = await server.createLearner();
    for (let index = 0; index < MAX_PASTED_TEXT_COUNT; index += 1) {
      await pasteText(learner, { body: `This is text number ${index}.` });
    }

    const { body } = await learner.api.post('/pasted-texts').send(TEXT);

    expect(body.code).toBe('tooManyTexts');
  });
});
