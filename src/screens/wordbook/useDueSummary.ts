import { isReviewDue } from '@offcuff/domain';

import { useToday } from '@/hooks/useToday';
import { useWords } from '@/hooks/useWords';
import { findNextReviewDate } from '@/stores/wordEntry';

import { formatReviewDate } from './wordbookWording';

interface DueSummary {
  dueCount: number;
  /** As `formatReviewDate` words it. Null for an empty wordbook. */
  nextReviewText: string | null;
}

export function useDueSummary(): DueSummary {
  const entries = useWords();
  const today = useToday();
  const nextDate = findNextReviewDate(entries);

  return {
    dueCount: entries.filter((entry) => isReviewDue(entry, today)).length,
    nextReviewText: nextDate && formatReviewDate(nextDate, today),
  };
}
