import { expect, getButton, getField, getText, openTab, test } from '../fixtures';
import { seedWords } from '../wordbookSteps';
import {
  checkDraft,
  FIFTEEN_WORD_EMAIL,
  openWritingTasks,
  SIXTY_WORD_EMAIL,
  writeEmail,
} from '../writingSteps';
import { captureScreen } from './captureScreen';
import { stallRequests } from './requestStates';
import { SAMPLE_ESSAY, SAMPLE_PHRASES } from './writingSamples';

const RESOLVE_DELAY_MILLISECONDS = 500;

test('editor and feedback', async ({ page, learner: _ }) => {
  await openWritingTasks(page);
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

  await getButton(page, /^See \d+ suggestions/).click();
  while (await getButton(page, 'Ignore').isVisible()) {
    await getButton(page, 'Ignore').click();
    await page.waitForTimeout(RESOLVE_DELAY_MILLISECONDS);
  }
  await expect(getText(page, 'Ignored')).toBeHidden();
  await captureScreen(page, 'write-feedback-done');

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

test('an essay with saved phrases', async ({ page, learner }) => {
  await seedWords(page, learner.api, SAMPLE_PHRASES);
  await openTab(page, 'Home');
  await openWritingTasks(page);
  await getButton(page, 'New essay').click();
  await getButton(page, 'Suggest a prompt').click();
  await getField(page, 'Title').fill(SAMPLE_ESSAY.title);
  await getField(page, 'Your text').fill(SAMPLE_ESSAY.body);
  await expect(getButton(page, /^Try to use.*used/)).toBeVisible();
  await captureScreen(page, 'write-editor-phrases');
  await getButton(page, /^Try to use/).click();
  await captureScreen(page, 'write-editor-phrase-sheet');
  await getButton(page, 'Done').click();
  await checkDraft(page);
  await captureScreen(page, 'write-feedback-essay');

  await getButton(page, 'Back').click();
  await page.context().setOffline(true);
  await getButton(page, 'New email').click();
  await getField(page, 'Your text').fill(FIFTEEN_WORD_EMAIL);
  await getButton(page, 'Back').click();
  await captureScreen(page, 'write-tasks-offline');
});

test('a draft that cannot be saved', async ({ page, consoleProblems, learner: _ }) => {
  await writeEmail(page, FIFTEEN_WORD_EMAIL);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('storage is full', 'QuotaExceededError');
    };
  });
  await getField(page, 'Your text').fill(SIXTY_WORD_EMAIL);
  await expect(getText(page, 'Not saved')).toBeVisible();
  await captureScreen(page, 'write-editor-unsaved');

  // The preview logs each failed write as a crash report.
  await page.close();
  expect(consoleProblems.splice(0).filter((text) => !text.includes('storage is full'))).toEqual([]);
});

test('prompts that are loading', async ({ page, learner: _ }) => {
  await stallRequests(page, '**/writing-prompts');
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage).filter((name) => name.endsWith('queries'))) {
      localStorage.removeItem(key);
    }
  });
  await page.reload();
  await openWritingTasks(page);
  await captureScreen(page, 'write-tasks-loading');
  await getButton(page, 'New prompt').click();
  await captureScreen(page, 'write-editor-loading');
});

const FEEDBACK_OVERRIDES = {
  clean: { items: [] },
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
