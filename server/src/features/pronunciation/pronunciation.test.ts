import { encodeWav } from '@offcuff/domain';
import { describe, expect, it } from 'vitest';

import { READ_SENTENCE } from '../../../test/recordings';
import { setUpTestServer } from '../../../test/set-up-test-server';
import { createNoise, createSilence, createSpeech } from '../../../test/synthetic-audio';
import { resampleAudio } from '../../speech/pcm';
import { decodeWav } from '../../speech/wav';

const server = await setUpTestServer();
const learner = await server.createLearner();
const { samples } = decodeWav(READ_SENTENCE.wavFile);

function sendRecording(wavFile: Uint8Array, encodedText = encodeURIComponent(READ_SENTENCE.text)) {
  return learner.api
    .post('/ai/pronunciation')
    .type('audio/wav')
    .set('X-Reference-Text', encodedText)
    .send(Buffer.from(wavFile));
}

function encodeSamples(...parts: Int16Array[]) {
  return encodeWav(parts, 16_000);
}

describe('POST /ai/pronunciation', () => {
  it('gives correctly stressed speech no stress hint', async () => {
    const { body } = await sendRecording(READ_SENTENCE.wavFile).expect(200);

    expect(body).toMatchObject({ pauseCount: 0, stressHints: [] });
  });

  it('measures the pace to within 10% of the word timestamps', async () => {
    const { body } = await sendRecording(READ_SENTENCE.wavFile).expect(200);

    expect(Math.abs(body.wpm / READ_SENTENCE.wpm - 1)).toBeLessThan(0.1);
  });

  it('leaves the silence around the speech out of the pace', async () => {
    const paddedFile = encodeSamples(createSilence(3), samples, createSilence(3));

    const { body } = await sendRecording(paddedFile).expect(200);

    expect(body.wpm).toBeGreaterThan(140);
  });

  it('accepts a 44.1 kHz recording', async () => {
    const sampleRate = 44_100;
    const wavFile = encodeWav([resampleAudio(samples, 16_000, sampleRate)], sampleRate);

    await sendRecording(wavFile).expect(200);
  });

  it('accepts a word that no dictionary holds', async () => {
    const text = 'We should develop a more relyabul plan together.';

    await sendRecording(READ_SENTENCE.wavFile, encodeURIComponent(text)).expect(200);
  });

  it.each([
    ['silence', createSilence(2)],
    ['steady noise', createNoise(2)],
  ])('refuses %s with 422', async (_, recording) => {
    const { body } = await sendRecording(encodeSamples(recording)).expect(422);

    expect(body.code).toBe('noSpeech');
  });

  it.each([
    'Our quarterly forecast looks quite strong.',
    'Please send the report to our client before Thursday.',
    'The committee postponed its decision. '.repeat(10),
    'x'.repeat(500),
  ])('refuses another text with 422 (case %#)', async (text) => {
    const response = await sendRecording(READ_SENTENCE.wavFile, encodeURIComponent(text));

    expect([response.status, response.body.code]).toEqual([422, 'textMismatch']);
  });

  it('refuses a text that is only a small part of the speech', async () => {
    await sendRecording(encodeSamples(samples, samples, samples), 'reliable').expect(422);
  });

  it('refuses a recording over 30 seconds', async () => {
    const { body } = await sendRecording(encodeSamples(createSpeech(31))).expect(400);

    expect(body.code).toBe('audioTooLong');
  });

  it('refuses a body that is not a WAV file', async () => {
    const { body } = await sendRecording(Buffer.from('not audio')).expect(400);

    expect(body.message).toContain('RIFF');
  });

  it.each([
    ['empty', ''],
    ['malformed', '%E0%A4%A'],
    ['not English', encodeURIComponent('你好')],
    ['over 60 words', 'go%20'.repeat(61)],
  ])('refuses a reference text that is %s', async (_, encodedText) => {
    const { body } = await sendRecording(READ_SENTENCE.wavFile, encodedText).expect(400);

    expect(body.message).toContain('x-reference-text');
  });
});
