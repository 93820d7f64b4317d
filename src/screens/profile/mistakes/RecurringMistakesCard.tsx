import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { MistakeGroup } from '@/api/progress';
import { Button } from '@/components/Button';

import { EmptyProgressCard } from '../EmptyProgressCard';
import { ProgressCard } from '../ProgressCard';
import { MistakeRows } from './MistakeRows';

const SHOWN_COUNTS = { recurring: 2, fixed: 1 };

export function RecurringMistakesCard({ groups }: { groups: MistakeGroup[] }): ReactElement | null {
  const navigation = useNavigation();
  const shownGroups = (['recurring', 'fixed'] as const).flatMap((status) =>
    groups.filter((group) => group.status === status).slice(0, SHOWN_COUNTS[status]),
  );
  const openHistory = (): void => navigation.navigate('MistakeHistory');

  if (groups.length === 0) {
    return null;
  }
  if (shownGroups.length === 0) {
    return (
      <EmptyProgressCard
        title="See your mistakes"
        subtitle="None has recurred so far"
        practiceType="game"
        onPress={openHistory}
      />
    );
  }
  return (
    <ProgressCard title="Recurring mistakes">
      <MistakeRows groups={shownGroups} />
      {groups.length > shownGroups.length && (
        <Button isCompact variant="secondary" label="See all your mistakes" onPress={openHistory} />
      )}
    </ProgressCard>
  );
}
