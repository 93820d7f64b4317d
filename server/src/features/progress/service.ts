import { getLocalDate } from '@offcuff/domain';

import type { ServerContext } from '../../context';
import { ApiError } from '../../http/api-error';
import { getMistakeTarget } from '../../language/coach/activities';
import { calculateIssueRate } from '../../language/coach/learner-summary';
import type { MistakeGroup } from '../../language/coach/mistake-groups';
import { listPaceHistory } from '../conversations/history';
import type { Profile } from '../profiles/service';
import { listWordbookGrowth } from '../words/statistics';
import { loadPracticeHistory } from './practice-history';
import type { MistakeDetail, MistakeGroupView, Progress } from './schemas';

const PACE_CONVERSATION_COUNT = 12;
const GROWTH_WEEK_COUNT = 8;
const MAX_SHOWN_OCCURRENCE_COUNT = 20;

export async function getProgress(
  context: ServerContext,
  { authUserId: userId, timeZone }: Profile,
): Promise<Progress> {
  const today = getLocalDate(context.clock.getNow(), timeZone);
  const [{ drafts, mistakeGroups }, paces, growth] = await Promise.all([
    loadPracticeHistory(context, userId),
    listPaceHistory(context.database, userId, PACE_CONVERSATION_COUNT),
    listWordbookGrowth(context.database, userId, { today, weekCount: GROWTH_WEEK_COUNT }),
  ]);

  return {
    issueRates: drafts.toReversed().map((draft) => ({
      date: getLocalDate(draft.checkedAt, timeZone),
      value: calculateIssueRate([draft]),
    })),
    speakingPaces: paces.map(({ endedAt, averageWpm }) => ({
      date: getLocalDate(endedAt, timeZone),
      value: averageWpm,
    })),
    wordbookSizes: growth.map(({ date, totalCount }) => ({ date, value: totalCount })),
    mistakeGroups: mistakeGroups.map(createGroupView),
  };
}

export async function getMistakeDetail(
  context: ServerContext,
  userId: string,
  patternId: string,
): Promise<MistakeDetail> {
  const { mistakeGroups } = await loadPracticeHistory(context, userId);
  const group = mistakeGroups.find((candidate) => candidate.patternId === patternId);
  if (!group) {
    throw new ApiError(404, 'mistakeNotFound', 'That mistake isn’t in your recent work any more.');
  }
  const occurrences = group.occurrences
    .slice(0, MAX_SHOWN_OCCURRENCE_COUNT)
    .map((occurrence) => ({ ...occurrence, createdAt: occurrence.createdAt.toISOString() }));
  return { group: createGroupView(group), occurrences };
}

function createGroupView(group: MistakeGroup): MistakeGroupView {
  return { ...group, practiceTarget: getMistakeTarget(group) };
}
