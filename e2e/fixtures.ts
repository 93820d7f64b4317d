import { randomUUID } from 'node:crypto';

import {
  type APIRequestContext,
  expect,
  type Locator,
  type Page,
  test as baseTest,
} from '@playwright/test';

import { SERVER_URL } from './environment';

export { expect };

export interface Credentials {
  email: string;
  password: string;
}

interface Learner extends Credentials {
  /** Calls the server as this learner, to arrange data or to read it back. */
  api: APIRequestContext;
}

/** Chromium logs these itself when a test goes offline or the server refuses a request. */
const NETWORK_MESSAGE = /Failed to load resource|WebSocket connection|Disconnected from Metro/;

export const test = baseTest.extend<{ learner: Learner; consoleProblems: string[] }>({
  /** A new C1 learner with the work goal and 50 coins, signed in and on Home. */
  async learner({ page, playwright, request }, provideFixture) {
    const credentials = generateCredentials();
    const response = await request.post(`${SERVER_URL}/auth/signup`, { data: credentials });
    const api = await playwright.request.newContext({
      baseURL: SERVER_URL,
      extraHTTPHeaders: { Authorization: `Bearer ${(await response.json()).accessToken}` },
    });
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    await api.post('/me/profile', { data: { level: 'C1', goals: ['work'], timeZone } });

    await signIn(page, credentials);
    await provideFixture({ ...credentials, api });
    await api.dispose();
  },

  /** Fails any test during which the app logs a warning or an error. */
  consoleProblems: [
    async ({ page }, provideFixture) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(error.message));
      page.on('console', (message) => {
        if (
          ['warning', 'error'].includes(message.type()) &&
          !NETWORK_MESSAGE.test(message.text())
        ) {
          problems.push(message.text());
        }
      });
      await provideFixture(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export function generateCredentials(): Credentials {
  return { email: `${randomUUID().slice(0, 8)}@example.com`, password: 'correct horse battery' };
}

/** A string must equal the button's whole name. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Ignores the screens below the current one, which stay mounted. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function getField(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function openTab(page: Page, tabName: string): Promise<void> {
  await page.getByLabel(`${tabName} tab`).click();
}

/** From Welcome, opens the form of `action` and submits it. */
export async function submitCredentials(
  page: Page,
  action: 'Sign in' | 'Create account',
  { email, password }: Credentials,
): Promise<void> {
  await getButton(page, action).click();
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, action).click();
}

export async function signIn(page: Page, credentials: Credentials): Promise<void> {
  await page.goto('/');
  await submitCredentials(page, 'Sign in', credentials);
  await expect(page.getByLabel('Home tab')).toBeVisible();
}
