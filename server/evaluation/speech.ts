// Usage: npm run eval:speech -- DIRECTORY
// DIRECTORY holds learner/ and spontaneous/, each with FLAC files and a manifest.jsonl.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { encodeWav } from '@offcuff/domain';
import { FLACDecoder } from '@wasm-audio-decoders/flac';
import { z } from 'zod';

import { runWithServer } from '../benchmarks/benchmark-server';
import { findFillers } from '../src/speech/fillers';
import { measureSpeechTiming } from '../src/speech/pace';
import { FULL_SCALE_AMPLITUDE } from '../src/speech/pcm';
import { calculateMedian } from '../src/speech/statistics';
import { findSpeechRanges, measureFrameLevels } from '../src/speech/voice-activity';
import type { MonoAudio } from '../src/speech/wav';
import { createLearner, type TestUser } from '../test/test-user';
import { readJsonLines } from './json-lines';

const clipSchema = z.object({ audio: z.string(), text: z.string() });
const learnerClipSchema = clipSchema.extend({
  words: z.array(z.object({ syllable_count: z.number(), stress_error: z.boolean() })),
});
const spontaneousClipSchema = clipSchema.extend({ filled_pause_count: z.number() });

type Clip<Row> = Row & { recording: MonoAudio };

async function readClips<Row extends z.output<typeof clipSchema>>(
  directory: string,
  schema: z.ZodType<Row>,
): Promise<Clip<Row>[]> {
  const decoder = new FLACDecoder();
  await decoder.ready;
  const clips: Clip<Row>[] = [];
  for (const clip of readJsonLines(path.join(directory, 'manifest.jsonl'), schema)) {
    const flacFile = readFileSync(path.join(directory, clip.audio));
    const { channelData, sampleRate } = await decoder.decodeFile(flacFile);
    const samples = Int16Array.from(
      channelData[0] ?? [],
      (sample) => sample * (FULL_SCALE_AMPLITUDE - 1),
    );
    clips.push({ ...clip, recording: { samples, sampleRate } });
    await decoder.reset();
  }
  decoder.free();
  return clips;
}

/** Returns the indexes of the words with a stress hint, or null if the server refused the clip. */
async function requestHints(
  learner: TestUser,
  recording: MonoAudio,
  text: string,
): Promise<number[] | null> {
  const response = await learner.api
    .post('/ai/pronunciation')
    .type('audio/wav')
    .set('X-Reference-Text', encodeURIComponent(text))
    .send(Buffer.from(encodeWav([recording.samples], recording.sampleRate)));
  if (response.status === 422) {
    return null;
  }
  if (!response.ok) {
    throw new Error(`POST /ai/pronunciation failed, status=${response.status}`);
  }
  return response.body.stressHints.map(({ wordIndex }: { wordIndex: number }) => wordIndex);
}

function formatRate(outcomes: boolean[]): string {
  const count = outcomes.filter(Boolean).length;
  return `${count}/${outcomes.length} (${((100 * count) / outcomes.length).toFixed(1)}%)`;
}

async function evaluateStress(
  learner: TestUser,
  clips: Clip<z.output<typeof learnerClipSchema>>[],
): Promise<void> {
  const analyzed: boolean[] = [];
  const refusedWithOtherText: boolean[] = [];
  const hintsOnErrors: boolean[] = [];
  const hintsOnCorrectWords: boolean[] = [];
  for (const [clipIndex, { recording, text, words }] of clips.entries()) {
    const hintIndexes = await requestHints(learner, recording, text);
    analyzed.push(hintIndexes !== null);
    for (const [wordIndex, word] of words.entries()) {
      const outcomes = word.stress_error ? hintsOnErrors : hintsOnCorrectWords;
      if (word.syllable_count > 1) {
        outcomes.push(hintIndexes?.includes(wordIndex) ?? false);
      }
    }
    const otherText = clips.at(clipIndex - 1)?.text ?? text;
    refusedWithOtherText.push((await requestHints(learner, recording, otherText)) === null);
  }
  console.table({
    'Clips analyzed': formatRate(analyzed),
    'Stress recall': formatRate(hintsOnErrors),
    'Stress false alarms': formatRate(hintsOnCorrectWords),
    'Refused with the previous clip’s text': formatRate(refusedWithOtherText),
  });
}

function evaluateSpontaneousSpeech(clips: Clip<z.output<typeof spontaneousClipSchema>>[]): void {
  const speechShares = clips.map(({ recording: { samples, sampleRate } }) => {
    const ranges = findSpeechRanges(measureFrameLevels(samples, sampleRate));
    return measureSpeechTiming(ranges).speakingSeconds / (samples.length / sampleRate);
  });
  const exactCounts = clips.map((clip) => {
    const hesitations = findFillers(clip.text).filter(({ kind }) => ['um', 'uh'].includes(kind));
    return hesitations.length === clip.filled_pause_count;
  });
  console.table({
    'Clips with speech detected': formatRate(speechShares.map((share) => share > 0)),
    'Median share of a clip that is speaking time': calculateMedian(speechShares).toFixed(2),
    'Transcripts with the exact um and uh count': formatRate(exactCounts),
  });
}

const [directoryArgument] = z
  .tuple([z.string({ error: 'expected DIRECTORY' })])
  .parse(process.argv.slice(2));
const directory = path.resolve(process.env.INIT_CWD ?? '.', directoryArgument);
evaluateSpontaneousSpeech(
  await readClips(path.join(directory, 'spontaneous'), spontaneousClipSchema),
);
const learnerClips = await readClips(path.join(directory, 'learner'), learnerClipSchema);
await runWithServer(async ({ url }) => evaluateStress(await createLearner(url), learnerClips));
