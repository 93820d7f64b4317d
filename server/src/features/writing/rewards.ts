import { findWords, getTermKey } from '@offcuff/domain';

import { calculateDigest } from '../../digest';
import type { UserTransaction } from '../accounts/user-transaction';
import { awardCoins } from '../coins/service';
import { recordPractice } from '../practice/service';
import type { CheckRequest } from './schemas';
import { rewardedBodies } from './tables';

/**
 * Counts a reviewed draft as practice. Pays only if neither the draft nor its words have been
 * reviewed before. Returns the coins paid.
 */
export async function rewardReviewedDraft(
  transaction: UserTransaction,
  { draftId, body }: CheckRequest,
): Promise<number> {
  await recordPractice(transaction, 'writing');

  const words = findWords(body).map(({ text }) => text);
  const insertedRows = await transaction.database
    .insert(rewardedBodies)
    .values({
      userId: transaction.userId,
      bodyDigest: calculateDigest([getTermKey(words.join(' '))]),
    })
    .onConflictDoNothing()
    .returning({ bodyDigest: rewardedBodies.bodyDigest });
  return insertedRows.length === 0 ? 0 : awardCoins(transaction, 'draft', draftId);
}
