import { COIN_REWARDS, type CoinReason, formatCoinShortfall } from '@offcuff/domain';

import { ApiError } from '../../http/api-error';
import type { UserTransaction } from '../accounts/user-transaction';
import { adjustCoinBalance, requireProfile } from '../profiles/service';
import { coinTxns } from './tables';

/** Pays the reward for `reason` once per `idempotencyKey`. Returns the coins paid by this call. */
export async function awardCoins(
  transaction: UserTransaction,
  reason: keyof typeof COIN_REWARDS,
  idempotencyKey: string,
): Promise<number> {
  return recordCoinTxn(transaction, { amount: COIN_REWARDS[reason], reason, idempotencyKey });
}

/** Charges `coinCost` for an unlock, or throws a 409 that names the shortfall. */
export async function spendCoins(
  transaction: UserTransaction,
  coinCost: number,
  idempotencyKey: string,
): Promise<void> {
  const { coins } = await requireProfile(transaction.database, transaction.userId);
  if (coins < coinCost) {
    throw new ApiError(409, 'insufficientCoins', formatCoinShortfall(coins, coinCost));
  }
  await recordCoinTxn(transaction, { amount: -coinCost, reason: 'unlock', idempotencyKey });
}

async function recordCoinTxn(
  transaction: UserTransaction,
  coinTxn: { amount: number; reason: CoinReason; idempotencyKey: string },
): Promise<number> {
  const insertedRows = await transaction.database
    .insert(coinTxns)
    .values({ ...coinTxn, userId: transaction.userId, createdAt: transaction.now })
    .onConflictDoNothing()
    .returning({ id: coinTxns.id });
  if (insertedRows.length === 0) {
    return 0;
  }
  await adjustCoinBalance(transaction, coinTxn.amount);
  return coinTxn.amount;
}
