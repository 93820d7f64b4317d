import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EarningOptions } from '@/components/EarningOptions';
import { Icon } from '@/components/Icon';
import { Presence } from '@/components/Presence';
import { Sheet } from '@/components/Sheet';
import { Column, Row } from '@/components/Stack';
import { useCoinBalance } from '@/hooks/useAccount';
import { useCountUp } from '@/hooks/useCountUp';
import { usePendingCoins } from '@/hooks/usePractice';
import { formatCount, formatNumber } from '@/wording/formatCount';

export function BalanceCard(): ReactElement {
  const balance = useCoinBalance();
  const shownBalance = useCountUp(balance);
  const pendingCoins = usePendingCoins();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <Card variant="featured">
      <Row isWrapping style={styles.row}>
        <Column gap="tight">
          <AppText variant="overline" color="onFeaturedAccent">
            Your coins
          </AppText>
          <Row gap="small">
            <Icon name="disc" size={28} color="onFeaturedAccent" />
            <AppText variant="display" color="onFeatured" aria-label={formatCount(balance, 'coin')}>
              {formatNumber(shownBalance)}
            </AppText>
          </Row>
        </Column>
        <Button variant="onFeatured" label="Earn more" onPress={() => setIsSheetOpen(true)} />
      </Row>
      <AppText variant="caption" color="onFeaturedSecondary">
        {pendingCoins > 0
          ? `+${formatCount(pendingCoins, 'coin')} pending until your practice syncs.`
          : 'Earned by practising, never bought.'}
      </AppText>
      <Presence>
        {isSheetOpen && (
          <Sheet
            title="Ways to earn coins"
            onClose={closeSheet}
            footer={<Button label="Not now" variant="secondary" onPress={closeSheet} />}
          >
            <EarningOptions onNavigate={closeSheet} />
          </Sheet>
        )}
      </Presence>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
});
