import { type ReactElement, useState } from 'react';
import { StyleSheet, Text } from 'react-native';

import { ConnectionError, describeError } from '@/api/errors';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOnReconnect } from '@/hooks/useOnReconnect';
import type { TintName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { FONTS, MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Row } from './Stack';

interface NoticeProps {
  tint: TintName;
  icon: IconName;
  /** A short bold lead-in, with no final period. */
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** An inline strip for a state that does not take over the screen. */
export function Notice({ tint, icon, title, message, action }: NoticeProps): ReactElement {
  const backgroundColor = useTheme().tints[tint].background;
  const text = title ? `${title}. ${message}` : message;
  // A blue notice is a standing tip, which the screen reader reaches in its turn.
  useAnnouncement(tint === 'blue' ? undefined : text);

  return (
    <Row style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={18} color={tint} />
      <AppText variant="caption" color={tint} style={styles.message}>
        {title && <Text style={styles.title}>{title}</Text>}
        {title ? `. ${message}` : message}
      </AppText>
      {action && (
        <PressableSurface isFlat onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" color={tint} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </PressableSurface>
      )}
    </Row>
  );
}

export function OfflineNotice({
  title = 'Needs connection',
  ...noticeProps
}: Omit<NoticeProps, 'tint' | 'icon'>): ReactElement {
  return <Notice {...noticeProps} tint="gold" icon="cloud-offline-outline" title={title} />;
}

/** Says "Needs connection" until the device reconnects, or what else went wrong. */
export function ErrorNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?(): void;
}): ReactElement {
  const { title, message } = describeError(error);
  const action = onRetry && { label: 'Retry', onPress: onRetry };
  const [errorAtReconnect, setErrorAtReconnect] = useState<unknown>(null);
  useOnReconnect(() => setErrorAtReconnect(error));

  if (!(error instanceof ConnectionError)) {
    return <Notice tint="red" icon="alert-circle-outline" message={message} action={action} />;
  }
  return error === errorAtReconnect ? (
    <Notice
      tint="green"
      icon="cloud-done-outline"
      title="Back online"
      message="You can try again."
      action={action}
    />
  ) : (
    <OfflineNotice title={title} message={message} action={action} />
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.section, borderRadius: RADII.chip },
  message: { flex: 1, paddingVertical: 9 },
  title: { fontFamily: FONTS.bold },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actionLabel: { textAlign: 'right', textDecorationLine: 'underline' },
});
