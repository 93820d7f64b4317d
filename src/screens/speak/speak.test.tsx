import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TurnTips } from '@/api/conversations';
import { createErrorResponse } from '@test/fakeBackend';
import { FakeConversationServer } from '@test/fakeConversationServer';
import { createSignedInDevice, renderApp, type TestDevice } from '@test/renderApp';
import { createSummary, createTips, TWO_CORRECTIONS, createTurn } from '@test/speakingFixtures';
import { fillField, pressButton } from '@test/userActions';

let device: TestDevice;
let server: FakeConversationServer;

beforeEach(async () => {
  device = await createSignedInDevice();
  server = new FakeConversationServer(device);
});

describe('the persona list', () => {
  beforeEach(() => {
    const notes = ['You live in Porto.', 'You lead a team.'];
    server.persona.memoryPreview = 'You lead a team.';
    device.backend.setHandler('GET', '/personas/{personaId}/memory', () => ({ notes }));
    device.backend.setHandler('DELETE', '/personas/{personaId}/memory', () => {
      server.persona.memoryPreview = null;
    });
  });

  it('leads back to an unfinished conversation', async () => {
    server.turns = [createTurn(), createTurn({ speaker: 'user' })];
    await renderApp(device, { name: 'Personas' });

    await pressButton(/Interview with Daniel/);

    expect(await screen.findByRole('button', { name: 'Resume' })).toBeVisible();
  });

  it('names the missing coins for a locked persona', async () => {
    Object.assign(server.persona, { isUnlocked: false, coinCost: 100 });
    await renderApp(device, { name: 'Personas' });

    await pressButton(/Daniel Whitlock/);

    expect(await screen.findByText('Earn 50 more coins')).toBeVisible();
  });

  it('opens the scenarios of a persona once it is unlocked', async () => {
    Object.assign(server.persona, { isUnlocked: false, coinCost: 50 });
    device.backend.setHandler('POST', '/unlocks', () => ({}));
    await renderApp(device, { name: 'Personas' });

    await pressButton(/Daniel Whitlock/);
    await pressButton('Unlock for 50 coins');

    expect(await screen.findByText('Choose a scenario')).toBeVisible();
  });

  it('shows everything that a persona remembers', async () => {
    await renderApp(device, { name: 'Personas' });

    await pressButton(/Remembers/);

    expect(await screen.findByText('You live in Porto.')).toBeVisible();
  });

  it('clears a memory after a confirmation', async () => {
    await renderApp(device, { name: 'Personas' });

    await pressButton(/Remembers/);
    await pressButton('Clear memory');
    await pressButton('Yes, forget everything');

    await screen.findByText('Daniel has forgotten your past talks');
    await waitFor(() => expect(screen.queryByText(/Remembers/)).toBeNull());
  });
});

describe('the scenario picker', () => {
  function openPicker() {
    return renderApp(device, { name: 'ScenarioPicker', params: { personaId: 'daniel' } });
  }

  it('starts the chosen scenario with its context', async () => {
    await openPicker();
    fireEvent.press(await screen.findByRole('radio', { name: /Meeting/ }));
    await fillField('Agenda (optional)', ' Q3 budget ');

    await pressButton('Start conversation');

    await screen.findByText('Question 1?');
    expect(device.services.socketServer.receivedEvents[0]?.payload).toEqual({
      personaId: 'daniel',
      scenario: 'meeting',
      scenarioContext: 'Q3 budget',
    });
  });

  it('offers the advert of the last interview', async () => {
    server.turns = [createTurn()];
    server.scenarioContext = 'Backend engineer';
    await openPicker();

    await pressButton('Use your last advert');

    expect(screen.getByLabelText('Job advert (optional)')).toHaveDisplayValue('Backend engineer');
  });

  it('refuses an overlong context beside its field', async () => {
    await openPicker();
    await fillField('Job advert (optional)', 'a'.repeat(6001));

    await pressButton('Start conversation');

    expect(await screen.findByText('Keep it under 6,000 characters.')).toBeVisible();
  });

  it('needs a connection', async () => {
    await openPicker();
    await screen.findByText('Daniel Whitlock');

    await act(async () => device.services.setOnline(false));

    expect(screen.getByText(/Needs connection/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Start conversation' })).toBeDisabled();
  });
});

describe('the summary', () => {
  function openSummary(summary = createSummary()) {
    return renderApp(device, { name: 'ConversationSummary', params: { summary } });
  }

  it('adds a phrase to the wordbook with speaking as its source', async () => {
    await openSummary();

    await pressButton('Save phrase: scale back');

    await waitFor(() =>
      expect(device.backend.sync.listData('word')).toMatchObject([
        { term: 'scale back', sourceType: 'speaking' },
      ]),
    );
  });

  it('opens the drill with a phrase’s example', async () => {
    await openSummary();

    await pressButton('Say it: scale back');

    expect(await screen.findByText('We had to scale back the launch.')).toBeVisible();
  });

  it('lists the corrections beyond the top issues', async () => {
    const title = 'informations → information';
    const otherCorrections = [{ kind: 'wording' as const, title, detail: '', phrase: null }];

    await openSummary(createSummary({ otherCorrections }));

    expect(await screen.findByText(title)).toBeVisible();
  });

  it('shows what the persona will remember', async () => {
    await openSummary();

    expect(await screen.findByText('You lead the payments migration.')).toBeVisible();
  });

  it('shows no pace if every turn was typed', async () => {
    await openSummary(createSummary({ averageWpm: null }));

    expect(await screen.findByLabelText('no spoken turns')).toBeVisible();
  });
});

describe('past conversations', () => {
  async function openTranscript(tips: TurnTips | null = null) {
    server.turns = [createTurn(), createTurn({ speaker: 'user', text: 'I led the launch.', tips })];
    await renderApp(device, { name: 'ConversationHistory' });
    await pressButton(/Interview with Daniel/);
  }

  it('keep their transcript', async () => {
    await openTranscript();
    expect(await screen.findByText('I led the launch.')).toBeVisible();
  });

  it('show every corrected sentence of a turn', async () => {
    await openTranscript(createTips(TWO_CORRECTIONS));

    expect(await screen.findByText('I agree with you.')).toBeVisible();
  });

  it('get their missing reply when resumed', async () => {
    await openTranscript();
    await pressButton('Resume');

    expect(await screen.findByText('Question 2?')).toBeVisible();
  });

  it('show one corrected sentence when resumed, and count the others', async () => {
    await openTranscript(createTips(TWO_CORRECTIONS));
    await pressButton('Resume');

    expect(await screen.findByText('More natural · 1 more later')).toBeVisible();
  });

  it('can be ended without resuming', async () => {
    await openTranscript();
    await pressButton('End');

    expect(await screen.findByText('Top issues')).toBeVisible();
  });
});

describe('the drill', () => {
  const text = 'We’ll develop the export.';
  const stressHints = [{ word: 'develop', wordIndex: 1, display: 'de·VEL·op' }];

  async function openDrill() {
    const report = { wpm: 182, pauseCount: 2, stressHints };
    device.backend.setHandler('POST', '/ai/pronunciation', () => report);
    await renderApp(device, { name: 'PronunciationDrill', params: { text } });
  }

  async function recordText() {
    const button = await screen.findByRole('button', { name: 'Record', disabled: false });
    fireEvent(button, 'accessibilityAction');
    await act(async () => device.services.microphone.emitAudio(1));
    await act(async () => fireEvent(button, 'accessibilityAction'));
  }

  it('reports the pace, the pauses and the stress', async () => {
    await openDrill();
    await recordText();

    expect(await screen.findByText('A little fast')).toBeVisible();
    expect(screen.getByText('2 pauses')).toBeVisible();
    expect(screen.getByText('de·VEL·op')).toBeVisible();
  });

  it('underlines the word whose stress to check', async () => {
    await openDrill();
    await recordText();

    expect(await screen.findByText('develop')).toHaveStyle({ textDecorationLine: 'underline' });
  });

  it('uploads a WAV file with the percent-encoded text', async () => {
    await openDrill();
    await recordText();
    await screen.findByText('A little fast');

    const [request] = device.backend.findRequests('POST', '/ai/pronunciation');
    expect(request?.headers.get('X-Reference-Text')).toBe(encodeURIComponent(text));
    expect(request?.body).toMatch(/^RIFF/);
  });

  it('keeps an offline recording for a retry', async () => {
    await openDrill();
    await act(async () => device.services.setOnline(false));
    await recordText();
    await screen.findByText(/Needs connection/);

    await act(async () => device.services.setOnline(true));
    await pressButton('Retry');

    expect(await screen.findByText('A little fast')).toBeVisible();
  });

  it('offers no retry for a recording of another text', async () => {
    await openDrill();
    device.backend.setHandler('POST', '/ai/pronunciation', () =>
      createErrorResponse(422, 'textMismatch', 'That didn’t sound like this text.'),
    );

    await recordText();

    expect(await screen.findByText('That didn’t sound like this text.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});
