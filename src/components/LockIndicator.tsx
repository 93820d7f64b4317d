import type { ReactElement } from 'react';

import { formatCount } from '@/wording/formatCount';

import { Badge } from './Badge';
import { Icon } from './Icon';

interface LockIndicatorProps {
  item: { isUnlocked: boolean; coinCost: number };
}

/** Ends the row of an unlockable item: its price while it is locked, and then a chevron. */
export function LockIndicator({
  item: { isUnlocked, coinCost },
}: LockIndicatorProps): ReactElement {
  return isUnlocked ? (
    <Icon name="chevron-forward" size={18} />
  ) : (
    <Badge
      tint="gold"
      icon="lock-closed"
      label={String(coinCost)}
      accessibilityLabel={`Locked, ${formatCount(coinCost, 'coin')}`}
    />
  );
}
