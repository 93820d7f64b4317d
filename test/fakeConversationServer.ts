import { randomUUID } from 'node:crypto';

import { COIN_REWARDS, CONVERSATION_LIMITS } from '@offcuff/domain';

import type {
  ConversationDetail,
  ConversationGoal,
  ConversationSummary,
  ConversationTurn,
  TurnTips,
} from '@/api/conversations';
import type { Schema } from '@/api/types';

import type { TestDevice } from './renderApp';
import { createPersona, createSummary, createTips, createTurn } from './speakingFixtures';

type SocketError = Schema<'SocketError'>;

/** Follows the server's socket contract for one conversation. Its replies are `Question N?`. */
export class FakeConversationServer {
  readonly conversationId = randomUUID();
  persona = createPersona();
  goals: ConversationGoal[] = [];
  scenarioContext: string | null = null;
  turns: ConversationTurn[] = [];
  tipsOverrides: Partial<TurnTips> = {};
  replyAudioUrl: string | null = null;
  summary: ConversationSummary | null = null;
  /** Refuses the next `turn:end`. */
  nextTurnError: SocketError | null = null;
  /** Replaces the next reply. */
  nextReplyError: SocketError | null = null;
  private chunkCount = 0;

  constructor(private readonly device: TestDevice) {
    const { backend, services } = device;
    backend.setHandler('GET', '/personas', () => ({ personas: [this.persona] }));
    backend.setHandler('GET', '/conversations', () => ({
      conversations: this.turns.length > 0 ? [this.createDetail()] : [],
      nextCursor: null,
    }));
    backend.setHandler('GET', '/conversations/{conversationId}', () => this.createDetail());
    backend.setHandler('POST', '/conversations/{conversationId}/end', () => this.endConversation());

    const { socketServer } = services;
    socketServer.setHandler('conversation:start', () =>
      this.attachSocket({ conversationId: this.conversationId, goals: this.goals }),
    );
    socketServer.setHandler('conversation:resume', () =>
      this.summary
        ? { error: { code: 'conversationEnded', message: 'It has ended.' } }
        : this.attachSocket(this.createDetail()),
    );
    socketServer.setHandler('audio:chunk', (chunk) => this.receiveChunk(chunk));
    socketServer.setHandler('turn:end', (request) => this.endTurn(request));
    socketServer.setHandler('conversation:end', () => this.endConversation());
  }

  createDetail(): ConversationDetail {
    return {
      id: this.conversationId,
      personaId: this.persona.id,
      scenario: 'interview',
      scenarioContext: this.scenarioContext,
      status: this.summary ? 'ended' : 'interrupted',
      startedAt: new Date().toISOString(),
      endedAt: this.summary && new Date().toISOString(),
      userTurnCount: this.countUserTurns(),
      averageWpm: this.summary?.averageWpm ?? null,
      goals: this.goals,
      turns: [...this.turns],
      remainingTurnCount: CONVERSATION_LIMITS.maxTurnCount - this.turns.length,
      summary: this.summary,
    };
  }

  endConversation(): ConversationSummary {
    if (this.summary) {
      return this.summary;
    }
    const userTurnCount = this.countUserTurns();
    const isRewarded = userTurnCount >= CONVERSATION_LIMITS.minRewardedUserTurnCount;
    const coinsEarned = isRewarded ? COIN_REWARDS.conversation : 0;
    const { profile } = this.device.backend.account;
    if (profile) {
      profile.coins += coinsEarned;
    }
    this.summary = createSummary({
      conversationId: this.conversationId,
      userTurnCount,
      coinsEarned,
    });
    return this.summary;
  }

  private attachSocket(result: object): object {
    this.chunkCount = 0;
    setTimeout(() => this.continueConversation());
    return result;
  }

  private receiveChunk({ turnId, chunkIndex }: Schema<'AudioChunk'>): object {
    if (chunkIndex === 0 || chunkIndex === this.chunkCount) {
      this.chunkCount = chunkIndex + 1;
    }
    if (chunkIndex === 0) {
      this.emitEvent('transcript:partial', { turnId, text: 'I think', isSample: this.isSample });
    }
    return {};
  }

  /** Unlike the real server, it stores a repeated turn again, so that a test sees the repetition. */
  private endTurn({ turnId, text, chunkCount }: Schema<'TurnEndRequest'>): object {
    const isIncomplete = text === undefined && chunkCount !== this.chunkCount;
    const error = isIncomplete
      ? { code: 'chunkOutOfOrder', message: 'Incomplete.' }
      : this.nextTurnError;
    this.nextTurnError = null;
    if (error) {
      return { error };
    }
    const tips = createTips({ turnId, wpm: text ? null : 138, ...this.tipsOverrides });
    const turn = createTurn({
      id: turnId,
      speaker: 'user',
      text: text ?? `Spoken in ${chunkCount} chunks.`,
      isSample: this.isSample,
    });
    this.turns.push({ ...turn, tips });
    setTimeout(() => {
      this.continueConversation();
      this.emitEvent('tips', tips);
    });
    return { turn, remainingTurnCount: CONVERSATION_LIMITS.maxTurnCount - this.turns.length };
  }

  private continueConversation(): void {
    const lastTurn = this.turns.at(-1);
    if (this.turns.length === CONVERSATION_LIMITS.maxTurnCount) {
      this.emitEvent('conversation:ended', this.endConversation());
    } else if (this.nextReplyError) {
      this.emitEvent('error', this.nextReplyError);
      this.nextReplyError = null;
    } else if (lastTurn?.speaker !== 'persona') {
      const text = `Question ${this.countUserTurns() + 1}?`;
      const reply = createTurn({ text, audioUrl: this.replyAudioUrl });
      this.turns.push(reply);
      this.emitEvent('turn:reply', {
        ...reply,
        answeredTurnId: lastTurn?.id ?? null,
        isFarewell: lastTurn?.text === 'Goodbye!',
      });
    }
  }

  private get isSample(): boolean {
    return this.tipsOverrides.isSample ?? false;
  }

  private countUserTurns(): number {
    return this.turns.filter(({ speaker }) => speaker === 'user').length;
  }

  private emitEvent(eventName: string, payload: unknown): void {
    this.device.services.socketServer.emitEvent(eventName, payload);
  }
}
