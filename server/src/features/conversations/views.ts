import type { ServerContext } from '../../context';
import { createAudioUrl } from './reply-audio';
import type { ConversationDetail, ConversationOverview, GoalView, TurnView } from './schemas';
import { type Conversation, countRemainingTurns, type Turn } from './store';
import { listUsedGoalTerms } from './summary';

/** A killed process cannot mark its conversations, so one this idle reads as interrupted. */
const MAX_ACTIVE_IDLE_MILLISECONDS = 10 * 60 * 1000;

type ConversationHeader = Pick<
  Conversation,
  | 'id'
  | 'personaId'
  | 'scenario'
  | 'status'
  | 'turnCount'
  | 'summary'
  | 'startedAt'
  | 'updatedAt'
  | 'endedAt'
>;

export function createOverview(
  { clock }: ServerContext,
  conversation: ConversationHeader,
): ConversationOverview {
  const { id, personaId, scenario, status, turnCount, summary, updatedAt } = conversation;
  const isIdle = clock.getNow().getTime() - updatedAt.getTime() > MAX_ACTIVE_IDLE_MILLISECONDS;
  return {
    id,
    personaId,
    scenario,
    status: status === 'active' && isIdle ? 'interrupted' : status,
    startedAt: conversation.startedAt.toISOString(),
    endedAt: conversation.endedAt?.toISOString() ?? null,
    userTurnCount: Math.floor(turnCount / 2),
    averageWpm: summary?.averageWpm ?? null,
  };
}

export function createDetail(
  context: ServerContext,
  origin: string,
  conversation: Conversation,
  turns: Turn[],
): ConversationDetail {
  return {
    ...createOverview(context, conversation),
    scenarioContext: conversation.scenarioContext,
    goals: createGoalViews(conversation, turns),
    turns: turns.map((turn) => createTurnView(context, origin, turn)),
    remainingTurnCount: countRemainingTurns({ turnCount: turns.length }),
    summary: conversation.summary,
  };
}

export function createGoalViews({ goals }: Conversation, turns: Turn[]): GoalView[] {
  const usedTerms = listUsedGoalTerms(turns);
  return goals.map((goal) => ({ ...goal, isUsed: usedTerms.includes(goal.term) }));
}

export function createTurnView(context: ServerContext, origin: string, turn: Turn): TurnView {
  const { id, speaker, text, isSample, hint, tips } = turn;
  return {
    id,
    speaker,
    text,
    isSample,
    hint,
    tips,
    audioUrl: createAudioUrl(context, origin, turn),
  };
}
