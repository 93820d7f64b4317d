import { expect, getButton, getField, getText, test } from './fixtures';
import { openShop, unlockInterviewPack } from './shopSteps';

test('Acceptance check 11: insufficient coins', async ({ page, learner }) => {
  await openShop(page);
  await unlockInterviewPack(page);
  await expect(getField(page, '20 coins')).toBeVisible();

  await getButton(page, 'Unlock: Prof. Arun Nair').click();

  await expect(getText(page, 'Earn 80 more coins')).toBeVisible();
  expect((await (await learner.api.get('/me')).json()).profile.coins).toBe(20);
});

test('a double tap unlocks once', async ({ page, learner }) => {
  await openShop(page);
  await getButton(page, 'Unlock: Job interviews').click();

  await getButton(page, 'Unlock for 30 coins').dblclick();

  await expect(getButton(page, 'Play: Job interviews')).toBeVisible();
  const { transactions } = await (await learner.api.get('/coins/history')).json();
  expect(transactions).toMatchObject([{ amount: -30 }, { amount: 50 }]);
});
