import path from 'node:path';

import type { LaunchOptions, Page } from '@playwright/test';

import { findChromium } from './environment';
import { expect, getButton, getField } from './fixtures';

const RECORDING_PATH = path.resolve('server/test/recordings/read-sentence.wav');
/** A little longer than the recording. */
const SPEAKING_MILLISECONDS = 3600;

export const RECORDED_SENTENCE = 'We should develop a more reliable plan together.';

/** Makes Chromium's microphone play a recording, from its start on each capture. */
export const MICROPHONE_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${RECORDING_PATH}%noloop`,
  ],
};

export async function openPersonas(page: Page): Promise<void> {
  await getButton(page, /^Speak/).click();
}

/** From the persona list. */
export async function startInterview(page: Page): Promise<void> {
  await getButton(page, /^Daniel Whitlock/).click();
  await page.getByRole('radio', { name: 'Interview' }).click();
  await getButton(page, 'Start conversation').click();
  await expect(getButton(page, 'Listen slowly')).toBeVisible();
}

export async function holdRecordButton(
  page: Page,
  milliseconds = SPEAKING_MILLISECONDS,
): Promise<void> {
  await getButton(page, 'Record').click({ delay: milliseconds });
}

/** Runs `takeTurn`, then waits for the persona's reply. */
export async function waitForReplyTo(page: Page, takeTurn: () => Promise<void>): Promise<void> {
  const replies = getButton(page, 'Listen slowly');
  const replyCount = await replies.count();
  await takeTurn();
  await expect(replies).toHaveCount(replyCount + 1);
}

export async function typeAnswer(page: Page, text: string): Promise<void> {
  await waitForReplyTo(page, async () => {
    await getField(page, 'Your answer').fill(text);
    await getButton(page, 'Send').click();
  });
}
