import type { Game } from '@offcuff/domain';

import type { IconName } from '@/components/Icon';
import type { TintName } from '@/theme/colors';
import { GAME_ICONS } from '@/theme/semanticTints';

export const GAME_DETAILS: Record<Game, { icon: IconName; tint: TintName; summary: string }> = {
  fixSentence: { ...GAME_ICONS.fixSentence, summary: 'Rewrite an awkward sentence.' },
  pickNatural: { ...GAME_ICONS.pickNatural, summary: 'Three options. Only one sounds right.' },
  toneShift: { ...GAME_ICONS.toneShift, summary: 'Say it formally, or say it casually.' },
};
