import { expect, getButton, getText, openTab, signIn, test } from '../fixtures';
import { checkFaultyEmail } from '../gameSteps';
import { captureScreen } from './captureScreen';
import { DEMO_CREDENTIALS } from './demoAccount';
import { failRequests, stallRequests } from './requestStates';

const MISTAKE_REQUESTS = '**/progress/mistakes/*';

test('the demo account', async ({ page }) => {
  await signIn(page, DEMO_CREDENTIALS);
  await openTab(page, 'Profile');
  await expect(getText(page, 'Recurring mistakes')).toBeVisible();
  await captureScreen(page, 'profile-demo');
  await page.context().setOffline(true);
  await captureScreen(page, 'profile-offline');
  await page.context().setOffline(false);
  await getButton(page, /Coins and shop/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-demo-end');
});

test('mistakes', async ({ page }) => {
  await signIn(page, DEMO_CREDENTIALS);
  await openTab(page, 'Profile');
  await getButton(page, 'See all your mistakes').click();
  await captureScreen(page, 'profile-mistakes');
  await getButton(page, /^Prepositions after verbs/).click();
  await expect(getButton(page, 'Practise this')).toBeVisible();
  await captureScreen(page, 'profile-mistake');

  await getButton(page, 'Back').click();
  await failRequests(page, MISTAKE_REQUESTS);
  await getButton(page, /^Uncountable nouns/).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'profile-mistake-error');
  await stallRequests(page, MISTAKE_REQUESTS);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'profile-mistake-loading');
});

test('a new learner', async ({ page, learner }) => {
  await openTab(page, 'Profile');
  await expect(getButton(page, /^Check a draft/)).toBeVisible();
  await captureScreen(page, 'profile-new');

  await checkFaultyEmail(learner.api);
  await page.reload();
  await openTab(page, 'Profile');
  await expect(getText(page, /first draft/)).toBeVisible();
  await captureScreen(page, 'profile-first-draft');
});

test('charts that fail, then load slowly', async ({ page, learner: _ }) => {
  await failRequests(page, '**/progress');
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-failed');

  await stallRequests(page, '**/progress');
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'profile-loading');
});
