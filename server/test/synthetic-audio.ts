import { ANALYSIS_SAMPLE_RATE } from '../src/speech/pcm';

const SPEECH_AMPLITUDE = 9000;
const NOISE_AMPLITUDE = 2000;
const PITCH_HERTZ = 200;
const SYLLABLES_PER_SECOND = 4;
const MIN_SYLLABLE_GAIN = 0.1;

/** Returns a tone whose level moves like syllables. It passes voice detection but has no words. */
export function createSpeech(seconds: number, sampleRate = ANALYSIS_SAMPLE_RATE): Int16Array {
  return createSilence(seconds, sampleRate).map((_, index) => {
    const time = index / sampleRate;
    const envelope = Math.cos(Math.PI * SYLLABLES_PER_SECOND * time) ** 2;
    const gain = Math.max(MIN_SYLLABLE_GAIN, envelope);
    return SPEECH_AMPLITUDE * gain * Math.sin(2 * Math.PI * PITCH_HERTZ * time);
  });
}

export function createSilence(seconds: number, sampleRate = ANALYSIS_SAMPLE_RATE): Int16Array {
  return new Int16Array(Math.round(seconds * sampleRate));
}

/** Returns steady white noise. */
export function createNoise(seconds: number, sampleRate = ANALYSIS_SAMPLE_RATE): Int16Array {
  return createSilence(seconds, sampleRate).map(() => NOISE_AMPLITUDE * (2 * Math.random() - 1));
}
