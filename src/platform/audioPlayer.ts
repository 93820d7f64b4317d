import { createAudioPlayer as createNativePlayer } from 'expo-audio';

import { enablePlaybackMode } from './audioMode';
import type { AudioPlayer } from './services';

export function createAudioPlayer(): AudioPlayer {
  let currentPlayback: AbortController | null = null;

  return {
    async playAudio(url, rate) {
      currentPlayback?.abort();
      const playback = new AbortController();
      currentPlayback = playback;
      await enablePlaybackMode();
      if (!playback.signal.aborted) {
        await playToEnd(url, rate, playback.signal);
      }
    },
    stopAudio: () => currentPlayback?.abort(),
  };
}

async function playToEnd(url: string, rate: number, signal: AbortSignal): Promise<void> {
  // Otherwise a pause deactivates the iOS audio session, which can cut off the microphone.
  const player = createNativePlayer(url, { keepAudioSessionActive: true });
  try {
    await new Promise<void>((resolve, reject) => {
      signal.addEventListener('abort', () => resolve());
      player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
        if (error) {
          // The native message can hold the signed URL.
          reject(new Error('audio playback failed'));
        } else if (didJustFinish) {
          resolve();
        }
      });
      player.setPlaybackRate(rate, 'high');
      player.play();
    });
  } finally {
    player.pause();
    player.remove();
  }
}
