import type { Page } from '@playwright/test';

import { expect, getButton, getField, getText, openTab, test } from './fixtures';
import { addWord, answerCard, seedWords } from './wordbookSteps';
import { SIXTY_WORD_EMAIL, writeEmail } from './writingSteps';

const PUSH_BACK = { term: 'push back', definition: 'To object politely to a plan.' };
const MILLISECONDS_PER_DAY = 86_400_000;

async function reviewOneCard(page: Page): Promise<void> {
  await getButton(page, 'Review').click();
  await answerCard(page, 'Know');
  await getButton(page, 'Done').click();
}

test('Acceptance check 6: duplicate word', async ({ page, learner: _ }) => {
  await openTab(page, 'Wordbook');
  await addWord(page, 'push back');
  await expect(getText(page, /^1 word$/)).toBeVisible();

  await addWord(page, 'Push Back');

  await expect(getText(page, 'Already in wordbook')).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await expect(getText(page, /^1 word$/)).toBeVisible();
});

test('Acceptance check 7: review progression', async ({ page, learner }) => {
  await seedWords(page, learner.api, [PUSH_BACK]);
  await expect(getButton(page, /^push back Struggling/)).toBeVisible();

  await reviewOneCard(page);
  await expect(getButton(page, /^push back Half-known/)).toBeVisible();

  await page.clock.setSystemTime(Date.now() + MILLISECONDS_PER_DAY);
  await page.reload();
  await openTab(page, 'Wordbook');
  await reviewOneCard(page);
  await expect(getButton(page, /^push back Known/)).toBeVisible();
});

test('Acceptance check 10: offline behaviour', async ({ page, learner }) => {
  await seedWords(page, learner.api, [PUSH_BACK]);
  await page.context().setOffline(true);

  await reviewOneCard(page);
  await expect(getButton(page, /^push back Half-known/)).toBeVisible();

  await openTab(page, 'Home');
  await writeEmail(page, SIXTY_WORD_EMAIL);
  await getButton(page, 'Check').click();
  await expect(getText(page, 'Needs connection')).toBeVisible();
});

test('an offline review earns its coins after reconnecting', async ({ page, learner }) => {
  await seedWords(page, learner.api, [PUSH_BACK]);
  await page.context().setOffline(true);
  await reviewOneCard(page);

  await page.context().setOffline(false);

  await expect
    .poll(async () => (await (await learner.api.get('/me')).json()).profile)
    .toMatchObject({ coins: 55, streakDays: 1 });
});

test('a typed phrase gets its definition from the dictionary', async ({ page, learner: _ }) => {
  await openTab(page, 'Wordbook');
  await getButton(page, 'Add a word').click();

  await getField(page, 'Word or phrase').fill('corroborate');

  await expect(getField(page, 'Definition')).toHaveValue(/evidence/);
});

test('Discover loads more phrases as the list is scrolled', async ({ page, learner }) => {
  const { phrases } = await (await learner.api.get('/phrases?cursor=20')).json();
  await openTab(page, 'Wordbook');
  await getButton(page, 'Discover').click();
  await getButton(page, /^Add /).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(getButton(page, `Add ${phrases[0].term}`)).toBeAttached({ timeout: 300 });
  }).toPass();
});
