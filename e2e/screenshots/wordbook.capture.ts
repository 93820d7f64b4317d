import { randomUUID } from 'node:crypto';

import { expect, getButton, getField, getText, openTab, signIn, test } from '../fixtures';
import { addWord, answerCard, deleteWordOnServer, seedWords } from '../wordbookSteps';
import { SIXTY_WORD_EMAIL } from '../writingSteps';
import { captureScreen } from './captureScreen';
import { DEMO_CREDENTIALS } from './demoAccount';
import { stallRequests } from './requestStates';
import { LONG_WORD, SAMPLE_WORDS } from './wordbookSamples';

test('list and entry', async ({ page, learner }) => {
  await seedWords(page, learner.api, SAMPLE_WORDS);
  const body = `${SIXTY_WORD_EMAIL}\n\nOur client pushed back on the first date.`;
  await learner.api.post('/ai/feedback', {
    data: { draftId: randomUUID(), type: 'email', title: 'Launch date', body },
  });
  await seedWords(page, learner.api, []);
  await expect(getText(page, 'Used once')).toBeVisible();
  await captureScreen(page, 'wordbook-list');

  await getButton(page, /^push back/).click();
  await captureScreen(page, 'wordbook-entry');
  await getButton(page, 'Edit').click();
  await captureScreen(page, 'wordbook-form-edit');
  await getButton(page, 'Close').click();
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'wordbook-list-deleted');

  await getButton(page, 'Undo').click();
  await getButton(page, 'Filter by source').click();
  await getField(page, 'Search').fill('ballpark');
  await captureScreen(page, 'wordbook-list-no-matches');
});

test('empty wordbook and form', async ({ page, learner: _ }) => {
  await openTab(page, 'Wordbook');
  await expect(getButton(page, 'Add your own')).toBeVisible();
  await captureScreen(page, 'wordbook-list-empty');

  await getButton(page, 'Add your own').click();
  await getButton(page, 'Add').click();
  await captureScreen(page, 'wordbook-form-invalid');
  await getField(page, 'Word or phrase').fill('leverage');
  await expect(getText(page, 'Which meaning?')).toBeVisible();
  await captureScreen(page, 'wordbook-form-senses');
  await getButton(page, 'Add').click();
  await page.context().setOffline(true);
  await addWord(page, 'Leverage');
  await expect(getText(page, 'Added to your wordbook')).toBeHidden();
  await captureScreen(page, 'wordbook-form-duplicate-offline');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'wordbook-form-discard');
});

test('review', async ({ page, learner }) => {
  await seedWords(page, learner.api, SAMPLE_WORDS);
  await getButton(page, 'Review').click();
  await captureScreen(page, 'review-front');

  await page.context().setOffline(true);
  await getButton(page, 'Show answer').click();
  await captureScreen(page, 'review-revealed-offline');
  await getButton(page, /^Know/).click();
  await answerCard(page, 'Unsure');
  await captureScreen(page, 'review-finished-offline');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'wordbook-list-offline');
  await page.context().setOffline(false);
  await getButton(page, 'Review').click();
  await captureScreen(page, 'review-nothing-due');
});

test('the first sync', async ({ page }) => {
  await stallRequests(page, '**/sync/pull*');
  await signIn(page, DEMO_CREDENTIALS);
  await openTab(page, 'Wordbook');
  await captureScreen(page, 'wordbook-list-loading');
});

test('long text', async ({ page, learner }) => {
  await seedWords(page, learner.api, [LONG_WORD]);
  await captureScreen(page, 'wordbook-list-long');
  await getButton(page, /^cross that/).click();
  await captureScreen(page, 'wordbook-entry-long');
  await getButton(page, 'Back').click();
  await getButton(page, 'Review').click();
  await getButton(page, 'Show answer').click();
  await captureScreen(page, 'review-long');
  await getButton(page, /^Know/).click();
  await captureScreen(page, 'review-finished-long');
});

test('a word that another device deleted', async ({ page, learner }) => {
  await seedWords(page, learner.api, SAMPLE_WORDS);
  await getButton(page, /^push back/).click();
  await page.context().setOffline(true);
  await deleteWordOnServer(learner.api, 'push back');
  await page.context().setOffline(false);
  await expect(getText(page, 'This word isn’t here any more')).toBeVisible();
  await captureScreen(page, 'wordbook-entry-missing');
});

test('Discover', async ({ page, learner: _ }) => {
  await openTab(page, 'Wordbook');
  await getButton(page, 'Discover').click();
  await getButton(page, /^Add /).nth(1).click();
  await expect(getText(page, 'Added to your wordbook')).toBeVisible();
  await expect(getText(page, 'Added to your wordbook')).toBeHidden();
  await captureScreen(page, 'discover-list');

  await stallRequests(page, '**/phrases?*');
  await page.getByRole('radio', { name: 'B2' }).click();
  await captureScreen(page, 'discover-loading');
  await page.route('**/phrases?*', (route) => route.abort());
  await page.getByRole('radio', { name: 'B1' }).click();
  await captureScreen(page, 'discover-offline');
});
