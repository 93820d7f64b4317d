import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';

import type { CoachMessage } from '@/api/coach';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { PartnerBubble, UserBubble } from '@/components/ChatBubble';
import { ErrorNotice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { LIST_CONTENT_STYLE } from '@/components/Screen';
import { Skeleton, SkeletonBlock, SkeletonText } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { CoachWelcome } from './CoachWelcome';
import { DayHeading } from './DayHeading';
import { MessageRow } from './MessageRow';
import { useCoachMessages } from './useCoachMessages';

interface ChatHistoryProps {
  pendingText: string | null;
  onAsk(text: string): void;
}

export function ChatHistory({ pendingText, onAsk }: ChatHistoryProps): ReactElement {
  const query = useCoachMessages();
  const listRef = useRef<FlatList<CoachMessage>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [pendingText]);

  if (pendingText === null && !query.data) {
    return (
      <ScrollView contentContainerStyle={styles.placeholder}>
        <QueryContent query={query} skeleton={<ChatSkeleton />}>
          {() => null}
        </QueryContent>
      </ScrollView>
    );
  }
  if (pendingText === null && query.data?.length === 0) {
    return <CoachWelcome onAsk={onAsk} />;
  }
  const loadOlderMessages = (): void => void query.fetchNextPage({ cancelRefetch: false });

  // The list is inverted, so its header is at the bottom and its end is the oldest message.
  return (
    <FlatList
      ref={listRef}
      inverted
      data={query.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <Column>
          <DayHeading message={item} earlierMessage={query.data?.[index + 1]} />
          <MessageRow message={item} />
        </Column>
      )}
      ListHeaderComponent={pendingText === null ? null : <PendingExchange text={pendingText} />}
      ListFooterComponent={
        query.isFetchNextPageError ? (
          <ErrorNotice error={query.error} onRetry={loadOlderMessages} />
        ) : null
      }
      onEndReached={query.hasNextPage && !query.isError ? loadOlderMessages : undefined}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

function PendingExchange({ text }: { text: string }): ReactElement {
  return (
    <Column gap="section">
      <UserBubble text={text} />
      <PartnerBubble>
        <AppText color="textMuted">Thinking…</AppText>
      </PartnerBubble>
    </Column>
  );
}

function ChatSkeleton(): ReactElement {
  return (
    <Skeleton count={2}>
      <Column style={styles.questionShape}>
        <SkeletonBlock height={MIN_TOUCH_SIZE} width="60%" />
      </Column>
      <Card variant="tile" style={styles.answerShape}>
        <SkeletonText lineCount={3} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  questionShape: { alignItems: 'flex-end' },
  answerShape: { width: '85%' },
  placeholder: { ...LIST_CONTENT_STYLE, flexGrow: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: SPACING.section,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.small,
  },
});
