import { addDaysToDate, getLocalDate } from '@offcuff/domain';

import type { ServerContext } from '../src/context';
import { deleteUser, signUp } from '../src/features/accounts/service';
import { authenticateAccessToken } from '../src/features/accounts/sessions';
import { askCoach } from '../src/features/coach/ask-coach';
import { completeOnboarding } from '../src/features/me/service';
import { requireProfile } from '../src/features/profiles/service';
import { ApiError } from '../src/http/api-error';
import { createFakeClock } from '../test/fake-clock';
import { type DemoHistory, readDemoHistory } from './demo/demo-history';
import { SimulatedLearner } from './demo/simulated-learner';

export const DEMO_CREDENTIALS = { email: 'demo@offcuff.test', password: 'offcuff-demo' };

/** Creates the demo account with its history, unless it exists. It calls no language model. */
export async function seedDemoAccount(serverContext: ServerContext): Promise<void> {
  const clock = createFakeClock();
  const providers = { ...serverContext.providers, languageModel: null };
  const context = { ...serverContext, clock, providers };
  const history = readDemoHistory();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const today = getLocalDate(serverContext.clock.getNow(), timeZone);
  const setDaysAgo = (daysAgo: number): void =>
    clock.setNow(`${addDaysToDate(today, -daysAgo)}T12:00`);

  setDaysAgo(history.signUpDaysAgo);
  const userId = await signUpIfMissing(context);
  if (userId === null) {
    return;
  }
  try {
    const profile = await completeOnboarding(context, userId, {
      level: 'C1',
      goals: ['work'],
      timeZone,
    });
    const learner = new SimulatedLearner(context, profile);
    for (let daysAgo = history.signUpDaysAgo; daysAgo > 0; daysAgo -= 1) {
      setDaysAgo(daysAgo);
      await replayPractice(learner, history, daysAgo);
      for (const { text } of selectDay(history.coachMessages, daysAgo)) {
        await askCoach(context, await requireProfile(context.database, userId), { text });
      }
    }
  } catch (error) {
    // A partial history would otherwise stay, because an existing account is never seeded again.
    await deleteUser(context.database, userId);
    throw error;
  }
}

async function signUpIfMissing(context: ServerContext): Promise<string | null> {
  try {
    const { accessToken } = await signUp(context, DEMO_CREDENTIALS);
    return (await authenticateAccessToken(context, accessToken)).id;
  } catch (error) {
    if (error instanceof ApiError && error.code === 'emailTaken') {
      return null;
    }
    throw error;
  }
}

async function replayPractice(
  learner: SimulatedLearner,
  history: DemoHistory,
  daysAgo: number,
): Promise<void> {
  if (history.reviewDaysAgo.includes(daysAgo)) {
    await learner.reviewDueWords();
  }
  if (history.readingDaysAgo.includes(daysAgo)) {
    await learner.completePractice('reading');
  }
  for (const terms of selectDay(history.savedTerms, daysAgo)) {
    await learner.saveTerms(terms);
  }
  for (const draft of selectDay(history.drafts, daysAgo)) {
    await learner.writeDraft(draft);
  }
  for (const round of selectDay(history.rounds, daysAgo)) {
    await learner.playRound(round);
  }
  for (const conversation of selectDay(history.conversations, daysAgo)) {
    await learner.holdConversation(conversation);
  }
}

function selectDay<Entry extends { daysAgo: number }>(entries: Entry[], daysAgo: number): Entry[] {
  return entries.filter((entry) => entry.daysAgo === daysAgo);
}
