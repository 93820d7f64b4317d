import { describe, expect, it } from 'vitest';

import { createFakeLanguageModel } from '../../../test/fake-language-model';
import { setUpTestServer } from '../../../test/set-up-test-server';

const languageModel = createFakeLanguageModel();
const server = await setUpTestServer({ providers: { languageModel } });

describe('the Coach with a language model', () => {
  it('returns the model’s text with the card that it chose', async () => {
    const learner = await server.createLearner();
    languageModel.respondWith(() => ({ text: 'Start with an email.', cardId: 'card1' }));

    const { body } = await learner.api.post('/coach').send({ text: 'Where do I begin?' });

    expect(body).toMatchObject({
      text: 'Start with an email.',
      suggestion: { headline: 'Start your first practice' },
    });
  });

  it('sends the summary and the earlier messages as data', async () => {
    const learner = await server.createLearner({ level: 'B2' });
    languageModel.respondWith(() => ({ text: 'Hello.', cardId: null }));
    await learner.api.post('/coach').send({ text: 'Hi' });

    await learner.api.post('/coach').send({ text: 'Why?' });

    expect(languageModel.requests.at(-1)?.input).toMatchObject({
      learner: { level: 'B2', goals: ['work'] },
      messages: [
        { role: 'user', text: 'Hi' },
        { role: 'coach', text: 'Hello.' },
      ],
      message: 'Why?',
    });
  });

  it('remembers an event, and gives it to the model', async () => {
    const learner = await server.createLearner();
    languageModel.respondWith(() => ({ text: 'Noted.', cardId: null }));
    await learner.api.post('/coach').send({ text: 'I have an interview tomorrow' });

    await learner.api.post('/coach').send({ text: 'Any advice?' });

    expect(languageModel.requests.at(-1)?.input).toMatchObject({
      learner: { upcomingEvents: [{ name: 'interview' }] },
    });
  });

  it('fails when the model chooses a card that was not offered', async () => {
    const learner = await server.createLearner();
    languageModel.respondWith(() => ({ text: 'Talk to Luis.', cardId: 'luis' }));

    const { body } = await learner.api.post('/coach').send({ text: 'Hi' }).expect(502);

    expect(body.code).toBe('providerFailed');
  });

  it('stores nothing when the model fails', async () => {
    const learner = await server.createLearner();
    languageModel.failRequests();

    await learner.api.post('/coach').send({ text: 'How am I doing?' }).expect(502);

    expect((await learner.api.get('/coach/messages')).body.messages).toEqual([]);
  });
});
