import type { IconName } from '@/components/Icon';
import type { TintName } from '@/theme/colors';
import type { Game } from '@offcuff/domain';

export const GAME_DETAILS: Record<Game, { icon: IconName; tint: TintName; summary: string }> = {
  fixSentence: { icon: 'construct-outline', tint: 'red', summary: 'Rewrite an awkward sentence.' },
  pickNatural: {
    icon: 'checkmark-done-outline',
    tint: 'blue',
    summary: 'Three options. Only one sounds right.',
  },
  toneShift: {
    icon: 'swap-horizontal-outline',
    tint: 'plum',
    summary: 'Say it formally, or say it casually.',
  },
};
