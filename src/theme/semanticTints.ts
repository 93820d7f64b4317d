import type { FeedbackCategory, Game, PracticeType, WordStatus } from '@offcuff/domain';

import type { IconName } from '@/components/Icon';

import type { TintName } from './colors';

export const CATEGORY_TINTS: Record<FeedbackCategory, TintName> = {
  grammar: 'red',
  wordChoice: 'blue',
  tone: 'plum',
  structure: 'green',
};

export const WORD_STATUS_TINTS: Record<WordStatus, TintName> = {
  struggling: 'red',
  halfKnown: 'gold',
  known: 'green',
};

export const PRACTICE_ICONS: Record<PracticeType, { icon: IconName; tint: TintName }> = {
  writing: { icon: 'create-outline', tint: 'blue' },
  speaking: { icon: 'mic-outline', tint: 'red' },
  reading: { icon: 'newspaper-outline', tint: 'green' },
  game: { icon: 'game-controller-outline', tint: 'plum' },
  review: { icon: 'bookmark-outline', tint: 'gold' },
};

export const GAME_ICONS: Record<Game, { icon: IconName; tint: TintName }> = {
  fixSentence: { icon: 'construct-outline', tint: 'red' },
  pickNatural: { icon: 'checkmark-done-outline', tint: 'blue' },
  toneShift: { icon: 'swap-horizontal-outline', tint: 'plum' },
};
