import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS } from '@/theme/tokens';

const PEAK_SCALE = 1.25;
const SETTLE_SPRING = { duration: DURATIONS.fill, dampingRatio: 0.5 };

interface PulseProps {
  value: number;
  /** A value below `value` makes it pulse when it mounts. */
  initialValue?: number;
  children: ReactNode;
}

/** Enlarges its children for a moment each time that `value` rises. */
export function Pulse({ value, initialValue = value, children }: PulseProps): ReactElement {
  const previousValueRef = useRef(initialValue);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (value > previousValueRef.current) {
      const growth = withTiming(PEAK_SCALE, { duration: DURATIONS.reveal });
      // The delay lets a screen transition finish first.
      scale.set(withDelay(DURATIONS.reveal, withSequence(growth, withSpring(1, SETTLE_SPRING))));
    }
    previousValueRef.current = value;
  }, [scale, value]);

  return <Animated.View style={scaleStyle}>{children}</Animated.View>;
}
