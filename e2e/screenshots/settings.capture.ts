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

  await submitNewPassword(page, '12345678', 'a brand new password');
  await expect(getText(page, 'That code isn’t right')).toBeVisible();
  await captureScreen(page, 'settings-reset-refused');
});

test('render error', async ({ page, learner: _, consoleProblems }) => {
  await openSettings(page);
  await page.route('**/capabilities', (route) =>
    route.fulfill({ contentType: 'application/json', body: 'null' }),
  );
  await getButton(page, /^Privacy/).click();
  await expect(getText(page, 'Something went wrong')).toBeVisible();
  await captureScreen(page, 'settings-error-boundary');

  await getButton(page, 'Back to Home').click();
  await expect(page.getByLabel('Home tab')).toBeVisible();
  // React and the dev crash reporter both log the error that this test provokes.
  consoleProblems.length = 0;
});
