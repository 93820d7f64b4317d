import { beforeEach, describe, expect, it } from 'vitest';

import { askCoach, listMessages } from '../../../test/coach-requests';
import { setUpTestServer } from '../../../test/set-up-test-server';
import type { TestUser } from '../../../test/test-user';
import { MAX_EVENT_COUNT } from '../../language/coach/events/update-events';

const MONDAY = '2027-03-08T12:00Z';
const FRIDAY = '2027-03-12T12:00Z';
const SATURDAY = '2027-03-13T12:00Z';

const server = await setUpTestServer({ shouldLoadContent: true });

beforeEach(() => server.clock.setNow(MONDAY));

async function createInterviewee(): Promise<TestUser> {
  const learner = await server.createLearner();
  await askCoach(learner, 'I have an interview on Friday');
  return learner;
}

async function getHomeReason(learner: TestUser): Promise<string> {
  return (await learner.api.get('/coach/dashboard').expect(200)).body.suggestion.reason;
}

async function listTextsAt(learner: TestUser, instant: string): Promise<string[]> {
  server.clock.setNow(instant);
  await learner.logIn();
  const [{ messages }] = await Promise.all([listMessages(learner), listMessages(learner)]);
  return messages.map(({ text }) => text);
}

describe('an upcoming event', () => {
  it('is counted down on Home', async () => {
    const learner = await createInterviewee();

    expect(await getHomeReason(learner)).toContain('Your interview is on Friday, in 4 days.');
  });

  it('is dated in the learner’s time zone', async () => {
    const learner = await server.createLearner({ timeZone: 'Pacific/Auckland' });

    const reply = await askCoach(learner, 'I have an exam tomorrow');

    expect(reply.text).toContain('tomorrow, Wednesday 10 March');
  });

  it('takes its date from the next message', async () => {
    const learner = await server.createLearner();
    await askCoach(learner, 'I have an interview soon');

    await askCoach(learner, 'on thursday');

    expect(await getHomeReason(learner)).toContain('Your interview is on Thursday');
  });

  it('can be moved', async () => {
    const learner = await createInterviewee();

    await askCoach(learner, 'they moved it to 16 March');

    const { text } = await askCoach(learner, 'What do I have coming up?');
    expect(text).toBe('Your interview is on 16 March, in 8 days.');
  });

  it('can be cancelled', async () => {
    const learner = await createInterviewee();

    await askCoach(learner, 'The interview is cancelled');

    expect(await getHomeReason(learner)).not.toContain('interview');
  });

  it('is kept when another kind of event is cancelled', async () => {
    const learner = await createInterviewee();

    await askCoach(learner, 'My exam is cancelled');

    expect(await getHomeReason(learner)).toContain('Your interview');
  });

  it('is stored once when it is mentioned twice', async () => {
    const learner = await createInterviewee();
    await askCoach(learner, 'I have an interview on Friday');

    const { body } = await learner.api.get('/me/export').expect(200);

    expect(body.tables.coach_events).toMatchObject([
      { name: 'interview', start_date: '2027-03-12' },
    ]);
  });

  it('is refused beyond the limit', async () => {
    const learner = await server.createLearner();
    for (let day = 1; day <= MAX_EVENT_COUNT; day += 1) {
      await askCoach(learner, `I have a meeting on ${day} April`);
    }

    const reply = await askCoach(learner, 'I have an exam on 20 April');

    expect(reply.text).toContain(`${MAX_EVENT_COUNT} dates at a time`);
  });
});

describe('the question about how an event went', () => {
  const QUESTION = 'How did your interview go?';

  it('is not asked on the day', async () => {
    expect(await listTextsAt(await createInterviewee(), FRIDAY)).not.toContain(QUESTION);
  });

  it('is asked once after the day', async () => {
    const learner = await createInterviewee();
    await listTextsAt(learner, SATURDAY);

    const texts = await listTextsAt(learner, SATURDAY);

    expect(texts.filter((text) => text === QUESTION)).toHaveLength(1);
  });

  it('is not asked if the learner has already said', async () => {
    const learner = await createInterviewee();
    await listTextsAt(learner, FRIDAY);
    await askCoach(learner, 'The interview went well');

    expect(await listTextsAt(learner, SATURDAY)).not.toContain(QUESTION);
  });

  it('gets a reply that suits the answer', async () => {
    const learner = await createInterviewee();
    await listTextsAt(learner, SATURDAY);

    expect((await askCoach(learner, 'not great')).text).toContain('I’m sorry');
  });
});
