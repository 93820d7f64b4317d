const FREQUENCY_NAMES: Record<number, string> = { 1: 'once', 2: 'twice' };

export function formatFrequency(count: number): string {
  return FREQUENCY_NAMES[count] ?? `${count} times`;
}
