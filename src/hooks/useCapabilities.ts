import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchCapabilities } from '@/api/account';
import type { Schema } from '@/api/types';
import { PERSISTED_QUERY } from '@/stores/queryCache';

import { useSession } from './useSession';

export function useCapabilitiesQuery(): UseQueryResult<Schema<'Capabilities'>> {
  const { publicApi } = useSession();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['capabilities'],
    queryFn: () => fetchCapabilities(publicApi),
  });
}

/** Returns the server's optional providers, or undefined until they are known. */
export function useCapabilities(): Schema<'Capabilities'> | undefined {
  return useCapabilitiesQuery().data;
}
