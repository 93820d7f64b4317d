import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Persona } from '@/api/personas';
import { AppText } from '@/components/AppText';
import { PartnerBubble, UserBubble } from '@/components/ChatBubble';
import { LIST_CONTENT_STYLE } from '@/components/Screen';
import { isAwaitingReply, type PendingTurn } from '@/stores/conversation/conversationState';
import { SPACING } from '@/theme/tokens';
import { joinLabels } from '@/wording/joinLabels';

import { ConversationIntro } from './ConversationIntro';
import { TurnBubble } from '../TurnBubble';
import type { Conversation } from './useConversation';

interface LiveTranscriptProps {
  persona: Persona;
  conversation: Conversation;
}

/** The turn cap keeps the transcript short enough for a plain scroll view. */
export function LiveTranscript({ persona, conversation }: LiveTranscriptProps): ReactElement {
  const { state, playback, recorder } = conversation;
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToEnd = (): void => scrollViewRef.current?.scrollToEnd({ animated: false });

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
      contentContainerStyle={styles.content}
    >
      <ConversationIntro persona={persona} />
      {state.turns.map((turn) => (
        <TurnBubble
          key={turn.id}
          turn={turn}
          personaName={persona.shortName}
          playback={playback}
          isPlaybackDisabled={recorder.status !== 'idle'}
        />
      ))}
      {state.pendingTurn && <PendingBubble turn={state.pendingTurn} />}
      {isAwaitingReply(state) && (
        <PartnerBubble>
          <AppText color="textMuted">
            {persona.shortName} is {state.turns.length === 0 ? 'joining' : 'thinking'}…
          </AppText>
        </PartnerBubble>
      )}
    </ScrollView>
  );
}

function PendingBubble({ turn: { status, text, isSample } }: { turn: PendingTurn }): ReactElement {
  const note = joinLabels([isSample && 'Sample transcript', status === 'failed' && 'Not sent']);
  const shownText =
    status === 'recording' ? `${text.replace(/\.$/, '')}…` : text || 'Your recording';
  return <UserBubble isPending text={shownText} note={note || undefined} />;
}

const styles = StyleSheet.create({
  content: { ...LIST_CONTENT_STYLE, gap: SPACING.sibling, paddingBottom: SPACING.small },
});
