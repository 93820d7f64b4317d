import { WORD_STATUSES, type WordStatus } from '@offcuff/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Stack';
import { createStylesHook } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';
import { formatNumber } from '@/wording/formatCount';
import { WORD_STATUS_LABELS } from '@/wording/labels';

const BAR_HEIGHT = 8;

/** A bar that is divided by status, with its legend. */
export function StatusDistribution({
  counts,
}: {
  counts: Record<WordStatus, number>;
}): ReactElement {
  const styles = useStyles();
  const statuses = WORD_STATUSES.filter((status) => counts[status] > 0);

  return (
    <Column gap="small">
      <Row gap="tight">
        {statuses.map((status) => (
          <View key={status} style={[styles.mark, styles[status], { flexGrow: counts[status] }]} />
        ))}
      </Row>
      <Row gap="none" isWrapping>
        {statuses.map((status) => (
          <Row key={status} gap="tight" style={styles.legendItem}>
            <View style={[styles.mark, styles[status]]} />
            <AppText variant="caption" color="textSecondary">
              {`${formatNumber(counts[status])} ${WORD_STATUS_LABELS[status].toLowerCase()}`}
            </AppText>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  mark: { width: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  legendItem: { marginRight: SPACING.sibling },
  known: { backgroundColor: tints.green.foreground },
  halfKnown: { backgroundColor: colors.onFeaturedAccent },
  struggling: { backgroundColor: tints.red.foreground },
}));
