import { expect, getButton, getField, getText, openTab, signIn, test } from '../fixtures';
import { captureScreen } from './captureScreen';
import { DEMO_CREDENTIALS } from './demoAccount';

test('the chat of the demo account', async ({ page }) => {
  await signIn(page, DEMO_CREDENTIALS);
  await openTab(page, 'Coach');
  await expect(getButton(page, /Interview with Daniel/)).toBeVisible();
  await captureScreen(page, 'coach-demo');
});

test('the first chat', async ({ page, learner: _ }) => {
  await openTab(page, 'Coach');
  await expect(getText(page, 'Try asking')).toBeVisible();
  await captureScreen(page, 'coach-new');
  await getButton(page, /I am agree/).click();
  await expect(getText(page, /Not quite/)).toBeVisible();
  await captureScreen(page, 'coach-follow-ups');

  await page.route('**/coach', (route) => route.abort());
  await getField(page, 'Ask your coach').fill('What does “a ballpark figure” mean in a meeting?');
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'coach-failed');

  await page.context().setOffline(true);
  await captureScreen(page, 'coach-offline');
});

test('a chat that is loading or unreachable', async ({ page, learner: _ }) => {
  await page.route('**/coach/messages*', (route) => route.abort());
  await page.route('**/coach', () => undefined);

  await openTab(page, 'Coach');
  await captureScreen(page, 'coach-unreachable');
  await getField(page, 'Ask your coach').fill('This is much too long. '.repeat(50));
  await captureScreen(page, 'coach-too-long');
  await getField(page, 'Ask your coach').fill('How am I doing?');
  await getButton(page, 'Send').click();
  await captureScreen(page, 'coach-thinking');
});
