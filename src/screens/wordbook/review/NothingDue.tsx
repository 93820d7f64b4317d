import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

import { EmptyWordbook } from '../EmptyWordbook';
import { useDueSummary } from '../useDueSummary';

export function NothingDue(): ReactElement {
  const navigation = useNavigation();
  const { nextReviewText } = useDueSummary();
  if (nextReviewText === null) {
    return <EmptyWordbook />;
  }

  return (
    <EmptyState
      icon="checkmark-done"
      tint="green"
      title="Nothing due today"
      message={`Your next review is ${nextReviewText}.`}
    >
      <Button
        label="Find phrases to learn"
        icon="compass-outline"
        onPress={() => navigation.navigate('Discover')}
      />
    </EmptyState>
  );
}
