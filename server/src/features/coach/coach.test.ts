import { randomUUID } from 'node:crypto';

import { COACH_LIMITS } from '@offcuff/domain';
import { describe, expect, it } from 'vitest';

import { requestCheck } from '../../../test/feedback-requests';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { createWordMutation, sendMutations } from '../../../test/sync-mutations';
import type { TestUser } from '../../../test/test-user';
import type { CoachMessage, CoachMessagePage } from './schemas';

const server = await setUpTestServer({ shouldLoadContent: true });

async function askCoach(
  learner: TestUser,
  text: string,
  requestId?: string,
): Promise<CoachMessage> {
  return (await learner.api.post('/coach').send({ text, requestId }).expect(200)).body;
}

async function listMessages(learner: TestUser, cursor?: string | null): Promise<CoachMessagePage> {
  return (await learner.api.get('/coach/messages').query({ cursor }).expect(200)).body;
}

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
