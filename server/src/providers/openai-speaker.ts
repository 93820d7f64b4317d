import type { ProviderEndpoint } from './endpoint';
import { callProvider, createOpenAiClient } from './openai-client';
import { ProviderError } from './provider-error';
import type { Speaker } from './speaker';

const DEFAULT_TIMEOUT_MILLISECONDS = 12_000;
const MAX_AUDIO_BYTES = 5 * 1024 * 1024;
/** Some servers report a failure in the body of a 200 response. */
const TEXT_CONTENT_TYPE_PATTERN = /json|^text\//;

/** `voiceNames` maps a persona's voice to the server's. An unmapped voice is sent as it is. */
export function createOpenAiSpeaker(
  endpoint: ProviderEndpoint,
  voiceNames: ReadonlyMap<string, string>,
  timeoutMilliseconds = DEFAULT_TIMEOUT_MILLISECONDS,
): Speaker {
  const client = createOpenAiClient(endpoint);

  async function requestAudio(text: string, voice: string, signal: AbortSignal): Promise<Buffer> {
    const response = await client.audio.speech.create(
      {
        model: endpoint.modelName,
        input: text,
        voice: voiceNames.get(voice) ?? voice,
        response_format: 'mp3',
      },
      { signal },
    );
    const audio = Buffer.from(await response.arrayBuffer());
    const isText = TEXT_CONTENT_TYPE_PATTERN.test(response.headers.get('content-type') ?? '');
    if (isText || audio.length === 0 || audio.length > MAX_AUDIO_BYTES) {
      throw new ProviderError('speaker', 'invalidOutput');
    }
    return audio;
  }

  return {
    synthesizeSpeech: (text, voice) =>
      callProvider('speaker', timeoutMilliseconds, (signal) => requestAudio(text, voice, signal)),
  };
}
