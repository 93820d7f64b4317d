import type { APIRequestContext, Page } from '@playwright/test';

import { SERVER_URL } from '../environment';
import { expect, getButton, getText, test } from '../fixtures';
import { holdRecordButton, MICROPHONE_LAUNCH_OPTIONS } from '../speakingSteps';
import { seedWords } from '../wordbookSteps';
import { captureScreen } from './captureScreen';
import { stallRequests } from './requestStates';

const PRONUNCIATION_URL = `${SERVER_URL}/ai/pronunciation`;
const SENTENCE = 'I had to push back, because we need longer to develop the export.';
const STRESS_HINTS = [{ word: 'develop', wordIndex: 10, display: 'de·VEL·op' }];

test.use({ launchOptions: MICROPHONE_LAUNCH_OPTIONS });

async function openDrill(page: Page, api: APIRequestContext, example: string): Promise<void> {
  await seedWords(page, api, [{ term: 'push back', definition: 'To object politely.', example }]);
  await getButton(page, /^push back/).click();
  await getButton(page, 'Say it').click();
}

async function recordWithReport(page: Page, report: object): Promise<void> {
  await page.route(PRONUNCIATION_URL, (route) => route.fulfill({ json: report }));
  await holdRecordButton(page, 1000);
  await expect(getText(page, 'Hold to try again')).toBeVisible();
}

test.describe('with the microphone allowed', () => {
  test.use({ permissions: ['microphone'] });

  test('reports', async ({ page, learner }) => {
    await openDrill(page, learner.api, SENTENCE);
    await captureScreen(page, 'speak-drill');
    await holdRecordButton(page);
    await expect(getText(page, 'That didn’t sound like this text')).toBeVisible();
    await captureScreen(page, 'speak-drill-mismatch');

    await recordWithReport(page, { wpm: 132, pauseCount: 1, stressHints: STRESS_HINTS });
    await captureScreen(page, 'speak-drill-report');
    await recordWithReport(page, { wpm: 98, pauseCount: 0, stressHints: [] });
    await captureScreen(page, 'speak-drill-clean');

    await stallRequests(page, PRONUNCIATION_URL);
    await holdRecordButton(page, 1000);
    await captureScreen(page, 'speak-drill-checking');
  });

  test('a long text with no connection', async ({ page, learner }) => {
    await openDrill(page, learner.api, `${SENTENCE} ${SENTENCE} ${SENTENCE}`);
    await page.context().setOffline(true);
    await holdRecordButton(page, 1000);
    await expect(getButton(page, 'Retry')).toBeVisible();
    await captureScreen(page, 'speak-drill-offline');
  });
});

test('a denied microphone', async ({ page, learner }) => {
  await openDrill(page, learner.api, SENTENCE);
  await captureScreen(page, 'speak-drill-denied');
});
