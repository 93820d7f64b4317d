import type { ReactElement } from 'react';

import { useCountUp } from '@/hooks/useCountUp';
import { formatCount, formatNumber } from '@/wording/formatCount';

import { Badge } from './Badge';

interface CoinBadgeProps {
  coins: number;
  /** Shows `coins` as an amount just earned: `+10`. */
  isReward?: boolean;
}

export function CoinBadge({ coins, isReward = false }: CoinBadgeProps): ReactElement {
  const shownCoins = formatNumber(useCountUp(coins, isReward ? 0 : coins));
  const description = formatCount(coins, 'coin');

  return (
    <Badge
      tint="gold"
      icon="disc"
      label={isReward ? `+${shownCoins}` : shownCoins}
      accessibilityLabel={isReward ? `${description} earned` : description}
    />
  );
}
