import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from './EmptyState';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  /** A `Skeleton` in the shape of `children`. */
  skeleton: ReactNode;
  children(data: Data): ReactNode;
}

/** Shows a query's data, even stale. Until there is any, it shows a skeleton or the error. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  return skeleton;
}
