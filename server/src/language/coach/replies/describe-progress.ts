import { TARGET_WPM } from '@offcuff/domain';

import { calculateIssueRate, findLatestWpm, type LearnerSummary } from '../learner-summary';
import type { MistakeGroup } from '../mistake-groups';
import { formatCount, formatList } from '../wording';

/** A smaller change in issues per 100 words is called steady. */
const MIN_RATE_CHANGE = 0.5;
const MAX_NAMED_GROUP_COUNT = 2;

export function describeStreak({ streakDays }: LearnerSummary): string | null {
  return streakDays > 1 ? `You’ve practised ${streakDays} days in a row.` : null;
}

/** Compares the newer half of the recent drafts with the older half. */
export function describeWriting({ drafts }: LearnerSummary): string | null {
  if (drafts.length === 0) {
    return null;
  }
  const newerDraftCount = Math.ceil(drafts.length / 2);
  const newerRate = calculateIssueRate(drafts.slice(0, newerDraftCount));
  if (drafts.length === 1) {
    return `Your first draft had ${formatCount(newerRate, 'issue')} per 100 words.`;
  }
  const olderRate = calculateIssueRate(drafts.slice(newerDraftCount));
  if (Math.abs(newerRate - olderRate) < MIN_RATE_CHANGE) {
    return `Your writing is steady at about ${formatCount(newerRate, 'issue')} per 100 words.`;
  }
  const direction = newerRate < olderRate ? 'down' : 'up';
  return `Your recent drafts average ${formatCount(newerRate, 'issue')} per 100 words, ${direction} from ${olderRate}.`;
}

export function describePace(summary: LearnerSummary): string | null {
  const wpm = findLatestWpm(summary);
  if (wpm === null) {
    return null;
  }
  const { min, max } = TARGET_WPM;
  const outsidePosition = wpm < min ? 'below' : 'above';
  const position = wpm >= min && wpm <= max ? 'inside' : outsidePosition;
  return `You last spoke at ${wpm} words a minute, ${position} the ${min}–${max} target.`;
}

export function describeWordbook({ wordbook }: LearnerSummary): string | null {
  const { totalCount, knownCount } = wordbook;
  if (totalCount === 0) {
    return null;
  }
  return knownCount === 0
    ? `You’ve saved ${formatCount(totalCount, 'word')}.`
    : `You know ${knownCount} of your ${formatCount(totalCount, 'saved word')}.`;
}

export function describeFixedMistakes(summary: LearnerSummary): string | null {
  const fixedGroups = listGroups(summary, 'fixed');
  return fixedGroups.length > 0 ? `You’ve already fixed ${formatTitles(fixedGroups)}.` : null;
}

export function listGroups(
  summary: LearnerSummary,
  status: MistakeGroup['status'],
): MistakeGroup[] {
  return summary.mistakeGroups.filter((group) => group.status === status);
}

export function formatTitles(groups: MistakeGroup[]): string {
  return formatList(groups.slice(0, MAX_NAMED_GROUP_COUNT).map(({ title }) => `“${title}”`));
}
