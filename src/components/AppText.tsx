import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, useColor } from '@/theme/theme';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/theme/tokens';

type TextVariant = keyof typeof TYPOGRAPHY;

/** Text that is already large grows less with the system text size, so that its words fit. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  statistic: 1.4,
  proseTitle: 1.4,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const textColor = useColor(color);

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: textColor, textAlign: align }, style]}
    />
  );
}
