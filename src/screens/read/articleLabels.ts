import type { Level } from '@offcuff/domain';

import type { TextSource } from '@/api/reading';

export const SOURCE_LABELS: Record<TextSource, string> = {
  news: 'News',
  business: 'Business',
  academic: 'Academic',
  pasted: 'Your text',
};

export const LEVEL_LABELS: Record<Level, string> = { B1: 'B1 · Foundation', B2: 'B2', C1: 'C1' };

/** `progress` is from 0 to 1. */
export function formatTimeLeft(minutes: number, progress: number): string {
  return `${Math.max(1, Math.round(minutes * (1 - progress)))} min left`;
}
