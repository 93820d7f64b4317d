import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextSource } from '@/api/reading';
import { ChipGroup } from '@/components/ChipGroup';
import { IconButton } from '@/components/IconButton';
import { ErrorNotice } from '@/components/Notice';
import { LIST_CONTENT_STYLE, Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useOfflineDownloads } from '@/hooks/useOfflineDownloads';
import type { ScreenProps } from '@/navigation/routes';
import { SPACING } from '@/theme/tokens';

import { SOURCE_LABELS } from '../articleLabels';
import { ArticleCard, ArticleCardSkeleton } from './ArticleCard';
import { LibraryHeader } from './LibraryHeader';
import { LibraryPlaceholder } from './LibraryPlaceholder';
import { useLibrary } from './useLibrary';

const FILTERS: { value: TextSource | undefined; label: string }[] = [
  { value: undefined, label: 'All' },
  { value: 'pasted', label: 'Your texts' },
  { value: 'news', label: SOURCE_LABELS.news },
  { value: 'business', label: SOURCE_LABELS.business },
  { value: 'academic', label: SOURCE_LABELS.academic },
];

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactElement {
  const [source, setSource] = useState<TextSource>();
  const library = useLibrary(source);
  useOfflineDownloads(library.firstPageIds);

  const header = (
    <>
      <ScreenHeader title="Read">
        <IconButton
          icon="add"
          label="Paste a text"
          onPress={() => navigation.navigate('PasteText')}
        />
      </ScreenHeader>
      <ChipGroup label="Category" options={FILTERS} selectedValue={source} onSelect={setSource} />
    </>
  );
  const footer = library.nextPageError ? (
    <ErrorNotice error={library.nextPageError} onRetry={library.retryNextPage} />
  ) : (
    <>{library.isLoadingNextPage && <ArticleCardSkeleton count={1} />}</>
  );

  return (
    <Screen header={header}>
      <FlashList
        // A new filter starts at the top.
        key={source}
        data={library.articles}
        keyExtractor={(article) => article.id}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ArticleCard article={item} />
          </View>
        )}
        ListHeaderComponent={
          <LibraryHeader library={library} source={source} onSelectSource={setSource} />
        }
        ListEmptyComponent={<LibraryPlaceholder library={library} source={source} />}
        ListFooterComponent={footer}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={library.loadNextPage}
        onRefresh={library.refreshList}
        refreshing={library.isRefreshing}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.section },
});
