import type { ServerContext } from '../../context';
import { analyzeAnswer } from '../../language/dialogue/analyze-answer';
import { classifyTurn } from '../../language/dialogue/classify-turn';
import type {
  DialogueReply,
  DialogueSetting,
  DialogueState,
} from '../../language/dialogue/dialogue-state';
import { createGuidedOpening } from '../../language/dialogue/guided-opening';
import { createGuidedReply } from '../../language/dialogue/guided-reply';
import { createImprovisedReply } from '../../language/dialogue/improvised-reply';
import { recordAnswer } from '../../language/dialogue/record-answer';
import { removeFillers } from '../../speech/fillers';
import { getMemoryNotes } from '../personas/memory';
import { requirePersona } from '../personas/service';
import { requireProfile } from '../profiles/service';
import {
  appendTurn,
  type Conversation,
  countRemainingTurns,
  findTurnByIndex,
  listTurns,
  type Turn,
} from './store';

/**
 * Stores and returns the reply to `answeredTurn`, or the opening if that is null. If another
 * process stored one first, returns that one. Returns undefined if the conversation ended first.
 */
export async function replyToTurn(
  context: ServerContext,
  conversation: Conversation,
  answeredTurn: Turn | null,
): Promise<Turn | undefined> {
  const { text, hint, state } = await composeReply(context, conversation, answeredTurn);
  const appended = await appendTurn(
    context,
    conversation,
    { speaker: 'persona', text, hint },
    state,
  );
  return (
    appended?.turn ?? findTurnByIndex(context.database, conversation.id, conversation.turnCount)
  );
}

/** Returns the dialogue state with what the learner said in `turn`. */
export function getStateAfterAnswer(
  { content }: ServerContext,
  { dialogueState }: Conversation,
  turn: Turn,
): DialogueState {
  return recordAnswer(content.dialogue, dialogueState, removeFillers(turn.text));
}

export function isFarewellTurn({ content: { dialogue } }: ServerContext, turn: Turn): boolean {
  return classifyTurn(dialogue, analyzeAnswer(dialogue, removeFillers(turn.text))) === 'farewell';
}

async function composeReply(
  context: ServerContext,
  conversation: Conversation,
  answeredTurn: Turn | null,
): Promise<DialogueReply> {
  const { database, content, providers } = context;
  const { id, userId, personaId, scenario, scenarioContext, dialogueState } = conversation;
  const persona = requirePersona(context, personaId);
  const setting: DialogueSetting = { content: content.dialogue, persona, scenario };
  const state = answeredTurn
    ? getStateAfterAnswer(context, conversation, answeredTurn)
    : dialogueState;
  const remainingReplyCount = countRemainingTurns(conversation) / 2;
  const memoryNotes = await getMemoryNotes(database, userId, personaId);

  if (providers.languageModel) {
    const [{ level }, transcript] = await Promise.all([
      requireProfile(database, userId),
      listTurns(database, id),
    ]);
    const input = { level, scenarioContext, memoryNotes, transcript, remainingReplyCount };
    return createImprovisedReply(providers.languageModel, setting, state, input);
  }
  if (!answeredTurn) {
    return createGuidedOpening(setting, state, memoryNotes);
  }
  const answerText = removeFillers(answeredTurn.text);
  return createGuidedReply(setting, state, { answerText, memoryNotes, remainingReplyCount });
}
