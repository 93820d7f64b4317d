import type { Page } from '@playwright/test';

const ANIMATION_DELAY_MILLISECONDS = 500;
const LAYOUT_DELAY_MILLISECONDS = 350;

// The last variant is the test's own, so that the test continues as it started.
const VARIANTS = [
  { colorScheme: 'dark', width: 320, height: 568 },
  { colorScheme: 'light', width: 320, height: 568 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const;

/** Saves the current screen in both themes and both sizes under `output/screenshots/`. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DELAY_MILLISECONDS);
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(LAYOUT_DELAY_MILLISECONDS);
    await page.screenshot({ path: `output/screenshots/${name}.${colorScheme}-${width}.png` });
  }
}
