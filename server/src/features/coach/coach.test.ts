import { randomUUID } from 'node:crypto';

import { COACH_LIMITS } from '@offcuff/domain';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { askCoach, listMessages } from '../../../test/coach-requests';
import { requestCheck } from '../../../test/feedback-requests';
import { setUpTestServer } from '../../../test/set-up-test-server';
import {
  createFinishedArticleMutation,
  createWordMutation,
  sendMutations,
} from '../../../test/sync-mutations';

const server = await setUpTestServer({ shouldLoadContent: true });

describe('the built-in Coach', () => {
  it.each([
    ['How am I doing?', 'too early to say'],
    ['what are my mistakes', 'haven’t seen your English yet'],
    ['do i speak too fast', 'haven’t heard you speak yet'],
    ['What’s due today?', 'nothing is due'],
    ['how many coins do I have', 'You have 50 coins'],
    ['What does “touch base” mean?', 'to talk briefly'],
    ['what does flurbish mean', 'couldn’t find “flurbish”'],
    ['is this natural: i am agree with you', 'I’d say: “I agree with you”'],
    ['Is this correct? We discussed the plan.', 'looks fine'],
    ['Should I say "I did a mistake" or "I made a mistake"?', 'go with “I made a mistake”'],
    ['make vs do', '“Do” is for tasks'],
    ['How do I pronounce develop?', 'de·VEL·op'],
    ['How do I pronounce flurbish?', 'couldn’t find'],
    ['When do I use the present perfect?', 'time up to now'],
    ['another word for problem', '“Issue” is softer'],
    ['teach me an idiom', 'For example'],
    ['I am living here since many years', 'I can check the sentence'],
    ['Who won the match last night?', 'can’t answer that one'],
  ])('answers a new learner’s "%s" with "%s"', async (question, expectedText) => {
    const reply = await askCoach(await server.createLearner(), question);

    expect(reply.text).toContain(expectedText);
  });

  it('quotes the learner’s own recurring mistake', async () => {
    const learner = await server.createLearner();
    const body = `It depends of the review. ${'We will send you the new plan soon. '.repeat(3)}`;
    await requestCheck(learner, { type: 'prompt', body });
    await requestCheck(learner, { type: 'prompt', body });

    const reply = await askCoach(learner, 'help me with prepositons');

    expect(reply.text).toContain('You wrote “depends of” twice');
  });

  it('offers a review when words are due', async () => {
    const learner = await server.createLearner();
    await sendMutations(learner, [createWordMutation(learner.id, { term: 'push back' })]);

    const reply = await askCoach(learner, 'What’s due today?');

    expect(reply.suggestion?.target).toEqual({ practiceType: 'review' });
  });

  it.each(['I have an interview', 'big meeting tomorrow', 'small talk is hard', 'I have a pitch'])(
    'offers an unlocked persona who supports the scenario for "%s"',
    async (question) => {
      const reply = await askCoach(await server.createLearner(), question);

      const freeTargets = server.context.content.personas
        .filter(({ coinCost }) => coinCost === 0)
        .flatMap(({ id, scenarios }) =>
          scenarios.map((scenario) => ({ practiceType: 'speaking', personaId: id, scenario })),
        );
      expect(freeTargets).toContainEqual(reply.suggestion?.target);
    },
  );

  it('checks the sentence that follows a question without one', async () => {
    const learner = await server.createLearner();
    await askCoach(learner, 'Is this sentence natural?');

    const reply = await askCoach(learner, 'I did a mistake in the meeting.');

    expect(reply.text).toContain('I made a mistake in the meeting.');
  });

  it('offers a different card when asked for something else', async () => {
    const learner = await server.createLearner();
    const firstReply = await askCoach(learner, 'What next?');

    const secondReply = await askCoach(learner, 'Something else, please');

    expect(secondReply.suggestion?.title).not.toBe(firstReply.suggestion?.title);
  });

  it('answers both questions of one message', async () => {
    const reply = await askCoach(
      await server.createLearner(),
      'my coins? and what does touch base mean',
    );

    expect(reply.text).toMatch(/You have 50 coins.*to talk briefly/s);
  });

  it('offers only what fits the time that the learner has', async () => {
    const reply = await askCoach(await server.createLearner(), 'I only have 3 minutes');

    expect(reply.suggestion?.minutes).toBeLessThanOrEqual(3);
  });

  it('does not offer an article that the learner has finished', async () => {
    const learner = await server.createLearner();
    const { body: dashboard } = await learner.api.get('/coach/dashboard').expect(200);
    const [finishedId, nextId] = dashboard.newestArticleIds;
    await sendMutations(learner, [createFinishedArticleMutation(finishedId)]);

    const reply = await askCoach(learner, 'Give me something to read');

    expect(reply.suggestion?.target).toMatchObject({ articleId: nextId });
  });
});

describe('a follow-up question', () => {
  it.each([
    ['What next?', 'why?', 'Writing gives you time'],
    ['Is this right: it depends of you', 'why?', 'Prepositions seldom translate'],
    ['What does touch base mean?', 'and in an email?', '“Touch base” is informal'],
    ['Can I say we are gonna ship it', 'and in an email?', 'going to ship it'],
    ['What does cut corners mean?', 'another example', 'Write a sentence of your own'],
  ])('after "%s", "%s" is answered with "%s"', async (question, followUp, expectedText) => {
    const learner = await server.createLearner();
    await askCoach(learner, question);

    expect((await askCoach(learner, followUp)).text).toContain(expectedText);
  });

  it.each([
    'What next?',
    'Can I say I am agree?',
    'What does push back mean?',
    'Teach me a phrase',
  ])('is understood if the reply to "%s" offered it', async (question) => {
    const learner = await server.createLearner();
    const { followUps = [] } = await askCoach(learner, question);
    const texts = [];

    for (const followUp of followUps) {
      await askCoach(learner, question);
      texts.push((await askCoach(learner, followUp)).text);
    }

    expect(texts).toHaveLength(2);
    expect(texts.join()).not.toContain('I can’t answer');
  });

  it('is answered after a reply that release 0.1.0 stored', async () => {
    const learner = await server.createLearner();
    const { suggestion } = await askCoach(await server.createLearner(), 'What next?');
    await server.context.database.execute(sql`
      insert into coach_messages (user_id, request_id, role, text, suggestion, created_at)
      values (${learner.id}, ${randomUUID()}, 'coach', 'Try this.', ${JSON.stringify(suggestion)}, now())`);

    expect((await askCoach(learner, 'why?')).text).toContain(suggestion?.reason);
  });
});

describe('a Coach message', () => {
  it.each([
    [' \n ', 'Type a question for your coach first.'],
    ['a'.repeat(COACH_LIMITS.maxMessageLength + 1), 'Keep your message to 1,000 characters.'],
  ])('is refused in plain words when it is empty or too long (%#)', async (text, message) => {
    const learner = await server.createLearner();

    const { body } = await learner.api.post('/coach').send({ text }).expect(400);

    expect(body.message).toBe(message);
  });

  it('is stored once when its request is repeated', async () => {
    const learner = await server.createLearner();
    const requestId = randomUUID();

    await Promise.all([askCoach(learner, 'Hi', requestId), askCoach(learner, 'Hi', requestId)]);

    expect((await listMessages(learner)).messages).toMatchObject([
      { role: 'coach' },
      { role: 'user', text: 'Hi' },
    ]);
  });

  it('is listed on a later page once 30 are newer', async () => {
    const learner = await server.createLearner();
    for (let messageNumber = 1; messageNumber <= 16; messageNumber += 1) {
      await askCoach(learner, `Thanks ${messageNumber}`);
    }

    const secondPage = await listMessages(learner, (await listMessages(learner)).nextCursor);

    expect(secondPage).toMatchObject({
      messages: [{ role: 'coach' }, { text: 'Thanks 1' }],
      nextCursor: null,
    });
  });

  it('is not listed for another user', async () => {
    await askCoach(await server.createLearner(), 'Hello');

    expect((await listMessages(await server.createLearner())).messages).toEqual([]);
  });
});
