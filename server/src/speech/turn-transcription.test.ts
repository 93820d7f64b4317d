import { setImmediate } from 'node:timers/promises';

import { describe, expect, it } from 'vitest';

import { FakeTranscriber } from '../../test/fake-transcriber';
import { createNoise, createSilence, createSpeech } from '../../test/synthetic-audio';
import { ProviderError } from '../providers/provider-error';
import type { Transcriber } from '../providers/transcriber';
import { concatenateSamples } from './pcm';
import { TurnTranscription } from './turn-transcription';

const CHUNK_LENGTH = 1531;

function startTurn(transcriber: Transcriber, sampleRate = 16_000) {
  const partials: string[] = [];
  const turn = new TurnTranscription({
    transcriber,
    sampleRate,
    onPartialTranscript: (text) => partials.push(text),
  });
  async function streamAudio(...parts: Int16Array[]) {
    const samples = concatenateSamples(parts);
    for (let offset = 0; offset < samples.length; offset += CHUNK_LENGTH) {
      turn.appendAudio(samples.subarray(offset, offset + CHUNK_LENGTH));
    }
    await setImmediate();
  }
  return { turn, partials, streamAudio };
}

function createTranscriber(...transcripts: string[]) {
  const transcriber = new FakeTranscriber();
  transcripts.forEach((text) => transcriber.enqueueTranscript(text));
  return transcriber;
}

const twoPhrases = [createSilence(1), createSpeech(2), createSilence(1), createSpeech(2)];

describe('TurnTranscription', () => {
  it('reports a partial transcript at a pause, before the turn ends', async () => {
    const { partials, streamAudio } = startTurn(createTranscriber('First part.'));

    await streamAudio(...twoPhrases);

    expect(partials).toEqual(['First part.']);
  });

  it('returns the joined transcript with the timing of the whole turn', async () => {
    const { turn, streamAudio } = startTurn(createTranscriber('First part.', 'Second part.'));
    await streamAudio(...twoPhrases);

    expect(await turn.finish()).toMatchObject({
      text: 'First part. Second part.',
      speakingSeconds: 5,
      pauseCount: 1,
    });
  });

  it.each([16_000, 44_100])('sends the speech once and trimmed, at %i Hz', async (sampleRate) => {
    const transcriber = new FakeTranscriber();
    const { turn, streamAudio } = startTurn(transcriber, sampleRate);
    const phrase = [createSpeech(3, sampleRate), createSilence(2, sampleRate)];

    await streamAudio(...phrase, ...phrase, ...phrase);
    await turn.finish();

    expect(transcriber.requestCount).toBe(3);
    expect(transcriber.transcribedSeconds).toBeGreaterThan(9);
    expect(transcriber.transcribedSeconds).toBeLessThan(10.5);
  });

  it('cuts speech that has no pause before it reaches 30 seconds', async () => {
    const { turn, streamAudio } = startTurn(new FakeTranscriber());
    await streamAudio(createSpeech(60));

    const segments = (await turn.finish())?.segments ?? [];

    expect(segments.map(({ samples }) => Math.round(samples.length / 16_000))).toEqual([
      25, 25, 10,
    ]);
  });

  it.each([
    ['silence', createSilence(3)],
    ['steady noise', createNoise(3)],
  ])('makes no request for %s', async (_, samples) => {
    const transcriber = new FakeTranscriber();
    const { turn, streamAudio } = startTurn(transcriber);
    await streamAudio(samples);

    expect(await turn.finish()).toBeNull();
    expect(transcriber.requestCount).toBe(0);
  });

  it('returns null if the transcript has no words', async () => {
    const { turn, streamAudio } = startTurn(createTranscriber('...'));
    await streamAudio(createSpeech(1));

    expect(await turn.finish()).toBeNull();
  });

  it('keeps the segments in order when responses arrive out of order', async () => {
    const resolvers: ((text: string) => void)[] = [];
    const { turn, partials, streamAudio } = startTurn({
      producesSampleText: false,
      transcribeAudio: () => new Promise((resolve) => resolvers.push(resolve)),
    });
    await streamAudio(...twoPhrases, createSilence(1));

    resolvers[1]('Second.');
    await setImmediate();
    resolvers[0]('First.');
    await turn.finish();

    expect(partials).toEqual(['First. Second.']);
  });

  it('repeats a request that failed during the turn', async () => {
    const transcriber = new FakeTranscriber();
    transcriber.enqueueFailure();
    transcriber.enqueueTranscript('First.');
    transcriber.enqueueTranscript('Second.');
    const { turn, streamAudio } = startTurn(transcriber);
    await streamAudio(...twoPhrases);

    expect((await turn.finish())?.text).toBe('First. Second.');
  });

  it('repeats only the failed segment when finish is called again', async () => {
    const transcriber = createTranscriber('First.');
    transcriber.enqueueFailure();
    transcriber.enqueueTranscript('Second.');
    const { turn, streamAudio } = startTurn(transcriber);
    await streamAudio(...twoPhrases);
    await expect(turn.finish()).rejects.toThrow(ProviderError);

    expect((await turn.finish())?.text).toBe('First. Second.');
    expect(transcriber.requestCount).toBe(3);
  });

  it('makes no request after it is canceled', async () => {
    const transcriber = new FakeTranscriber();
    const { turn, streamAudio } = startTurn(transcriber);

    turn.cancel();
    await streamAudio(...twoPhrases);

    expect(transcriber.requestCount).toBe(0);
  });
});
