import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ConnectionError, describeError, formatError } from '@/api/errors';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { TintName } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';
import { Column } from './Stack';

interface EmptyStateProps {
  icon: IconName;
  tint: TintName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tint,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="section" style={styles.container}>
      <IconBox icon={icon} tint={tint} size={64} />
      <Column gap="tight" style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

/** Takes the place of content that could not be loaded. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactElement {
  const isOffline = error instanceof ConnectionError;
  useAnnouncement(formatError(error));

  return (
    <EmptyState
      {...describeError(error)}
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tint={isOffline ? 'gold' : 'red'}
    >
      <Button label="Retry" icon="refresh" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.large,
  },
  text: { maxWidth: 300, marginBottom: SPACING.tight },
});
