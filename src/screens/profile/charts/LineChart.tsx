import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { ProgressPoint } from '@/api/progress';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Stack';
import type { TintName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { CHART_HEIGHT, DOT_RADIUS, layOutChart, type ValueRange } from './chartLayout';
import { describeSeries, formatChartDate } from './chartWording';

interface LineChartProps {
  /** Oldest first, and at least one. */
  points: ProgressPoint[];
  /** Names the values in the chart's text alternative. */
  unit: string;
  tint: TintName;
  /** Drawn as a band, in place of the area under the line. */
  target?: ValueRange;
}

export function LineChart({ points, unit, tint, target }: LineChartProps): ReactElement {
  const { tints } = useTheme();
  const [width, setWidth] = useState(0);
  const { linePath, areaPath, lastPoint, band } = layOutChart(points, width, target);
  const { foreground, background } = tints[tint];

  return (
    <Column accessible role="img" aria-label={describeSeries(points, unit)} gap="tight">
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={CHART_HEIGHT}>
          {band ? (
            <Rect {...band} width={width} rx={RADII.badge} fill={tints.green.background} />
          ) : (
            <Path d={areaPath} fill={background} />
          )}
          <Path
            d={linePath}
            fill="none"
            stroke={foreground}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={foreground} />
        </Svg>
        {target && band && (
          <AppText variant="badge" color="green" style={[styles.bandLabel, { top: band.y }]}>
            Target {target.min}–{target.max}
          </AppText>
        )}
      </View>
      <DateAxis points={points} />
    </Column>
  );
}

function DateAxis({ points }: { points: ProgressPoint[] }): ReactElement {
  const endPoints = points.filter((_, index) => index === 0 || index === points.length - 1);

  return (
    <Row style={styles.axis}>
      {endPoints.reverse().map(({ date }, index) => (
        <AppText key={index} variant="caption" color="textMuted">
          {formatChartDate(date)}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT },
  bandLabel: { position: 'absolute', left: SPACING.small, paddingTop: SPACING.tight },
  // Reversed, so that a single date stays under the last point.
  axis: { flexDirection: 'row-reverse', justifyContent: 'space-between' },
});
