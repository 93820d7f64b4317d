import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS, SPACING } from '@/theme/tokens';

interface RevealProps extends ViewProps {
  /** The position in a series of siblings, which appear one after another. */
  order?: number;
}

/** Fades and lifts its children into place when it mounts. */
export function Reveal({ order = 0, style, ...viewProps }: RevealProps): ReactElement {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const revealStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SPACING.sibling }],
  }));

  useEffect(() => {
    const animation = withTiming(1, { duration: DURATIONS.reveal });
    progress.set(withDelay(order * DURATIONS.stagger, animation));
  }, [order, progress]);

  return <Animated.View {...viewProps} style={[style, revealStyle]} />;
}
