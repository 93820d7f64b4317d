import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Persona } from '@/api/personas';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/navigation/routes';
import type { ConversationTarget } from '@/stores/conversation/conversationSession';
import { countUserTurns, getLatestTips } from '@/stores/conversation/conversationState';

import { PersonaLoader } from '../PersonaLoader';
import { formatConversationTitle } from '../speakWording';
import { hasVisibleTips, TipsCard } from '../TipsCard';
import { AnswerControls } from './AnswerControls';
import { ConversationHeader } from './ConversationHeader';
import { ConversationNotice } from './ConversationNotice';
import { DisconnectedCard } from './DisconnectedCard';
import { ExitSheet } from './ExitSheet';
import { LiveTranscript } from './LiveTranscript';
import { useAnswerInput } from './useAnswerInput';
import { useConversation } from './useConversation';
import { useConversationExit } from './useConversationExit';

/** In a shorter window, or with larger text, the full tips card would cover the question. */
const MIN_HEIGHT_FOR_FULL_TIPS = 720;

export function ConversationScreen({
  route: { params },
}: ScreenProps<'Conversation'>): ReactElement {
  return (
    <PersonaLoader personaId={params.personaId}>
      {(persona) => <LiveConversation persona={persona} target={params} />}
    </PersonaLoader>
  );
}

interface LiveConversationProps {
  persona: Persona;
  target: ConversationTarget;
}

function LiveConversation({ persona, target }: LiveConversationProps): ReactElement {
  const conversation = useConversation(persona, target);
  const input = useAnswerInput();
  const hasTypedText = input.typedText.trim() !== '';
  const exit = useConversationExit(conversation, hasTypedText);
  const { height, fontScale } = useWindowDimensions();

  const { state, playback, recorder } = conversation;
  const tips = getLatestTips(state);
  const isDisconnected = state.connectionStatus === 'disconnected' && recorder.status === 'idle';
  const sourceTitle = formatConversationTitle(target.scenario, persona);

  const footer = isDisconnected ? (
    <DisconnectedCard conversation={conversation} exit={exit} />
  ) : (
    <>
      {tips && hasVisibleTips(tips) && (
        <TipsCard
          tips={tips}
          source={{ sourceId: state.conversationId, sourceTitle }}
          playback={playback}
          isPlaybackDisabled={recorder.status !== 'idle'}
          isCollapsible={input.mode !== 'voice' || height / fontScale < MIN_HEIGHT_FOR_FULL_TIPS}
        />
      )}
      {!input.isVoiceOffered && countUserTurns(state) === 0 && (
        <Notice
          tint="blue"
          icon="mic-off-outline"
          message="Speech recognition isn’t set up on this server, so type your answers."
        />
      )}
      <ConversationNotice conversation={conversation} />
      <AnswerControls conversation={conversation} input={input} />
    </>
  );

  return (
    <Screen
      header={
        <ConversationHeader
          persona={persona}
          scenario={target.scenario}
          state={state}
          exit={exit}
        />
      }
      footer={footer}
    >
      <LiveTranscript persona={persona} conversation={conversation} />
      {exit.isConfirming && (
        <ExitSheet exit={exit} hasUnsentAnswer={hasTypedText || state.pendingTurn !== null} />
      )}
    </Screen>
  );
}
