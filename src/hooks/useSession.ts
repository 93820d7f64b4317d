import { createContext } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { SessionState } from '@/stores/sessionStore';

import { useRequiredContext } from './useRequiredContext';

export const SessionContext = createContext<StoreApi<SessionState> | null>(null);

export function useSession(): SessionState {
  return useStore(useRequiredContext(SessionContext, 'SessionContext'));
}
