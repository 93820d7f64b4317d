import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="overline" color="textMuted" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.small, marginHorizontal: SPACING.tight },
});
