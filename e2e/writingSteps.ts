import type { Page } from '@playwright/test';

import { expect, getButton, getField } from './fixtures';

export const SIXTY_WORD_EMAIL = `Hi Sam,

I would like to discuss about the launch. We found two serious problems in the payment flow and I made a research on both. You must give us one more week, because the team cannot test the fixes before Monday. I will revert to you by Friday with a new plan and a clear date.

Best regards,
Ana`;

export const FIFTEEN_WORD_EMAIL =
  'Hi Sam,\n\nI would like to discuss about the launch. We found two serious problems';

export async function openWritingTasks(page: Page): Promise<void> {
  await getButton(page, /^Write/)
    .last()
    .click();
}

/** From Home, opens a new email and types `body`. */
export async function writeEmail(page: Page, body: string): Promise<void> {
  await openWritingTasks(page);
  await getButton(page, 'New email').click();
  await getField(page, 'Title').fill('Launch date');
  await getField(page, 'Your text').fill(body);
}

export async function checkDraft(page: Page): Promise<void> {
  await getButton(page, 'Check').click();
  await expect(page.getByRole('heading', { name: 'Feedback' })).toBeVisible();
}
