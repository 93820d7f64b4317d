import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { countUserTurns } from '@/stores/conversation/conversationState';

import { useRefreshSpeakingData } from '../useRefreshSpeakingData';
import type { Conversation } from './useConversation';

export interface ConversationExit {
  isEnding: boolean;
  /** Why the last attempt to end failed. */
  endError: Error | null;
  isConfirming: boolean;
  endConversation(): void;
  /** Leaves the conversation unfinished, to be resumed from the history. */
  leaveConversation(): void;
  cancelExit(): void;
}

/** Opens the summary once there is one, and asks before the back gesture abandons any work. */
export function useConversationExit(
  { session, state, recorder }: Conversation,
  hasUnsentAnswer: boolean,
): ConversationExit {
  const navigation = useNavigation();
  const refreshSpeakingData = useRefreshSpeakingData();
  const [step, setStep] = useState<'talking' | 'confirming' | 'leaving'>('talking');
  const endMutation = useMutation({
    mutationFn: () => session.end(),
    onError: () => setStep('confirming'),
  });

  const { summary } = state;
  const isExiting = summary !== null || step === 'leaving';
  const hasWork = countUserTurns(state) > 0 || hasUnsentAnswer;
  usePreventRemove(hasWork && !isExiting, () => setStep('confirming'));

  const exitScreen = useEffectEvent(() => {
    refreshSpeakingData();
    navigation.dispatch(
      summary ? StackActions.replace('ConversationSummary', { summary }) : StackActions.pop(),
    );
  });
  useEffect(() => {
    if (isExiting) {
      exitScreen();
    }
  }, [isExiting]);

  return {
    isEnding: endMutation.isPending,
    endError: endMutation.error,
    isConfirming: step === 'confirming' && !isExiting,
    endConversation() {
      recorder.cancelRecording();
      // Without an answer there is nothing to summarize.
      if (!hasWork || state.conversationId === null) {
        setStep('leaving');
      } else {
        endMutation.mutate();
      }
    },
    leaveConversation: () => setStep('leaving'),
    cancelExit() {
      endMutation.reset();
      setStep('talking');
    },
  };
}
