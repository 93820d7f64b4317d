/** Orders ISO dates and instants. `localeCompare` is far slower on Hermes. */
export function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
