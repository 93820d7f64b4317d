import { WORD_STATUSES, type WordStatus } from '@offcuff/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Stack';
import { createStylesHook } from '@/theme/theme';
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
      <Row isWrapping style={styles.legend}>
        {statuses.map((status) => (
          <Row key={status} gap="tight">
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
  legend: { rowGap: 0 },
  known: { backgroundColor: tints.green.foreground },
  halfKnown: { backgroundColor: colors.onFeaturedAccent },
  struggling: { backgroundColor: tints.red.foreground },
}));
