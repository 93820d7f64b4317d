import { CONVERSATION_LIMITS } from '@offcuff/domain';

import type {
  ConversationDetail,
  ConversationGoal,
  ConversationSummary,
  ConversationTurn,
  TurnTips,
} from '@/api/conversations';
import type { Schema } from '@/api/types';

export type ConnectionStatus = 'connecting' | 'connected' | 'reconnecting' | 'disconnected';

/** The learner's turn until the server has stored it. */
export interface PendingTurn {
  id: string;
  status: 'recording' | 'sending' | 'failed';
  /** The typed text, or the live transcript. */
  text: string;
  isSample: boolean;
}

export interface ConversationState {
  connectionStatus: ConnectionStatus;
  conversationId: string | null;
  goals: ConversationGoal[];
  turns: ConversationTurn[];
  /** Apart from `turns`, because tips can arrive before their turn. */
  tipsByTurnId: Record<string, TurnTips>;
  pendingTurn: PendingTurn | null;
  /** The latest reply has answered a goodbye, and the learner has not chosen to go on. */
  isAtFarewell: boolean;
  /** Why the connection, the pending turn or the reply failed. */
  error: unknown;
  summary: ConversationSummary | null;
}

type StateChange = Partial<ConversationState>;

export function createInitialState(conversationId: string | null): ConversationState {
  return {
    connectionStatus: 'connecting',
    conversationId,
    goals: [],
    turns: [],
    tipsByTurnId: {},
    pendingTurn: null,
    isAtFarewell: false,
    error: null,
    summary: null,
  };
}

// An acknowledgement and the events after it can be handled in either order, and can be repeated
// after a reconnection. Each function below gives the same result in every such case.

export function applyDetail(state: ConversationState, detail: ConversationDetail): StateChange {
  const newerTurns = state.turns.filter(({ id }) => !hasTurn(detail.turns, id));
  const storedTips = detail.turns.flatMap(({ id, tips }) => (tips ? [[id, tips] as const] : []));
  return {
    ...replaceTurns(state, [...detail.turns, ...newerTurns]),
    goals: detail.goals,
    tipsByTurnId: { ...state.tipsByTurnId, ...Object.fromEntries(storedTips) },
  };
}

export function applyStoredTurn(
  state: ConversationState,
  storedTurn: ConversationTurn,
): StateChange {
  const turns = hasTurn(state.turns, storedTurn.id)
    ? state.turns.map((turn) => (turn.id === storedTurn.id ? storedTurn : turn))
    : [...state.turns, storedTurn];
  return replaceTurns(state, turns);
}

export function applyReply(state: ConversationState, reply: Schema<'TurnReply'>): StateChange {
  const { pendingTurn } = state;
  if (hasTurn(state.turns, reply.id)) {
    return {};
  }
  const turns = [...state.turns];
  if (pendingTurn?.id === reply.answeredTurnId) {
    const { id, text, isSample } = pendingTurn;
    turns.push({ id, speaker: 'user', text, isSample, audioUrl: null, hint: null, tips: null });
  }
  const { id, text, audioUrl, hint } = reply;
  turns.push({ id, speaker: 'persona', text, isSample: false, audioUrl, hint, tips: null });
  return { ...replaceTurns(state, turns), isAtFarewell: reply.isFarewell };
}

export function applyTips(state: ConversationState, tips: TurnTips): StateChange {
  return { tipsByTurnId: { ...state.tipsByTurnId, [tips.turnId]: tips } };
}

/** Changes the pending turn only if it is still `turnId`. */
export function updatePendingTurn(
  { pendingTurn }: ConversationState,
  turnId: string,
  change: Partial<PendingTurn>,
): StateChange {
  return pendingTurn?.id === turnId ? { pendingTurn: { ...pendingTurn, ...change } } : {};
}

/** Whether the learner may begin a turn. It replaces one that failed. */
export function canTakeTurn({ connectionStatus, turns, pendingTurn }: ConversationState): boolean {
  return (
    connectionStatus === 'connected' &&
    turns.at(-1)?.speaker === 'persona' &&
    (pendingTurn === null || pendingTurn.status === 'failed')
  );
}

export function isAwaitingReply({ turns, error }: ConversationState): boolean {
  return error === null && turns.at(-1)?.speaker !== 'persona';
}

/** Whether reconnecting would complete something: the pending turn or its reply. */
export function canRetry({ turns, pendingTurn }: ConversationState): boolean {
  return pendingTurn !== null || turns.at(-1)?.speaker !== 'persona';
}

export function countUserTurns({ turns }: ConversationState): number {
  return turns.filter(({ speaker }) => speaker === 'user').length;
}

/** The cap counts both speakers, and the last record is the learner's. */
export function countRemainingUserTurns({ turns }: ConversationState): number {
  return Math.ceil((CONVERSATION_LIMITS.maxTurnCount - turns.length) / 2);
}

export function getLatestTips({ turns, tipsByTurnId }: ConversationState): TurnTips | undefined {
  return turns.flatMap(({ id }) => tipsByTurnId[id] ?? []).at(-1);
}

export function listGoals({ goals, tipsByTurnId }: ConversationState): ConversationGoal[] {
  const usedTerms = Object.values(tipsByTurnId).flatMap((tips) => tips.usedGoalTerms);
  return goals.map((goal) => ({ ...goal, isUsed: goal.isUsed || usedTerms.includes(goal.term) }));
}

function replaceTurns({ pendingTurn }: ConversationState, turns: ConversationTurn[]): StateChange {
  return { turns, pendingTurn: pendingTurn && hasTurn(turns, pendingTurn.id) ? null : pendingTurn };
}

function hasTurn(turns: readonly ConversationTurn[], turnId: string): boolean {
  return turns.some(({ id }) => id === turnId);
}
