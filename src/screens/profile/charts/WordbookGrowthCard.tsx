import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ProgressPoint } from '@/api/progress';
import { Badge } from '@/components/Badge';
import { useWords } from '@/hooks/useWords';
import { countWordsByStatus } from '@/stores/wordEntry';
import { formatCount, formatNumber } from '@/wording/formatCount';

import { EmptyProgressCard } from '../EmptyProgressCard';
import { ProgressCard } from '../ProgressCard';
import { LineChart } from './LineChart';

export function WordbookGrowthCard({ points }: { points: ProgressPoint[] }): ReactElement {
  const navigation = useNavigation();
  const knownCount = countWordsByStatus(useWords()).known;
  const totalCount = points.at(-1)?.value ?? 0;
  const addedCount = totalCount - (points.at(-2)?.value ?? 0);

  if (totalCount === 0) {
    return (
      <EmptyProgressCard
        title="Find phrases to learn"
        subtitle="See your wordbook grow each week"
        practiceType="review"
        onPress={() => navigation.navigate('Discover')}
      />
    );
  }
  return (
    <ProgressCard
      title="Wordbook"
      subtitle={`${formatCount(totalCount, 'word')} saved, ${formatNumber(knownCount)} known`}
      badge={
        addedCount > 0 && <Badge tint="green" label={`+${formatNumber(addedCount)} this week`} />
      }
    >
      <LineChart points={dropEmptyWeeks(points)} unit="Saved words" tint="gold" />
    </ProgressCard>
  );
}

/** Starts the line one week before the first word. */
function dropEmptyWeeks(points: ProgressPoint[]): ProgressPoint[] {
  return points.slice(Math.max(0, points.findIndex(({ value }) => value > 0) - 1));
}
