import { type ReactElement, type ReactNode, useEffect } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useColor } from '@/theme/theme';
import { DURATIONS, MIN_TOUCH_SIZE, RADII, SPACING, TYPOGRAPHY } from '@/theme/tokens';

import { Card } from './Card';
import { DEFAULT_ICON_BOX_SIZE, ICON_BOX_RADIUS_RATIO } from './IconBox';
import { Column, Row } from './Stack';

const DIMMED_OPACITY = 0.5;
/** A bar is about as high as the capitals of the text that it stands for. */
const TEXT_BAR_RATIO = 0.8;

interface SkeletonProps {
  /** The shapes of this module, laid out with the `Card`, `Row` and `Column` of the real content. */
  children: ReactNode;
  /** How many times `children` are drawn, for a list. */
  count?: number;
}

/** A pulsing placeholder in the shape of the content that is loading. */
export function Skeleton({ children, count = 1 }: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(DIMMED_OPACITY, { duration: DURATIONS.fill }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.column, pulseStyle]}
    >
      {Array.from({ length: count }, (_, index) => (
        <Column key={index} gap="section">
          {children}
        </Column>
      ))}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** Stands for a picture, a button, a badge or a chart. */
export function SkeletonBlock({
  height,
  width,
  radius = RADII.button,
}: SkeletonBlockProps): ReactElement {
  const backgroundColor = useColor('track');
  return <View style={{ height, width, borderRadius: radius, backgroundColor }} />;
}

interface SkeletonTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  lineCount?: number;
  /** The width of the last line. The lines above it are full. */
  width?: DimensionValue;
}

/** Takes the height of `lineCount` lines of `AppText`. */
export function SkeletonText({
  variant = 'body',
  lineCount = 1,
  width = '60%',
}: SkeletonTextProps): ReactElement {
  const { fontSize, lineHeight } = TYPOGRAPHY[variant];

  return (
    <View>
      {Array.from({ length: lineCount }, (_, index) => (
        <View key={index} style={[styles.line, { height: lineHeight }]}>
          <SkeletonBlock
            height={fontSize * TEXT_BAR_RATIO}
            width={index === lineCount - 1 ? width : '100%'}
            radius={RADII.badge}
          />
        </View>
      ))}
    </View>
  );
}

interface SkeletonRowProps {
  /** The size of the leading icon or portrait. 0 leaves it out. */
  iconSize?: number;
  hasButton?: boolean;
}

/** Stands for a `RowContent`. */
export function SkeletonRow({
  iconSize = DEFAULT_ICON_BOX_SIZE,
  hasButton = false,
}: SkeletonRowProps): ReactElement {
  return (
    <Row gap="section">
      {iconSize > 0 && (
        <SkeletonBlock
          height={iconSize}
          width={iconSize}
          radius={iconSize * ICON_BOX_RADIUS_RATIO}
        />
      )}
      <Column gap="none" isFlexible>
        <SkeletonText variant="rowTitle" width="50%" />
        <SkeletonText variant="caption" width="80%" />
      </Column>
      {hasButton && <SkeletonBlock height={MIN_TOUCH_SIZE} width="22%" />}
    </Row>
  );
}

/** Stands for a `LinkCard`. */
export function SkeletonTile(rowProps: SkeletonRowProps): ReactElement {
  return (
    <Card variant="tile">
      <SkeletonRow {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.section },
  line: { justifyContent: 'center' },
});
