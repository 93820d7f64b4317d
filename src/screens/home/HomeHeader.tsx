import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { Pulse } from '@/components/Pulse';
import { Row } from '@/components/Stack';
import { useCoinBalance } from '@/hooks/useAccount';
import { useClockValue } from '@/hooks/useClockValue';
import { useCountUp } from '@/hooks/useCountUp';
import { useFocusedValue } from '@/hooks/useFocusedValue';
import { usePendingCoins } from '@/hooks/usePractice';
import { useStreak } from '@/hooks/useStreak';
import { formatCount, formatNumber } from '@/wording/formatCount';

import { getGreeting } from './getGreeting';
import { StatisticPill } from './StatisticPill';

/** Below this width, the greeting is smaller so that it shares one line with the pills. */
const MIN_WIDE_LAYOUT_WIDTH = 375;

export function HomeHeader(): ReactElement {
  const navigation = useNavigation();
  const isWide = useWindowDimensions().width >= MIN_WIDE_LAYOUT_WIDTH;
  const greeting = useClockValue(getGreeting);
  const streakDays = useFocusedValue(useStreak().streakDays);
  const coins = useCoinBalance();
  const shownCoins = formatNumber(useCountUp(useFocusedValue(coins)));
  const pendingCoins = usePendingCoins();
  const pendingDescription = pendingCoins > 0 ? `, ${pendingCoins} more pending` : '';

  return (
    <Row gap="small">
      <AppText role="heading" variant={isWide ? 'statistic' : 'heading'} style={styles.greeting}>
        {greeting}
      </AppText>
      <Pulse value={streakDays}>
        <StatisticPill
          icon="flame"
          tint="red"
          value={formatNumber(streakDays)}
          label={`${streakDays}-day streak. See your progress`}
          onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}
        />
      </Pulse>
      <StatisticPill
        icon="disc"
        tint="gold"
        value={pendingCoins > 0 ? `${shownCoins} +${pendingCoins}` : shownCoins}
        label={`${formatCount(coins, 'coin')}${pendingDescription}. Open the shop`}
        onPress={() => navigation.navigate('Shop')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  greeting: { flex: 1 },
});
