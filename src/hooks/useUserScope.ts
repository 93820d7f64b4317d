import { createContext } from 'react';

import type { UserScope } from '@/stores/userScope';

import { useRequiredContext } from './useRequiredContext';

export const UserScopeContext = createContext<UserScope | null>(null);

export function useUserScope(): UserScope {
  return useRequiredContext(UserScopeContext, 'UserScopeContext');
}
