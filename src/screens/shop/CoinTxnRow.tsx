import type { CoinReason } from '@offcuff/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CoinTxn } from '@/api/shop';
import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconBox } from '@/components/IconBox';
import { RowContent } from '@/components/RowContent';
import { useRelativeDate } from '@/hooks/useRelativeDate';
import type { TintName } from '@/theme/colors';
import { PRACTICE_ICONS } from '@/theme/semanticTints';
import { SPACING } from '@/theme/tokens';
import { formatNumber } from '@/wording/formatCount';

const REASONS: Record<CoinReason, { label: string; icon: IconName; tint: TintName }> = {
  welcome: { label: 'Welcome gift', icon: 'gift-outline', tint: 'gold' },
  draft: { label: 'Checked a draft', ...PRACTICE_ICONS.writing },
  gameItem: { label: 'Right answer', ...PRACTICE_ICONS.game },
  conversation: { label: 'Conversation', ...PRACTICE_ICONS.speaking },
  review: { label: 'Daily review', ...PRACTICE_ICONS.review },
  unlock: { label: 'Unlocked', icon: 'lock-open-outline', tint: 'green' },
};

export function CoinTxnRow({ transaction }: { transaction: CoinTxn }): ReactElement {
  const { amount, reason, itemTitle, createdAt } = transaction;
  const { label, icon, tint } = REASONS[reason];
  const date = useRelativeDate(createdAt);
  const isEarned = amount > 0;

  return (
    <View accessible style={styles.row}>
      <RowContent
        title={itemTitle ?? label}
        subtitle={itemTitle ? `${label} · ${date}` : date}
        leading={<IconBox icon={icon} tint={tint} />}
        trailing={
          <AppText variant="rowTitle" color={isEarned ? 'green' : 'text'}>
            {`${isEarned ? '+' : '−'}${formatNumber(Math.abs(amount))}`}
          </AppText>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sibling },
});
