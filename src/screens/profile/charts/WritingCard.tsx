import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ProgressPoint } from '@/api/progress';
import { Badge } from '@/components/Badge';

import { EmptyProgressCard } from '../EmptyProgressCard';
import { ProgressCard } from '../ProgressCard';
import { LineChart } from './LineChart';

const UNIT = 'Issues per 100 words';

export function WritingCard({ points }: { points: ProgressPoint[] }): ReactElement {
  const navigation = useNavigation();
  const [firstRate, lastRate] = [points[0]?.value, points.at(-1)?.value];

  if (firstRate === undefined || lastRate === undefined) {
    return (
      <EmptyProgressCard
        title="Writing"
        practiceType="writing"
        message="Check a draft, then watch your issues per 100 words fall from one to the next."
        action={{ label: 'Check a draft', onPress: () => navigation.navigate('WritingTasks') }}
      />
    );
  }
  const isFirstDraft = points.length === 1;
  const badge = (
    <Badge
      tint={lastRate < firstRate ? 'green' : 'blue'}
      label={isFirstDraft ? `${lastRate}` : `${firstRate} → ${lastRate}`}
      accessibilityLabel={isFirstDraft ? undefined : `From ${firstRate} to ${lastRate}`}
    />
  );
  const period = isFirstDraft ? 'first draft' : `last ${points.length} drafts`;

  return (
    <ProgressCard title="Writing" subtitle={`${UNIT}, ${period}`} badge={badge}>
      <LineChart points={points} unit={UNIT} tint="blue" />
    </ProgressCard>
  );
}
