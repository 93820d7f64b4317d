import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeConversationServer } from '@test/fakeConversationServer';
import { createSignedInDevice, renderApp, type TestDevice } from '@test/renderApp';
import { createTurn } from '@test/speakingFixtures';
import { fillField, pressButton } from '@test/userActions';

let device: TestDevice;
let server: FakeConversationServer;

beforeEach(async () => {
  device = await createSignedInDevice();
  server = new FakeConversationServer(device);
});

async function openConversation(conversationId?: string) {
  const params = { personaId: 'daniel', scenario: 'interview', conversationId } as const;
  await renderApp(device, { name: 'Conversation', params });
  await screen.findAllByRole('button', { name: 'Listen slowly' });
}

async function pressRecordButton(seconds: number) {
  const button = await screen.findByRole('button', { name: 'Record', disabled: false });
  fireEvent(button, 'pressIn');
  await act(async () => device.services.microphone.emitAudio(seconds));
  device.services.setNow(new Date(device.services.clock.getNow().getTime() + seconds * 1000));
  return () => act(async () => fireEvent(button, 'pressOut'));
}

async function speakTurn() {
  const releaseButton = await pressRecordButton(1);
  await releaseButton();
}

async function typeTurn(text: string) {
  await fillField('Your answer', text);
  await pressButton('Send');
}

it('Acceptance check 8: six spoken turns give a summary and 15 coins', async () => {
  await renderApp(device, { name: 'Personas' });
  await pressButton(/Daniel Whitlock/);
  await pressButton('Start conversation');

  for (let turnCount = 1; turnCount <= 6; turnCount += 1) {
    await speakTurn();
    await screen.findByText(`Question ${turnCount + 1}?`);
  }
  await pressButton('End');

  expect(await screen.findByLabelText('138 average wpm')).toBeVisible();
  expect(screen.getByText('“Um” opens your answers')).toBeVisible();
  await pressButton('Done');
  expect(await screen.findByLabelText('65 coins')).toBeVisible();
});

describe('the microphone permission', () => {
  it('Acceptance check 9: a denial is explained, and text-only chat works', async () => {
    device.services.microphone.permission = 'undetermined';
    device.services.microphone.promptResult = 'denied';
    await openConversation();

    expect(await screen.findByText('The microphone is off')).toBeVisible();
    await pressButton('Use text-only chat');
    await typeTurn('I lead a team.');

    expect(await screen.findByText('Question 2?')).toBeVisible();
  });

  it('is picked up after the learner allows it in the settings', async () => {
    const { services } = device;
    services.microphone.permission = 'denied';
    await openConversation();

    await pressButton('Open settings');
    await act(async () => services.setAppActive(false));
    services.microphone.permission = 'granted';
    await act(async () => services.setAppActive(true));

    expect(services.microphone.openSettings).toHaveBeenCalled();
    expect(await screen.findByRole('button', { name: 'Record' })).toBeEnabled();
  });

  it('is not requested when the server has no Transcriber', async () => {
    device.backend.setHandler('GET', '/capabilities', () => ({ hasTranscriber: false }));
    device.services.microphone.permission = 'undetermined';

    await openConversation();

    expect(await screen.findByText(/Speech recognition isn’t set up/)).toBeVisible();
    expect(device.services.microphone.permission).toBe('undetermined');
  });
});

describe('recording', () => {
  it('shows the live transcript while the button is held', async () => {
    await openConversation();

    await pressRecordButton(1);

    expect(screen.getByText('I think…')).toBeVisible();
  });

  it('stays on after a short tap', async () => {
    await openConversation();

    const button = await screen.findByRole('button', { name: 'Record', disabled: false });
    jest.spyOn(device.services.clock, 'getNow').mockReturnValue(new Date());
    fireEvent(button, 'pressIn');
    fireEvent(button, 'pressOut');

    expect(await screen.findByText('Listening · tap to send')).toBeVisible();
  });

  it('is toggled by a screen reader’s double tap', async () => {
    await openConversation();
    const button = await screen.findByRole('button', { name: 'Record', disabled: false });

    fireEvent(button, 'accessibilityAction');
    await act(async () => device.services.microphone.emitAudio(0.5));
    fireEvent(button, 'accessibilityAction');

    expect(await screen.findByText('Spoken in 5 chunks.')).toBeVisible();
  });

  it('sends nothing when it is discarded', async () => {
    await openConversation();
    await pressRecordButton(1);

    await pressButton('Discard recording');

    expect(server.turns).toHaveLength(1);
    expect(device.services.microphone.isCapturing).toBe(false);
  });

  it('is sent when the app leaves the foreground', async () => {
    await openConversation();
    await pressRecordButton(1);

    await act(async () => device.services.setAppActive(false));

    expect(await screen.findByText('Spoken in 10 chunks.')).toBeVisible();
  });

  it('is sent just under the 120-second limit', async () => {
    await openConversation();

    await pressRecordButton(125);

    expect(await screen.findByText(/^Spoken in 119\d chunks/)).toBeVisible();
  });

  it('reports a microphone that does not start', async () => {
    device.services.microphone.isBusy = true;
    await openConversation();

    await pressRecordButton(0);

    expect(await screen.findByText(/The microphone didn’t start/)).toBeVisible();
  });
});

describe('replies', () => {
  it('are spoken by the phone in the persona’s voice, and can be replayed slowly', async () => {
    await openConversation();

    await pressButton('Listen slowly');

    expect(jest.mocked(device.services.speechSynthesizer.speakText).mock.calls).toEqual([
      ['Question 1?', { language: 'en-GB', pitch: 0.9, rate: 1 }],
      ['Question 1?', { language: 'en-GB', pitch: 0.9, rate: 0.75 }],
    ]);
  });

  it('offer a retry with a renewed URL if their audio fails', async () => {
    const playAudio = jest.mocked(device.services.audioPlayer.playAudio);
    playAudio.mockRejectedValueOnce(new Error('audio playback failed'));
    server.replyAudioUrl = 'https://backend.test/expired.mp3';
    await openConversation();
    server.turns[0]!.audioUrl = 'https://backend.test/renewed.mp3';

    await pressButton('Retry');

    await waitFor(() =>
      expect(playAudio).toHaveBeenLastCalledWith('https://backend.test/renewed.mp3', 1),
    );
  });

  it('offer a retry that keeps the learner’s turn if the provider fails', async () => {
    await openConversation();
    server.nextReplyError = { code: 'providerFailed', message: 'That didn’t work this time.' };
    await speakTurn();

    await pressButton('Retry');

    expect(await screen.findByText('Question 2?')).toBeVisible();
    expect(screen.getByText('Spoken in 10 chunks.')).toBeVisible();
  });

  it('stay silent while the app is in the background', async () => {
    await openConversation();
    await pressRecordButton(1);

    await act(async () => device.services.setAppActive(false));
    await screen.findByText('Question 2?');

    expect(device.services.speechSynthesizer.speakText).toHaveBeenCalledTimes(1);
  });

  it('come with a hint', async () => {
    await openConversation();

    await pressButton('Hint');

    expect(screen.getByText('“In my last role, I…”')).toBeVisible();
  });
});

describe('tips', () => {
  it('show the pace against the target, and the fillers', async () => {
    await openConversation();

    await speakTurn();

    expect(await screen.findByLabelText(/138 words per minute, target 120–170/)).toBeVisible();
    expect(screen.getByText('1 filler')).toBeVisible();
  });

  it.each([
    [true, 'Check the stress'],
    [false, 'Often mis-stressed'],
  ])('word a stress note with isFromAudio=%s as "%s"', async (isFromAudio, expectedLabel) => {
    server.tipsOverrides = { stress: { word: 'develop', display: 'de·VEL·op', isFromAudio } };
    await openConversation();

    await speakTurn();
    await pressButton('Show 1 more tip');

    expect(screen.getByText(expectedLabel)).toBeVisible();
  });

  it('tick a goal that the learner used', async () => {
    server.goals = [{ term: 'push back', definition: 'disagree', isUsed: false }];
    server.tipsOverrides = { usedGoalTerms: ['push back'] };
    await openConversation();

    await speakTurn();

    expect(await screen.findByLabelText('push back, used')).toBeVisible();
  });

  it('mark a sample transcript and its pace', async () => {
    server.tipsOverrides = { isSample: true };
    await openConversation();

    await speakTurn();

    expect(await screen.findByText('sample')).toBeVisible();
    expect(screen.getByText('Sample transcript')).toBeVisible();
  });
});

describe('ending', () => {
  it('warns before the turn cap, then opens the summary', async () => {
    server.turns = Array.from({ length: 39 }, (_, index) =>
      createTurn({ speaker: index % 2 === 0 ? 'persona' : 'user' }),
    );
    await openConversation(server.conversationId);
    expect(screen.getByText(/1 answer left/)).toBeVisible();

    await speakTurn();

    expect(await screen.findByText('Top issues')).toBeVisible();
  });

  it('offers Resume after the retries have failed', async () => {
    const { socketServer } = device.services;
    await openConversation();
    socketServer.isDown = true;
    await act(async () => socketServer.dropConnection());
    await screen.findByText('Needs connection', {}, { timeout: 30_000 });

    socketServer.isDown = false;
    await pressButton('Resume');

    expect(await screen.findByRole('button', { name: 'Record', disabled: false })).toBeVisible();
  });

  it('offline lets the learner finish later', async () => {
    await openConversation();
    await speakTurn();
    await screen.findByText('Question 2?');
    await act(async () => device.services.setOnline(false));

    await pressButton('End');
    await pressButton('Finish later');

    expect(await screen.findByLabelText('Home tab')).toBeVisible();
  });
});
