import type { Page } from '@playwright/test';

import { expect, getButton, getField, getText, openTab, signIn, test } from '../fixtures';
import { captureScreen } from './captureScreen';

const DEMO_CREDENTIALS = { email: 'demo@offcuff.test', password: 'offcuff-demo' };

async function scrollToShopLink(page: Page): Promise<void> {
  await getButton(page, /Coins and shop/).scrollIntoViewIfNeeded();
}

test('the demo account', async ({ page }) => {
  await signIn(page, DEMO_CREDENTIALS);
  await expect(getText(page, /due today/)).toBeVisible();
  await expect(getText(page, /Last pace/)).toBeVisible();
  await captureScreen(page, 'home-demo');

  await openTab(page, 'Coach');
  await expect(getButton(page, /Interview with Daniel/)).toBeVisible();
  await captureScreen(page, 'coach-demo');

  await openTab(page, 'Profile');
  await expect(getText(page, 'Recurring mistakes')).toBeVisible();
  await captureScreen(page, 'profile-demo');
  await scrollToShopLink(page);
  await captureScreen(page, 'profile-demo-end');

  await getButton(page, 'See all your mistakes').click();
  await captureScreen(page, 'profile-mistakes');
  await getButton(page, /^Prepositions after verbs/).click();
  await expect(getButton(page, 'Practise this')).toBeVisible();
  await captureScreen(page, 'profile-mistake');
});

test('a new learner', async ({ page, learner: _ }) => {
  await captureScreen(page, 'home-new');

  await openTab(page, 'Profile');
  await expect(getButton(page, 'Check a draft')).toBeVisible();
  await captureScreen(page, 'profile-new');

  await openTab(page, 'Coach');
  await expect(getText(page, 'Try asking')).toBeVisible();
  await captureScreen(page, 'coach-new');
  await getButton(page, /I am agree/).click();
  await expect(getText(page, /Not quite/)).toBeVisible();

  await page.route('**/coach', (route) => route.abort());
  await getField(page, 'Ask your coach').fill('What does “a ballpark figure” mean in a meeting?');
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'coach-failed');

  await page.context().setOffline(true);
  await captureScreen(page, 'coach-offline');
  await openTab(page, 'Home');
  await captureScreen(page, 'home-offline');
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-offline');
});
