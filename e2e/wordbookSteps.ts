import { randomUUID } from 'node:crypto';

import type { APIRequestContext, Page } from '@playwright/test';
import { v5 as createUuidV5 } from 'uuid';

import { expect, getButton, getField, openTab } from './fixtures';

export interface SeededWord {
  /** In lower case, so that it equals its term key. */
  term: string;
  definition: string;
  example?: string;
  sourceType?: string;
  sourceId?: string;
  sourceTitle?: string;
  /** Without it, the entry is new and due. */
  schedule?: { status: string; ease: number; intervalDays: number; nextReview: string };
}

/** Saves `words` on the server as another device would, and restarts the app on the Wordbook. */
export async function seedWords(
  page: Page,
  api: APIRequestContext,
  words: SeededWord[],
): Promise<void> {
  const { id: userId } = await (await api.get('/me')).json();
  const mutations = words.flatMap(({ schedule, ...fields }, index) => {
    const id = createUuidV5(fields.term, userId);
    const createdAt = new Date(Date.now() - (words.length - index) * 1000).toISOString();
    const defaults = { example: '', sourceType: 'manual', sourceId: null, sourceTitle: null };
    const data = { ...defaults, ...fields, createdAt, addedDate: formatLocalDate(0) };
    const word = { type: 'word', id, data, updatedAt: 1 };
    return schedule ? [word, { ...word, type: 'reviewSchedule', data: schedule }] : [word];
  });
  const response = await api.post('/sync/push', { data: { deviceId: randomUUID(), mutations } });
  expect((await response.json()).results).toEqual(mutations.map(() => ({ status: 'applied' })));

  await page.reload();
  await openTab(page, 'Wordbook');
  await expect(getButton(page, 'Review')).toBeVisible();
}

/** Deletes the entry for `term` as another device would. */
export async function deleteWordOnServer(api: APIRequestContext, term: string): Promise<void> {
  const { id: userId } = await (await api.get('/me')).json();
  const id = createUuidV5(term, userId);
  const mutations = [{ type: 'word', id, data: null, updatedAt: Date.now() }];
  await expect(
    await api.post('/sync/push', { data: { deviceId: randomUUID(), mutations } }),
  ).toBeOK();
}

/** Returns the local date `dayOffset` days from now, as `YYYY-MM-DD`. */
export function formatLocalDate(dayOffset: number): string {
  const date = new Date();
  date.setDate(date.getDate() + dayOffset);
  return date.toLocaleDateString('en-CA');
}

/** From the Wordbook, submits the form for a new word. */
export async function addWord(page: Page, term: string): Promise<void> {
  await getButton(page, 'Add a word').click();
  await getField(page, 'Word or phrase').fill(term);
  await getButton(page, 'Add').click();
}

export async function answerCard(page: Page, answer: 'Know' | 'Unsure' | 'Forgot'): Promise<void> {
  await getButton(page, 'Show answer').click();
  await getButton(page, new RegExp(`^${answer},`)).click();
}
