import * as Speech from 'expo-speech';

import { createSpeechSynthesizer } from './speechSynthesizer';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const speakNatively = jest.mocked(Speech.speak);

beforeEach(() => {
  speakNatively.mockReset().mockImplementation((_text, options) => options?.onDone?.());
});

describe('createSpeechSynthesizer', () => {
  it('stays silent when it is stopped before the audio session is ready', async () => {
    const synthesizer = createSpeechSynthesizer();

    const speech = synthesizer.speakText('push back');
    synthesizer.stopSpeaking();
    await speech;

    expect(speakNatively).not.toHaveBeenCalled();
  });

  it('speaks only the later of two quick requests', async () => {
    const synthesizer = createSpeechSynthesizer();

    await Promise.all([synthesizer.speakText('first'), synthesizer.speakText('second')]);

    expect(speakNatively.mock.calls.map(([text]) => text)).toEqual(['second']);
  });
});
