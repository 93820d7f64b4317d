import { encodeWav } from '@offcuff/domain';

import type { CapturedAudio } from '@/platform/services';

import { type ApiClient, unwrapResponse } from './client';
import type { Schema } from './types';

export type PronunciationReport = Schema<'PronunciationReport'>;

/** The server refuses an empty recording as silence, whatever its rate. */
const EMPTY_RECORDING_SAMPLE_RATE = 16_000;

export function checkPronunciation(
  api: ApiClient,
  text: string,
  recording: readonly CapturedAudio[],
): Promise<PronunciationReport> {
  const wavFile = encodeWav(
    recording.map(({ samples }) => samples),
    recording[0]?.sampleRate ?? EMPTY_RECORDING_SAMPLE_RATE,
  );
  return unwrapResponse(
    api.POST('/ai/pronunciation', {
      params: { header: { 'x-reference-text': encodeURIComponent(text) } },
      headers: { 'Content-Type': 'audio/wav' },
      // OpenAPI types a binary body as a string, so the serializer supplies the bytes.
      body: '',
      bodySerializer: () => wavFile.buffer,
    }),
  );
}
