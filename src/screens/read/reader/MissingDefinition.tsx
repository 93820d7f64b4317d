import type { ReactElement } from 'react';

import { ConnectionError } from '@/api/errors';
import { AppText } from '@/components/AppText';
import { ErrorNotice, OfflineNotice } from '@/components/Notice';
import { Skeleton, SkeletonText } from '@/components/Skeleton';

import type { TermDetails } from './useTermDetails';

/** Says why a term has no definition to show. It can be added in every case. */
export function MissingDefinition({ details }: { details: TermDetails }): ReactElement {
  const { isLoading, error, retryLookup } = details;
  if (isLoading) {
    return (
      <Skeleton>
        <SkeletonText lineCount={2} />
      </Skeleton>
    );
  }
  if (error instanceof ConnectionError) {
    return (
      <OfflineNotice
        title="Offline"
        message="Add it now, and its meaning will appear in your wordbook when you’re back online."
      />
    );
  }
  if (error) {
    return <ErrorNotice error={error} onRetry={retryLookup} />;
  }
  return (
    <AppText color="textSecondary">
      It isn’t in our dictionary, so it may be a name. You can still add it and write your own
      meaning.
    </AppText>
  );
}
