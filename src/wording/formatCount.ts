// `toLocaleString` builds a native formatter on every call in Hermes.
const NUMBER_FORMAT = new Intl.NumberFormat('en-GB');

/** Returns `1 word` or `3,000 words`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}
