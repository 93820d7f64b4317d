import { TARGET_WPM } from '@offcuff/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ProgressPoint } from '@/api/progress';
import { Badge } from '@/components/Badge';
import { formatCount } from '@/wording/formatCount';

import { EmptyProgressCard } from '../EmptyProgressCard';
import { ProgressCard } from '../ProgressCard';
import { LineChart } from './LineChart';

const UNIT = 'Words a minute';

export function PaceCard({ points }: { points: ProgressPoint[] }): ReactElement {
  const navigation = useNavigation();
  const wpm = points.at(-1)?.value;
  const { min, max } = TARGET_WPM;

  if (wpm === undefined) {
    return (
      <EmptyProgressCard
        title="Start a conversation"
        subtitle="See how natural your speaking pace is"
        practiceType="speaking"
        onPress={() => navigation.navigate('Personas')}
      />
    );
  }
  return (
    <ProgressCard
      title="Speaking pace"
      subtitle={`${UNIT}, ${formatCount(points.length, 'conversation')}`}
      badge={<Badge tint={wpm >= min && wpm <= max ? 'green' : 'gold'} label={`${wpm} wpm`} />}
    >
      <LineChart
        points={points}
        unit={`${UNIT}, with a target of ${min} to ${max}`}
        tint="red"
        target={TARGET_WPM}
      />
    </ProgressCard>
  );
}
