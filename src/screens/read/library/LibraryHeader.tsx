import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ConnectionError } from '@/api/errors';
import type { TextSource } from '@/api/reading';
import { ErrorNotice, OfflineNotice } from '@/components/Notice';
import { Column } from '@/components/Stack';
import { useUserScope } from '@/hooks/useUserScope';
import { SPACING } from '@/theme/tokens';

import { ContinueReadingCard } from './ContinueReadingCard';
import { RecentPastedTexts } from './RecentPastedTexts';
import type { Library } from './useLibrary';

interface LibraryHeaderProps {
  library: Library;
  source: TextSource | undefined;
  onSelectSource(source: TextSource): void;
}

export function LibraryHeader({
  library,
  source,
  onSelectSource,
}: LibraryHeaderProps): ReactElement {
  const lastPosition = useStore(useUserScope().reading.state, ({ positions }) =>
    positions.find((position) => !position.isFinished),
  );
  const position = source === undefined ? lastPosition : undefined;
  // With no articles, the placeholder shows the error instead.
  const error = library.articles.length > 0 ? library.error : null;

  return (
    <>
      {(error ?? position) && (
        <Column gap="section" style={styles.header}>
          {error && <ListErrorNotice error={error} onRetry={library.refreshList} />}
          {position && <ContinueReadingCard position={position} />}
        </Column>
      )}
      {source === undefined && (
        <RecentPastedTexts
          continuedId={position?.articleId}
          onShowAll={() => onSelectSource('pasted')}
        />
      )}
    </>
  );
}

function ListErrorNotice({ error, onRetry }: { error: Error; onRetry(): void }): ReactElement {
  return error instanceof ConnectionError ? (
    <OfflineNotice title="Offline" message="These are saved on your phone." />
  ) : (
    <ErrorNotice error={error} onRetry={onRetry} />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.section },
});
