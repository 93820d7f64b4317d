import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, getButton, getText, openTab, submitCredentials, test } from './fixtures';
import { openSettings, requestResetCode, submitNewPassword } from './settingsSteps';
import { addWord, seedWords } from './wordbookSteps';

const WORD = { term: 'push back', definition: 'To resist a plan.' };
const DELETION_MESSAGE = 'Your account and all its data have been deleted.';

function listDeviceKeys(page: Page): Promise<string[]> {
  return page.evaluate(() => Object.keys(localStorage));
}

async function deleteData(page: Page): Promise<void> {
  await getButton(page, 'Delete my data').click();
  await getButton(page, 'Delete everything').click();
}

async function downloadExport(page: Page, optionName: RegExp): Promise<string> {
  await getButton(page, /^Export my data/).click();
  const download = page.waitForEvent('download');
  await getButton(page, optionName).click();
  return readFile(await (await download).path(), 'utf8');
}

test('Acceptance check 12: deleting my data signs out, and the same email starts again from an empty app', async ({
  page,
  learner,
}) => {
  await learner.api.post('/unlocks', { data: { itemType: 'gamePack', itemId: 'job-interviews' } });
  await seedWords(page, learner.api, [WORD]);
  await expect(getText(page, WORD.term)).toBeVisible();
  await openSettings(page);
  await page.getByRole('radio', { name: 'Dark' }).click();

  await deleteData(page);

  await expect(getText(page, DELETION_MESSAGE)).toBeVisible();
  expect(await listDeviceKeys(page)).toEqual([]);
  expect(await (await learner.api.get('/me')).json()).toMatchObject({ code: 'accountDeleted' });

  await submitCredentials(page, 'Create account', learner);
  await page.getByRole('radio', { name: 'B2' }).click();
  await getButton(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'Study' }).click();
  await getButton(page, 'Start with 50 coins').click();
  await expect(page.getByLabel(/^50 coins/).first()).toBeVisible();
  await openTab(page, 'Wordbook');
  await expect(getText(page, 'Start your wordbook')).toBeVisible();
});

test('a deletion whose reply is lost still wipes the device', async ({ page, learner }) => {
  await seedWords(page, learner.api, [WORD]);
  await openSettings(page);
  await page.route('**/me', async (route) => {
    if (route.request().method() !== 'DELETE') {
      return route.continue();
    }
    await route.fetch();
    return route.abort();
  });

  await deleteData(page);

  await expect(getText(page, DELETION_MESSAGE)).toBeVisible();
  expect(await listDeviceKeys(page)).toEqual([]);
});

test('a level chosen offline reaches the server after reconnecting', async ({ page, learner }) => {
  await openSettings(page);
  await page.context().setOffline(true);
  await getButton(page, /^Level/).click();
  await page.getByRole('radio', { name: 'B2' }).click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Level.*B2/)).toBeVisible();

  await page.context().setOffline(false);

  await expect
    .poll(async () => (await (await learner.api.get('/me')).json()).profile.level)
    .toBe('B2');
});

test('the JSON export holds the account and its words', async ({ page, learner }) => {
  await seedWords(page, learner.api, [WORD]);
  await openSettings(page);

  const { tables } = JSON.parse(await downloadExport(page, /^All my data/));

  expect(tables).toMatchObject({ users: [{ email: learner.email }], word_entries: [WORD] });
});

test('the CSV export holds a word that was just added', async ({ page, learner }) => {
  await seedWords(page, learner.api, [WORD]);
  await addWord(page, 'touch base');
  await openSettings(page);

  expect(await downloadExport(page, /^My wordbook/)).toContain('\n"touch base",');
});

test('a mailed code resets the password and revokes the other session', async ({
  page,
  learner,
}) => {
  await openSettings(page);
  await getButton(page, 'Sign out').click();
  const code = await requestResetCode(page, learner.email);

  await submitNewPassword(page, code, 'a brand new password');

  await expect(page.getByLabel('Home tab')).toBeVisible();
  expect((await learner.api.get('/me')).status()).toBe(401);
});
