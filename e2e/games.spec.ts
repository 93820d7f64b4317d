import { expect, getButton, getField, getText, test } from './fixtures';
import {
  checkFaultyEmail,
  getOptions,
  openGames,
  OWN_SENTENCE,
  OWN_SENTENCE_REWRITE,
  skipToSentence,
  startGame,
} from './gameSteps';

test('a round pays 2 coins for each right answer', async ({ page, learner }) => {
  await openGames(page);
  await startGame(page, 'Pick the natural phrase');

  for (const buttonName of ['Next', 'Next', 'Next', 'Next', 'Finish']) {
    await getOptions(page).first().click();
    await getButton(page, buttonName).click();
  }

  const correctCount = parseInt(await getText(page, /^\d of 5 right$/).innerText(), 10);
  const { profile } = await (await learner.api.get('/me')).json();
  expect(profile).toMatchObject({ coins: 50 + 2 * correctCount, streakDays: 1 });
});

test('the answer panel leaves the sentence and the answer in view on a small phone', async ({
  page,
  learner: _,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openGames(page);
  await startGame(page, 'Tone shift');
  await getField(page, 'Your version').fill('The garden looks lovely in spring.');

  await getButton(page, 'Check').click();

  await expect(getButton(page, 'Next')).toBeInViewport({ ratio: 1 });
  await expect(getText(page, 'The garden looks lovely in spring.')).toBeInViewport({ ratio: 1 });
});

test('a mistake from a draft returns in a game and accepts a rewording', async ({
  page,
  learner,
}) => {
  await checkFaultyEmail(learner.api);
  await openGames(page);
  await getButton(page, 'Play a round').click();
  await skipToSentence(page, OWN_SENTENCE);

  await getField(page, 'Your version').fill(OWN_SENTENCE_REWRITE);
  await getButton(page, 'Check').click();

  await expect(getText(page, 'That works')).toBeVisible();
});

test('an unlocked pack can be played', async ({ page, learner }) => {
  await openGames(page);
  await getButton(page, /Job interviews/).click();
  await getButton(page, 'Unlock for 30 coins').click();
  await expect(getButton(page, 'Unlock for 30 coins')).toBeHidden();

  await getButton(page, /Job interviews/).click();

  await expect(getField(page, 'Your version')).toBeVisible();
  expect((await (await learner.api.get('/me')).json()).profile.coins).toBe(20);
});

test('a round that needs a connection starts when it returns', async ({ page, learner: _ }) => {
  await openGames(page);
  await page.context().setOffline(true);
  await startGame(page, 'Tone shift');
  await expect(page.getByRole('heading', { name: 'Needs connection' })).toBeVisible();

  await page.context().setOffline(false);

  await expect(getField(page, 'Your version')).toBeVisible();
});
