import { encodeWav } from '@offcuff/domain';
import { z } from 'zod';

import { ANALYSIS_SAMPLE_RATE } from '../speech/pcm';
import { cleanTranscript, TRANSCRIPTION_PROMPT } from './clean-transcript';
import type { ProviderEndpoint } from './endpoint';
import { callProvider, createOpenAiClient } from './openai-client';
import type { Transcriber } from './transcriber';

const DEFAULT_TIMEOUT_MILLISECONDS = 20_000;
/** Far more than anyone says in one segment. */
const MAX_TRANSCRIPT_LENGTH = 4000;
// The thresholds of Whisper's reference implementation.
const MAX_NO_SPEECH_PROBABILITY = 0.6;
const MIN_AVERAGE_LOG_PROBABILITY = -1;
const MAX_COMPRESSION_RATIO = 2.4;

/** Only `text` is the same on every server. */
const segmentSchema = z.object({
  text: z.string().max(MAX_TRANSCRIPT_LENGTH),
  no_speech_prob: z.number().nullish(),
  avg_logprob: z.number().nullish(),
  compression_ratio: z.number().nullish(),
});
const transcriptionSchema = z.object({
  text: z.string().max(MAX_TRANSCRIPT_LENGTH),
  segments: z.array(segmentSchema).catch([]),
});

export function createOpenAiTranscriber(
  endpoint: ProviderEndpoint,
  timeoutMilliseconds = DEFAULT_TIMEOUT_MILLISECONDS,
): Transcriber {
  const client = createOpenAiClient(endpoint);

  async function requestTranscript(samples: Int16Array, signal: AbortSignal): Promise<string> {
    const wav = encodeWav([samples], ANALYSIS_SAMPLE_RATE);
    const transcription = await client.audio.transcriptions.create(
      {
        file: new File([new Uint8Array(wav)], 'speech.wav', { type: 'audio/wav' }),
        model: endpoint.modelName,
        language: 'en',
        temperature: 0,
        response_format: 'verbose_json',
        prompt: TRANSCRIPTION_PROMPT,
      },
      { signal },
    );
    const { text, segments } = transcriptionSchema.parse(transcription);
    const spokenTexts = segments.filter(isSpoken).map((segment) => segment.text);
    return cleanTranscript(spokenTexts.length === segments.length ? text : spokenTexts.join(' '));
  }

  return {
    producesSampleText: false,
    transcribeAudio: (samples) =>
      callProvider('transcriber', timeoutMilliseconds, (signal) =>
        requestTranscript(samples, signal),
      ),
  };
}

/** False for a segment that the model decoded from noise, or in which it repeated itself. */
function isSpoken(segment: z.output<typeof segmentSchema>): boolean {
  const isNoise =
    (segment.no_speech_prob ?? 0) > MAX_NO_SPEECH_PROBABILITY &&
    (segment.avg_logprob ?? 0) < MIN_AVERAGE_LOG_PROBABILITY;
  return !isNoise && (segment.compression_ratio ?? 0) <= MAX_COMPRESSION_RATIO;
}
