import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ConversationDetail, endConversation } from '@/api/conversations';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Row } from '@/components/Stack';
import { usePersona } from '@/hooks/usePersonas';
import { useUserScope } from '@/hooks/useUserScope';
import type { ScreenProps } from '@/navigation/routes';

import { TranscriptSkeleton } from '../SpeakSkeletons';
import { formatConversationTitle } from '../speakWording';
import { TipsCard } from '../TipsCard';
import { TurnBubble } from '../TurnBubble';
import { useConversationQuery } from '../useConversationQueries';
import { usePlayback } from '../usePlayback';
import { useRefreshSpeakingData } from '../useRefreshSpeakingData';

export function TranscriptScreen({ route }: ScreenProps<'Transcript'>): ReactElement {
  const { conversationId } = route.params;
  const query = useConversationQuery(conversationId);
  const detail = query.data;
  const persona = usePersona(detail?.personaId);
  const playback = usePlayback(persona?.deviceVoice, conversationId);
  const title = detail ? formatConversationTitle(detail.scenario, persona) : 'Transcript';
  const source = { sourceId: conversationId, sourceTitle: title };

  return (
    <ScrollScreen
      header={<ScreenHeader title={title} />}
      footer={detail && <TranscriptActions detail={detail} />}
    >
      <QueryContent query={query} skeleton={<TranscriptSkeleton />}>
        {({ turns }) =>
          turns.map((turn) => (
            <Fragment key={turn.id}>
              <TurnBubble
                turn={turn}
                personaName={persona?.shortName ?? 'Partner'}
                playback={playback}
              />
              {turn.tips && (
                <TipsCard layout="review" tips={turn.tips} source={source} playback={playback} />
              )}
            </Fragment>
          ))
        }
      </QueryContent>
    </ScrollScreen>
  );
}

function TranscriptActions({ detail }: { detail: ConversationDetail }): ReactElement {
  const { id: conversationId, personaId, scenario, summary } = detail;
  const navigation = useNavigation();
  const { api } = useUserScope();
  const refreshSpeakingData = useRefreshSpeakingData();
  const endMutation = useMutation({
    mutationFn: () => endConversation(api, conversationId),
    onSuccess(newSummary) {
      refreshSpeakingData();
      navigation.navigate('ConversationSummary', { summary: newSummary });
    },
  });

  if (summary) {
    return (
      <Button
        label="View summary"
        onPress={() => navigation.navigate('ConversationSummary', { summary })}
      />
    );
  }
  return (
    <>
      {endMutation.error && <ErrorNotice error={endMutation.error} />}
      <Row>
        <Button
          label="End"
          variant="secondary"
          isLoading={endMutation.isPending}
          onPress={endMutation.mutate}
          style={styles.button}
        />
        <Button
          label="Resume"
          onPress={() =>
            navigation.navigate('Conversation', { personaId, scenario, conversationId })
          }
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
