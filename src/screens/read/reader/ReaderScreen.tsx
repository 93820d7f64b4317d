import type { ReactElement } from 'react';

import { hasErrorCode } from '@/api/errors';
import { Button } from '@/components/Button';
import { EmptyState, ErrorState } from '@/components/EmptyState';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import type { ScreenProps } from '@/navigation/routes';
import { PRACTICE_ICONS } from '@/theme/semanticTints';

import { ArticleReader } from './ArticleReader';
import { useArticle } from './useArticle';

const SKELETON_HEIGHTS = [16, 64, 18, 168, 140, 168];

export function ReaderScreen({ route, navigation }: ScreenProps<'Reader'>): ReactElement {
  const { articleId } = route.params;
  const { data, error, isFetching, refetch } = useArticle(articleId);
  if (data) {
    return <ArticleReader key={articleId} cachedArticle={data} />;
  }

  const isMissing = hasErrorCode(error, 'articleNotFound');
  return (
    <ScrollScreen header={<ScreenHeader />}>
      {isFetching && <Skeleton heights={SKELETON_HEIGHTS} />}
      {!isFetching && !isMissing && <ErrorState error={error} onRetry={() => void refetch()} />}
      {!isFetching && isMissing && (
        <EmptyState
          {...PRACTICE_ICONS.reading}
          title="No longer available"
          message="This text has been removed. There’s plenty more to read."
        >
          <Button label="Open the library" onPress={() => navigation.popTo('Library')} />
        </EmptyState>
      )}
    </ScrollScreen>
  );
}
