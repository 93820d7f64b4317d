import { ConnectionError } from '@/api/errors';
import { createSessionStore } from '@/stores/sessionStore';
import { createErrorResponse } from '@test/fakeBackend';
import { FakeConversationServer } from '@test/fakeConversationServer';
import { createSignedInDevice } from '@test/renderApp';

import { ConversationSession } from './conversationSession';
import { canRetry, getLatestTips } from './conversationState';

const AUDIO = { samples: new Int16Array(1600), sampleRate: 16_000 };
const PROVIDER_FAILURE = { code: 'providerFailed', message: 'That didn’t work this time.' };
const COMPLETED_EXCHANGE = ['Question 1?', 'Spoken in 3 chunks.', 'Question 2?'];
const ALL_RETRIES_MILLISECONDS = 8000;

let cleanUp = (): void => undefined;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => {
  cleanUp();
  jest.useRealTimers();
});

function waitForRetries() {
  return jest.advanceTimersByTimeAsync(ALL_RETRIES_MILLISECONDS);
}

async function startSession() {
  const device = await createSignedInDevice();
  const { services, backend } = device;
  const server = new FakeConversationServer(device);
  const sessionStore = createSessionStore(services);
  await sessionStore.getState().restoreSession();
  const userScope = sessionStore.getState().userScope!;
  const session = new ConversationSession(services, userScope, {
    personaId: 'daniel',
    scenario: 'interview',
  });
  const closeSession = session.open();
  cleanUp = () => {
    closeSession();
    userScope.dispose();
  };
  await jest.advanceTimersByTimeAsync(10);

  return {
    session,
    server,
    services,
    backend,
    sessionStore,
    closeSession,
    socketServer: services.socketServer,
    getState: session.store.getState,
    listTexts: () => session.store.getState().turns.map(({ text }) => text),
    speakTurn() {
      session.startRecording();
      [AUDIO, AUDIO, AUDIO].forEach((audio) => session.appendAudio(audio));
      session.finishRecording();
    },
  };
}

describe('a dropped connection', () => {
  const eventNames = ['audio:chunk', 'transcript:partial', 'turn:end', 'turn:reply', 'tips'];

  it.each(eventNames.flatMap((name) => [`before ${name}`, `after ${name}`]))(
    '%s leaves the turn, its reply and its tips exactly once',
    async (dropBoundary) => {
      const { server, socketServer, speakTurn, listTexts, getState } = await startSession();
      socketServer.onEventBoundary = (boundary) => {
        if (boundary === dropBoundary && socketServer.handshakeTokens.length === 1) {
          socketServer.dropConnection();
        }
      };

      speakTurn();
      await waitForRetries();

      expect(socketServer.handshakeTokens).toHaveLength(2);
      expect(server.turns.map(({ text }) => text)).toEqual(COMPLETED_EXCHANGE);
      expect(listTexts()).toEqual(COMPLETED_EXCHANGE);
      expect(getLatestTips(getState())?.wpm).toBe(138);
    },
  );

  it('holds back every event until the resume is acknowledged', async () => {
    const { socketServer, speakTurn } = await startSession();
    socketServer.setHandler('conversation:resume', () => new Promise(() => undefined));
    socketServer.dropConnection();
    await waitForRetries();

    speakTurn();

    const eventNames = socketServer.receivedEvents.map(({ eventName }) => eventName);
    expect(eventNames).toEqual(['conversation:start', 'conversation:resume']);
  });

  it('continues a recording that is still in progress', async () => {
    const { session, socketServer, listTexts } = await startSession();
    session.startRecording();
    session.appendAudio(AUDIO);
    socketServer.dropConnection();
    session.appendAudio(AUDIO);
    await waitForRetries();

    session.appendAudio(AUDIO);
    session.finishRecording();
    await waitForRetries();

    expect(listTexts()).toEqual(COMPLETED_EXCHANGE);
  });

  it('is retried three times before it is reported', async () => {
    const { socketServer, getState } = await startSession();

    socketServer.isDown = true;
    socketServer.dropConnection();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(socketServer.handshakeTokens).toHaveLength(1 + 3);
    expect(getState()).toMatchObject({
      connectionStatus: 'disconnected',
      error: expect.any(ConnectionError),
    });
  });

  it('is not retried after the session is closed', async () => {
    const { socketServer, closeSession } = await startSession();

    closeSession();
    await waitForRetries();

    expect(socketServer.isConnected).toBe(false);
  });

  it('resumes when the app returns to the foreground', async () => {
    const { services, socketServer, speakTurn, listTexts } = await startSession();
    services.setAppActive(false);
    socketServer.isDown = true;
    socketServer.dropConnection();
    speakTurn();
    await waitForRetries();

    socketServer.isDown = false;
    services.setAppActive(true);
    await waitForRetries();

    expect(listTexts()).toEqual(COMPLETED_EXCHANGE);
  });

  it('can still be ended, over HTTP', async () => {
    const { session, socketServer, getState } = await startSession();
    socketServer.isDown = true;
    socketServer.dropConnection();
    await waitForRetries();

    await session.end();

    expect(getState().summary).not.toBeNull();
  });

  it('gives the summary if the conversation ended meanwhile', async () => {
    const { server, socketServer, getState } = await startSession();

    socketServer.dropConnection();
    const summary = server.endConversation();
    await waitForRetries();

    expect(getState().summary).toEqual(summary);
  });
});

describe('an expired token', () => {
  it('is refreshed, and the refused turn is sent again', async () => {
    const { server, socketServer, speakTurn, listTexts } = await startSession();
    socketServer.refusedTokens.add(socketServer.handshakeTokens[0]!);
    server.nextTurnError = { code: 'unauthorized', message: 'Sign in.' };

    speakTurn();
    await waitForRetries();

    expect(listTexts()).toEqual(COMPLETED_EXCHANGE);
  });

  it('signs the user out if the refresh is refused too', async () => {
    const { backend, socketServer, sessionStore } = await startSession();
    backend.setHandler('POST', '/auth/refresh', () => createErrorResponse(401, 'unauthorized'));
    socketServer.refusedTokens.add(socketServer.handshakeTokens[0]!);

    socketServer.dropConnection();
    await waitForRetries();

    expect(sessionStore.getState().userScope).toBeNull();
  });
});

describe('a refusal', () => {
  it('by the transcriber keeps the recording for a retry', async () => {
    const { session, server, speakTurn, listTexts, getState } = await startSession();
    server.nextTurnError = PROVIDER_FAILURE;
    speakTurn();
    await waitForRetries();
    expect(getState().pendingTurn?.status).toBe('failed');

    session.resume();
    await waitForRetries();

    expect(listTexts()).toEqual(COMPLETED_EXCHANGE);
  });

  it('of silence drops the recording and offers no retry', async () => {
    const { server, speakTurn, getState } = await startSession();
    server.nextTurnError = { code: 'noSpeech', message: 'We didn’t hear anything.' };

    speakTurn();
    await waitForRetries();

    expect(getState()).toMatchObject({ pendingTurn: null, error: { code: 'noSpeech' } });
    expect(canRetry(getState())).toBe(false);
  });

  it('of the resume is not retried', async () => {
    const { socketServer, getState } = await startSession();
    const error = { code: 'conversationNotFound', message: 'Not found.' };
    socketServer.setHandler('conversation:resume', () => ({ error }));

    socketServer.dropConnection();
    await waitForRetries();

    expect(socketServer.handshakeTokens).toHaveLength(2);
    expect(getState()).toMatchObject({ connectionStatus: 'disconnected', error });
  });
});

it('keeps the turns in order when a reply is handled before the acknowledgement', async () => {
  const { session, socketServer, listTexts } = await startSession();
  socketServer.setHandler('turn:end', ({ turnId, text }) => {
    socketServer.emitEvent('turn:reply', { id: 'reply', answeredTurnId: turnId, text: 'Why?' });
    return { turn: { id: turnId, speaker: 'user', text } };
  });

  session.sendText('Yes.');
  await waitForRetries();

  expect(listTexts()).toEqual(['Question 1?', 'Yes.', 'Why?']);
});
