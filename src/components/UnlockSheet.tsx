import { formatCoinShortfall } from '@offcuff/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useCoinBalance } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePendingCoins } from '@/hooks/usePractice';
import { type UnlockableItem, useUnlock } from '@/hooks/useUnlock';
import { formatCount, formatNumber } from '@/wording/formatCount';

import { AppText } from './AppText';
import { Button } from './Button';
import { EarningOptions } from './EarningOptions';
import { ErrorNotice, OfflineNotice } from './Notice';
import { ProgressBar } from './ProgressBar';
import { Sheet } from './Sheet';
import { Column, Row } from './Stack';
import { UnlockSuccess } from './UnlockSuccess';

interface UnlockSheetProps {
  item: UnlockableItem;
  /** A picture of the item. */
  leading?: ReactNode;
  /** Called after the success mark, once the balance and the item's list show the unlock. */
  onUnlocked(): void;
  onClose(): void;
}

/** Confirms a purchase, or names the coins that are missing and the ways to earn them. */
export function UnlockSheet({
  item,
  leading,
  onUnlocked,
  onClose,
}: UnlockSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const balance = useCoinBalance() + usePendingCoins();
  const unlock = useUnlock(item);
  const isMotionReduced = useReducedMotion();
  // The sheet keeps its figures from the tap until it closes, although the balance falls meanwhile.
  const [balanceAtTap, setBalanceAtTap] = useState(balance);
  const shownBalance = unlock.isPending || unlock.isSuccess ? balanceAtTap : balance;

  const cancelButton = <Button label="Not now" variant="secondary" onPress={onClose} />;

  // Every branch returns a `Sheet`, so that a change of state does not replace the native modal.
  if (unlock.isSuccess && !isMotionReduced) {
    return (
      <Sheet title="It’s yours" onClose={onUnlocked}>
        <UnlockSuccess title={item.title} picture={leading} onFinished={onUnlocked} />
      </Sheet>
    );
  }
  if (shownBalance < item.coinCost) {
    return (
      <Sheet
        title={formatCoinShortfall(shownBalance, item.coinCost)}
        onClose={onClose}
        footer={cancelButton}
      >
        <AppText color="textSecondary">
          {`You have ${formatNumber(shownBalance)} of the ${formatCount(item.coinCost, 'coin')} that unlock ${item.title}.`}
        </AppText>
        <ProgressBar
          label="Coins saved"
          progress={shownBalance / item.coinCost}
          color="onFeaturedAccent"
        />
        <EarningOptions onNavigate={onClose} />
      </Sheet>
    );
  }

  const footer = (
    <>
      <Button
        label={`Unlock for ${formatCount(item.coinCost, 'coin')}`}
        isDisabled={!isOnline}
        isLoading={unlock.isPending}
        onPress={() => {
          setBalanceAtTap(balance);
          unlock.mutate(undefined, { onSuccess: isMotionReduced ? onUnlocked : undefined });
        }}
      />
      {cancelButton}
    </>
  );

  return (
    <Sheet title={`Unlock ${item.title}?`} onClose={onClose} footer={footer}>
      <Row gap="section">
        {leading}
        <Column isFlexible>
          <AppText color="textSecondary">{item.description}</AppText>
        </Column>
      </Row>
      <AppText>{`You’ll have ${formatCount(shownBalance - item.coinCost, 'coin')} left.`}</AppText>
      {isOnline && unlock.isError && <ErrorNotice error={unlock.error} />}
      {!isOnline && <OfflineNotice message="Go online to spend coins." />}
    </Sheet>
  );
}
