import { READING_LIMITS, WORD_LIMITS } from '@offcuff/domain';
import { describe, expect, it } from 'vitest';

import { createFakeLanguageModel } from '../../../test/fake-language-model';
import { setUpTestServer } from '../../../test/set-up-test-server';

const languageModel = createFakeLanguageModel();
const builtInServer = await setUpTestServer();
const modelServer = await setUpTestServer({ providers: { languageModel } });

describe('POST /ai/define with no provider', async () => {
  const { api } = await builtInServer.createLearner();

  it('returns the base form with its pronunciation and senses', async () => {
    const { body } = await api.post('/ai/define').send({ term: 'Circled back' });

    expect(body).toEqual({
      term: 'circle back',
      pronunciation: 'ˈsɝkəl bæk',
      senses: [
        {
          partOfSpeech: 'verb',
          definition: 'to return to a topic or person later',
          example: 'Let’s circle back to pricing once we have the numbers.',
        },
      ],
    });
  });

  it('ranks the senses by the sentence', async () => {
    const { body } = await api
      .post('/ai/define')
      .send({ term: 'book', sentence: 'We book a room.' });

    expect(body.senses[0].partOfSpeech).toBe('verb');
  });

  it('returns no senses for an unknown term', async () => {
    const { body } = await api.post('/ai/define').send({ term: 'zzyzzx' });

    expect(body).toEqual({ term: 'zzyzzx', pronunciation: null, senses: [] });
  });

  it.each([
    ['a blank term', { term: '  ' }],
    ['a term over the limit', { term: 'a'.repeat(WORD_LIMITS.maxTermLength + 1) }],
    [
      'a sentence over the limit',
      { term: 'a', sentence: 'a'.repeat(READING_LIMITS.maxSentenceLength + 1) },
    ],
  ])('refuses %s', async (_, request) => {
    const { status } = await api.post('/ai/define').send(request);

    expect(status).toBe(400);
  });
});

describe('POST /ai/define with a language model', async () => {
  const { api } = await modelServer.createLearner();
  const request = { term: 'push back', sentence: 'They pushed back on my plan.' };

  it('puts the sense that the model chose first', async () => {
    languageModel.respondWith(() => ({ senseId: 'sense2', newSense: null }));

    const { body } = await api.post('/ai/define').send(request);

    expect(body.senses[0].definition).toBe('to move something to a later time');
  });

  it('returns the model’s definition of a term that the dictionary lacks', async () => {
    const sense = { partOfSpeech: 'noun', definition: 'charm', example: 'He has rizz.' };
    languageModel.respondWith(() => ({ senseId: null, newSense: { term: 'rizz', ...sense } }));

    const { body } = await api.post('/ai/define').send({ term: 'Rizz' });

    expect(body).toEqual({ term: 'rizz', pronunciation: null, senses: [sense] });
  });

  it('keeps the learner’s text out of the instructions', async () => {
    languageModel.respondWith(() => ({ senseId: 'sense1', newSense: null }));

    await api.post('/ai/define').send(request).expect(200);

    expect(languageModel.requests[0]?.instructions).not.toContain(request.sentence);
  });

  it('does not ask the model about a known term with no sentence', async () => {
    languageModel.failRequests();

    await api.post('/ai/define').send({ term: 'push back' }).expect(200);

    expect(languageModel.requests).toEqual([]);
  });

  it('fails when the model chooses an id that was not offered', async () => {
    languageModel.respondWith(() => ({ senseId: 'sense99', newSense: null }));

    const { status } = await api.post('/ai/define').send(request);

    expect(status).toBe(502);
  });

  it('fails instead of falling back when the model is unavailable', async () => {
    languageModel.failRequests();

    const { body } = await api.post('/ai/define').send(request);

    expect(body.code).toBe('providerFailed');
  });
});
