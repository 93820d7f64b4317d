import type { Dashboard } from '@/api/coach';
import type { DraftWithStatus } from '@/hooks/useDraftStatuses';
import type { ReadingPosition } from '@/stores/readingStore';
import { formatCount } from '@/wording/formatCount';

export function describeWriting(drafts: DraftWithStatus[]): string {
  const openCount = drafts.filter(({ status }) => status !== 'reviewed').length;
  if (openCount > 0) {
    return `${formatCount(openCount, 'draft')} in progress`;
  }
  return drafts.length > 0 ? `${formatCount(drafts.length, 'draft')} checked` : 'Emails and essays';
}

export function describeSpeaking(dashboard: Dashboard | undefined): string {
  if (dashboard?.latestWpm) {
    return `Last pace ${dashboard.latestWpm}\u00A0wpm`;
  }
  return dashboard?.lastPartnerName ? `Last with ${dashboard.lastPartnerName}` : 'Talk it through';
}

export function describeReading(
  dashboard: Dashboard | undefined,
  positions: ReadingPosition[],
): string {
  if (positions[0]?.isFinished === false) {
    return 'Continue reading';
  }
  const newIds = (dashboard?.newestArticleIds ?? []).filter(
    (id) => !positions.some(({ articleId }) => articleId === id),
  );
  return newIds.length > 0 ? formatCount(newIds.length, 'new article') : 'News and articles';
}

export function describeGames(dashboard: Dashboard | undefined): string {
  return dashboard?.mistakeItemCount
    ? `${formatCount(dashboard.mistakeItemCount, 'mistake')} to fix`
    : 'Five quick questions';
}
