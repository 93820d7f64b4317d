import type { Locator, Page } from '@playwright/test';

import { expect, getButton, getField, getText } from './fixtures';

export const ARTICLE_TITLE = 'Why central banks move so slowly';

export function getArticleCard(page: Page, title: string): Locator {
  return getButton(page, new RegExp(`^${title}`));
}

export async function openLibrary(page: Page): Promise<void> {
  await getButton(page, /^Read\b/)
    .first()
    .click();
  await expect(page.getByRole('radio', { name: 'Business' })).toBeVisible();
}

/** From the Library, opens the seed article `ARTICLE_TITLE`. */
export async function openArticle(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Business' }).click();
  await getArticleCard(page, ARTICLE_TITLE).click();
  await expect(getButton(page, 'Text size')).toBeVisible();
}

/** From the Library, pastes `body` and waits for the Reader. */
export async function pasteText(page: Page, title: string, body: string): Promise<void> {
  await getButton(page, 'Paste a text').click();
  await getField(page, 'Text').fill(body);
  await getField(page, 'Title (optional)').fill(title);
  await getButton(page, 'Start reading').click();
  await expect(getButton(page, 'Text size')).toBeVisible();
}

/** Scrolls the Reader until `locator`, which is not mounted while it is far away, is on screen. */
export async function scrollUntilVisible(page: Page, locator: Locator): Promise<void> {
  await page.mouse.move(195, 250);
  await expect(async () => {
    if ((await locator.count()) === 0) {
      await page.mouse.wheel(0, 400);
    }
    await locator.scrollIntoViewIfNeeded({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 30_000 });
}

export function getWord(page: Page, word: string): Locator {
  return getText(page, new RegExp(`^${word}$`)).first();
}

export async function tapWord(page: Page, word: string): Promise<void> {
  await scrollUntilVisible(page, getWord(page, word));
  await getWord(page, word).click();
}
