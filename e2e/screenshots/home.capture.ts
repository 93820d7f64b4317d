import { expect, getButton, getText, openTab, signIn, test } from '../fixtures';
import { checkFaultyEmail } from '../gameSteps';
import { answerCard, seedWords } from '../wordbookSteps';
import { captureScreen } from './captureScreen';
import { DEMO_CREDENTIALS } from './demoAccount';
import { failRequests, stallRequests } from './requestStates';
import { SAMPLE_WORDS } from './wordbookSamples';

test('the demo account', async ({ page }) => {
  await signIn(page, DEMO_CREDENTIALS);
  await expect(getText(page, /due today/)).toBeVisible();
  await expect(getText(page, /Last pace/)).toBeVisible();
  await captureScreen(page, 'home-demo');

  await page.context().setOffline(true);
  await captureScreen(page, 'home-offline');
});

test('a suggestion that is loading', async ({ page }) => {
  await stallRequests(page, '**/coach/dashboard');
  await signIn(page, DEMO_CREDENTIALS);
  await captureScreen(page, 'home-loading');
});

test('a new learner', async ({ page, learner }) => {
  await captureScreen(page, 'home-new');

  await page.clock.setFixedTime(new Date().setHours(14));
  await checkFaultyEmail(learner.api);
  await page.reload();
  await captureScreen(page, 'home-first-draft');
});

test('a review that cannot sync', async ({ page, learner }) => {
  await seedWords(page, learner.api, SAMPLE_WORDS);
  await failRequests(page, '**/sync/push');
  await getButton(page, 'Review').click();
  await answerCard(page, 'Know');
  await answerCard(page, 'Know');
  await getButton(page, 'Done').click();
  await openTab(page, 'Home');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'home-sync-failed');

  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByLabel('Today: practised').scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-streak');
});
