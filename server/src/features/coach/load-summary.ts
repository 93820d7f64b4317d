import { getCurrentStreak, getLocalDate } from '@offcuff/domain';

import type { ServerContext } from '../../context';
import type { LearnerSummary } from '../../language/coach/learner-summary';
import { listUnfinishedArticles } from '../articles/finished-articles';
import { listRecentRounds } from '../games/history';
import { listPersonas } from '../personas/service';
import { getPracticeTotals } from '../practice/totals';
import type { Profile } from '../profiles/service';
import { loadPracticeHistory } from '../progress/practice-history';
import { listTermsToUse } from '../words/service';
import { getWordbookStatistics } from '../words/statistics';
import { listEvents } from './events';

const ROUND_COUNT = 20;
const ARTICLE_COUNT = 6;

export async function loadLearnerSummary(
  context: ServerContext,
  profile: Profile,
): Promise<LearnerSummary> {
  const { database, content, clock } = context;
  const { authUserId: userId, level, goals, coins, timeZone } = profile;
  const now = clock.getNow();
  const today = getLocalDate(now, timeZone);
  const [history, practiceTotals, rounds, wordbook, [termToUse], personas, articles, events] =
    await Promise.all([
      loadPracticeHistory(context, userId),
      getPracticeTotals(database, userId),
      listRecentRounds(database, userId, ROUND_COUNT),
      getWordbookStatistics(database, userId, today),
      listTermsToUse(database, userId, { today, count: 1 }),
      listPersonas(context, userId),
      listUnfinishedArticles(database, { userId, level, count: ARTICLE_COUNT }),
      listEvents(database, userId),
    ]);
  const hasUnusedTerm = wordbook.usedCount < wordbook.totalCount;

  return {
    ...history,
    level,
    goals,
    coins,
    streakDays: getCurrentStreak(profile, today),
    now,
    today,
    practiceTotals,
    rounds,
    wordbook,
    unusedTerm: hasUnusedTerm ? (termToUse ?? null) : null,
    personas: personas.filter(({ isUnlocked }) => isUnlocked),
    articles,
    events,
    writingPrompts: content.writingPrompts,
  };
}
