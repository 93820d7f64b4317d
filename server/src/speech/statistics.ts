// Each function returns NaN for an empty list.

export function calculateMean(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0) / values.length;
}

/** Interpolates linearly between the two nearest values. */
export function calculateQuantile(values: readonly number[], quantile: number): number {
  const sortedValues = values.toSorted((first, second) => first - second);
  const position = quantile * (values.length - 1);
  const lowerValue = sortedValues[Math.floor(position)] ?? NaN;
  const upperValue = sortedValues[Math.ceil(position)] ?? NaN;
  return lowerValue + (upperValue - lowerValue) * (position % 1);
}

export function calculateMedian(values: readonly number[]): number {
  return calculateQuantile(values, 0.5);
}
