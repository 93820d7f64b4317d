import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fetchCoinHistoryPage, SHOP_QUERY_KEY } from '@/api/shop';
import { GroupedRow } from '@/components/GroupedRow';
import { ErrorNotice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeading } from '@/components/SectionHeading';
import { Skeleton } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { useCoinBalance } from '@/hooks/useAccount';
import { useUserScope } from '@/hooks/useUserScope';
import { SPACING } from '@/theme/tokens';

import { BalanceCard } from './BalanceCard';
import { CoinTxnRow } from './CoinTxnRow';
import { ShopCatalog } from './ShopCatalog';

const HISTORY_SKELETON_HEIGHTS = [140];

export function ShopScreen(): ReactElement {
  const { api } = useUserScope();
  const balance = useCoinBalance();
  const historyQuery = useInfiniteQuery({
    // A new balance means a new transaction.
    queryKey: [...SHOP_QUERY_KEY, 'history', balance],
    queryFn: ({ pageParam }) => fetchCoinHistoryPage(api, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ transactions }) => transactions),
    placeholderData: keepPreviousData,
  });

  const listHeader = (
    <Column style={styles.listHeader}>
      <BalanceCard />
      <ShopCatalog />
      <SectionHeading title="History" />
    </Column>
  );
  // The history is never empty, because it starts with the welcome coins.
  const historyPlaceholder = historyQuery.isError ? (
    <ErrorNotice error={historyQuery.error} onRetry={() => void historyQuery.refetch()} />
  ) : (
    <Skeleton heights={HISTORY_SKELETON_HEIGHTS} />
  );

  return (
    <Screen header={<ScreenHeader title="Coins and shop" />}>
      <PagedList
        query={historyQuery}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <GroupedRow index={index} rowCount={historyQuery.data?.length ?? 0}>
            <CoinTxnRow transaction={item} />
          </GroupedRow>
        )}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={historyPlaceholder}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: SPACING.sibling },
});
