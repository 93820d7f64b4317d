import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/theme';
import { RADII, SHADOWS, SPACING } from '@/theme/tokens';

import { Divider } from './Divider';

interface GroupedRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row of a virtualized list whose rows together look like a single card. */
export function GroupedRow({ index, rowCount, children }: GroupedRowProps): ReactElement {
  const styles = useStyles();
  const isLast = index === rowCount - 1;

  return (
    <View style={[styles.row, index === 0 && styles.firstRow, isLast && styles.lastRow]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    paddingHorizontal: SPACING.card,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstRow: {
    paddingTop: SPACING.tight,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastRow: {
    paddingBottom: SPACING.tight,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    boxShadow: SHADOWS.tile,
  },
}));
