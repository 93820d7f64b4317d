import { setImmediate } from 'node:timers/promises';

import * as Speech from 'expo-speech';

import type { SpeechOptions } from './services';
import { speechSynthesizer } from './speechSynthesizer';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

async function startSpeech(options?: SpeechOptions) {
  const speech = speechSynthesizer.speakText('Hello', options);
  await setImmediate();
  return { speech, nativeOptions: jest.mocked(Speech.speak).mock.lastCall?.[1] };
}

beforeEach(() => jest.resetAllMocks());

describe('speechSynthesizer', () => {
  it('speaks English whatever the language of the phone', async () => {
    expect((await startSpeech()).nativeOptions).toMatchObject({ language: 'en-US' });
  });

  it('passes on the voice options', async () => {
    const options = { language: 'en-GB', rate: 0.9, pitch: 1.1 };

    expect((await startSpeech(options)).nativeOptions).toMatchObject(options);
  });

  it('interrupts the current speech', async () => {
    await startSpeech();

    expect(Speech.stop).toHaveBeenCalledTimes(1);
  });

  it.each(['onDone', 'onStopped', 'onError'] as const)('resolves on %s', async (callbackName) => {
    const { speech, nativeOptions } = await startSpeech();

    (nativeOptions?.[callbackName] as () => void)();

    await expect(speech).resolves.toBeUndefined();
  });
});
