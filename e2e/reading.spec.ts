import { expect, getButton, getText, openTab, test } from './fixtures';
import {
  ARTICLE_TITLE,
  getArticleCard,
  getWord,
  openArticle,
  openLibrary,
  pasteText,
  scrollUntilVisible,
  tapWord,
} from './readingSteps';
import { PAPER_TEXT, PAPER_TITLE } from './samplePaper';

test.beforeEach(({ page, learner: _ }) => openLibrary(page));

// A browser has no long-press on text. Jest tests that gesture under the native presets.
test('Acceptance check 4: simplify a sentence', async ({ page }) => {
  await openArticle(page);
  await tapWord(page, 'corroborate');

  await getButton(page, 'Simplify sentence').click();

  const simplerSentence = getText(page, /^Policymakers (?!.*corroborate).* their forecasts\.$/);
  const simplerBox = await simplerSentence.boundingBox();
  const originalBox = await getWord(page, 'corroborate').boundingBox();
  expect(simplerBox?.y).toBeGreaterThan(originalBox?.y ?? Infinity);
});

test('Acceptance check 5: add from reading', async ({ page }) => {
  await openArticle(page);
  await tapWord(page, 'predicament');

  await getButton(page, 'Add').click();

  await expect(getText(page, 'Added to your wordbook')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Wordbook');
  const entry = getButton(page, /predicament/);
  await expect(entry).toContainText('Struggling');
  await expect(entry).toContainText('Reading');
});

test('a tap on an inflected phrase defines the phrase', async ({ page }) => {
  await openArticle(page);

  await tapWord(page, 'filters');

  await expect(page.getByRole('heading', { name: 'filter through' })).toBeVisible();
});

test('a word at the bottom of the screen stays visible above its sheet', async ({ page }) => {
  await openArticle(page);

  await tapWord(page, 'dampens');

  await expect(getButton(page, 'Add')).toBeInViewport();
  await expect(getWord(page, 'dampens')).toBeInViewport({ ratio: 1 });
});

test('Continue reading returns to the saved position after a restart', async ({ page }) => {
  await openArticle(page);
  await scrollUntilVisible(page, getWord(page, 'hangover'));
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/paragraphIndex\\":[3-5]/);
  await page.reload();
  await openLibrary(page);

  await getButton(page, /^Continue reading/).click();

  await expect(getWord(page, 'Gradualism')).toBeInViewport();
});

test('the progress bar fills as the article scrolls to its end', async ({ page }) => {
  await openArticle(page);

  await scrollUntilVisible(page, getWord(page, 'hangover'));
  await page.mouse.wheel(0, 2000);

  await expect(page.getByRole('progressbar', { name: 'Read so far' })).toHaveAttribute(
    'aria-valuenow',
    '100',
  );
});

test('Contents jumps to a section of a paper pasted from a PDF', async ({ page }) => {
  await pasteText(page, PAPER_TITLE, PAPER_TEXT);

  await getButton(page, 'Contents').click();
  await getButton(page, '3 Results').click();

  await expect(getWord(page, 'outperformed')).toBeInViewport();
});

test('Finish counts for the streak', async ({ page, learner }) => {
  await pasteText(page, 'Note', 'The team met on Monday.');

  await getButton(page, 'Finish').click();

  await expect
    .poll(async () => (await (await learner.api.get('/me')).json()).profile.streakDays)
    .toBe(1);
});

test('an unread article opens offline with its glossary', async ({ page }) => {
  await page.getByRole('radio', { name: 'Business' }).click();
  await expect(getArticleCard(page, ARTICLE_TITLE)).toHaveAccessibleName(/Saved offline/);
  await page.context().setOffline(true);
  await getArticleCard(page, ARTICLE_TITLE).click();

  await tapWord(page, 'rein');

  await expect(getText(page, 'To bring something under control')).toBeVisible();
});

test('a 10,000-word text mounts only the paragraphs near the screen', async ({ page }) => {
  const paragraph = `Start here. ${'The team met again on Monday to talk. '.repeat(6)}`;

  await pasteText(page, 'Minutes', `${paragraph}\n\n`.repeat(200));

  await expect(getWord(page, 'Start')).toBeVisible();
  expect(await page.getByLabel(/^Start here/).count()).toBeLessThan(15);
});

test('a deleted text leaves the list', async ({ page }) => {
  await page.getByRole('radio', { name: 'Your texts' }).click();
  await pasteText(page, 'Note', 'The team met on Monday.');

  await getButton(page, 'Delete text').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'Bring your own reading')).toBeVisible();
});
