import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({ gap = 'sibling', isFlexible, style, ...props }: StackProps): ReactElement {
  const gapSize = gap === 'none' ? 0 : SPACING[gap];
  return <View {...props} style={[{ gap: gapSize }, isFlexible && styles.flexible, style]} />;
}

export function Row({
  isWrapping,
  style,
  ...props
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return <Column {...props} style={[styles.row, isWrapping && styles.wrapping, style]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
