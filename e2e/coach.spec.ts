import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, getButton, getField, getText, openTab, test } from './fixtures';
import { skipToSentence } from './gameSteps';
import { openPersonas, startInterview, typeAnswer } from './speakingSteps';

const WRITTEN_SENTENCE = 'The launch date depends of the security review.';
const SPOKEN_SENTENCE = 'My start date depends of my current project.';

async function sendMessage(page: Page, text: string): Promise<void> {
  await getField(page, 'Ask your coach').fill(text);
  await getButton(page, 'Send').click();
}

// A denial would replace the Type instead button with its own panel.
test.use({ permissions: ['microphone'] });

test('a mistake in a draft and in a conversation becomes the next practice', async ({
  page,
  learner,
}) => {
  const body = `Hi Sam,\n\n${WRITTEN_SENTENCE} Could you send me the new plan by Friday?\n\nBest regards,\nAna`;
  await learner.api.post('/ai/feedback', {
    data: { draftId: randomUUID(), type: 'email', title: 'Launch', body },
  });
  await openPersonas(page);
  await startInterview(page);
  await getButton(page, 'Type instead').click();
  await typeAnswer(page, SPOKEN_SENTENCE);
  await expect(getText(page, 'More natural')).toBeVisible();
  await page.goto('/');

  await openTab(page, 'Profile');
  await getButton(page, /^Prepositions after verbs.*Twice in writing and speech/).click();
  await expect(getText(page, WRITTEN_SENTENCE)).toBeVisible();
  await expect(getText(page, SPOKEN_SENTENCE)).toBeVisible();
  await getButton(page, 'Back').click();

  await openTab(page, 'Home');
  await expect(page.getByRole('heading', { name: 'Prepositions after verbs' })).toBeVisible();
  await getButton(page, /^Start/).click();
  await skipToSentence(page, WRITTEN_SENTENCE);
  await expect(getField(page, 'Your version')).toHaveValue(WRITTEN_SENTENCE);
});

test('a chat survives a restart, and its card opens the rehearsal', async ({
  page,
  learner: _,
}) => {
  await openTab(page, 'Coach');
  await sendMessage(page, 'i have a job intervew on friday');
  await expect(getText(page, /Your interview is .*Friday/)).toBeVisible();

  await page.reload();
  await openTab(page, 'Coach');
  await getButton(page, /Interview with Daniel/).click();

  await expect(page.getByRole('radio', { name: 'Interview' })).toBeChecked();
});

test('an upcoming event leads the card on Home until it is cancelled', async ({
  page,
  learner: _,
}) => {
  await openTab(page, 'Coach');
  await sendMessage(page, 'my presentation is tomorow');
  await expect(getText(page, /^Noted/)).toBeVisible();
  await openTab(page, 'Home');
  await expect(page.getByRole('heading', { name: 'Run through it aloud' })).toBeVisible();

  await openTab(page, 'Coach');
  await sendMessage(page, 'they called it off');
  await expect(getText(page, /out of the plan/)).toBeVisible();
  await openTab(page, 'Home');
  await expect(page.getByRole('heading', { name: 'Start your first practice' })).toBeVisible();
});
