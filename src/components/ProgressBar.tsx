import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { type ColorName, useColor } from '@/theme/theme';
import { DURATIONS } from '@/theme/tokens';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  label,
  progress,
  color = 'primary',
  trackColor = 'track',
}: ProgressBarProps): ReactElement {
  const percentage = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const, { duration: DURATIONS.reveal }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: useColor(trackColor) }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: useColor(color) }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4 },
});
