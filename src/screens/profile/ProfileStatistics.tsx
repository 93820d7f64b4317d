import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Statistic } from '@/components/Statistic';
import { useCoinBalance } from '@/hooks/useAccount';
import { useSettings } from '@/hooks/useSettings';
import { useStreak } from '@/hooks/useStreak';
import { createStylesHook } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';
import { formatNumber } from '@/wording/formatCount';

export function ProfileStatistics(): ReactElement {
  const styles = useStyles();
  const { streakDays } = useStreak();
  const coins = useCoinBalance();
  const settings = useSettings();

  return (
    <Card style={styles.card}>
      <Statistic value={formatNumber(streakDays)} label="day streak" />
      <View style={styles.separator} />
      <Statistic value={formatNumber(coins)} label={coins === 1 ? 'coin' : 'coins'} />
      <View style={styles.separator} />
      <Statistic value={settings?.level ?? null} label="level" />
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.small,
    paddingVertical: SPACING.section,
  },
  separator: { width: 1, marginVertical: SPACING.tight, backgroundColor: colors.border },
}));
