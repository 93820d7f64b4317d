import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { PASSWORD_RESET_LIMITS } from '@offcuff/domain';
import { and, desc, eq, gt, lte } from 'drizzle-orm';

import type { Database } from '../../db/database';
import type { UserTransaction } from '../accounts/user-transaction';
import { passwordResetCodes } from './tables';

const { codeLength, codeLifetimeMinutes, maxAttemptCount, maxMailsPerHour } = PASSWORD_RESET_LIMITS;

const CODE_LIFETIME_MILLISECONDS = codeLifetimeMinutes * 60 * 1000;
const HOUR_MILLISECONDS = 60 * 60 * 1000;

/** Returns a new code that supersedes the user's earlier ones, or null past the mail limit. */
export async function issueCode(
  { database, userId, now }: UserTransaction,
  secret: string,
): Promise<string | null> {
  const recentCodeCount = await database.$count(
    passwordResetCodes,
    and(
      eq(passwordResetCodes.userId, userId),
      gt(passwordResetCodes.createdAt, getMailLimitWindowStart(now)),
    ),
  );
  if (recentCodeCount >= maxMailsPerHour) {
    return null;
  }
  const code = String(randomInt(10 ** codeLength)).padStart(codeLength, '0');
  const codeHash = hashCode(secret, userId, code);
  await database.insert(passwordResetCodes).values({ userId, codeHash, createdAt: now });
  return code;
}

/** Returns whether `code` is accepted. It then deletes the code, and otherwise counts a failure. */
export async function redeemCode(
  { database, userId, now }: UserTransaction,
  secret: string,
  code: string,
): Promise<boolean> {
  const [row] = await database
    .select()
    .from(passwordResetCodes)
    .where(eq(passwordResetCodes.userId, userId))
    .orderBy(desc(passwordResetCodes.id))
    .limit(1);
  if (!row || !isUsable(row, now)) {
    return false;
  }
  if (!timingSafeEqual(Buffer.from(row.codeHash), Buffer.from(hashCode(secret, userId, code)))) {
    await database
      .update(passwordResetCodes)
      .set({ failedAttemptCount: row.failedAttemptCount + 1 })
      .where(eq(passwordResetCodes.id, row.id));
    return false;
  }
  await database.delete(passwordResetCodes).where(eq(passwordResetCodes.userId, userId));
  return true;
}

/** Deletes the codes that have expired and no longer count toward the mail limit. */
export async function deleteExpiredResetCodes(database: Database, now: Date): Promise<void> {
  await database
    .delete(passwordResetCodes)
    .where(lte(passwordResetCodes.createdAt, getMailLimitWindowStart(now)));
}

function isUsable(row: typeof passwordResetCodes.$inferSelect, now: Date): boolean {
  const ageMilliseconds = now.getTime() - row.createdAt.getTime();
  return ageMilliseconds < CODE_LIFETIME_MILLISECONDS && row.failedAttemptCount < maxAttemptCount;
}

/** Keyed with `secret`, because an unkeyed hash of a short code is reversed by enumeration. */
function hashCode(secret: string, userId: string, code: string): string {
  return createHmac('sha256', secret).update(`passwordReset:${userId}:${code}`).digest('base64url');
}

function getMailLimitWindowStart(now: Date): Date {
  return new Date(now.getTime() - HOUR_MILLISECONDS);
}
