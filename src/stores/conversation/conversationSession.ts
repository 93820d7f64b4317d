import { v4 as generateUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { endConversation } from '@/api/conversations';
import {
  connectConversationSocket,
  type ConversationSocket,
  createSocketError,
  type ServerEventListeners,
} from '@/api/conversationSocket';
import { ConnectionError, hasErrorCode } from '@/api/errors';
import type { Schema } from '@/api/types';
import type { CapturedAudio, Services, Unsubscribe } from '@/platform/services';
import type { UserScope } from '@/stores/userScope';

import {
  applyDetail,
  applyReply,
  applyStoredTurn,
  applyTips,
  type ConversationState,
  createInitialState,
  type PendingTurn,
  updatePendingTurn,
} from './conversationState';
import { ReconnectingSocket } from './reconnectingSocket';

/** With `conversationId`, that conversation is resumed instead. */
export type ConversationTarget = Schema<'ConversationStartRequest'> & { conversationId?: string };

/** Refusals that the same recording would get again. */
const UNUSABLE_RECORDING_CODES = [
  'noSpeech',
  'audioTooLong',
  'sampleRateChanged',
  'transcriberUnavailable',
];

/** One live conversation. It keeps the learner's turn until the server has stored it. */
export class ConversationSession {
  readonly store: StoreApi<ConversationState>;
  private readonly connection: ReconnectingSocket;
  /** The audio of the pending turn, or null if that turn is typed. */
  private recording: CapturedAudio[] | null = null;

  constructor(
    private readonly services: Services,
    private readonly userScope: Pick<UserScope, 'api' | 'authSession'>,
    private readonly target: ConversationTarget,
  ) {
    this.store = createStore(() => createInitialState(target.conversationId ?? null));
    this.connection = new ReconnectingSocket({
      connectSocket: () =>
        connectConversationSocket(services, userScope.authSession, this.createListeners()),
      attachSocket: (socket) => this.attachSocket(socket),
      onAttached: () => this.resendPendingTurn(),
      onReconnecting: () => this.store.setState({ connectionStatus: 'reconnecting' }),
      onFailed: (error) => this.store.setState({ connectionStatus: 'disconnected', error }),
    });
  }

  /** Connects, and reconnects when the network or the app returns, until it is unsubscribed. */
  open(): Unsubscribe {
    const { connectivity, appLifecycle } = this.services;
    const subscriptions = [
      connectivity.subscribe((isOnline) =>
        isOnline ? this.resumeIfInterrupted() : this.connection.attachedSocket?.close(),
      ),
      appLifecycle.subscribe((isActive) => isActive && this.resumeIfInterrupted()),
    ];
    this.connection.open();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.connection.close();
    };
  }

  /** Also the retry of a failed turn or reply: a resume resends the one and requests the other. */
  resume(): void {
    this.store.setState({ connectionStatus: 'reconnecting', error: null });
    this.connection.open();
  }

  startRecording(): void {
    this.recording = [];
    this.beginTurn('recording', '');
  }

  appendAudio(audio: CapturedAudio): void {
    const { pendingTurn } = this.store.getState();
    if (pendingTurn?.status === 'recording' && this.recording) {
      this.sendChunk(pendingTurn.id, audio, this.recording.length);
      this.recording.push(audio);
    }
  }

  finishRecording(): void {
    const { pendingTurn } = this.store.getState();
    if (pendingTurn?.status === 'recording') {
      void this.submitTurn(pendingTurn);
    }
  }

  cancelRecording(): void {
    this.recording = null;
    this.store.setState({ pendingTurn: null });
  }

  sendText(text: string): void {
    this.recording = null;
    void this.submitTurn(this.beginTurn('sending', text));
  }

  dismissFarewell(): void {
    this.store.setState({ isAtFarewell: false });
  }

  /** Sets `summary`, or rejects. On the socket, the server first finishes the turn in progress. */
  async end(): Promise<void> {
    const { conversationId } = this.store.getState();
    if (conversationId === null) {
      return;
    }
    const socketSummary = await this.connection.attachedSocket
      ?.sendRequest('conversation:end', { conversationId })
      .catch(() => undefined);
    const summary = socketSummary ?? (await endConversation(this.userScope.api, conversationId));
    this.store.setState({ summary });
  }

  private createListeners(): ServerEventListeners {
    const { setState } = this.store;
    return {
      'transcript:partial': ({ turnId, text, isSample }) =>
        setState((state) => updatePendingTurn(state, turnId, { text, isSample })),
      'turn:reply': (reply) => setState((state) => applyReply(state, reply)),
      tips: (tips) => setState((state) => applyTips(state, tips)),
      'conversation:ended': (summary) => setState({ summary }),
      error: (error) => setState({ error: createSocketError(error) }),
    };
  }

  private resumeIfInterrupted(): void {
    const { connectionStatus, error } = this.store.getState();
    if (connectionStatus === 'reconnecting' || error instanceof ConnectionError) {
      this.resume();
    }
  }

  private async attachSocket(socket: ConversationSocket): Promise<void> {
    const { conversationId } = this.store.getState();
    this.store.setState({ error: null });
    if (conversationId === null) {
      this.store.setState(await socket.sendRequest('conversation:start', this.target));
      return;
    }
    try {
      const detail = await socket.sendRequest('conversation:resume', { conversationId });
      this.store.setState((state) => applyDetail(state, detail));
    } catch (error) {
      // The turn cap or another device ended it while this one was disconnected.
      if (!hasErrorCode(error, 'conversationEnded')) {
        throw error;
      }
      this.cancelRecording();
      await this.end();
    }
  }

  private resendPendingTurn(): void {
    this.store.setState({ connectionStatus: 'connected' });
    const { pendingTurn } = this.store.getState();
    if (pendingTurn === null) {
      return;
    }
    this.recording?.forEach((audio, index) => this.sendChunk(pendingTurn.id, audio, index));
    if (pendingTurn.status !== 'recording') {
      void this.submitTurn(pendingTurn);
    }
  }

  private beginTurn(status: PendingTurn['status'], text: string): PendingTurn {
    const pendingTurn = { id: generateUuid(), status, text, isSample: false };
    this.store.setState({ pendingTurn, error: null });
    return pendingTurn;
  }

  private sendChunk(turnId: string, audio: CapturedAudio, chunkIndex: number): void {
    const chunk = { turnId, chunkIndex, sampleRate: audio.sampleRate, pcmData: audio.samples };
    // The acknowledgement of `turn:end` reports any refused chunk.
    this.connection.attachedSocket?.sendRequest('audio:chunk', chunk).catch(() => undefined);
  }

  /** Without a connection the turn stays pending, and is sent after the next resume. */
  private async submitTurn({ id: turnId, text }: PendingTurn): Promise<void> {
    this.store.setState((state) => updatePendingTurn(state, turnId, { status: 'sending' }));
    const request = this.recording
      ? { turnId, chunkCount: this.recording.length }
      : { turnId, text };
    try {
      const result = await this.connection.attachedSocket?.sendRequest('turn:end', request);
      if (result) {
        this.store.setState((state) => applyStoredTurn(state, result.turn));
      }
    } catch (error) {
      if (UNUSABLE_RECORDING_CODES.some((code) => hasErrorCode(error, code))) {
        this.store.setState({ pendingTurn: null, error });
      } else if (!(error instanceof ConnectionError)) {
        this.store.setState((state) => ({
          ...updatePendingTurn(state, turnId, { status: 'failed' }),
          error,
        }));
      }
    }
  }
}
