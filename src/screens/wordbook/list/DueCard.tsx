import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TitleRow } from '@/components/TitleRow';
import { countWordsByStatus, type WordEntry } from '@/stores/wordEntry';
import { formatCount, formatNumber } from '@/wording/formatCount';

import { useDueSummary } from '../useDueSummary';
import { StatusDistribution } from './StatusDistribution';

export function DueCard({ entries }: { entries: WordEntry[] }): ReactElement {
  const navigation = useNavigation();
  const { dueCount, nextReviewText } = useDueSummary();
  const reviewButton = (
    <Button
      label="Review"
      variant={dueCount > 0 ? 'primary' : 'secondary'}
      onPress={() => navigation.navigate('Review')}
    />
  );

  return (
    <Card>
      <TitleRow trailing={reviewButton}>
        <AppText role="heading" variant="statistic">
          {dueCount > 0 ? `${formatNumber(dueCount)} due today` : 'Nothing due'}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {describeTotals(entries)}
        </AppText>
        {dueCount === 0 && (
          <AppText variant="caption" color="textSecondary">
            {`Next review ${nextReviewText}`}
          </AppText>
        )}
      </TitleRow>
      <StatusDistribution counts={countWordsByStatus(entries)} />
    </Card>
  );
}

function describeTotals(entries: WordEntry[]): string {
  const total = formatCount(entries.length, 'word');
  const usedCount = entries.filter(({ usage }) => usage !== null).length;
  return usedCount > 0 ? `${total} · ${formatNumber(usedCount)} used in practice` : total;
}
