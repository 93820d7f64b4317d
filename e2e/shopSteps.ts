import type { Page } from '@playwright/test';

import { getButton } from './fixtures';

/** From Home, opens the Shop. */
export async function openShop(page: Page): Promise<void> {
  await getButton(page, /Open the shop$/).click();
}

/** From the Shop, spends 30 of the 50 starting coins. */
export async function unlockInterviewPack(page: Page): Promise<void> {
  await getButton(page, 'Unlock: Job interviews').click();
  await getButton(page, 'Unlock for 30 coins').click();
  await getButton(page, 'Play: Job interviews').waitFor();
}
