import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { TintName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { DURATIONS } from '@/theme/tokens';

const STROKE_WIDTH = 6;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  tint: TintName;
  size: number;
  /** Shown in the center. */
  children: ReactNode;
}

/** A ring that fills to `progress` when it mounts. */
export function ProgressRing({ progress, tint, size, children }: ProgressRingProps): ReactElement {
  const { colors, tints } = useTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: STROKE_WIDTH, fill: 'none' };
  const filledFraction = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - filledFraction.get()),
  }));

  useEffect(() => {
    filledFraction.set(withTiming(progress, { duration: DURATIONS.fill }));
  }, [filledFraction, progress]);

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          <AnimatedCircle
            {...circle}
            stroke={tints[tint].foreground}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts on the right. The rotation starts it at the top.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
