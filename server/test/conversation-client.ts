import { randomUUID } from 'node:crypto';

import { io, type Socket } from 'socket.io-client';

import type { ConversationDetail, Summary, Tips } from '../src/features/conversations/schemas';
import type {
  PartialTranscript,
  Reply,
  SocketError,
  StartRequest,
  StartResult,
  TurnEndResult,
} from '../src/features/conversations/socket-events';
import { ANALYSIS_SAMPLE_RATE, encodePcm } from '../src/speech/pcm';

const CHUNK_SAMPLE_COUNT = ANALYSIS_SAMPLE_RATE / 2;

interface ServerEvents {
  'transcript:partial': PartialTranscript;
  'turn:reply': Reply;
  tips: Tips;
  'conversation:ended': Summary;
  error: SocketError;
  disconnect: string;
}

interface Exchange {
  turnId: string;
  reply: Reply;
}

/** Drives the conversation socket as the app does. It keeps server events until they are taken. */
export class ConversationClient {
  conversationId = '';
  private readonly events: { name: string; payload: unknown }[] = [];
  private readonly listeners = new Set<() => void>();

  constructor(readonly socket: Socket) {
    socket.onAny((name: string, payload: unknown) => this.addEvent(name, payload));
    socket.on('disconnect', (reason) => this.addEvent('disconnect', reason));
  }

  /** Resolves with the result, or rejects with the `SocketError` of a refusal. */
  async request<Result>(eventName: string, payload: unknown): Promise<Result> {
    const result = await this.socket.emitWithAck(eventName, payload);
    if (result.error) {
      throw Object.assign(new Error(result.error.message), result.error);
    }
    return result;
  }

  /** Resolves with the oldest event of that name that has not been taken. */
  async takeEvent<Name extends keyof ServerEvents>(name: Name): Promise<ServerEvents[Name]> {
    while (!this.hasEvent(name)) {
      await new Promise<void>((resolve) => this.listeners.add(resolve));
    }
    const index = this.events.findIndex((event) => event.name === name);
    return this.events.splice(index, 1)[0]?.payload as ServerEvents[Name];
  }

  hasEvent(name: keyof ServerEvents): boolean {
    return this.events.some((event) => event.name === name);
  }

  async requestStart(request: Partial<StartRequest> = {}): Promise<StartResult> {
    const payload = { personaId: 'daniel', scenario: 'interview', ...request };
    const result = await this.request<StartResult>('conversation:start', payload);
    this.conversationId = result.conversationId;
    return result;
  }

  /** Starts an interview with Daniel unless `request` says otherwise, and returns the opening. */
  async startConversation(request: Partial<StartRequest> = {}): Promise<Reply> {
    await this.requestStart(request);
    return this.takeEvent('turn:reply');
  }

  resumeConversation(conversationId: string): Promise<ConversationDetail> {
    this.conversationId = conversationId;
    return this.request('conversation:resume', { conversationId });
  }

  endConversation(): Promise<Summary> {
    return this.request('conversation:end', { conversationId: this.conversationId });
  }

  sendText(text: string, turnId: string = randomUUID()): Promise<TurnEndResult> {
    return this.request('turn:end', { turnId, text });
  }

  /** Sends 16 kHz `samples` as chunks, and returns the payload of the `turn:end` that follows. */
  async sendAudio(
    samples: Int16Array,
    turnId: string = randomUUID(),
  ): Promise<{ turnId: string; chunkCount: number }> {
    const chunks = splitIntoChunks(samples, turnId);
    for (const chunk of chunks) {
      await this.request('audio:chunk', chunk);
    }
    return { turnId, chunkCount: chunks.length };
  }

  async typeTurn(text: string): Promise<Exchange> {
    const { turn } = await this.sendText(text);
    return { turnId: turn.id, reply: await this.takeEvent('turn:reply') };
  }

  async speakTurn(samples: Int16Array): Promise<Exchange> {
    const { turn } = await this.request<TurnEndResult>('turn:end', await this.sendAudio(samples));
    return { turnId: turn.id, reply: await this.takeEvent('turn:reply') };
  }

  private addEvent(name: string, payload: unknown): void {
    this.events.push({ name, payload });
    for (const listener of this.listeners) {
      listener();
    }
    this.listeners.clear();
  }
}

/** Rejects with an error whose `data` is the refusal. */
export function connectClient(serverUrl: string, token: string): Promise<ConversationClient> {
  const options = {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  };
  const client = new ConversationClient(io(serverUrl, options));
  return new Promise((resolve, reject) => {
    client.socket.once('connect', () => resolve(client)).once('connect_error', reject);
  });
}

export function splitIntoChunks(
  samples: Int16Array,
  turnId: string,
  chunkSampleCount = CHUNK_SAMPLE_COUNT,
): { turnId: string; chunkIndex: number; sampleRate: number; pcmData: Buffer }[] {
  return Array.from({ length: Math.ceil(samples.length / chunkSampleCount) }, (_, chunkIndex) => {
    const start = chunkIndex * chunkSampleCount;
    const pcmData = encodePcm(samples.slice(start, start + chunkSampleCount));
    return { turnId, chunkIndex, sampleRate: ANALYSIS_SAMPLE_RATE, pcmData };
  });
}
