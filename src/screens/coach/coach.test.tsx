import { COACH_LIMITS } from '@offcuff/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { CoachMessage } from '@/api/coach';
import { createCoachMessage, REVIEW_SUGGESTION } from '@test/coachFixtures';
import { createErrorResponse } from '@test/fakeBackend';
import { createSignedInDevice, renderApp, type TestDevice } from '@test/renderApp';
import { seedWord } from '@test/seedRecords';
import { fillField, pressButton } from '@test/userActions';

const FIELD_LABEL = 'Ask your coach';
const EARLIER_MESSAGE = createCoachMessage({ id: '1', text: 'Hello again.' });

async function createChatDevice(messages: CoachMessage[] = [EARLIER_MESSAGE]): Promise<TestDevice> {
  const device = await createSignedInDevice();
  device.backend.setHandler('GET', '/coach/messages', () => ({ messages, nextCursor: null }));
  device.backend.setHandler('POST', '/coach', () => createCoachMessage());
  return device;
}

function openCoach(device: TestDevice): Promise<void> {
  return renderApp(device, { name: 'Tabs', params: { screen: 'Coach' } });
}

async function sendFailingMessage(text: string): Promise<TestDevice> {
  const device = await createChatDevice();
  device.backend.setHandler('POST', '/coach', () =>
    createErrorResponse(502, 'providerFailed', 'The AI is busy.'),
  );
  await openCoach(device);
  await fillField(FIELD_LABEL, text);
  await pressButton('Send');
  await screen.findByText('The AI is busy.');
  return device;
}

describe('the Coach chat', () => {
  it('shows a sent message and its reply', async () => {
    await openCoach(await createChatDevice());

    await fillField(FIELD_LABEL, ' Am I improving? ');
    await pressButton('Send');

    expect(await screen.findByText('You’re doing well.')).toBeVisible();
    expect(screen.getByLabelText('You: Am I improving?')).toBeVisible();
  });

  it('sends a quick reply with one tap', async () => {
    await openCoach(await createChatDevice());

    await pressButton('How am I doing?');

    expect(await screen.findByText('You’re doing well.')).toBeVisible();
  });

  it('offers the follow-ups of the last message', async () => {
    await openCoach(await createChatDevice([{ ...EARLIER_MESSAGE, followUps: ['Why?'] }]));

    await pressButton('Why?');

    expect(await screen.findByLabelText('You: Why?')).toBeVisible();
  });

  it('dates only the first message of a day', async () => {
    const createdAt = '2020-03-04T12:00:00';
    const messages = ['2', '1'].map((id) => createCoachMessage({ id, createdAt }));

    await openCoach(await createChatDevice(messages));

    expect(await screen.findAllByText('4 Mar 2020')).toHaveLength(1);
  });

  it('offers questions to a learner with no messages', async () => {
    await openCoach(await createChatDevice([]));

    await pressButton(/What should I practise first/);

    expect(await screen.findByText('You’re doing well.')).toBeVisible();
  });

  it('opens the screen of a card', async () => {
    const device = await createChatDevice([createCoachMessage({ suggestion: REVIEW_SUGGESTION })]);
    await seedWord(device, { term: 'push back' });
    await openCoach(device);

    await pressButton(/Review your words/);

    expect(await screen.findByText('push back')).toBeVisible();
  });

  it('loads older messages at the top of the list', async () => {
    const device = await createChatDevice();
    device.backend.setHandler('GET', '/coach/messages', ({ query }) =>
      query.has('cursor')
        ? { messages: [EARLIER_MESSAGE], nextCursor: null }
        : { messages: [createCoachMessage()], nextCursor: '2' },
    );
    await openCoach(device);

    fireEvent(await screen.findByText('You’re doing well.'), 'endReached');

    expect(await screen.findByText('Hello again.')).toBeVisible();
  });

  it('puts a failed message back in the field', async () => {
    await sendFailingMessage('Am I improving?');

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('Am I improving?');
  });

  it('retries a failed message under the same request id', async () => {
    const { backend } = await sendFailingMessage('Am I improving?');
    backend.setHandler('POST', '/coach', () => createCoachMessage());

    await pressButton('Retry');

    await screen.findByText('You’re doing well.');
    const [firstRequest, secondRequest] = backend.findRequests('POST', '/coach');
    expect(secondRequest?.body).toEqual(firstRequest?.body);
  });

  it('explains the limit of an overlong message and does not send it', async () => {
    await openCoach(await createChatDevice());

    await fillField(FIELD_LABEL, 'a'.repeat(COACH_LIMITS.maxMessageLength + 1));

    expect(await screen.findByText('Keep your message to 1,000 characters.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('says "Needs connection" offline and keeps the messages', async () => {
    const device = await createChatDevice();
    await openCoach(device);
    await screen.findByText('Hello again.');

    act(() => device.services.setOnline(false));

    await waitFor(() => expect(screen.getByText('Needs connection')).toBeVisible());
    expect(screen.getByText('Hello again.')).toBeVisible();
  });
});
