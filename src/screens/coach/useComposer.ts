import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { askCoach, type CoachRequest } from '@/api/coach';
import { useUserScope } from '@/hooks/useUserScope';

import { addExchange } from './useCoachMessages';

export interface ComposerState {
  text: string;
  setText(text: string): void;
  /** The message that is waiting for its reply. */
  pendingText: string | null;
  error: Error | null;
  sendMessage(text: string): void;
  retryMessage(): void;
}

/** A message that fails returns to the field, unless something else has been typed there. */
export function useComposer(): ComposerState {
  const { api, queryClient } = useUserScope();
  const [text, setText] = useState('');
  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: (request: CoachRequest) => askCoach(api, request),
    async onSuccess(reply, request) {
      await addExchange(queryClient, request, reply);
      AccessibilityInfo.announceForAccessibility(reply.text);
    },
    onError: (_, request) => setText((currentText) => currentText || request.text),
  });

  function sendMessage(message: string): void {
    const trimmedText = message.trim();
    if (isPending) {
      return;
    }
    if (text.trim() === trimmedText) {
      setText('');
    }
    const isRetry = error !== null && variables?.text === trimmedText;
    mutate(isRetry ? variables : { text: trimmedText, requestId: createUuid() });
  }

  return {
    text,
    setText,
    pendingText: isPending ? variables.text : null,
    error,
    sendMessage,
    retryMessage: () => variables && sendMessage(variables.text),
  };
}
