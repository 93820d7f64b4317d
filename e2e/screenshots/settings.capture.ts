import type { Page } from '@playwright/test';

import { expect, generateCredentials, getButton, getField, getText, test } from '../fixtures';
import { openSettings, submitNewPassword } from '../settingsSteps';
import { captureScreen } from './captureScreen';

async function captureEndOfScreen(page: Page, lastText: RegExp, name: string): Promise<void> {
  await page.setViewportSize({ width: 320, height: 568 });
  await getText(page, lastText).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, name);
}

test('preferences', async ({ page, learner: _ }) => {
  await openSettings(page);
  await captureScreen(page, 'settings-top');

  await getButton(page, /^Level/).click();
  await captureScreen(page, 'settings-level');
  await getButton(page, 'Save').click();

  await getButton(page, /^Goals/).click();
  await page.getByRole('checkbox', { name: 'Work' }).click();
  await captureScreen(page, 'settings-goals-invalid');
});

test('privacy and credits', async ({ page, learner: _ }) => {
  await openSettings(page);
  await getButton(page, /^Privacy/).click();
  await captureScreen(page, 'settings-privacy');
  await captureEndOfScreen(page, /^Crash reports/, 'settings-privacy-end');

  await getButton(page, 'Back').click();
  await getButton(page, /^Licences/).click();
  await captureScreen(page, 'settings-credits');
  await captureEndOfScreen(page, /^Offcuff also uses/, 'settings-credits-end');
});

test('account, offline', async ({ page, learner: _ }) => {
  await openSettings(page);
  await page.context().setOffline(true);
  await getButton(page, /^Level/).click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'settings-offline');
  await captureEndOfScreen(page, /^Delete my data/, 'settings-account');

  await getButton(page, /^Export my data/).click();
  await getButton(page, /^All my data/).click();
  await captureScreen(page, 'settings-export-offline');
  await getButton(page, 'Done').click();

  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out');
  await getButton(page, 'Stay signed in').click();

  await getButton(page, 'Delete my data').click();
  await getButton(page, 'Delete everything').click();
  await captureScreen(page, 'settings-delete-offline');

  await page.context().setOffline(false);
  await getButton(page, 'Delete everything').click();
  await expect(getButton(page, 'Create account')).toBeVisible();
  await captureScreen(page, 'settings-deleted');
});

test('password reset', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill(generateCredentials().email);
  await captureScreen(page, 'settings-reset-link');
  await getButton(page, 'Forgot your password?').click();
  await captureScreen(page, 'settings-reset-email');
  await getButton(page, 'Send code').click();
  await captureScreen(page, 'settings-reset-code');

  await getButton(page, 'Send a new code').click();
  await submitNewPassword(page, '12345678', 'a brand new password');
  await expect(getText(page, 'That code isn’t right')).toBeVisible();
  await captureScreen(page, 'settings-reset-refused');
});

test('render error', async ({ page, learner: _, consoleProblems }) => {
  await page.route('**/me', async (route) => {
    const account = await (await route.fetch()).json();
    await route.fulfill({ json: { ...account, profile: { ...account.profile, goals: null } } });
  });
  await page.route('**/sync/**', (route) => route.abort());
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('user:'))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await page.reload();
  await openSettings(page);
  await expect(getText(page, 'Something went wrong')).toBeVisible();
  await captureScreen(page, 'settings-error-boundary');
  consoleProblems.length = 0;
});
