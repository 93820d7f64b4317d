export const COIN_REWARDS = {
  welcome: 50,
  draft: 10,
  gameItem: 2,
  conversation: 15,
  review: 5,
} as const;

export const COIN_REASONS = [
  'welcome',
  'draft',
  'gameItem',
  'conversation',
  'review',
  'unlock',
] as const;
export type CoinReason = (typeof COIN_REASONS)[number];

/** Returns the user-facing refusal for a purchase whose `coinCost` exceeds `balance`. */
export function formatCoinShortfall(balance: number, coinCost: number): string {
  const shortfall = coinCost - balance;
  return `Earn ${shortfall} more ${shortfall === 1 ? 'coin' : 'coins'}`;
}
