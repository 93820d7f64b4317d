import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { QueryContent } from '@/components/QueryContent';
import { Screen, ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton, SkeletonTile } from '@/components/Skeleton';
import type { ScreenProps } from '@/navigation/routes';
import { SPACING } from '@/theme/tokens';

import { useConversationsQuery } from '../useConversationQueries';
import { ConversationCard } from './ConversationCard';

const SKELETON = (
  <Skeleton count={5}>
    <SkeletonTile />
  </Skeleton>
);

export function ConversationHistoryScreen({
  navigation,
}: ScreenProps<'ConversationHistory'>): ReactElement {
  const query = useConversationsQuery();
  const header = <ScreenHeader title="Past conversations" />;

  if (!query.data?.length) {
    return (
      <ScrollScreen header={header}>
        <QueryContent query={query} skeleton={SKELETON}>
          {() => (
            <EmptyState
              icon="chatbubbles-outline"
              tint="red"
              title="No conversations yet"
              message="Each one is kept here, with its transcript and tips."
            >
              <Button label="Start a conversation" onPress={() => navigation.popTo('Personas')} />
            </EmptyState>
          )}
        </QueryContent>
      </ScrollScreen>
    );
  }
  return (
    <Screen header={header}>
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ConversationCard conversation={item} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.sibling },
});
