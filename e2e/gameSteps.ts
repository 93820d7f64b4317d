import { randomUUID } from 'node:crypto';

import type { APIRequestContext, Locator, Page } from '@playwright/test';

import { expect, getButton, getField } from './fixtures';

export const OWN_SENTENCE = 'I would like to discuss about the launch with you this week.';
export const OWN_SENTENCE_REWRITE = 'I would like to talk about the launch with you this week.';

export async function checkFaultyEmail(api: APIRequestContext): Promise<void> {
  const body = `Hi Sam,\n\n${OWN_SENTENCE} Could you send me the new plan by Friday?\n\nBest regards,\nAna`;
  const data = { draftId: randomUUID(), type: 'email', title: 'Launch', body };
  await expect(await api.post('/ai/feedback', { data })).toBeOK();
}

export async function openGames(page: Page): Promise<void> {
  await getButton(page, /Games/).first().click();
}

/** Starts a game from the menu. The cards of the packs, which name their game too, come later. */
export async function startGame(page: Page, gameName: string): Promise<void> {
  await getButton(page, new RegExp(gameName)).first().click();
}

export function getOptions(page: Page): Locator {
  return page.getByRole('group', { name: 'Options' }).getByRole('button');
}

/** Skips the items of a Fix the sentence round until `sentence` is the one to fix. */
export async function skipToSentence(page: Page, sentence: string): Promise<void> {
  while ((await getField(page, 'Your version').inputValue()) !== sentence) {
    await getButton(page, 'Show answer').click();
    await getButton(page, 'Next').click();
  }
}
