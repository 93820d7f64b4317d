import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { PressableSurface } from '@/components/PressableSurface';
import { Row } from '@/components/Stack';
import type { TintName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';

interface StatisticPillProps {
  icon: IconName;
  tint: TintName;
  value: string;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
}

export function StatisticPill({
  icon,
  tint,
  value,
  label,
  onPress,
}: StatisticPillProps): ReactElement {
  const backgroundColor = useTheme().tints[tint].background;

  return (
    <PressableSurface
      isFlat
      aria-label={label}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <Row gap="tight" style={[styles.pill, { backgroundColor }]}>
        <Icon name={icon} size={17} color={tint} />
        <AppText variant="button" color={tint} maxFontSizeMultiplier={1.4}>
          {value}
        </AppText>
      </Row>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: { paddingHorizontal: 12, paddingVertical: SPACING.small, borderRadius: RADII.chip },
});
