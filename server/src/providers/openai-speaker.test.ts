import type { RequestListener } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import { describe, expect, it, onTestFinished } from 'vitest';

import { SILENT_MP3 } from '../../test/fake-speaker';
import { startLoopbackServer } from '../../test/loopback-server';
import { createOpenAiSpeaker } from './openai-speaker';

async function connectSpeaker(listener: RequestListener, timeoutMilliseconds?: number) {
  const server = await startLoopbackServer(listener);
  onTestFinished(server.stop);
  const endpoint = { baseUrl: `${server.url}/v1`, modelName: 'test-model', apiKey: undefined };
  return createOpenAiSpeaker(endpoint, new Map([['onyx', 'low-voice']]), timeoutMilliseconds);
}

function respondWith(status: number, contentType: string, body: Buffer | string): RequestListener {
  return (_, response) => response.writeHead(status, { 'content-type': contentType }).end(body);
}

const sendAudio = respondWith(200, 'audio/mpeg', SILENT_MP3);

describe('createOpenAiSpeaker', () => {
  it('returns the audio', async () => {
    const speaker = await connectSpeaker(sendAudio);

    expect(await speaker.synthesizeSpeech('Hello.', 'onyx')).toEqual(SILENT_MP3);
  });

  it.each([
    ['onyx', 'low-voice'],
    ['nova', 'nova'],
  ])('requests MP3 for the voice %s as %s', async (voice, expectedVoice) => {
    let requestBody;
    const speaker = await connectSpeaker(async (request, response) => {
      requestBody = await readJson(request);
      sendAudio(request, response);
    });

    await speaker.synthesizeSpeech('Hello.', voice);

    expect(requestBody).toEqual({
      model: 'test-model',
      input: 'Hello.',
      voice: expectedVoice,
      response_format: 'mp3',
    });
  });

  it.each([
    ['an error status', 'unavailable', respondWith(400, 'text/plain', 'unknown voice')],
    ['an error in a 200 response', 'invalidOutput', respondWith(200, 'application/json', '{}')],
    ['an empty body', 'invalidOutput', respondWith(200, 'audio/mpeg', '')],
  ])('rejects %s as %s', async (_, reason, listener) => {
    const speaker = await connectSpeaker(listener);

    await expect(speaker.synthesizeSpeech('Hello.', 'onyx')).rejects.toMatchObject({
      provider: 'speaker',
      reason,
    });
  });

  it('times out on audio that stalls', async () => {
    const speaker = await connectSpeaker((_, response) => {
      response.writeHead(200, { 'content-type': 'audio/mpeg' }).write(SILENT_MP3);
    }, 200);

    await expect(speaker.synthesizeSpeech('Hello.', 'onyx')).rejects.toMatchObject({
      reason: 'timeout',
    });
  });
});
