import type { ReviewAnswer } from '@offcuff/domain';

import type { HapticEffect } from '@/platform/services';
import type { TintName } from '@/theme/colors';

export const ANSWERS: ReviewAnswer[] = ['forgot', 'unsure', 'know'];

export const ANSWER_OPTIONS: Record<
  ReviewAnswer,
  { label: string; tint: TintName; hapticEffect: HapticEffect }
> = {
  forgot: { label: 'Forgot', tint: 'red', hapticEffect: 'error' },
  unsure: { label: 'Unsure', tint: 'gold', hapticEffect: 'warning' },
  know: { label: 'Know', tint: 'green', hapticEffect: 'success' },
};
