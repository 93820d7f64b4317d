import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { TintName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { RADII } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

interface BadgeProps {
  label: string;
  tint: TintName;
  icon?: IconName;
  /** Replaces `label` for screen readers where the icon carries part of the meaning. */
  accessibilityLabel?: string;
}

export function Badge({ label, tint, icon, accessibilityLabel }: BadgeProps): ReactElement {
  const backgroundColor = useTheme().tints[tint].background;

  return (
    <Row gap="tight" style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={tint} />}
      <AppText variant="badge" color={tint} aria-label={accessibilityLabel} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 9, paddingVertical: 4, borderRadius: RADII.badge },
  label: { flexShrink: 1 },
});
