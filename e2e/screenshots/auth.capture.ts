import { SERVER_URL } from '../environment';
import {
  expect,
  generateCredentials,
  getButton,
  getText,
  submitCredentials,
  test,
} from '../fixtures';
import { captureScreen } from './captureScreen';
import { stallRequests } from './requestStates';

test('sign-up and onboarding', async ({ page }) => {
  await page.goto('/');
  await expect(getText(page, 'You know English.')).toBeVisible();
  await captureScreen(page, 'auth-welcome');

  await getButton(page, 'Create account').click();
  await captureScreen(page, 'auth-sign-up');
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'auth-sign-up-invalid');

  await getButton(page, 'Back').click();
  await submitCredentials(page, 'Create account', generateCredentials());
  await page.getByRole('radio', { name: 'C1' }).click();
  await captureScreen(page, 'auth-onboarding-level');
  await getButton(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'Work' }).click();
  await captureScreen(page, 'auth-onboarding-goals');
  await page.context().setOffline(true);
  await getButton(page, 'Start with 50 coins').click();
  await captureScreen(page, 'auth-onboarding-offline');
});

test('refused sign-in', async ({ page }) => {
  await page.goto('/');
  await submitCredentials(page, 'Sign in', generateCredentials());
  await expect(getText(page, 'That email or password isn’t right.')).toBeVisible();
  await captureScreen(page, 'auth-sign-in-refused');
});

test('an account that loads slowly, then fails', async ({ page }) => {
  await stallRequests(page, `${SERVER_URL}/me`);
  await page.goto('/');
  await submitCredentials(page, 'Create account', generateCredentials());
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScreen(page, 'auth-account-loading');

  await page.route(`${SERVER_URL}/me`, (route) => route.abort());
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'auth-account-error');
});
