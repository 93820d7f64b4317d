import type { EventChange } from '../events/learner-event';
import type { Intent, IntentId } from '../intents/intent';
import type { PreviousReply } from '../intents/match-intent';
import { joinParagraphs } from '../wording';
import { answerIntent } from './answer-intent';
import type { Chat } from './reply';

interface MessageReply extends PreviousReply {
  /** How each intent was finally read. A `possibleTerm`, for one, depends on the dictionary. */
  answeredIds: IntentId[];
}

/** Answers each of a message's `intents` in its own paragraph, with no language model. */
export async function answerMessage(
  chat: Chat,
  intents: Intent[],
  eventChanges: EventChange[],
): Promise<MessageReply> {
  const replies = await Promise.all(
    intents.map(async (intent, index) => {
      const reply = await answerIntent({ ...chat, intent, eventChange: eventChanges[index] ?? {} });
      const { id, subjects, repeatCount } = intent;
      return { ...reply, context: { id, subjects, repeatCount, ...reply.context } };
    }),
  );
  const contexts = replies.map(({ context }) => context);
  const lastContext = contexts.at(-1);
  const eventName = contexts.findLast((context) => context.eventName)?.eventName;
  return {
    text: joinParagraphs(...replies.map(({ text }) => text)),
    suggestion: replies.findLast(({ suggestion }) => suggestion)?.suggestion ?? null,
    context: lastContext ? { ...lastContext, eventName } : null,
    answeredIds: contexts.map(({ id }) => id),
  };
}
