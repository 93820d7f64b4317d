import { type ReactElement, use } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { MaxFontScaleContext } from '@/theme/fontScale';
import { type ColorName, useColor } from '@/theme/theme';
import { TYPOGRAPHY } from '@/theme/tokens';

type TextVariant = keyof typeof TYPOGRAPHY;

/** Text that is already large or bold grows less with the system text size, so that its words fit. */
const VARIANT_MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  statistic: 1.4,
  proseTitle: 1.4,
  heading: 1.6,
  rowTitle: 1.6,
  button: 1.6,
  badge: 1.6,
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
  const maxFontScale = Math.min(
    use(MaxFontScaleContext),
    VARIANT_MAX_FONT_SCALES[variant] ?? Infinity,
  );

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[TYPOGRAPHY[variant], { color: textColor, textAlign: align }, style]}
    />
  );
}
