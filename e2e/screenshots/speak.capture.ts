import type { Page } from '@playwright/test';

import { SERVER_URL } from '../environment';
import { expect, getButton, getField, getText, openTab, test } from '../fixtures';
import {
  holdRecordButton,
  MICROPHONE_LAUNCH_OPTIONS,
  openPersonas,
  startInterview,
  typeAnswer,
  waitForReplyTo,
} from '../speakingSteps';
import { seedWords } from '../wordbookSteps';
import { captureScreen } from './captureScreen';
import { failRequests, stallRequests } from './requestStates';

const TYPED_ANSWERS = [
  'I work as a data engineer, and I lead the payments migration.',
  'It depends of the review, and we still have to develop the export.',
  'Um, we discussed about the deadline and, like, cut the scope.',
];

const FAULTY_ANSWER =
  'I am working here since 2020. It depends of the client. I am agree with my team. Last year we did a mistake. Now I need more informations.';

const GOAL_WORDS = [
  { term: 'push back', definition: 'To object politely.' },
  { term: 'trade-off', definition: 'A loss accepted for a gain.' },
  { term: 'get the ball rolling', definition: 'To start something.' },
];

test.use({ launchOptions: MICROPHONE_LAUNCH_OPTIONS });

/** Acknowledges a matching Socket.IO event (packet type 42) with a provider failure (type 43). */
async function refuseEventsContaining(page: Page, text: string): Promise<void> {
  const error = { code: 'providerFailed', message: 'That didn’t work this time.' };
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((message) => {
      const acknowledgementId = /^42(\d+)/.exec(String(message))?.[1];
      if (acknowledgementId && message.includes(text)) {
        socket.send(`43${acknowledgementId}${JSON.stringify([{ error }])}`);
      } else {
        server.send(message);
      }
    });
  });
}

async function typeAnswers(page: Page, answers: string[]): Promise<void> {
  for (const answer of answers) {
    await typeAnswer(page, answer);
  }
}

test.describe('with the microphone allowed', () => {
  test.use({ permissions: ['microphone'] });

  test('conversation, summary and history', async ({ page, learner: _learner }) => {
    await openPersonas(page);
    await getButton(page, /^Daniel Whitlock/).click();
    await captureScreen(page, 'speak-scenario');
    await getButton(page, 'Start conversation').click();
    await getButton(page, 'Hint').click();
    await captureScreen(page, 'speak-hint');
    await getButton(page, 'Got it').click();

    for (let turnCount = 0; turnCount < 3; turnCount += 1) {
      await waitForReplyTo(page, () => holdRecordButton(page));
    }
    await captureScreen(page, 'speak-tips');
    await getButton(page, 'Record').click();
    await page.waitForTimeout(4000);
    await captureScreen(page, 'speak-recording');
    await getButton(page, 'Discard recording').click();

    await getButton(page, 'Type instead').click();
    await typeAnswers(page, TYPED_ANSWERS);
    await captureScreen(page, 'speak-typing');
    await getButton(page, 'End').click();
    await expect(getText(page, 'Top issues')).toBeVisible();
    await captureScreen(page, 'speak-summary');
    await getText(page, 'Daniel will remember').scrollIntoViewIfNeeded();
    await captureScreen(page, 'speak-summary-end');

    await getButton(page, 'Done').click();
    await captureScreen(page, 'speak-personas');
    await getButton(page, /Locked/)
      .first()
      .click();
    await captureScreen(page, 'speak-locked');
    await getButton(page, 'Not now').click();
    await getButton(page, /^Remembers:/).click();
    await captureScreen(page, 'speak-memory');
    await getButton(page, 'Clear memory').click();
    await captureScreen(page, 'speak-memory-clear');
    await getButton(page, 'Yes, forget everything').click();
    await getButton(page, 'Past conversations').click();
    await getButton(page, /^Interview with Daniel/).click();
    await captureScreen(page, 'speak-transcript');
  });

  test('goals and a failed turn', async ({ page, learner }) => {
    await refuseEventsContaining(page, 'retry');
    await seedWords(page, learner.api, GOAL_WORDS);
    await openTab(page, 'Home');
    await openPersonas(page);
    await startInterview(page);
    await getButton(page, 'Type instead').click();
    await typeAnswer(page, 'I pushed back, because it depends of what we develop.');
    await getButton(page, 'Show 1 more tip').click();
    await captureScreen(page, 'speak-goals');

    await getButton(page, 'Hide tips').click();
    await getField(page, 'Your answer').fill('We added a retry.');
    await getButton(page, 'Send').click();
    await expect(getText(page, 'Not sent')).toBeVisible();
    await captureScreen(page, 'speak-failed');
  });

  test('interruptions', async ({ page, learner: _learner }) => {
    await openPersonas(page);
    await startInterview(page);
    await getButton(page, 'Record').click();
    await getButton(page, 'Send recording').click();
    await expect(getText(page, 'We didn’t hear anything')).toBeVisible();
    await captureScreen(page, 'speak-silence');
    await waitForReplyTo(page, () => holdRecordButton(page));

    await page.context().setOffline(true);
    await captureScreen(page, 'speak-reconnecting');
    await expect(getText(page, 'Needs connection')).toBeVisible();
    await captureScreen(page, 'speak-disconnected');
    await getButton(page, 'End conversation').click();
    await captureScreen(page, 'speak-exit');
    await getButton(page, 'Finish later').click();
    await getButton(page, /^Thea Marsh/).click();
    await captureScreen(page, 'speak-scenario-offline');

    await page.context().setOffline(false);
    await getButton(page, 'Back').click();
    await getButton(page, 'Past conversations').click();
    await captureScreen(page, 'speak-history');
    await getButton(page, /^Interview with Daniel/).click();
    await captureScreen(page, 'speak-transcript-unfinished');
  });
});

test('denied microphone and the turn cap', async ({ page, learner: _learner }) => {
  await openPersonas(page);
  await getButton(page, 'Past conversations').click();
  await captureScreen(page, 'speak-history-empty');
  await getButton(page, 'Back').click();
  await startInterview(page);
  await captureScreen(page, 'speak-denied');

  await getButton(page, 'Use text-only chat').click();
  await typeAnswers(page, Array(18).fill('We shipped it on time, and the client was happy.'));
  await getField(page, 'Your answer').fill('A long answer. '.repeat(140));
  await captureScreen(page, 'speak-cap');
});

test('no speech recognition', async ({ page, learner: _learner }) => {
  await page.route(`${SERVER_URL}/capabilities`, async (route) => {
    const capabilities = await (await route.fetch()).json();
    await route.fulfill({ json: { ...capabilities, hasTranscriber: false } });
  });
  await openPersonas(page);
  await startInterview(page);
  await captureScreen(page, 'speak-no-transcriber');
});

test('persona list with no connection', async ({ page, learner: _learner }) => {
  await page.context().setOffline(true);
  await openPersonas(page);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'speak-personas-offline');
  await getButton(page, 'Past conversations').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'speak-history-offline');
});

test('many corrections', async ({ page, learner: _learner }) => {
  await openPersonas(page);
  await startInterview(page);
  await getButton(page, 'Use text-only chat').click();
  await typeAnswer(page, FAULTY_ANSWER);
  await captureScreen(page, 'speak-corrections');
  await getButton(page, 'End').click();
  await getText(page, 'More corrections').scrollIntoViewIfNeeded();
  await captureScreen(page, 'speak-summary-corrections');
  await getButton(page, 'Done').click();
  await getButton(page, 'Past conversations').click();
  await getButton(page, /^Interview with Daniel/).click();
  await captureScreen(page, 'speak-transcript-corrections');
});

test('a faultless answer, then a failing server', async ({ page, learner: _learner }) => {
  await openPersonas(page);
  await startInterview(page);
  await getButton(page, 'Use text-only chat').click();
  await typeAnswer(page, 'I build payment systems for small shops.');
  await getButton(page, 'End').click();
  await expect(getText(page, 'Nothing stood out')).toBeVisible();
  await captureScreen(page, 'speak-summary-brief');
  await getButton(page, 'Done').click();
  await getButton(page, 'Past conversations').click();

  const detailUrl = `${SERVER_URL}/conversations/*`;
  await failRequests(page, detailUrl);
  await getButton(page, /^Interview with Daniel/).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'speak-transcript-error');
  await stallRequests(page, detailUrl);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'speak-transcript-loading');
});

test('a long custom context', async ({ page, learner: _learner }) => {
  await openPersonas(page);
  await getButton(page, /^Samira Haddad/).click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('textbox').fill('I want to ask my manager for a pay rise. '.repeat(200));
  await captureScreen(page, 'speak-scenario-long');
});

test('loading', async ({ page, learner: _learner }) => {
  await stallRequests(page, `${SERVER_URL}/personas`);
  await stallRequests(page, `${SERVER_URL}/conversations*`);
  await openPersonas(page);
  await captureScreen(page, 'speak-personas-loading');
  await getButton(page, 'Past conversations').click();
  await captureScreen(page, 'speak-history-loading');
});

test('a conversation that is slow to start', async ({ page, learner: _learner }) => {
  await page.routeWebSocket(/socket\.io/, () => undefined);
  await page.reload();
  await openPersonas(page);
  await getButton(page, /^Daniel Whitlock/).click();
  await getButton(page, 'Start conversation').click();
  await captureScreen(page, 'speak-conversation-loading');
});

test('a conversation that cannot start', async ({ page, learner: _learner }) => {
  await refuseEventsContaining(page, 'conversation:start');
  await page.reload();
  await openPersonas(page);
  await getButton(page, /^Daniel Whitlock/).click();
  await getButton(page, 'Start conversation').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'speak-conversation-error');
});
