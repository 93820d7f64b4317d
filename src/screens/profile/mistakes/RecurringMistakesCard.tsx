import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { MistakeGroup } from '@/api/progress';
import { Button } from '@/components/Button';

import { EmptyProgressCard } from '../EmptyProgressCard';
import { ProgressCard } from '../ProgressCard';
import { MistakeRows } from './MistakeRows';

const TITLE = 'Recurring mistakes';
const SHOWN_COUNTS = { recurring: 2, fixed: 1 };

export function RecurringMistakesCard({ groups }: { groups: MistakeGroup[] }): ReactElement {
  const navigation = useNavigation();
  const shownGroups = (['recurring', 'fixed'] as const).flatMap((status) =>
    groups.filter((group) => group.status === status).slice(0, SHOWN_COUNTS[status]),
  );
  const historyAction = {
    label: 'See all your mistakes',
    onPress: () => navigation.navigate('MistakeHistory'),
  };

  if (shownGroups.length === 0) {
    return (
      <EmptyProgressCard
        title={TITLE}
        practiceType="game"
        message="None so far. If the same mistake comes up twice in your writing or speech, you can practise it here."
        action={groups.length > 0 ? historyAction : undefined}
      />
    );
  }
  return (
    <ProgressCard title={TITLE}>
      <MistakeRows groups={shownGroups} />
      {groups.length > shownGroups.length && (
        <Button isCompact variant="secondary" {...historyAction} />
      )}
    </ProgressCard>
  );
}
