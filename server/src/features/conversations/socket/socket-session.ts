import type { ServerContext } from '../../../context';
import type { SpokenSegment } from '../../../speech/turn-transcription';
import { endConversation } from '../end-conversation';
import { createRefusal } from '../errors';
import {
  interruptConversation,
  type Participant,
  requireOpenConversation,
  resumeConversation,
  startConversation,
} from '../lifecycle';
import { isFarewellTurn, replyToTurn } from '../reply';
import { createAudioUrl, getRequestOrigin } from '../reply-audio';
import type { ConversationDetail, Summary } from '../schemas';
import type {
  AudioChunk,
  ConversationRequest,
  StartRequest,
  StartResult,
  TurnEndRequest,
  TurnEndResult,
} from '../socket-events';
import {
  appendTurn,
  type Conversation,
  countRemainingTurns,
  findTurn,
  findTurnByIndex,
  isPersonaNext,
  listTurns,
  type Turn,
} from '../store';
import { createTips, isAwaitingTips } from '../tips';
import { createDetail, createGoalViews, createTurnView } from '../views';
import type { Acknowledge, ConversationSocket } from './event-dispatcher';
import type { StressBacklog } from './stress-backlog';
import { TurnInput } from './turn-input';

/**
 * Handles the events of one socket, which must be called one at a time. Everything needed to resume
 * is in the database, so the fields here only avoid repeated work and repeated events.
 */
export class SocketSession {
  private readonly participant: Participant;
  private readonly origin: string;
  private readonly turnInput: TurnInput;
  /**
   * Keyed by their lowercase form. Complete while this is the conversation's socket, because no
   * other can add a user turn.
   */
  private readonly storedTurnIds = new Map<string, string>();
  private readonly sentReplyIds = new Set<string>();
  private readonly pendingTips = new Set<Promise<void>>();
  private conversationId: string | null = null;

  constructor(
    private readonly context: ServerContext,
    private readonly socket: ConversationSocket,
    private readonly stressBacklog: StressBacklog,
  ) {
    const { userId } = socket.data;
    this.participant = { userId, socketId: socket.id };
    this.origin = getRequestOrigin(context, socket.request);
    this.turnInput = new TurnInput(context, userId, (partialTranscript) =>
      socket.emit('transcript:partial', partialTranscript),
    );
  }

  async startConversation(
    request: StartRequest,
    acknowledge: Acknowledge<StartResult>,
  ): Promise<void> {
    await this.context.rateLimiter.consumeRequest('ai', this.participant.userId);
    const conversation = await startConversation(this.context, this.participant, request);
    await this.attachConversation(conversation.id);
    acknowledge({ conversationId: conversation.id, goals: createGoalViews(conversation, []) });
    await this.continueConversation(conversation, null);
  }

  async resumeConversation(
    { conversationId }: ConversationRequest,
    acknowledge: Acknowledge<ConversationDetail>,
  ): Promise<void> {
    await this.context.rateLimiter.consumeRequest('ai', this.participant.userId);
    const conversation = await resumeConversation(this.context, this.participant, conversationId);
    await this.attachConversation(conversation.id);
    const turns = await listTurns(this.context.database, conversation.id);
    for (const { id } of turns) {
      this.addStoredTurnId(id);
    }
    acknowledge(createDetail(this.context, this.origin, conversation, turns));

    for (const turn of turns.filter(isAwaitingTips)) {
      this.startTips(conversation, turn, []);
    }
    const lastTurn = turns.at(-1);
    if (lastTurn?.speaker !== 'persona') {
      await this.continueConversation(conversation, lastTurn ?? null);
    }
  }

  async receiveAudioChunk(chunk: AudioChunk, acknowledge: Acknowledge<object>): Promise<void> {
    this.requireConversationId();
    if (!this.findStoredTurnId(chunk.turnId)) {
      await this.turnInput.appendChunk(chunk);
    }
    acknowledge({});
  }

  async endTurn(request: TurnEndRequest, acknowledge: Acknowledge<TurnEndResult>): Promise<void> {
    const { context, participant } = this;
    const conversation = await requireOpenConversation(
      context.database,
      participant,
      this.requireConversationId(),
    );
    const storedTurnId = this.findStoredTurnId(request.turnId);
    if (storedTurnId) {
      return this.repeatTurn(conversation, storedTurnId, acknowledge);
    }
    if (isPersonaNext(conversation)) {
      throw createRefusal('replyPending');
    }

    const { newTurn, segments } = await this.turnInput.completeTurn(request);
    const appended = await appendTurn(context, conversation, newTurn);
    if (!appended) {
      throw createRefusal('conversationMoved');
    }
    this.turnInput.discardRecording();
    this.addStoredTurnId(appended.turn.id);
    acknowledge(this.createTurnEndResult(appended.conversation, appended.turn));

    this.startTips(appended.conversation, appended.turn, segments);
    await this.continueConversation(appended.conversation, appended.turn);
  }

  async endConversation(
    { conversationId }: ConversationRequest,
    acknowledge: Acknowledge<Summary>,
  ): Promise<void> {
    acknowledge(await this.summarizeConversation(conversationId));
  }

  /** Marks the socket's conversation as interrupted, and drops its unfinished recording. */
  async detachConversation(): Promise<void> {
    this.turnInput.discardRecording();
    if (this.conversationId) {
      await interruptConversation(this.context.database, this.participant, this.conversationId);
    }
  }

  private async attachConversation(conversationId: string): Promise<void> {
    if (conversationId !== this.conversationId) {
      await this.detachConversation();
      this.storedTurnIds.clear();
      this.sentReplyIds.clear();
      this.conversationId = conversationId;
    }
    // The disconnect handler may have run before this conversation was known.
    if (this.socket.disconnected) {
      await this.detachConversation();
    }
  }

  /** Acknowledges a stored turn again, and sends its reply if this socket has not had it. */
  private async repeatTurn(
    conversation: Conversation,
    turnId: string,
    acknowledge: Acknowledge<TurnEndResult>,
  ): Promise<void> {
    const turn = await findTurn(this.context.database, conversation.id, turnId);
    if (turn?.speaker !== 'user') {
      throw createRefusal('turnIdTaken');
    }
    const reply = await findTurnByIndex(this.context.database, conversation.id, turn.turnIndex + 1);
    if (!reply) {
      await this.context.rateLimiter.consumeRequest('ai', this.participant.userId);
    }
    acknowledge(this.createTurnEndResult(conversation, turn));
    if (reply) {
      this.sendReply(reply, turn);
    } else {
      await this.continueConversation(conversation, turn);
    }
  }

  /** Sends the persona's next turn or, at the cap, the summary. */
  private async continueConversation(
    conversation: Conversation,
    answeredTurn: Turn | null,
  ): Promise<void> {
    if (countRemainingTurns(conversation) === 0) {
      this.socket.emit('conversation:ended', await this.summarizeConversation(conversation.id));
      return;
    }
    const reply = await replyToTurn(this.context, conversation, answeredTurn);
    if (reply) {
      this.sendReply(reply, answeredTurn);
    }
  }

  private sendReply(reply: Turn, answeredTurn: Turn | null): void {
    if (this.sentReplyIds.has(reply.id)) {
      return;
    }
    this.sentReplyIds.add(reply.id);
    this.addStoredTurnId(reply.id);
    this.socket.emit('turn:reply', {
      id: reply.id,
      answeredTurnId: answeredTurn?.id ?? null,
      text: reply.text,
      audioUrl: createAudioUrl(this.context, this.origin, reply),
      hint: reply.hint,
      isFarewell: answeredTurn !== null && isFarewellTurn(this.context, answeredTurn),
      remainingTurnCount: countRemainingTurns({ turnCount: reply.turnIndex + 1 }),
    });
  }

  /** Runs beside the event queue, so that neither the reply nor the next turn waits for tips. */
  private startTips(conversation: Conversation, turn: Turn, segments: SpokenSegment[]): void {
    const task = this.stressBacklog
      .runAnalysis(segments, (admittedSegments) =>
        createTips(this.context, conversation, turn, admittedSegments),
      )
      .then((tips) => void this.socket.emit('tips', tips))
      .catch((error: unknown) => this.context.logger.error({ err: error }, 'turn analysis failed'))
      .finally(() => this.pendingTips.delete(task));
    this.pendingTips.add(task);
    this.context.backgroundTasks.startTask('sendTips', () => task);
  }

  private async summarizeConversation(conversationId: string): Promise<Summary> {
    // Tips in progress have the audio, which a later analysis would lack.
    await Promise.all(this.pendingTips);
    const summary = await endConversation(this.context, this.participant.userId, conversationId);
    if (conversationId === this.conversationId) {
      this.turnInput.discardRecording();
    }
    return summary;
  }

  private createTurnEndResult(conversation: Conversation, turn: Turn): TurnEndResult {
    return {
      turn: createTurnView(this.context, this.origin, turn),
      remainingTurnCount: countRemainingTurns(conversation),
    };
  }

  private addStoredTurnId(turnId: string): void {
    this.storedTurnIds.set(turnId.toLowerCase(), turnId);
  }

  private findStoredTurnId(turnId: string): string | undefined {
    return this.storedTurnIds.get(turnId.toLowerCase());
  }

  private requireConversationId(): string {
    if (!this.conversationId) {
      throw createRefusal('noConversation');
    }
    return this.conversationId;
  }
}
