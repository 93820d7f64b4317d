import { countDaysBetween, type LocalDate, type WordSourceType } from '@offcuff/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { WordEntry } from '@/stores/wordEntry';
import { formatCount } from '@/wording/formatCount';

const DAYS_PER_YEAR = 365;

export const WORD_SOURCE_LABELS: Record<WordSourceType, string> = {
  reading: 'Reading',
  writing: 'Writing',
  speaking: 'Speaking',
  manual: 'Added by you',
};

export const NO_DEFINITION_TEXT = 'No definition yet';

/** Returns `today`, `tomorrow` or `on Friday 5 March`. An overdue date reads as `today`. */
export function formatReviewDate(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount <= 0) {
    return 'today';
  }
  if (dayCount === 1) {
    return 'tomorrow';
  }
  return `on ${format(parseISO(date), dayCount < DAYS_PER_YEAR ? 'EEEE d MMMM' : 'd MMMM yyyy')}`;
}

export function formatInterval(intervalDays: number): string {
  return intervalDays === 0 ? 'again today' : formatCount(intervalDays, 'day');
}

export function formatUseCount(useCount: number): string {
  return `Used ${['once', 'twice'][useCount - 1] ?? formatCount(useCount, 'time')}`;
}

/** Returns a line such as `From your meeting with Daniel`. */
export function describeSource({ sourceType, sourceTitle }: WordEntry): string {
  if (!sourceTitle) {
    return sourceType === 'manual' ? WORD_SOURCE_LABELS.manual : `From your ${sourceType}`;
  }
  return sourceType === 'speaking'
    ? `From your ${sourceTitle.charAt(0).toLowerCase()}${sourceTitle.slice(1)}`
    : `From “${sourceTitle}”`;
}
