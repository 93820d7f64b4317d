import type { Page } from '@playwright/test';

import { expect, getButton, getField, getText, openTab, signIn, test } from '../fixtures';
import { checkFaultyEmail } from '../gameSteps';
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

test('the first draft', async ({ page, learner }) => {
  await page.clock.setFixedTime(new Date().setHours(14));
  await checkFaultyEmail(learner.api);
  await page.reload();
  await captureScreen(page, 'home-first-draft');
  await openTab(page, 'Profile');
  await expect(getText(page, /first draft/)).toBeVisible();
  await captureScreen(page, 'profile-first-draft');
});

test('loading and failed calls', async ({ page, learner: _ }) => {
  await page.route('**/progress', (route) => route.abort());
  await page.route('**/coach/messages*', (route) => route.abort());
  await page.route('**/coach', () => undefined);

  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-failed');
  await openTab(page, 'Coach');
  await captureScreen(page, 'coach-unreachable');
  await getField(page, 'Ask your coach').fill('This is much too long. '.repeat(50));
  await captureScreen(page, 'coach-too-long');
  await getField(page, 'Ask your coach').fill('How am I doing?');
  await getButton(page, 'Send').click();
  await captureScreen(page, 'coach-thinking');
});
