import { expect, getButton, getText, test } from '../fixtures';
import { openShop } from '../shopSteps';
import { captureScreen } from './captureScreen';
import { stallRequests } from './requestStates';

test('shop and unlocking', async ({ page, learner: _ }) => {
  await openShop(page);
  await expect(getText(page, /^Speaking partners$/)).toBeVisible();
  await captureScreen(page, 'shop-catalog');

  await getButton(page, 'Unlock: Prof. Arun Nair').click();
  await captureScreen(page, 'shop-unlock-shortfall');
  await getButton(page, 'Not now').click();

  await getButton(page, 'Unlock: Job interviews').click();
  await captureScreen(page, 'shop-unlock-confirm');
  await page.context().setOffline(true);
  await captureScreen(page, 'shop-unlock-offline');
  await page.context().setOffline(false);
  await getButton(page, 'Unlock for 30 coins').click();
  await expect(getText(page, 'It’s yours')).toBeVisible();
  await expect(getText(page, 'It’s yours')).toBeHidden();
  await expect(getText(page, 'Job interviews unlocked')).toBeHidden();
  await captureScreen(page, 'shop-unlocked');
  await page.getByRole('radio', { name: 'History' }).click();
  await expect(getText(page, 'Welcome gift')).toBeVisible();
  await captureScreen(page, 'shop-history');
  await getButton(page, 'Earn more').click();
  await captureScreen(page, 'shop-earning-options');
});

test('shop loading and failed', async ({ page, learner: _ }) => {
  const shopRequests = /\/(shop|coins\/history)$/;
  await stallRequests(page, shopRequests);
  await openShop(page);
  await captureScreen(page, 'shop-loading');
  await page.getByRole('radio', { name: 'History' }).click();
  await captureScreen(page, 'shop-history-loading');

  await page.route(shopRequests, (route) => route.abort());
  await page.reload();
  await openShop(page);
  await captureScreen(page, 'shop-offline');
  await page.getByRole('radio', { name: 'History' }).click();
  await captureScreen(page, 'shop-history-offline');
});
