import { expect, getButton, getField, getText, openTab, test } from './fixtures';
import { seedWords } from './wordbookSteps';
import {
  checkDraft,
  FIFTEEN_WORD_EMAIL,
  openWritingTasks,
  SIXTY_WORD_EMAIL,
  writeEmail,
} from './writingSteps';

test('Acceptance check 2: writing feedback', async ({ page, learner: _ }) => {
  await writeEmail(page, SIXTY_WORD_EMAIL);
  await expect(getText(page, '60 words')).toBeVisible();

  await checkDraft(page);

  await expect(page.getByRole('link', { name: 'about' })).toBeVisible();
  await expect(getButton(page, /score: \d+$/)).toHaveCount(4);
  await getButton(page, 'Back').click();
  await expect(page.getByLabel(/^60 coins/).filter({ visible: true })).toBeVisible();
});

test('Acceptance check 3: short draft blocked', async ({ page, learner: _ }) => {
  await writeEmail(page, FIFTEEN_WORD_EMAIL);

  await expect(getText(page, '15/20')).toBeVisible();
  await expect(getButton(page, 'Check')).toBeDisabled();
});

test('a draft written offline survives a restart', async ({ page, learner: _ }) => {
  await page.route('**/sync/**', (route) => route.abort());
  await writeEmail(page, FIFTEEN_WORD_EMAIL);
  await expect(getText(page, 'Saved')).toBeVisible();

  await page.reload();
  await openWritingTasks(page);
  await getButton(page, /^Launch date/).click();

  await expect(getField(page, 'Your text')).toHaveValue(FIFTEEN_WORD_EMAIL);
});

test('ignored advice does not return after another check', async ({ page, learner: _ }) => {
  await writeEmail(page, SIXTY_WORD_EMAIL);
  await checkDraft(page);
  await getButton(page, 'Ignore').click();
  await getButton(page, 'Close suggestion').click();
  await getButton(page, 'Edit').click();
  await getField(page, 'Your text').fill(SIXTY_WORD_EMAIL.replace('Sam', 'Samantha'));

  await checkDraft(page);

  await expect(page.getByRole('link', { name: 'revert' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'about' })).toHaveCount(0);
});

test('a suggested phrase counts as used once its draft is checked', async ({ page, learner }) => {
  await seedWords(page, learner.api, [{ term: 'bring up', definition: 'To mention.' }]);
  await openTab(page, 'Home');
  await writeEmail(page, SIXTY_WORD_EMAIL.replace('Best', 'I brought it up with Kim.\n\nBest'));
  await expect(getButton(page, 'Try to use: bring up, used')).toBeVisible();

  await checkDraft(page);

  await expect(getText(page, 'From your wordbook')).toBeVisible();
});

test('a long title wraps onto more lines', async ({ page, learner: _ }) => {
  await writeEmail(page, FIFTEEN_WORD_EMAIL);
  const titleField = getField(page, 'Title');
  const singleLineBox = await titleField.boundingBox();

  await titleField.fill('Thank you for the interview on Friday about the backend role');

  expect((await titleField.boundingBox())?.height).toBeGreaterThan(singleLineBox?.height ?? 0);
});
