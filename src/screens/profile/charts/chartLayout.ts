import type { ProgressPoint } from '@/api/progress';

export const CHART_HEIGHT = 96;
export const DOT_RADIUS = 5;

export interface ValueRange {
  min: number;
  max: number;
}

interface ChartLayout {
  linePath: string;
  areaPath: string;
  lastPoint: { x: number; y: number };
  band: { y: number; height: number } | undefined;
}

/** The scale starts at 0, unless there is a `target`: then it spans the target and the values. */
export function layOutChart(
  points: ProgressPoint[],
  width: number,
  target?: ValueRange,
): ChartLayout {
  const values = points.map(({ value }) => value);
  const min = Math.min(target?.min ?? 0, ...values);
  const max = Math.max(target?.max ?? 1, ...values);
  const getY = (value: number): number =>
    DOT_RADIUS + ((max - value) / (max - min)) * (CHART_HEIGHT - 2 * DOT_RADIUS);

  // A single value is drawn as a level line.
  const lineValues = values.length === 1 ? [...values, ...values] : values;
  const [startX, endX] = [DOT_RADIUS, width - DOT_RADIUS];
  const stepWidth = (endX - startX) / (lineValues.length - 1);
  const coordinates = lineValues.map(
    (value, index) => `${startX + index * stepWidth},${getY(value)}`,
  );
  const linePath = `M${coordinates.join(' L')}`;

  return {
    linePath,
    areaPath: `${linePath} V${CHART_HEIGHT} H${startX} Z`,
    lastPoint: { x: endX, y: getY(values.at(-1) ?? min) },
    band: target && { y: getY(target.max), height: getY(target.min) - getY(target.max) },
  };
}
