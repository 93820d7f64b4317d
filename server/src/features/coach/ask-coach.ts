import { randomUUID } from 'node:crypto';

import { COACH_LIMITS } from '@offcuff/domain';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { runUserTransaction } from '../accounts/user-transaction';
import type { Profile } from '../profiles/service';
import { composeReply } from './compose-reply';
import { saveEventChange } from './events';
import { findReply, saveExchange } from './messages';
import type { CoachMessage, CoachRequest } from './schemas';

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
  const { reply, eventChanges } = await composeReply(context, profile, text);

  return runUserTransaction(context, userId, async (transaction) => {
    const concurrentReply = await findReply(transaction.database, userId, requestId);
    if (concurrentReply) {
      return concurrentReply;
    }
    for (const change of eventChanges) {
      await saveEventChange(transaction, change);
    }
    return saveExchange(transaction, { requestId, text }, reply);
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
