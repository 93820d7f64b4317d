import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { createErrorResponse } from '@test/fakeBackend';
import { createSignedInDevice, renderApp } from '@test/renderApp';
import { fillField, openKeyboard, pressButton } from '@test/userActions';
import { createDraft, createFeedback, DRAFT_BODY } from '@test/writingFixtures';

const PROMPT = {
  id: 'extension',
  type: 'email',
  title: 'More time',
  text: 'Ask for one more week.',
  audience: 'manager',
  goals: ['work'],
  level: 'C1',
};

async function openScreen(route, arrangeDevice = () => undefined) {
  const device = await createSignedInDevice();
  device.backend.setHandler('GET', '/writing-prompts', () => ({ prompts: [PROMPT] }));
  device.backend.setHandler('POST', '/ai/feedback', () => createFeedback());
  arrangeDevice(device);
  await renderApp(device, route);
  return device;
}

const openEditor = (params = { type: 'email' }) => openScreen({ name: 'Editor', params });
const readStorage = ({ services }) => [...services.storage.entries.values()].join();
const getCheckButton = () => screen.getByRole('button', { name: 'Check' });

it('offers a button that hides the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await openEditor();
  await openKeyboard();

  await pressButton('Hide keyboard');

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('leaves only the text above the keyboard when there is little room', async () => {
  await openEditor();
  fireEvent(await screen.findByLabelText('Your text'), 'focus');

  await openKeyboard();

  expect(screen.queryByLabelText('Title')).toBeNull();
  expect(screen.queryByText('Add a prompt or a reader')).toBeNull();
});

it('offers no suggestion that would replace the learner’s own prompt', async () => {
  await openEditor();
  await screen.findByRole('button', { name: 'Suggest a prompt' });
  await pressButton(/Add a prompt/);

  await fillField('Prompt', 'Compare two theories of memory.');
  await pressButton('Done');

  expect(screen.queryByRole('button', { name: 'Suggest a prompt' })).toBeNull();
});

describe('the word counter', () => {
  it.each([
    [15, '15/20', true],
    [20, '20', false],
    [3000, '3,000', false],
    [3001, '3,001/3,000', true],
  ])('at %i words shows %s, with Check disabled: %s', async (wordCount, counter, isDisabled) => {
    await openEditor();

    await fillField('Your text', 'word '.repeat(wordCount));

    expect(screen.getByText(counter)).toBeOnTheScreen();
    expect(getCheckButton().props.accessibilityState.disabled).toBe(isDisabled);
  });
});

describe('saving', () => {
  it('stores an edit on the device without any action', async () => {
    const device = await openEditor();

    fireEvent.changeText(screen.getByLabelText('Your text'), 'Typed so far');
    await screen.findByText('Saved');

    expect(readStorage(device)).toContain('Typed so far');
  });

  it('stores an edit at once when the app goes to the background', async () => {
    const device = await openEditor();
    fireEvent.changeText(screen.getByLabelText('Your text'), 'Typed so far');

    await act(async () => device.services.setAppActive(false));

    expect(readStorage(device)).toContain('Typed so far');
  });

  it('keeps an overlong paste whole', async () => {
    const device = await openEditor();

    await fillField('Your text', `${'word '.repeat(4000)}ending`);
    await screen.findByText('Saved');

    expect(readStorage(device)).toContain('word ending');
  });

  it('asks before leaving after a failed write', async () => {
    const { services } = await openEditor();
    services.storage.isFull = true;
    await fillField('Your text', 'Typed so far');
    await screen.findByText('Not saved');

    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('Check', () => {
  it('sends the prompt and the audience of a suggested task', async () => {
    const { backend } = await openEditor({ promptId: PROMPT.id });
    await fillField('Your text', DRAFT_BODY);

    await pressButton('Check');
    await screen.findByText('Feedback');

    expect(backend.findRequests('POST', '/ai/feedback')).toMatchObject([
      { body: { prompt: PROMPT.text, audience: 'manager', body: DRAFT_BODY } },
    ]);
  });

  it('shows "Needs connection" offline, and keeps the text', async () => {
    const { services } = await openEditor();
    await fillField('Your text', DRAFT_BODY);
    await act(async () => services.setOnline(false));

    await pressButton('Check');

    expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(DRAFT_BODY)).toBeOnTheScreen();
  });

  it('drops "Needs connection" when the connection returns', async () => {
    const { services } = await openEditor();
    await fillField('Your text', DRAFT_BODY);
    await act(async () => services.setOnline(false));
    await pressButton('Check');
    await screen.findByText('Needs connection');

    await act(async () => services.setOnline(true));

    await waitFor(() => expect(screen.queryByText('Needs connection')).toBeNull());
  });

  it('drops its error when the learner returns to the text', async () => {
    const { services } = await openEditor();
    await fillField('Your text', DRAFT_BODY);
    await act(async () => services.setOnline(false));
    await pressButton('Check');
    await screen.findByText('Needs connection');

    await fillField('Your text', `${DRAFT_BODY} Thanks.`);

    await waitFor(() => expect(screen.queryByText('Needs connection')).toBeNull());
  });

  it('shows why the server refused the text', async () => {
    const { backend } = await openEditor();
    backend.setHandler('POST', '/ai/feedback', () =>
      createErrorResponse(422, 'notEnglish', 'This doesn’t look like English.'),
    );
    await fillField('Your text', DRAFT_BODY);

    await pressButton('Check');

    expect(await screen.findByText('This doesn’t look like English.')).toBeOnTheScreen();
  });
});

it('turns a line break pasted into the title into a space', async () => {
  await openEditor();

  fireEvent.changeText(await screen.findByLabelText('Title'), 'Thank you\nfor Friday');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Thank you for Friday');
});

describe('the draft list', () => {
  const openListWithDraft = () =>
    openScreen({ name: 'WritingTasks' }, ({ backend }) =>
      backend.sync.setRecord({ type: 'draft', id: randomUUID(), data: createDraft() }),
    );

  it('opens a draft with its text', async () => {
    await openListWithDraft();

    await pressButton(/^Launch/);

    expect(await screen.findByDisplayValue(DRAFT_BODY)).toBeOnTheScreen();
  });

  it('counts the suggestions that are still open', async () => {
    const id = randomUUID();

    await openScreen({ name: 'WritingTasks' }, ({ backend }) => {
      backend.sync.setRecord({ type: 'draft', id, data: createDraft() });
      backend.sync.setRecord({ type: 'feedback', id, data: createFeedback() });
    });

    expect(await screen.findByText('2 to review')).toBeOnTheScreen();
  });

  it('deletes a draft after a confirmation', async () => {
    const { backend } = await openListWithDraft();

    await pressButton('Delete Launch');
    await pressButton('Delete draft');

    await waitFor(() => expect(backend.sync.listData('draft')).toEqual([]));
  });

  it('gains no draft from an editor that was left empty', async () => {
    await openScreen({ name: 'WritingTasks' });
    await pressButton('New email');
    await pressButton('Suggest a prompt');

    await pressButton('Back');

    expect(await screen.findByText('No drafts yet')).toBeOnTheScreen();
  });
});
