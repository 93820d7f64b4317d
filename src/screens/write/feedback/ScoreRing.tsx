import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import type { TintName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { DURATIONS } from '@/theme/tokens';

const SIZE = 54;
const STROKE_WIDTH = 6;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ScoreRing({ score, tint }: { score: number; tint: TintName }): ReactElement {
  const { colors, tints } = useTheme();
  const filledFraction = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - filledFraction.get()),
  }));

  useEffect(() => {
    filledFraction.set(withTiming(score / 100, { duration: DURATIONS.fill }));
  }, [filledFraction, score]);

  return (
    <View style={styles.ring}>
      <View style={styles.drawing}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.track} />
          <AnimatedCircle
            {...CIRCLE}
            stroke={tints[tint].foreground}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <AppText variant="heading" maxFontSizeMultiplier={1.2}>
        {score}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // A circle's stroke starts on the right. The rotation starts it at the top.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
