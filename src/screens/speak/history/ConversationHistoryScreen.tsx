import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type ConversationOverview,
  CONVERSATIONS_QUERY_KEY,
  fetchConversations,
} from '@/api/conversations';
import { CURSOR_PAGING } from '@/api/cursorPaging';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LinkCard } from '@/components/LinkCard';
import { PagedList } from '@/components/PagedList';
import { PersonaPortrait } from '@/components/PersonaPortrait';
import { QueryContent } from '@/components/QueryContent';
import { Screen, ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton, SkeletonTile } from '@/components/Skeleton';
import { usePersona } from '@/hooks/usePersonas';
import { useRelativeDate } from '@/hooks/useRelativeDate';
import { useUserScope } from '@/hooks/useUserScope';
import type { ScreenProps } from '@/navigation/routes';
import { SPACING } from '@/theme/tokens';
import { formatCount } from '@/wording/formatCount';
import { joinLabels } from '@/wording/joinLabels';

import { formatConversationTitle } from '../speakWording';

const SKELETON = (
  <Skeleton count={5}>
    <SkeletonTile />
  </Skeleton>
);

export function ConversationHistoryScreen({
  navigation,
}: ScreenProps<'ConversationHistory'>): ReactElement {
  const { api } = useUserScope();
  const query = useInfiniteQuery({
    queryKey: CONVERSATIONS_QUERY_KEY,
    queryFn: ({ pageParam }) => fetchConversations(api, pageParam),
    ...CURSOR_PAGING,
    select: ({ pages }) => pages.flatMap(({ conversations }) => conversations),
  });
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
        renderItem={({ item }) => <ConversationRow conversation={item} />}
      />
    </Screen>
  );
}

function ConversationRow({ conversation }: { conversation: ConversationOverview }): ReactElement {
  const navigation = useNavigation();
  const { id, personaId, scenario, status, startedAt, userTurnCount, averageWpm } = conversation;
  const persona = usePersona(personaId);
  const details = [
    useRelativeDate(startedAt),
    formatCount(userTurnCount, 'turn'),
    averageWpm !== null && `${averageWpm} wpm`,
  ];

  return (
    <View style={styles.row}>
      <LinkCard
        leading={persona && <PersonaPortrait persona={persona} />}
        title={formatConversationTitle(scenario, persona)}
        subtitle={joinLabels(details)}
        trailing={status === 'ended' ? undefined : <Badge tint="gold" label="Unfinished" />}
        onPress={() => navigation.navigate('Transcript', { conversationId: id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.sibling },
});
