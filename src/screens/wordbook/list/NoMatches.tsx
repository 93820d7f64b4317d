import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { WordFilter } from '@/stores/wordEntry';

interface NoMatchesProps {
  filter: WordFilter;
  onClear(): void;
}

export function NoMatches({ filter, onClear }: NoMatchesProps): ReactElement {
  const navigation = useNavigation();
  const hasFilters = filter.status !== undefined || filter.sourceType !== undefined;

  return hasFilters ? (
    <EmptyState icon="search" tint="blue" title="No matches" message="No word fits these filters.">
      <Button label="Show all words" variant="secondary" onPress={onClear} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="search"
      tint="blue"
      title="No matches"
      message="It isn’t in your wordbook yet."
    >
      <Button
        label="Add it"
        icon="add"
        onPress={() => navigation.navigate('WordForm', { term: filter.query })}
      />
    </EmptyState>
  );
}
