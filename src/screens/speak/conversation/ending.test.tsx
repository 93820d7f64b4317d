import { screen } from '@testing-library/react-native';

import { FakeConversationServer } from '@test/fakeConversationServer';
import { createSignedInDevice, renderApp } from '@test/renderApp';
import { fillField, pressButton } from '@test/userActions';

beforeEach(async () => {
  const device = await createSignedInDevice();
  const { persona } = new FakeConversationServer(device);
  const params = { personaId: persona.id, scenario: 'interview' } as const;
  await renderApp(device, { name: 'Conversation', params });
  await screen.findByText('Question 1?');
});

it('leaves without a summary when the learner ends before answering', async () => {
  await pressButton('End');

  expect(await screen.findByLabelText('Home tab')).toBeVisible();
});

describe('after a goodbye', () => {
  beforeEach(async () => {
    await pressButton('Type instead');
    await fillField('Your answer', 'Goodbye!');
    await pressButton('Send');
  });

  it('the main button opens the summary', async () => {
    await pressButton('See summary');

    expect(await screen.findByRole('heading', { name: 'Summary' })).toBeVisible();
  });

  it('the learner can keep talking', async () => {
    await pressButton('Keep talking');

    expect(await screen.findByLabelText('Your answer')).toBeVisible();
  });
});
