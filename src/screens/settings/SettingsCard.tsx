import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { PressableSurface } from '@/components/PressableSurface';
import { RowContent, type RowContentProps } from '@/components/RowContent';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

interface SettingsCardProps {
  title: string;
  children: ReactNode;
}

export function SettingsCard({ title, children }: SettingsCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

interface SettingsRowProps extends Omit<RowContentProps, 'trailing'> {
  /** Marks a row that leaves the app. */
  isExternal?: boolean;
  onPress(): void;
}

export function SettingsRow({ isExternal, onPress, ...rowProps }: SettingsRowProps): ReactElement {
  const icon = <Icon name={isExternal ? 'open-outline' : 'chevron-forward'} size={18} />;
  return (
    <PressableSurface
      isFlat
      role={isExternal ? 'link' : 'button'}
      onPress={() => onPress()}
      style={styles.row}
    >
      <RowContent {...rowProps} trailing={icon} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.section },
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
