import { PRONUNCIATION_LIMITS } from '@offcuff/domain';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { checkPronunciation, type PronunciationReport } from '@/api/pronunciation';
import { useUserScope } from '@/hooks/useUserScope';
import type { CapturedAudio } from '@/platform/services';

import { type Playback, usePlayback } from '../usePlayback';
import { type Recorder, useRecorder } from '../useRecorder';

interface PronunciationDrill {
  playback: Playback;
  recorder: Recorder;
  report: PronunciationReport | undefined;
  isChecking: boolean;
  error: Error | null;
  /** Sends the last recording again. */
  checkRecording(): void;
}

export function usePronunciationDrill(text: string): PronunciationDrill {
  const { api } = useUserScope();
  const playback = usePlayback();
  const recordingRef = useRef<CapturedAudio[]>([]);
  const { data, isPending, error, mutate, reset } = useMutation({
    mutationFn: (recording: CapturedAudio[]) => checkPronunciation(api, text, recording),
    // The cache would otherwise hold every recording for minutes.
    gcTime: 0,
  });
  const checkRecording = (): void => mutate(recordingRef.current);

  const recorder = useRecorder({
    maxSeconds: PRONUNCIATION_LIMITS.maxRecordingSeconds,
    onStart() {
      playback.stopPlayback();
      recordingRef.current = [];
      reset();
    },
    onAudio: (audio) => recordingRef.current.push(audio),
    onFinish: checkRecording,
    onCancel: reset,
  });

  return { playback, recorder, report: data, isChecking: isPending, error, checkRecording };
}
