import { type PracticeType, WORD_LIMITS } from '@offcuff/domain';

import type { CoachSuggestion } from '@/api/coach';
import { formatCount } from '@/wording/formatCount';

export type HomeSuggestion = Pick<CoachSuggestion, 'headline' | 'reason' | 'minutes' | 'target'>;

const REVIEWED_WORDS_PER_MINUTE = 5;

export const WRITING_SUGGESTION: HomeSuggestion = {
  headline: 'Keep your English moving',
  reason: 'Write a short email. What you write shows your coach what to work on next.',
  minutes: 5,
  target: { practiceType: 'writing', draftType: 'email', promptId: null },
};

export function needsConnection(practiceType: PracticeType): boolean {
  return practiceType === 'speaking' || practiceType === 'game';
}

/** Returns practice that needs no server. A review comes first, since it can be finished offline. */
export function chooseOfflineSuggestion(dueCount: number): HomeSuggestion {
  if (dueCount === 0) {
    return WRITING_SUGGESTION;
  }
  const cardCount = Math.min(dueCount, WORD_LIMITS.maxReviewSessionSize);
  return {
    headline: `Review ${formatCount(cardCount, 'word')}`,
    reason: 'It works without a connection, and counts towards your streak.',
    minutes: Math.ceil(cardCount / REVIEWED_WORDS_PER_MINUTE),
    target: { practiceType: 'review' },
  };
}
