import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../test/set-up-test-server';

const server = await setUpTestServer();
const learner = await server.createLearner();

function requestSimplification(sentence: string) {
  return learner.api.post('/ai/simplify').send({ sentence });
}

describe('POST /ai/simplify with the built-in engine', () => {
  it('returns shorter sentences with plainer words', async () => {
    const { body } = await requestSimplification(
      'The firm purchased a new site in May, but the work has not commenced yet.',
    );

    expect(body.simplifiedSentence).toBe(
      'The firm bought a new site in May. But the work has not started yet.',
    );
  });

  it('marks the new words', async () => {
    const { body } = await requestSimplification('She participated in an arduous race.');

    expect(body.changes.map(({ start, end }) => body.simplifiedSentence.slice(start, end))).toEqual(
      ['took part', 'a hard'],
    );
  });

  it('keeps numbers, names, negation and hedges', async () => {
    const { body } = await requestSimplification(
      'Enormous Foods may not purchase approximately 3,000 vans.',
    );

    expect(body.simplifiedSentence).toBe('Enormous Foods may not buy about 3,000 vans.');
  });

  it('returns the sentence with its hardest words when nothing can be made simpler', async () => {
    const sentence = 'The glacier left a moraine.';

    const { body } = await requestSimplification(sentence);

    expect(body).toEqual({
      simplifiedSentence: sentence,
      changes: [],
      hardWords: [
        { term: 'moraine', definition: expect.stringContaining('glacier') },
        { term: 'glacier', definition: expect.stringContaining('ice') },
      ],
    });
  });

  it('accepts 60 words', async () => {
    expect((await requestSimplification('word '.repeat(60))).status).toBe(200);
  });

  it('explains the limit above 60 words', async () => {
    const { status, body } = await requestSimplification('word '.repeat(61));

    expect([status, body.message]).toEqual([
      400,
      'Simplify works on sentences of up to 60 words. This one has 61.',
    ]);
  });

  it('refuses two sentences', async () => {
    const { status, body } = await requestSimplification('It rained. We left.');

    expect([status, body.code]).toEqual([400, 'multipleSentences']);
  });

  it('counts a sentence with abbreviations as one', async () => {
    expect(
      (await requestSimplification('Dr. Osei saw a 3.5% drop in the U.S. market.')).status,
    ).toBe(200);
  });

  it('refuses text with no word', async () => {
    expect((await requestSimplification(' … ')).body.code).toBe('emptySentence');
  });
});
