import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CURSOR_PAGING } from '@/api/cursorPaging';
import { fetchCoinHistoryPage, SHOP_QUERY_KEY } from '@/api/shop';
import { Card } from '@/components/Card';
import { GroupedRow } from '@/components/GroupedRow';
import { PagedList } from '@/components/PagedList';
import { QueryContent } from '@/components/QueryContent';
import { Skeleton, SkeletonRow } from '@/components/Skeleton';
import { useCoinBalance } from '@/hooks/useAccount';
import { useUserScope } from '@/hooks/useUserScope';
import { SPACING } from '@/theme/tokens';

import { CoinTxnRow } from './CoinTxnRow';

const SKELETON = (
  <Skeleton>
    <Card>
      <SkeletonRow />
      <SkeletonRow />
      <SkeletonRow />
    </Card>
  </Skeleton>
);

export function CoinHistory({ listHeader }: { listHeader: ReactElement }): ReactElement {
  const { api } = useUserScope();
  const balance = useCoinBalance();
  const query = useInfiniteQuery({
    // A new balance means a new transaction.
    queryKey: [...SHOP_QUERY_KEY, 'history', balance],
    queryFn: ({ pageParam }) => fetchCoinHistoryPage(api, pageParam),
    ...CURSOR_PAGING,
    select: ({ pages }) => pages.flatMap(({ transactions }) => transactions),
    placeholderData: keepPreviousData,
  });

  return (
    <PagedList
      query={query}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <GroupedRow index={index} rowCount={query.data?.length ?? 0}>
          <CoinTxnRow transaction={item} />
        </GroupedRow>
      )}
      ListHeaderComponent={<View style={styles.listHeader}>{listHeader}</View>}
      ListEmptyComponent={
        // A loaded history is never empty, because it starts with the welcome coins.
        <QueryContent query={query} skeleton={SKELETON}>
          {() => null}
        </QueryContent>
      }
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: SPACING.sibling },
});
