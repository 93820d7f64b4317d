import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import {
  canTakeTurn,
  countUserTurns,
  getLatestTips,
} from '@/stores/conversation/conversationState';
import { RADII, SHADOWS } from '@/theme/tokens';

import { RecordControl } from '../RecordControl';
import { TipsCard } from '../TipsCard';
import { ConversationNotice } from './ConversationNotice';
import { HintButton } from './HintButton';
import { TextComposer } from './TextComposer';
import type { AnswerInput } from './useAnswerInput';
import type { Conversation } from './useConversation';

/** In a shorter window, or with larger text, the full tips card would cover the question. */
const MIN_HEIGHT_FOR_FULL_TIPS = 720;
/** With less room than this above the keyboard, even one tip would. */
const MIN_HEIGHT_ABOVE_KEYBOARD = 480;

interface ConversationFooterProps {
  title: string;
  conversation: Conversation;
  input: AnswerInput;
}

export function ConversationFooter({
  title,
  conversation,
  input,
}: ConversationFooterProps): ReactElement {
  const { state, playback, recorder } = conversation;
  const { height, fontScale } = useWindowDimensions();
  const keyboard = useKeyboardState();
  const hasRoomForTips =
    !keyboard.isVisible || (height - keyboard.height) / fontScale >= MIN_HEIGHT_ABOVE_KEYBOARD;
  // An error needs the room, and is about a later turn than the tips.
  const tips = state.error === null ? getLatestTips(state) : null;
  const isTyping = input.mode === 'text';
  const isUsersTurn = canTakeTurn(state);

  return (
    <>
      {tips && hasRoomForTips && (
        // Scrolls where the tips would otherwise push the record button off the screen.
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled" style={styles.tips}>
          <TipsCard
            tips={tips}
            source={{ sourceId: state.conversationId, sourceTitle: title }}
            playback={playback}
            isPlaybackDisabled={recorder.status !== 'idle'}
            layout={
              isTyping || height / fontScale < MIN_HEIGHT_FOR_FULL_TIPS ? 'collapsible' : 'live'
            }
          />
        </ScrollView>
      )}
      {!input.isVoiceOffered && countUserTurns(state) === 0 && (
        <Notice
          tint="blue"
          icon="mic-off-outline"
          message="Speech recognition isn’t set up on this server, so type your answers."
        />
      )}
      <ConversationNotice conversation={conversation} />
      {isTyping ? (
        <TextComposer conversation={conversation} input={input} />
      ) : (
        <RecordControl
          recorder={recorder}
          idleCaption={isUsersTurn ? 'Hold to talk, or tap to start' : 'One moment…'}
          isDisabled={!isUsersTurn || !input.isMicrophoneReady}
          leading={
            <IconButton icon="text" label="Type instead" onPress={() => input.setIsTyping(true)} />
          }
          trailing={<HintButton state={state} />}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tips: { flexGrow: 0, borderRadius: RADII.tile, boxShadow: SHADOWS.tile },
});
