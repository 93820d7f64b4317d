import * as Speech from 'expo-speech';

import { enablePlaybackMode } from './audioMode';
import type { SpeechOptions, SpeechSynthesizer } from './services';

export function createSpeechSynthesizer(): SpeechSynthesizer {
  let currentSpeech: AbortController | null = null;

  return {
    async speakText(text, options) {
      currentSpeech?.abort();
      const speech = new AbortController();
      currentSpeech = speech;
      await Promise.all([Speech.stop(), enablePlaybackMode()]);
      // A stop during that wait had no utterance to act on.
      if (!speech.signal.aborted) {
        await speakToEnd(text, options);
      }
    },
    stopSpeaking() {
      currentSpeech?.abort();
      void Speech.stop();
    },
  };
}

function speakToEnd(text: string, options: SpeechOptions | undefined): Promise<void> {
  return new Promise((resolve) => {
    const finishSpeech = (): void => resolve();
    Speech.speak(text, {
      language: 'en-US',
      ...options,
      onDone: finishSpeech,
      onStopped: finishSpeech,
      onError: finishSpeech,
    });
  });
}
