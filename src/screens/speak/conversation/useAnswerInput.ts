import { useState } from 'react';

import { useCapabilities } from '@/hooks/useCapabilities';
import { useMicrophonePermission } from '@/hooks/useMicrophonePermission';

export interface AnswerInput {
  /** `microphoneDenied` explains the permission in place of the record button. */
  mode: 'voice' | 'text' | 'microphoneDenied';
  /** False if the server cannot recognize speech. */
  isVoiceOffered: boolean;
  isMicrophoneReady: boolean;
  typedText: string;
  setTypedText(text: string): void;
  setIsTyping(isTyping: boolean): void;
}

/** Asks for the microphone at once, because the system's dialog would interrupt the first press. */
export function useAnswerInput(): AnswerInput {
  const hasTranscriber = useCapabilities()?.hasTranscriber;
  const permission = useMicrophonePermission({ shouldPrompt: hasTranscriber === true });
  const [isTyping, setIsTyping] = useState(false);
  const [typedText, setTypedText] = useState('');
  const isVoiceOffered = hasTranscriber !== false;
  const voiceMode = permission === 'denied' ? 'microphoneDenied' : 'voice';

  return {
    mode: isTyping || !isVoiceOffered ? 'text' : voiceMode,
    isVoiceOffered,
    isMicrophoneReady: permission === 'granted',
    typedText,
    setTypedText,
    setIsTyping,
  };
}
