import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { useServices } from '@/hooks/useServices';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollScreen } from './Screen';

/**
 * Must enclose every screen. React Native turns an uncaught render error into a native crash that
 * holds its message, without calling the global handler that sanitizes reports.
 */
export function AppErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = useServices();

  function handleError(error: unknown): void {
    crashReporter.recordError(error);
    // An error in the first render would otherwise stay hidden behind the splash screen.
    hideSplashScreen();
  }

  return (
    <ErrorBoundary FallbackComponent={ErrorScreen} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
}

/** Resetting mounts the navigator again, at its first screen. */
function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <ScrollScreen footer={<Button label="Back to Home" onPress={resetErrorBoundary} />}>
      <EmptyState
        icon="construct-outline"
        tint="gold"
        title="Something went wrong"
        message="That’s our fault, not yours. Your saved drafts, words and coins are safe."
      />
    </ScrollScreen>
  );
}
