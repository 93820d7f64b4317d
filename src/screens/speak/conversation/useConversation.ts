import { CONVERSATION_LIMITS } from '@offcuff/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import type { Persona } from '@/api/personas';
import { useServices } from '@/hooks/useServices';
import { useUserScope } from '@/hooks/useUserScope';
import {
  ConversationSession,
  type ConversationTarget,
} from '@/stores/conversation/conversationSession';
import type { ConversationState } from '@/stores/conversation/conversationState';

import { type Playback, usePlayback } from '../usePlayback';
import { type Recorder, useRecorder } from '../useRecorder';

export interface Conversation {
  session: ConversationSession;
  state: ConversationState;
  playback: Playback;
  recorder: Recorder;
}

/** Runs a conversation while the screen is mounted, and speaks each new reply. */
export function useConversation(persona: Persona, target: ConversationTarget): Conversation {
  const services = useServices();
  const userScope = useUserScope();
  const [session] = useState(() => new ConversationSession(services, userScope, target));
  const state = useStore(session.store);
  const playback = usePlayback(persona.deviceVoice, state.conversationId);
  const recorder = useRecorder({
    maxSeconds: CONVERSATION_LIMITS.maxTurnSeconds,
    onStart() {
      playback.stopPlayback();
      session.startRecording();
    },
    onAudio: (audio) => session.appendAudio(audio),
    onFinish: () => session.finishRecording(),
    onCancel: () => session.cancelRecording(),
  });

  useEffect(() => session.open(), [session]);

  const lastTurn = state.turns.at(-1);
  const speakLastTurn = useEffectEvent(() => {
    if (lastTurn?.speaker === 'persona') {
      playback.playUtterance(lastTurn);
    }
  });
  useEffect(() => speakLastTurn(), [lastTurn?.id]);

  return { session, state, playback, recorder };
}
