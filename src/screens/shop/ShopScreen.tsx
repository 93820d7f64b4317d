import { type ReactElement, useState } from 'react';

import { ChipGroup } from '@/components/ChipGroup';
import { Screen, ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';

import { BalanceCard } from './BalanceCard';
import { CoinHistory } from './CoinHistory';
import { ShopCatalog } from './ShopCatalog';

const VIEW_OPTIONS = [
  { value: 'catalog', label: 'Shop' },
  { value: 'history', label: 'History' },
] as const;

export function ShopScreen(): ReactElement {
  const [view, setView] = useState<'catalog' | 'history'>('catalog');
  const header = <ScreenHeader title="Coins and shop" />;
  const overview = (
    <Column>
      <BalanceCard />
      <ChipGroup label="View" options={VIEW_OPTIONS} selectedValue={view} onSelect={setView} />
    </Column>
  );

  return view === 'catalog' ? (
    <ScrollScreen header={header}>
      <Column>
        {overview}
        <ShopCatalog />
      </Column>
    </ScrollScreen>
  ) : (
    <Screen header={header}>
      <CoinHistory listHeader={overview} />
    </Screen>
  );
}
