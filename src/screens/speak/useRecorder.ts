import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { CapturedAudio } from '@/platform/services';

import { measureInputLevel } from './inputLevel';

const LEVEL_ANIMATION = { duration: 100 };
/** The microphone delivers a little more after the stop, which must stay under the limit too. */
const LIMIT_MARGIN_SECONDS = 1;

interface RecorderOptions {
  maxSeconds: number;
  onStart(): void;
  onAudio(audio: CapturedAudio): void;
  /** Called after the last audio. */
  onFinish(): void;
  onCancel(): void;
}

export interface Recorder {
  /** `stopping` lasts while the microphone delivers its last audio. */
  status: 'idle' | 'recording' | 'stopping';
  remainingSeconds: number;
  /** From 0 to 1. */
  inputLevel: SharedValue<number>;
  startRecording(): void;
  finishRecording(): void;
  cancelRecording(): void;
}

/** Records from the microphone. It finishes at the time limit and when the app leaves the foreground. */
export function useRecorder(options: RecorderOptions): Recorder {
  const { microphone, appLifecycle, haptics } = useServices();
  const showToast = useToast();
  const [status, setStatus] = useState<Recorder['status']>('idle');
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const inputLevel = useSharedValue(0);
  // Microphone callbacks outlive the render that started them.
  const isRecordingRef = useRef(false);

  async function stopRecording(onStopped: () => void): Promise<void> {
    if (!isRecordingRef.current) {
      return;
    }
    isRecordingRef.current = false;
    setStatus('stopping');
    // The audio is already delivered, so a failure to restore playback must not lose it.
    await microphone.stopCapture().catch(() => undefined);
    inputLevel.set(withTiming(0, LEVEL_ANIMATION));
    setStatus('idle');
    onStopped();
  }

  function finishRecording(): void {
    void stopRecording(options.onFinish);
  }

  function cancelRecording(): void {
    void stopRecording(options.onCancel);
  }

  function startRecording(): void {
    let recordedSeconds = 0;
    isRecordingRef.current = true;
    setStatus('recording');
    setElapsedSeconds(0);
    haptics.playEffect('selection');
    options.onStart();

    microphone
      .startCapture((audio) => {
        recordedSeconds += audio.samples.length / audio.sampleRate;
        options.onAudio(audio);
        inputLevel.set(withTiming(measureInputLevel(audio.samples), LEVEL_ANIMATION));
        setElapsedSeconds(Math.floor(recordedSeconds));
        if (recordedSeconds >= options.maxSeconds - LIMIT_MARGIN_SECONDS) {
          finishRecording();
        }
      })
      .catch(() => {
        cancelRecording();
        showToast({ message: 'The microphone didn’t start. Is another app using it?' });
      });
  }

  const handleBackground = useEffectEvent(finishRecording);
  const handleUnmount = useEffectEvent(cancelRecording);
  useEffect(() => {
    const unsubscribe = appLifecycle.subscribe((isActive) => isActive || handleBackground());
    return () => {
      unsubscribe();
      handleUnmount();
    };
  }, [appLifecycle]);

  return {
    status,
    remainingSeconds: options.maxSeconds - LIMIT_MARGIN_SECONDS - elapsedSeconds,
    inputLevel,
    startRecording,
    finishRecording,
    cancelRecording,
  };
}
