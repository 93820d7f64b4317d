import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { type ConversationTurn, fetchConversation } from '@/api/conversations';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useUserScope } from '@/hooks/useUserScope';
import type { SpeechOptions } from '@/platform/services';

export const SLOW_RATE = 0.75;

/** A persona's turn, or any text for the phone's own voice. */
export type Utterance = Pick<ConversationTurn, 'id' | 'text' | 'audioUrl'>;

interface ActiveUtterance {
  id: string;
  rate: number;
}

export interface Playback {
  activeUtterance: ActiveUtterance | null;
  playUtterance(utterance: Utterance, rate?: number): void;
  speakText(text: string): void;
  stopPlayback(): void;
}

/** Plays one utterance at a time, and only while the screen and the app are in the foreground. */
export function usePlayback(voice?: SpeechOptions, conversationId?: string | null): Playback {
  const { audioPlayer, speechSynthesizer, appLifecycle } = useServices();
  const { api } = useUserScope();
  const navigation = useNavigation();
  const showToast = useToast();
  const [activeUtterance, setActiveUtterance] = useState<ActiveUtterance | null>(null);
  const isAppActiveRef = useRef(true);

  // `useFocusEffect` would stop the audio on every render without a stable callback.
  const stopPlayback = useCallback(() => {
    audioPlayer.stopAudio();
    speechSynthesizer.stopSpeaking();
    setActiveUtterance(null);
  }, [audioPlayer, speechSynthesizer]);

  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));
  useEffect(
    () =>
      appLifecycle.subscribe((isActive) => {
        isAppActiveRef.current = isActive;
        if (!isActive) {
          stopPlayback();
        }
      }),
    [appLifecycle, stopPlayback],
  );

  function playUtterance(utterance: Utterance, rate = 1): void {
    // A toast's Retry can be pressed after the screen has closed.
    if (!isAppActiveRef.current || !navigation.isFocused()) {
      return;
    }
    const { id, text, audioUrl } = utterance;
    const started = { id, rate };
    stopPlayback();
    setActiveUtterance(started);

    const playing = audioUrl
      ? audioPlayer.playAudio(audioUrl, rate)
      : speechSynthesizer.speakText(text, { ...voice, rate: rate * (voice?.rate ?? 1) });
    void playing
      .catch(() => offerRetry(utterance, rate))
      .finally(() => setActiveUtterance((current) => (current === started ? null : current)));
  }

  function offerRetry(utterance: Utterance, rate: number): void {
    const retryPlayback = (): void =>
      void renewAudioUrl(utterance).then((renewed) => playUtterance(renewed, rate));
    showToast({
      message: 'The audio didn’t play.',
      action: { label: 'Retry', onPress: retryPlayback },
    });
  }

  /** Audio URLs expire. Without a connection, this returns the old one. */
  async function renewAudioUrl(utterance: Utterance): Promise<Utterance> {
    const detail = conversationId
      ? await fetchConversation(api, conversationId).catch(() => null)
      : null;
    return detail?.turns.find(({ id }) => id === utterance.id) ?? utterance;
  }

  return {
    activeUtterance,
    playUtterance,
    speakText: (text) => playUtterance({ id: text, text, audioUrl: null }),
    stopPlayback,
  };
}
