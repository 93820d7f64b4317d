import { z } from 'zod';

import { readContentFile } from '../content-files';
import type { AlignedPhone, AlignedWord } from './aligner';
import type { ProsodyFrame } from './prosody';
import { calculateMean, calculateMedian, calculateQuantile } from './statistics';
import { FRAMES_PER_SECOND } from './voice-activity';

const FEATURE_COUNT = 9;
const featureValuesSchema = z.array(z.number()).length(FEATURE_COUNT);
const STRESS_MODEL = readContentFile(
  'speech/stress-model.yaml',
  z.strictObject({
    weights: featureValuesSchema,
    scales: featureValuesSchema,
    offsets: z.record(z.string(), featureValuesSchema),
  }),
);

const VOWEL_PATTERN = /^[AEIOU]/;
const MAX_VOWEL_SECONDS = 0.4;
const MAX_ONSET_SECONDS = 0.25;
const MIN_VOICED_FRAMES = 3;
const PEAK_PITCH_QUANTILE = 0.9;
const MAX_PITCH_SLOPE = 4;
const MAX_STANDARD_SCORE = 3;

/**
 * Returns how much more prominent the strongest other syllable of `word` was than the one at
 * `stressedIndex`. A negative margin means that the stress was as expected.
 */
export function measureStressMargin(
  word: AlignedWord,
  stressedIndex: number,
  frames: readonly ProsodyFrame[],
): number {
  const scores = scoreProminence(word, frames);
  const otherScores = scores.filter((_, index) => index !== stressedIndex);
  return Math.max(...otherScores) - (scores[stressedIndex] ?? Infinity);
}

function scoreProminence(word: AlignedWord, frames: readonly ProsodyFrame[]): number[] {
  const featuresByVowel = word.phones.filter(isAlignedVowel).map((vowel) => {
    const previousPhone = word.phones[word.phones.indexOf(vowel) - 1];
    const offsets = getOffsetNames(word, vowel).map((name) => STRESS_MODEL.offsets[name]);
    return measureFeatures(vowel, previousPhone, frames).map((value, index) =>
      offsets.reduce((remainder, offset) => remainder - (offset?.[index] ?? 0), value),
    );
  });
  const featureMeans = STRESS_MODEL.weights.map((_, index) =>
    calculateMean(
      featuresByVowel.map((features) => features[index] ?? NaN).filter(Number.isFinite),
    ),
  );
  return featuresByVowel.map((features) =>
    features.reduce(
      (score, value, index) => score + weighFeature(value - (featureMeans[index] ?? NaN), index),
      0,
    ),
  );
}

function weighFeature(deviation: number, featureIndex: number): number {
  if (Number.isNaN(deviation)) {
    return 0;
  }
  const standardScore = deviation / (STRESS_MODEL.scales[featureIndex] ?? 1);
  return (
    (STRESS_MODEL.weights[featureIndex] ?? 0) * clampMagnitude(standardScore, MAX_STANDARD_SCORE)
  );
}

function getOffsetNames({ phones, isBeforePause }: AlignedWord, vowel: AlignedPhone): string[] {
  const names = [vowel.phone];
  if (vowel === phones.find(isAlignedVowel)) {
    names.push('firstSyllable');
  }
  if (vowel === phones.findLast(isAlignedVowel)) {
    names.push('lastSyllable');
    if (isBeforePause) {
      names.push('lastSyllablePrepausal');
    }
    if (vowel === phones.at(-1)) {
      names.push('lastSyllableOpen');
    }
  }
  return names;
}

/** Returns the features in the order of the model file. NaN marks one that cannot be measured. */
function measureFeatures(
  vowel: AlignedPhone,
  previousPhone: AlignedPhone | undefined,
  frames: readonly ProsodyFrame[],
): number[] {
  const vowelFrames = frames.slice(vowel.start, vowel.end);
  const energies = vowelFrames.map(({ energy }) => energy);
  const pitches = vowelFrames.map(({ pitch }) => pitch).filter((pitch) => pitch !== null);
  const hasOnset = previousPhone !== undefined && !isAlignedVowel(previousPhone);
  return [
    getLogDuration(vowel, MAX_VOWEL_SECONDS),
    Math.max(...energies),
    calculateMean(energies),
    calculateMean(vowelFrames.map(({ emphasizedEnergy }) => emphasizedEnergy)),
    ...measurePitchFeatures(pitches.length >= MIN_VOICED_FRAMES ? pitches : []),
    pitches.length / vowelFrames.length,
    hasOnset ? getLogDuration(previousPhone, MAX_ONSET_SECONDS) : NaN,
  ];
}

function measurePitchFeatures(pitches: readonly number[]): number[] {
  const middle = Math.floor(pitches.length / 2);
  const slope = calculateMean(pitches.slice(middle)) - calculateMean(pitches.slice(0, middle));
  return [
    calculateMedian(pitches),
    calculateQuantile(pitches, PEAK_PITCH_QUANTILE),
    clampMagnitude(slope, MAX_PITCH_SLOPE),
  ];
}

function isAlignedVowel({ phone }: AlignedPhone): boolean {
  return VOWEL_PATTERN.test(phone);
}

function getLogDuration({ start, end }: AlignedPhone, maxSeconds: number): number {
  return Math.log(Math.min((end - start) / FRAMES_PER_SECOND, maxSeconds));
}

function clampMagnitude(value: number, maxMagnitude: number): number {
  return Math.max(-maxMagnitude, Math.min(maxMagnitude, value));
}
