import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/theme';

import { AppText } from './AppText';
import { Column } from './Stack';

/** A larger label would break within a word in a third of a narrow screen. */
const MAX_LABEL_FONT_SCALE = 1.4;

interface StatisticProps {
  /** Null is shown as a dash. */
  value: string | number | null;
  label: string;
  color?: ColorName;
  labelColor?: ColorName;
  /** By default, the statistics of a row have equal widths. */
  style?: StyleProp<ViewStyle>;
}

/** A large figure above its label, read as one element by screen readers. */
export function Statistic({
  value,
  label,
  color,
  labelColor = 'textSecondary',
  style = styles.equalWidth,
}: StatisticProps): ReactElement {
  return (
    <Column
      accessible
      aria-label={value === null ? label : `${value} ${label}`}
      gap="none"
      style={style}
    >
      <AppText variant="statistic" color={color} align="center">
        {value ?? '–'}
      </AppText>
      <AppText
        variant="caption"
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  equalWidth: { flex: 1 },
});
