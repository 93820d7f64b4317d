import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ProgressPoint } from '@/api/progress';
import { Badge } from '@/components/Badge';

import { EmptyProgressCard } from '../EmptyProgressCard';
import { ProgressCard } from '../ProgressCard';
import { FirstValue } from './FirstValue';
import { LineChart } from './LineChart';

const UNIT = 'Issues per 100 words';

export function WritingCard({ points }: { points: ProgressPoint[] }): ReactElement {
  const navigation = useNavigation();
  const [firstRate, lastRate] = [points[0]?.value, points.at(-1)?.value];

  if (firstRate === undefined || lastRate === undefined) {
    return (
      <EmptyProgressCard
        title="Check a draft"
        subtitle="See your writing improve, draft by draft"
        practiceType="writing"
        onPress={() => navigation.navigate('WritingTasks')}
      />
    );
  }
  if (points.length === 1) {
    return (
      <ProgressCard title="Writing" subtitle={`${UNIT}, first draft`}>
        <FirstValue value={lastRate} tint="blue" message="Check another draft to see your trend." />
      </ProgressCard>
    );
  }
  const badge = (
    <Badge
      tint={lastRate < firstRate ? 'green' : 'blue'}
      label={`${firstRate} → ${lastRate}`}
      accessibilityLabel={`From ${firstRate} to ${lastRate}`}
    />
  );

  return (
    <ProgressCard title="Writing" subtitle={`${UNIT}, last ${points.length} drafts`} badge={badge}>
      <LineChart points={points} unit={UNIT} tint="blue" />
    </ProgressCard>
  );
}
