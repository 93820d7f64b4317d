import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStylesHook } from '@/theme/theme';
import { DURATIONS, RADII, SPACING } from '@/theme/tokens';

/** Pulsing placeholders, one per entry of `heights`, in the shape of the content that is loading. */
export function Skeleton({ heights }: { heights: readonly number[] }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: DURATIONS.fill }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.column, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  column: { gap: SPACING.section },
  block: { borderRadius: RADII.tile, backgroundColor: colors.track },
}));
