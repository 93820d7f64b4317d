import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../test/set-up-test-server';
import type { TestUser } from '../../../test/test-user';
import { runUserTransaction } from '../accounts/user-transaction';
import { adjustCoinBalance } from '../profiles/service';
import { awardCoins } from './service';

const server = await setUpTestServer();

function awardDraftCoins(learner: TestUser, idempotencyKey: string): Promise<number> {
  return runUserTransaction(server.context, learner.id, (transaction) =>
    awardCoins(transaction, 'draft', idempotencyKey),
  );
}

/** Reads every page of the history. Returns the amounts, oldest first. */
async function fetchLedgerAmounts(learner: TestUser): Promise<number[]> {
  const amounts: number[] = [];
  let cursor: string | undefined;
  do {
    const { body } = await learner.api.get('/coins/history').query({ cursor }).expect(200);
    amounts.push(...body.transactions.map(({ amount }: { amount: number }) => amount));
    cursor = body.nextCursor;
  } while (cursor);
  return amounts.reverse();
}

describe('the ledger', () => {
  it('sums to the balance and never falls below 0 under 50 concurrent unlocks and rewards', async () => {
    const learner = await server.createLearner();
    const { items } = (await learner.api.get('/shop')).body;

    await Promise.all(
      Array.from({ length: 25 }).flatMap((_, index) => [
        learner.api.post('/unlocks').send(items[index % items.length]),
        awardDraftCoins(learner, `draft-${index}`),
      ]),
    );

    const amounts = await fetchLedgerAmounts(learner);
    const runningBalances = amounts.map((_, index) =>
      amounts.slice(0, index + 1).reduce((sum, amount) => sum + amount),
    );
    expect(amounts.filter((amount) => amount === 10)).toHaveLength(25);
    expect(Math.min(...amounts)).toBeLessThan(0);
    expect(Math.min(...runningBalances)).toBeGreaterThanOrEqual(0);
    expect(await learner.getCoinBalance()).toBe(runningBalances.at(-1));
  });

  it('pays a reward once per idempotency key', async () => {
    const learner = await server.createLearner();

    await Promise.all([awardDraftCoins(learner, 'draft'), awardDraftCoins(learner, 'draft')]);

    expect(await fetchLedgerAmounts(learner)).toEqual([50, 10]);
  });

  it('has a database constraint that refuses a negative balance', async () => {
    const learner = await server.createLearner();

    const overdraft = runUserTransaction(server.context, learner.id, (transaction) =>
      adjustCoinBalance(transaction, -51),
    );

    await expect(overdraft).rejects.toMatchObject({
      cause: { constraint: 'profiles_coins_not_negative' },
    });
  });
});

describe('GET /coins/history', () => {
  it('lists the newest transaction first and names what an unlock paid for', async () => {
    const learner = await server.createLearner();
    await learner.api.post('/unlocks').send({ itemType: 'gamePack', itemId: 'job-interviews' });

    const { body } = await learner.api.get('/coins/history').expect(200);

    expect(body.transactions).toMatchObject([
      { amount: -30, reason: 'unlock', itemTitle: 'Job interviews' },
      { amount: 50, reason: 'welcome', itemTitle: null },
    ]);
  });

  it('returns 20 transactions a page', async () => {
    const learner = await server.createLearner();
    await Promise.all(
      Array.from({ length: 20 }, (_, index) => awardDraftCoins(learner, `draft-${index}`)),
    );

    const firstPage = (await learner.api.get('/coins/history')).body;
    const lastPage = (await learner.api.get(`/coins/history?cursor=${firstPage.nextCursor}`)).body;

    expect(firstPage.transactions).toHaveLength(20);
    expect(lastPage).toMatchObject({ transactions: [{ reason: 'welcome' }], nextCursor: null });
  });

  it('refuses a malformed cursor', async () => {
    const learner = await server.createLearner();

    await learner.api.get('/coins/history?cursor=latest').expect(400);
  });
});
