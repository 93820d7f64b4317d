import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextSource } from '@/api/reading';
import { Button } from '@/components/Button';
import { EmptyState, ErrorState } from '@/components/EmptyState';
import { PRACTICE_ICONS } from '@/theme/semanticTints';
import { SPACING } from '@/theme/tokens';

import { ArticleCardSkeleton } from './ArticleCard';
import type { Library } from './useLibrary';

const NO_ARTICLES = {
  title: 'Nothing here yet',
  message: 'Try another category, or bring something of your own to read.',
};
const NO_PASTED_TEXTS = {
  title: 'Bring your own reading',
  message: 'Paste a report, a paper or a long email. Only you can see it.',
};

interface LibraryPlaceholderProps {
  library: Library;
  source: TextSource | undefined;
}

/** Takes the place of a list that is loading, has failed or is empty. */
export function LibraryPlaceholder({ library, source }: LibraryPlaceholderProps): ReactElement {
  const navigation = useNavigation();
  if (library.isLoading && !library.error) {
    return <ArticleCardSkeleton count={5} />;
  }

  return (
    <View style={styles.container}>
      {library.error ? (
        <ErrorState error={library.error} onRetry={library.refreshList} />
      ) : (
        <EmptyState
          {...PRACTICE_ICONS.reading}
          {...(source === 'pasted' ? NO_PASTED_TEXTS : NO_ARTICLES)}
        >
          <Button
            label="Paste your text"
            icon="add"
            onPress={() => navigation.navigate('PasteText')}
          />
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.large * 3 },
});
