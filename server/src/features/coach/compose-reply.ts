import type { ServerContext } from '../../context';
import type { EventChange } from '../../language/coach/events/learner-event';
import { updateEvents } from '../../language/coach/events/update-events';
import { detectIntents } from '../../language/coach/intents/detect-intents';
import { answerMessage } from '../../language/coach/replies/answer-message';
import { generateModelReply } from '../../language/coach/replies/model-reply';
import type { Profile } from '../profiles/service';
import { createLanguageTools } from './language-tools';
import { loadLearnerSummary } from './load-summary';
import { listRecentMessages, type StoredReply } from './messages';

const CONTEXT_MESSAGE_COUNT = 10;

/** The built-in rules track events with a language model too, which then sees them updated. */
export async function composeReply(
  context: ServerContext,
  profile: Profile,
  message: string,
): Promise<{ reply: StoredReply; eventChanges: EventChange[] }> {
  const { database, content, providers, workers } = context;
  const [storedSummary, recentMessages] = await Promise.all([
    loadLearnerSummary(context, profile),
    listRecentMessages(database, profile.authUserId, CONTEXT_MESSAGE_COUNT),
  ]);
  const previousReplies = recentMessages.filter(({ role }) => role === 'coach');
  const { today } = storedSummary;
  const intents = detectIntents(content.coachIntents, message, { today, previousReplies });
  const { summary, changes: eventChanges } = updateEvents(storedSummary, intents);

  if (providers.languageModel) {
    const messages = recentMessages.toReversed().map(({ role, text }) => ({ role, text }));
    const reply = await generateModelReply(providers.languageModel, summary, { messages, message });
    const eventName = intents.at(-1)?.eventName;
    return {
      reply: { ...reply, context: { id: 'unknown', subjects: [], repeatCount: 0, eventName } },
      eventChanges,
    };
  }
  const tools = createLanguageTools(workers);
  const chat = { summary, previousReplies, content, tools };
  const { answeredIds, ...reply } = await answerMessage(chat, intents, eventChanges);
  return { reply, eventChanges };
}
