import { expect, getButton, getField, getText, test } from '../fixtures';
import { checkDraft, FIFTEEN_WORD_EMAIL, SIXTY_WORD_EMAIL, writeEmail } from '../writingSteps';
import { captureScreen } from './captureScreen';

test('editor and feedback', async ({ page, learner: _ }) => {
  await getButton(page, /^Write/)
    .last()
    .click();
  await expect(getButton(page, 'Write it')).toBeVisible();
  await captureScreen(page, 'write-tasks-empty');

  await getButton(page, 'New email').click();
  await captureScreen(page, 'write-editor-empty');
  await getButton(page, /Add a prompt/).click();
  await getField(page, 'Prompt').fill('Ask for one more week on a project.');
  await page.getByRole('radio', { name: 'Manager' }).click();
  await captureScreen(page, 'write-editor-task');
  await getButton(page, 'Done').click();
  await getField(page, 'Title').fill('Launch date');
  await getField(page, 'Your text').fill(FIFTEEN_WORD_EMAIL);
  await captureScreen(page, 'write-editor-short');

  await getField(page, 'Your text').fill(SIXTY_WORD_EMAIL);
  await checkDraft(page);
  await page.getByRole('link', { name: 'must' }).click();
  await captureScreen(page, 'write-feedback-item');
  await getButton(page, /^Tone score/).click();
  await captureScreen(page, 'write-feedback-score');
  await getButton(page, 'Done').click();
  await getButton(page, 'Accept').click();
  await getButton(page, 'Close suggestion').click();
  await captureScreen(page, 'write-feedback-accepted');

  await getButton(page, 'Back').click();
  await expect(getText(page, 'Accepted')).toBeHidden();
  await captureScreen(page, 'write-tasks');
  await getButton(page, 'Delete Launch date').click();
  await captureScreen(page, 'write-tasks-delete');
});

test('editor offline and over the limit', async ({ page, learner: _ }) => {
  await writeEmail(page, SIXTY_WORD_EMAIL);
  await page.context().setOffline(true);
  await getButton(page, 'Check').click();
  await expect(getText(page, 'Needs connection')).toBeVisible();
  await captureScreen(page, 'write-editor-offline');

  await getField(page, 'Your text').fill(`${SIXTY_WORD_EMAIL}\n\n`.repeat(51));
  await captureScreen(page, 'write-editor-long');
});

const FEEDBACK_OVERRIDES = {
  checking: { status: 'checking' },
  failed: { status: 'failed' },
  stale: { body: `${SIXTY_WORD_EMAIL}\nProduct team` },
};

for (const [state, overrides] of Object.entries(FEEDBACK_OVERRIDES)) {
  test(`${state} feedback`, async ({ page, learner: _ }) => {
    await page.route('**/sync/**', (route) => route.abort());
    await page.route('**/ai/feedback{,/*}', async (route) => {
      const response = await route.fetch();
      await route.fulfill({
        response,
        json: { ...(await response.json()), ...overrides, coinsEarned: 0 },
      });
    });
    await writeEmail(page, SIXTY_WORD_EMAIL);
    await checkDraft(page);
    await captureScreen(page, `write-feedback-${state}`);
  });
}
