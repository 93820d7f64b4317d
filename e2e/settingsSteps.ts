import { readFile, rm } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, getButton, getField, openTab } from './fixtures';

export async function openSettings(page: Page): Promise<void> {
  await openTab(page, 'Profile');
  await getButton(page, 'Settings').click();
}

/** From Welcome, asks for a reset code. Returns it, from the file that the dev mailer saves. */
export async function requestResetCode(page: Page, email: string): Promise<string> {
  const mailPath = `output/mail/${encodeURIComponent(email)}.txt`;
  const readCode = async (): Promise<string> =>
    /^\d+$/m.exec(await readFile(mailPath, 'utf8'))?.[0] ?? '';

  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Send code').click();
  await expect(async () => expect(await readCode()).not.toBe('')).toPass();
  const code = await readCode();
  await rm(mailPath);
  return code;
}

export async function submitNewPassword(page: Page, code: string, password: string): Promise<void> {
  await getField(page, 'Code').fill(code);
  await getField(page, 'New password').fill(password);
  await getButton(page, 'Save and sign in').click();
}
