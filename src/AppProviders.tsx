import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppErrorBoundary } from '@/components/AppErrorBoundary';
import { ToastProvider } from '@/components/ToastProvider';
import { useAppliedAppearance } from '@/hooks/useAppliedAppearance';
import { ServicesContext } from '@/hooks/useServices';
import { SessionContext } from '@/hooks/useSession';
import { UserScopeContext } from '@/hooks/useUserScope';
import type { Services } from '@/platform/services';
import { createQueryClient } from '@/stores/queryCache';
import { createSessionStore } from '@/stores/sessionStore';
import { ThemeProvider } from '@/theme/ThemeProvider';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [sessionStore] = useState(() => createSessionStore(services));
  const [signedOutQueryClient] = useState(() => createQueryClient(services.crashReporter));
  const userScope = useStore(sessionStore, (state) => state.userScope);
  const appearance = useAppliedAppearance(userScope, services.nativeAppearance);

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => services.connectivity.subscribe(setOnline));
    focusManager.setEventListener((setFocused) => services.appLifecycle.subscribe(setFocused));
    void sessionStore.getState().restoreSession();
    return () => sessionStore.getState().userScope?.dispose();
  }, [services, sessionStore]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <SessionContext value={sessionStore}>
              <ThemeProvider appearance={appearance}>
                {/* The key discards all screen state when the user changes. */}
                <QueryClientProvider
                  key={userScope?.userId}
                  client={userScope?.queryClient ?? signedOutQueryClient}
                >
                  <UserScopeContext value={userScope}>
                    <AppErrorBoundary>
                      <ToastProvider>{children}</ToastProvider>
                    </AppErrorBoundary>
                  </UserScopeContext>
                </QueryClientProvider>
              </ThemeProvider>
            </SessionContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
