import { setAudioModeAsync } from 'expo-audio';

/** iOS is silent without this, both after a recording and while the ring switch is off. */
export function enablePlaybackMode(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: false,
    interruptionMode: 'doNotMix',
  });
}
