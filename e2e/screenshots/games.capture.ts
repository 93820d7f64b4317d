import { SERVER_URL } from '../environment';
import { expect, getButton, getField, getText, test } from '../fixtures';
import {
  checkFaultyEmail,
  getOptions,
  openGames,
  OWN_SENTENCE,
  OWN_SENTENCE_REWRITE,
  skipToSentence,
  startGame,
} from '../gameSteps';
import { captureScreen } from './captureScreen';
import { failRequests, stallRequests } from './requestStates';

const MENU_URL = `${SERVER_URL}/games`;
const ANSWERS_URL = '**/games/*/answers';

test('the menu and a fix', async ({ page, learner }) => {
  await checkFaultyEmail(learner.api);
  await openGames(page);
  await expect(getText(page, 'Fix your own sentences')).toBeVisible();
  await captureScreen(page, 'games-menu');

  await getButton(page, 'Play a round').click();
  await skipToSentence(page, OWN_SENTENCE);
  await captureScreen(page, 'games-fix');

  await getField(page, 'Your version').fill(OWN_SENTENCE_REWRITE);
  await getButton(page, 'Close').click();
  await captureScreen(page, 'games-leave');
  await getButton(page, 'Keep it').click();

  await page.route(ANSWERS_URL, (route) =>
    route.fulfill({ status: 502, json: { code: 'providerFailed', message: 'Failed' } }),
  );
  await getButton(page, 'Check').click();
  await captureScreen(page, 'games-not-graded');

  await page.unroute(ANSWERS_URL);
  await getButton(page, 'Retry').click();
  await expect(getText(page, 'That works')).toBeVisible();
  await captureScreen(page, 'games-fix-right');
});

test('a pick round and its result', async ({ page, learner: _ }) => {
  await openGames(page);
  await expect(getText(page, 'Job interviews')).toBeVisible();
  await captureScreen(page, 'games-menu-new');
  await getButton(page, /Job interviews/).click();
  await captureScreen(page, 'games-unlock');
  await page.keyboard.press('Escape');
  await startGame(page, 'Pick the natural phrase');
  await expect(getOptions(page)).toHaveCount(3);
  await captureScreen(page, 'games-pick');

  for (const buttonName of ['Next', 'Next', 'Next', 'Next', 'Finish']) {
    await getOptions(page).first().click();
    await expect(getButton(page, buttonName)).toBeVisible();
    const isCorrect = await getText(page, 'That’s the one').isVisible();
    await captureScreen(page, isCorrect ? 'games-pick-right' : 'games-pick-wrong');
    await getButton(page, buttonName).click();
  }
  await captureScreen(page, 'games-result');
});

test('a tone shift', async ({ page, learner: _ }) => {
  await openGames(page);
  await startGame(page, 'Tone shift');
  await expect(getField(page, 'Your version')).toBeVisible();
  await captureScreen(page, 'games-tone');

  await getField(page, 'Your version').fill('The garden looks lovely in spring.');
  await getButton(page, 'Check').click();
  await expect(getText(page, 'Not quite')).toBeVisible();
  await captureScreen(page, 'games-tone-wrong');

  await getButton(page, 'Next').click();
  await getButton(page, 'Show answer').click();
  await expect(getText(page, 'Here’s one way')).toBeVisible();
  await captureScreen(page, 'games-tone-shown');

  await page.route(ANSWERS_URL, (route) =>
    route.fulfill({ status: 409, json: { code: 'roundExpired', message: 'Expired' } }),
  );
  await getButton(page, 'Next').click();
  await getButton(page, 'Show answer').click();
  await captureScreen(page, 'games-expired');
});

test('packs that are loading or have failed', async ({ page, learner: _ }) => {
  await stallRequests(page, MENU_URL);
  await openGames(page);
  await captureScreen(page, 'games-menu-loading');

  await failRequests(page, MENU_URL);
  await page.reload();
  await openGames(page);
  await captureScreen(page, 'games-menu-error');
});

test('loading and offline', async ({ page, learner: _ }) => {
  await openGames(page);
  await stallRequests(page, '**/ai/games');
  await startGame(page, 'Tone shift');
  await captureScreen(page, 'games-loading');

  await getButton(page, 'Close').click();
  await failRequests(page, '**/ai/games');
  await startGame(page, 'Tone shift');
  await captureScreen(page, 'games-error');

  await getButton(page, 'Close').click();
  await page.route('**/ai/games', (route) =>
    route.fulfill({ status: 403, json: { code: 'packLocked', message: 'Locked' } }),
  );
  await startGame(page, 'Tone shift');
  await captureScreen(page, 'games-locked');

  await getButton(page, 'Close').click();
  await page.unroute('**/ai/games');
  await startGame(page, 'Pick the natural phrase');
  await expect(getOptions(page)).toHaveCount(3);
  await page.context().setOffline(true);
  await getOptions(page).first().click();
  await captureScreen(page, 'games-pick-offline');

  await getButton(page, 'Close').click();
  await captureScreen(page, 'games-menu-offline');
  await startGame(page, 'Tone shift');
  await captureScreen(page, 'games-offline');
});
