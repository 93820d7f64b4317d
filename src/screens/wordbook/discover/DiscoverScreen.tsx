import { type Goal, GOALS, LEVELS } from '@offcuff/domain';
import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CURSOR_PAGING } from '@/api/cursorPaging';
import { fetchPhrasePage } from '@/api/phrases';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChipGroup } from '@/components/ChipGroup';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { QueryContent } from '@/components/QueryContent';
import { LIST_CONTENT_STYLE, Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton, SkeletonRow, SkeletonText } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { useSettings } from '@/hooks/useSettings';
import { useUserScope } from '@/hooks/useUserScope';
import { PERSISTED_QUERY } from '@/stores/queryCache';
import { formatCount } from '@/wording/formatCount';
import { GOAL_LABELS } from '@/wording/labels';

import { useDueSummary } from '../useDueSummary';
import { PhraseCard } from './PhraseCard';

const SKELETON = (
  <Skeleton count={4}>
    <Card>
      <SkeletonRow iconSize={0} hasButton />
      <SkeletonText lineCount={2} />
    </Card>
  </Skeleton>
);
const STALE_MILLISECONDS = 24 * 60 * 60 * 1000;
const GOAL_OPTIONS = [
  { value: undefined, label: 'My goals' },
  ...GOALS.map((value) => ({ value, label: GOAL_LABELS[value] })),
];
const LEVEL_OPTIONS = LEVELS.map((value) => ({ value, label: value }));

export function DiscoverScreen(): ReactElement {
  const { api } = useUserScope();
  const navigation = useNavigation();
  const { dueCount } = useDueSummary();
  const [initialDueCount] = useState(dueCount);
  const settings = useSettings();
  const [goal, setGoal] = useState<Goal>();
  const [level, setLevel] = useState(settings?.level);
  const query = useInfiniteQuery({
    queryKey: ['phrases', goal ?? settings?.goals, level],
    queryFn: ({ pageParam }) => fetchPhrasePage(api, { goal, level, cursor: pageParam }),
    ...CURSOR_PAGING,
    select: ({ pages }) => pages.flatMap(({ phrases }) => phrases),
    staleTime: STALE_MILLISECONDS,
    // Only the learner's own list is kept for offline use.
    ...(goal === undefined && level === settings?.level && PERSISTED_QUERY),
  });

  const header = (
    <>
      <ScreenHeader title="Discover" />
      <Column gap="none">
        <ChipGroup label="Goal" options={GOAL_OPTIONS} selectedValue={goal} onSelect={setGoal} />
        <ChipGroup
          label="Level"
          options={LEVEL_OPTIONS}
          selectedValue={level}
          onSelect={setLevel}
        />
      </Column>
    </>
  );

  const footer = dueCount > initialDueCount && (
    <Button
      label={`Review ${formatCount(dueCount, 'word')}`}
      onPress={() => navigation.navigate('Review', undefined, { pop: true })}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      {query.data?.length ? (
        <PagedList
          // A new filter starts at the top.
          key={`${goal}-${level}`}
          query={query}
          keyExtractor={({ term }) => term}
          renderItem={({ item }) => <PhraseCard phrase={item} />}
        />
      ) : (
        <ScrollView contentContainerStyle={[LIST_CONTENT_STYLE, styles.placeholder]}>
          <QueryContent query={query} skeleton={SKELETON}>
            {() => (
              <EmptyState
                icon="compass-outline"
                tint="gold"
                title="No phrases here yet"
                message="Try another goal or level."
              />
            )}
          </QueryContent>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
});
