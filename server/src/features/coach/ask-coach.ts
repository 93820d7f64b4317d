import { randomUUID } from 'node:crypto';

import { COACH_LIMITS } from '@offcuff/domain';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { detectIntent } from '../../language/coach/detect-intent';
import { answerIntent } from '../../language/coach/replies/answer-intent';
import { generateModelReply } from '../../language/coach/replies/model-reply';
import type { Reply } from '../../language/coach/replies/reply';
import { runUserTransaction } from '../accounts/user-transaction';
import type { Profile } from '../profiles/service';
import { loadLearnerSummary } from './load-summary';
import { findReply, listCoachMessages, saveExchange } from './messages';
import type { CoachMessage, CoachRequest } from './schemas';

const CONTEXT_MESSAGE_COUNT = 10;

/** Stores nothing if the reply fails, so that a retry leaves one copy of the message. */
export async function askCoach(
  context: ServerContext,
  profile: Profile,
  request: CoachRequest,
): Promise<CoachMessage> {
  const { text } = request;
  validateMessage(text);
  const requestId = request.requestId ?? randomUUID();
  const userId = profile.authUserId;
  const storedReply = await findReply(context.database, userId, requestId);
  if (storedReply) {
    return storedReply;
  }
  const reply = await composeReply(context, profile, text);

  return runUserTransaction(context, userId, async (transaction) => {
    const concurrentReply = await findReply(transaction.database, userId, requestId);
    return concurrentReply ?? saveExchange(transaction, { requestId, text }, reply);
  });
}

function validateMessage(text: string): void {
  const { maxMessageLength } = COACH_LIMITS;
  if (text === '') {
    throw new ApiError(400, 'emptyMessage', 'Type a question for your coach first.');
  }
  if (text.length > maxMessageLength) {
    const limit = maxMessageLength.toLocaleString('en-GB');
    throw new ApiError(400, 'messageTooLong', `Keep your message to ${limit} characters.`);
  }
}

async function composeReply(
  context: ServerContext,
  profile: Profile,
  text: string,
): Promise<Reply> {
  const { database, content, providers, workers } = context;
  const [summary, page] = await Promise.all([
    loadLearnerSummary(context, profile),
    listCoachMessages(database, profile.authUserId),
  ]);
  const recentMessages = page.messages.slice(0, CONTEXT_MESSAGE_COUNT);

  if (providers.languageModel) {
    const messages = recentMessages.toReversed().map(({ role, text }) => ({ role, text }));
    return generateModelReply(providers.languageModel, summary, { messages, message: text });
  }
  const previousText = recentMessages.find(({ role }) => role === 'user')?.text;
  return answerIntent({
    intent: detectIntent(content.coachIntents, text, previousText),
    summary,
    offeredSuggestions: recentMessages.flatMap(({ suggestion }) => suggestion ?? []),
    wordContrasts: content.wordContrasts,
    tools: {
      defineTerm: (term) => workers.dictionary.runTask('defineTerm', { term }),
      checkText: (text) => workers.checker.runTask('checkText', { text, mode: 'writing' }),
    },
  });
}
