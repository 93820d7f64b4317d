import type { RequestListener } from 'node:http';
import { buffer as readBuffer } from 'node:stream/consumers';

import { describe, expect, it, onTestFinished } from 'vitest';

import { startLoopbackServer } from '../../test/loopback-server';
import { createSpeech } from '../../test/synthetic-audio';
import { decodeWav } from '../speech/wav';
import { TRANSCRIPTION_PROMPT } from './clean-transcript';
import { createOpenAiTranscriber } from './openai-transcriber';

const JSON_HEADERS = { 'content-type': 'application/json' };
const samples = createSpeech(0.5);

async function transcribeWith(listener: RequestListener, timeoutMilliseconds?: number) {
  const server = await startLoopbackServer(listener);
  onTestFinished(server.stop);
  const endpoint = { baseUrl: `${server.url}/v1`, modelName: 'test-model', apiKey: undefined };
  return createOpenAiTranscriber(endpoint, timeoutMilliseconds).transcribeAudio(samples);
}

function respondWith(body: unknown, status = 200): RequestListener {
  return (_, response) => response.writeHead(status, JSON_HEADERS).end(JSON.stringify(body));
}

describe('createOpenAiTranscriber', () => {
  it('uploads a 16 kHz WAV file with a prompt that keeps fillers', async () => {
    let form = new FormData();
    await transcribeWith(async (request, response) => {
      const headers = { 'content-type': request.headers['content-type'] ?? '' };
      form = await new Response(await readBuffer(request), { headers }).formData();
      respondWith({ text: 'Hello.' })(request, response);
    });

    const { file, ...fields } = Object.fromEntries(form);
    const wav = Buffer.from(await (file as File).arrayBuffer());
    expect(decodeWav(wav)).toEqual({ samples, sampleRate: 16_000 });
    expect(fields).toEqual({
      model: 'test-model',
      language: 'en',
      temperature: '0',
      response_format: 'verbose_json',
      prompt: TRANSCRIPTION_PROMPT,
    });
  });

  it.each([
    ['keeps speech with its fillers', ' Um, so,\n uh, yes. ', 'Um, so, uh, yes.'],
    ['keeps a plain thank-you', 'Thank you.', 'Thank you.'],
    ['removes descriptions of sounds', '[BLANK_AUDIO] Yes. (coughs)', 'Yes.'],
    ['removes the prompt before the speech', `${TRANSCRIPTION_PROMPT} Yes.`, 'Yes.'],
    ['discards a partial echo of the prompt', 'So, uh, the weather was like...', ''],
    ['discards subtitle credits', 'Thanks for watching!', ''],
  ])('%s', async (_, text, expectedText) => {
    expect(await transcribeWith(respondWith({ text }))).toBe(expectedText);
  });

  it.each([
    ['noise', { no_speech_prob: 0.9, avg_logprob: -1.4 }],
    ['a repetition loop', { compression_ratio: 9 }],
  ])('drops a segment that the model marks as %s', async (_, fields) => {
    const segments = [{ text: 'We shipped it.' }, { text: 'Thank you.', ...fields }];

    const text = await transcribeWith(respondWith({ text: 'We shipped it. Thank you.', segments }));

    expect(text).toBe('We shipped it.');
  });

  it.each([
    ['unavailable', respondWith({ error: 'out of memory' }, 500)],
    ['rateLimited', respondWith({}, 429)],
    ['invalidOutput', respondWith({ error: 'no model loaded' })],
  ])('rejects with the reason %s', async (reason, listener) => {
    await expect(transcribeWith(listener)).rejects.toMatchObject({
      provider: 'transcriber',
      reason,
    });
  });

  it('times out on a response that stalls', async () => {
    const result = transcribeWith((_, response) => {
      response.writeHead(200, JSON_HEADERS).write('{"text":');
    }, 200);

    await expect(result).rejects.toMatchObject({ reason: 'timeout' });
  });
});
