import { SERVER_URL } from '../environment';
import { expect, getButton, getField, getText, test } from '../fixtures';
import {
  getWord,
  openArticle,
  openLibrary,
  pasteText,
  scrollUntilVisible,
  tapWord,
} from '../readingSteps';
import { PAPER_TEXT, PAPER_TITLE } from '../samplePaper';
import { captureScreen } from './captureScreen';
import { failRequests, stallRequests } from './requestStates';

const LIST_URL = new RegExp(`^${SERVER_URL}/articles(\\?|$)`);
const ARTICLE_URL = `${SERVER_URL}/articles/*`;
const DEFINE_URL = `${SERVER_URL}/ai/define`;
const SIMPLIFY_URL = `${SERVER_URL}/ai/simplify`;

// Home would otherwise download the newest articles, and no Reader would have to load one.
test.beforeEach(async ({ page }) => {
  await page.route(`${SERVER_URL}/coach/dashboard`, (route) => route.abort());
});

test('reading an article', async ({ page, learner: _ }) => {
  await openLibrary(page);
  await openArticle(page);
  await captureScreen(page, 'read-reader');
  await tapWord(page, 'rein');
  await captureScreen(page, 'read-phrase');
  await getButton(page, 'Add').click();
  await tapWord(page, 'corroborate');
  await getButton(page, 'Simplify sentence').click();
  await expect(getText(page, 'Added to your wordbook')).toBeHidden();
  await captureScreen(page, 'read-simpler');
  await tapWord(page, 'course');
  await getButton(page, /other meaning/).click();
  await captureScreen(page, 'read-senses');
  await getButton(page, 'Text size').click();
  await page.getByRole('radio', { name: 'Largest' }).click();
  await captureScreen(page, 'read-text-size');
  await page.getByRole('radio', { name: 'Medium' }).click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'All' }).click();
  await captureScreen(page, 'read-library');

  await page.context().setOffline(true);
  await captureScreen(page, 'read-library-offline');
  await getButton(page, /^Continue reading/).click();
  await tapWord(page, 'quarter');
  await captureScreen(page, 'read-word-offline');
  await getButton(page, 'Simplify sentence').click();
  await captureScreen(page, 'read-simplify-offline');
  await scrollUntilVisible(page, getWord(page, 'hangover'));
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'read-finish');
});

test('a pasted text', async ({ page, learner: _ }) => {
  await openLibrary(page);
  await page.getByRole('radio', { name: 'Your texts' }).click();
  await captureScreen(page, 'read-pasted-empty');
  await getButton(page, 'Paste your text').click();
  await captureScreen(page, 'read-paste');
  await getField(page, 'Text').fill('The team met on Monday. '.repeat(2010));
  await captureScreen(page, 'read-paste-too-long');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'read-paste-discard');
  await getButton(page, 'Discard').click();

  await pasteText(
    page,
    'Notes from the lab',
    `Mitochondria are organelles. Then ${'we talked and '.repeat(21)}left.`,
  );
  await tapWord(page, 'organelles');
  await getButton(page, 'Simplify sentence').click();
  await tapWord(page, 'Then');
  await getButton(page, 'Simplify sentence').click();
  await captureScreen(page, 'read-unchanged');
  await getButton(page, 'Delete text').click();
  await captureScreen(page, 'read-delete');
});

test('a paper from a PDF', async ({ page, learner }) => {
  for (const title of ['Seminar notes', 'Email from the admissions office']) {
    await learner.api.post('/pasted-texts', {
      data: { title, body: `${title}: we met on Monday.` },
    });
  }
  await openLibrary(page);
  await getButton(page, 'Paste a text').click();
  await getField(page, 'Text').fill(PAPER_TEXT);
  await page.context().setOffline(true);
  await getButton(page, 'Start reading').click();
  await captureScreen(page, 'read-paste-offline');
  await page.context().setOffline(false);
  await getButton(page, 'Start reading').click();
  await expect(page.getByRole('heading', { name: PAPER_TITLE })).toBeVisible();
  await captureScreen(page, 'read-paper');
  await getButton(page, 'Contents').click();
  await captureScreen(page, 'read-contents');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'read-library-pasted');
});

test('a slow and a failing dictionary', async ({ page, learner: _ }) => {
  await openLibrary(page);
  await pasteText(page, 'Note', 'The team met Zorblat on Monday. Nobody expected the news.');
  await tapWord(page, 'Zorblat');
  await captureScreen(page, 'read-word-unknown');
  await failRequests(page, DEFINE_URL);
  await tapWord(page, 'team');
  await captureScreen(page, 'read-word-error');
  await stallRequests(page, DEFINE_URL);
  await stallRequests(page, SIMPLIFY_URL);
  await getButton(page, 'Simplify sentence').click();
  await tapWord(page, 'news');
  await captureScreen(page, 'read-word-loading');
});

test('loading and failures', async ({ page, learner: _ }) => {
  await stallRequests(page, ARTICLE_URL);
  await stallRequests(page, LIST_URL);
  await openLibrary(page);
  await captureScreen(page, 'read-library-loading');
  await failRequests(page, LIST_URL);
  await page.getByRole('radio', { name: 'News' }).click();
  await captureScreen(page, 'read-library-error');

  await page.unroute(LIST_URL);
  await getButton(page, 'Retry').click();
  const firstCard = getButton(page, /min read/).first();
  await firstCard.click();
  await captureScreen(page, 'read-reader-loading');
  await getButton(page, 'Back').click();
  await page.route(ARTICLE_URL, (route) => route.abort());
  await getButton(page, /min read/)
    .nth(1)
    .click();
  await captureScreen(page, 'read-reader-offline');
  await page.route(ARTICLE_URL, (route) =>
    route.fulfill({ status: 404, json: { code: 'articleNotFound', message: '' } }),
  );
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'read-reader-missing');
});

test('an imported article', async ({ page, learner: _ }) => {
  const credit = {
    isExplainer: false,
    author: 'Ana Ruiz',
    publisher: 'Town Post',
    url: 'https://post.example/banks',
    license: 'CC-BY-4.0',
  };
  await page.route(ARTICLE_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...credit } });
  });
  await openLibrary(page);
  await openArticle(page);
  await captureScreen(page, 'read-credit');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
