import * as Speech from 'expo-speech';

import { enablePlaybackMode } from './audioMode';
import type { SpeechSynthesizer } from './services';

export const speechSynthesizer: SpeechSynthesizer = {
  async speakText(text, options) {
    await Promise.all([Speech.stop(), enablePlaybackMode()]);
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
  },
  stopSpeaking() {
    void Speech.stop();
  },
};
