import { expect, getButton, getText, test } from './fixtures';
import {
  holdRecordButton,
  MICROPHONE_LAUNCH_OPTIONS,
  openPersonas,
  RECORDED_SENTENCE,
  startInterview,
  typeAnswer,
  waitForReplyTo,
} from './speakingSteps';
import { seedWords } from './wordbookSteps';

test.use({ launchOptions: MICROPHONE_LAUNCH_OPTIONS });

test.describe('with the microphone allowed', () => {
  test.use({ permissions: ['microphone'] });

  test('Acceptance check 8: six spoken turns give a summary and 15 coins', async ({
    page,
    learner: _learner,
  }) => {
    await openPersonas(page);
    await startInterview(page);

    for (let turnCount = 0; turnCount < 6; turnCount += 1) {
      await waitForReplyTo(page, () => holdRecordButton(page));
    }
    await getButton(page, 'End').click();

    await expect(page.getByLabel(/^\d+ average wpm$/)).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Top issues' })).toBeVisible();
    await getButton(page, 'Done').click();
    await expect(page.getByLabel('65 coins').filter({ visible: true })).toBeVisible();
  });

  test('a turn recorded across a lost connection arrives once', async ({ page, learner }) => {
    await openPersonas(page);
    await startInterview(page);

    await waitForReplyTo(page, async () => {
      await getButton(page, 'Record').click();
      await page.waitForTimeout(1000);
      await page.context().setOffline(true);
      await page.waitForTimeout(2500);
      await getButton(page, 'Send recording').click();
      await expect(getText(page, 'Needs connection')).toBeVisible();
      await page.context().setOffline(false);
    });

    const { conversations } = await (await learner.api.get('/conversations')).json();
    expect(conversations).toMatchObject([{ status: 'active', userTurnCount: 1 }]);
  });

  test('the drill analyzes a reading of a wordbook example', async ({ page, learner }) => {
    await seedWords(page, learner.api, [
      { term: 'reliable', definition: 'Able to be trusted.', example: RECORDED_SENTENCE },
    ]);
    await getButton(page, /^reliable/).click();
    await getButton(page, 'Say it').click();

    await holdRecordButton(page);

    await expect(getText(page, /^\d+ wpm$/)).toBeVisible();
  });

  test('a persona remembers a fact until the learner clears it', async ({
    page,
    learner: _learner,
  }) => {
    await openPersonas(page);
    await startInterview(page);
    await getButton(page, 'Type instead').click();
    await typeAnswer(page, 'I work as a data engineer at a bank.');
    await typeAnswer(page, 'I have to go. Goodbye!');
    await getButton(page, 'See summary').click();
    await getButton(page, 'Done').click();

    await getButton(page, /^Remembers:.*data engineer/).click();
    await getButton(page, 'Clear memory').click();
    await getButton(page, 'Yes, forget everything').click();

    await expect(getText(page, 'Remembers:')).toBeHidden();
  });
});

test('Acceptance check 9: a denied microphone is explained, and typing works', async ({
  page,
  learner: _learner,
}) => {
  await openPersonas(page);
  await startInterview(page);

  await expect(getText(page, 'The microphone is off')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await getButton(page, 'Use text-only chat').click();
  await typeAnswer(page, 'I lead a small platform team.');
});
