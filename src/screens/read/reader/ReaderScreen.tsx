import type { ReactElement } from 'react';

import { hasErrorCode } from '@/api/errors';
import { Button } from '@/components/Button';
import { EmptyState, ErrorState } from '@/components/EmptyState';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton, SkeletonText } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import type { ScreenProps } from '@/navigation/routes';
import { PRACTICE_ICONS } from '@/theme/semanticTints';

import { ArticleReader } from './ArticleReader';
import { useArticle } from './useArticle';

export function ReaderScreen({ route, navigation }: ScreenProps<'Reader'>): ReactElement {
  const { articleId } = route.params;
  const { data, error, isFetching, refetch } = useArticle(articleId);
  if (data) {
    return <ArticleReader key={articleId} cachedArticle={data} />;
  }

  const isMissing = hasErrorCode(error, 'articleNotFound');
  return (
    <ScrollScreen header={<ScreenHeader />}>
      {isFetching && <ArticleSkeleton />}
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

function ArticleSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Column gap="small">
        <SkeletonText variant="overline" width="40%" />
        <SkeletonText variant="proseTitle" lineCount={2} width="45%" />
        <SkeletonText variant="caption" width="70%" />
      </Column>
      <SkeletonText variant="prose" lineCount={7} />
      <SkeletonText variant="prose" lineCount={6} width="35%" />
      <SkeletonText variant="prose" lineCount={5} width="80%" />
    </Skeleton>
  );
}
