import type { TextStyle } from 'react-native';
import { useStore } from 'zustand';

import { useUserScope } from '@/hooks/useUserScope';
import type { TextSize } from '@/stores/readingStore';
import { TYPOGRAPHY } from '@/theme/tokens';

export const TEXT_SCALES: Record<TextSize, number> = {
  small: 0.9,
  medium: 1,
  large: 1.18,
  extraLarge: 1.36,
};

export function useTextSize(): TextSize {
  return useStore(useUserScope().reading.state, (state) => state.textSize);
}

/** Returns the size of `variant` at the reader's chosen text size. */
export function useScaledText(variant: keyof typeof TYPOGRAPHY): TextStyle {
  const scale = TEXT_SCALES[useTextSize()];
  const { fontSize, lineHeight } = TYPOGRAPHY[variant];
  return { fontSize: Math.round(fontSize * scale), lineHeight: Math.round(lineHeight * scale) };
}
