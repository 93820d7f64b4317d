import { setTimeout } from 'node:timers/promises';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { findUserId, replacePassword } from '../accounts/service';
import { createSession, type TokenPair } from '../accounts/sessions';
import { runUserTransaction } from '../accounts/user-transaction';
import { issueCode, redeemCode } from './codes';
import { createResetMail } from './reset-mail';

/** Longer than checking a code takes, so a refusal is as slow with an account as without one. */
const MIN_REFUSAL_MILLISECONDS = 400;

interface PasswordReset {
  email: string;
  code: string;
  password: string;
}

/** Returns before `email` is looked up, so neither result nor timing depends on the account. */
export function requestPasswordReset(context: ServerContext, email: string): void {
  const { mailer } = context.providers;
  if (!mailer) {
    throw new ApiError(409, 'passwordResetUnavailable', 'Password reset isn’t available.');
  }
  context.backgroundTasks.startTask('mailResetCode', async () => {
    const code = await issueCodeForEmail(context, email);
    if (code !== null) {
      await mailer.sendMail(createResetMail(email, code));
    }
  });
}

/** Replaces the password, revokes every session and starts a new one. */
export async function resetPassword(
  context: ServerContext,
  reset: PasswordReset,
): Promise<TokenPair> {
  const refusalDelay = setTimeout(MIN_REFUSAL_MILLISECONDS);
  const userId = await findUserId(context.database, reset.email);
  if (userId !== null && (await applyReset(context, userId, reset))) {
    return createSession(context, userId);
  }
  await refusalDelay;
  throw new ApiError(
    400,
    'invalidResetCode',
    'That code isn’t right, or it has expired. Check it, or ask for a new one.',
  );
}

async function issueCodeForEmail(context: ServerContext, email: string): Promise<string | null> {
  const userId = await findUserId(context.database, email);
  if (userId === null) {
    return null;
  }
  return runUserTransaction(context, userId, (transaction) =>
    issueCode(transaction, context.config.jwtSecret),
  );
}

/** Returns false for a refused code, because throwing would roll back its attempt count. */
function applyReset(
  context: ServerContext,
  userId: string,
  { code, password }: PasswordReset,
): Promise<boolean> {
  return runUserTransaction(context, userId, async (transaction) => {
    const isAccepted = await redeemCode(transaction, context.config.jwtSecret, code);
    if (isAccepted) {
      await replacePassword(transaction, password);
    }
    return isAccepted;
  });
}
