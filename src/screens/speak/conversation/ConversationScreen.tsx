import type { ReactElement } from 'react';

import type { Persona } from '@/api/personas';
import { Presence } from '@/components/Presence';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/navigation/routes';
import type { ConversationTarget } from '@/stores/conversation/conversationSession';

import { MicrophoneDeniedPanel } from '../MicrophoneDeniedPanel';
import { PersonaLoader } from '../PersonaLoader';
import { formatConversationTitle } from '../speakWording';
import { ConversationFooter } from './ConversationFooter';
import { ConversationHeader } from './ConversationHeader';
import { DisconnectedPanel } from './DisconnectedPanel';
import { ExitSheet } from './ExitSheet';
import { FarewellActions } from './FarewellActions';
import { LiveTranscript } from './LiveTranscript';
import { useAnswerInput } from './useAnswerInput';
import { useConversation } from './useConversation';
import { useConversationExit } from './useConversationExit';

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
  const { session, state, recorder } = conversation;
  const input = useAnswerInput();
  const hasUnsentAnswer = input.typedText.trim() !== '' || state.pendingTurn !== null;
  const exit = useConversationExit(conversation, hasUnsentAnswer);
  const title = formatConversationTitle(target.scenario, persona);

  let panel: ReactElement | null = null;
  // A recording in progress keeps its button, and is sent after the resume.
  if (state.connectionStatus === 'disconnected' && recorder.status === 'idle') {
    panel = <DisconnectedPanel conversation={conversation} exit={exit} />;
  } else if (input.mode === 'microphoneDenied') {
    panel = <MicrophoneDeniedPanel onChooseText={() => input.setIsTyping(true)} />;
  }
  const footer = state.isAtFarewell ? (
    <FarewellActions exit={exit} onContinue={() => session.dismissFarewell()} />
  ) : (
    <ConversationFooter title={title} conversation={conversation} input={input} />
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
      footer={!panel && footer}
      panel={panel}
    >
      <LiveTranscript persona={persona} conversation={conversation} />
      <Presence>
        {exit.isConfirming && <ExitSheet exit={exit} hasUnsentAnswer={hasUnsentAnswer} />}
      </Presence>
    </Screen>
  );
}
