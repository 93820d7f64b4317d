import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { ErrorNotice } from './Notice';
import { LIST_CONTENT_STYLE } from './Screen';
import { Skeleton, SkeletonTile } from './Skeleton';

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
  /** Its `select` option flattens the pages. */
  query: UseInfiniteQueryResult<Item[]>;
}

/** A virtualized list that loads the next page near its end, and offers Retry if that fails. */
export function PagedList<Item>({ query, ...listProps }: PagedListProps<Item>): ReactElement {
  const loadNextPage = (): void => void query.fetchNextPage({ cancelRefetch: false });
  const footer = query.hasNextPage ? (
    <View style={styles.footer}>
      {query.isFetchNextPageError && !query.isFetching ? (
        <ErrorNotice error={query.error} onRetry={loadNextPage} />
      ) : (
        <Skeleton>
          <SkeletonTile />
        </Skeleton>
      )}
    </View>
  ) : null;

  return (
    <FlashList
      {...listProps}
      data={query.data}
      ListFooterComponent={footer}
      onEndReached={query.hasNextPage ? loadNextPage : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.sibling },
});
