import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useDeferredValue, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { GroupedRow } from '@/components/GroupedRow';
import { IconBox } from '@/components/IconBox';
import { LinkCard } from '@/components/LinkCard';
import { LIST_CONTENT_STYLE } from '@/components/Screen';
import { Column } from '@/components/Stack';
import { searchWords, type WordEntry, type WordFilter } from '@/stores/wordEntry';
import { SPACING } from '@/theme/tokens';

import { DueCard } from './DueCard';
import { NoMatches } from './NoMatches';
import { WordFilters } from './WordFilters';
import { WordRow } from './WordRow';

export function WordList({ entries }: { entries: WordEntry[] }): ReactElement {
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<WordEntry>>(null);
  useScrollToTop(listRef);
  const [filter, setFilter] = useState<WordFilter>({});
  // Deferred, so that searching a large wordbook never delays a keystroke.
  const matches = searchWords(entries, useDeferredValue(filter));

  const header = (
    <Column gap="section" style={styles.header}>
      {/* A search leaves the room above the keyboard to its results. */}
      {!filter.query && <DueCard entries={entries} />}
      <WordFilters filter={filter} onChange={setFilter} />
    </Column>
  );
  const discoverLink = (
    <Column style={styles.footer}>
      <LinkCard
        title="Discover phrases"
        subtitle="For your goals and level"
        leading={<IconBox icon="compass-outline" tint="gold" />}
        onPress={() => navigation.navigate('Discover')}
      />
    </Column>
  );

  return (
    <FlashList
      ref={listRef}
      data={matches}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <GroupedRow index={index} rowCount={matches.length}>
          <WordRow entry={item} />
        </GroupedRow>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoMatches filter={filter} onClear={() => setFilter({})} />}
      ListFooterComponent={matches.length > 0 ? discoverLink : null}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.small },
  footer: { paddingTop: SPACING.section },
});
