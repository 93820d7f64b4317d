import { AudioModule, setAudioModeAsync } from 'expo-audio';

import { createMicrophone } from './microphone';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioStream: jest.fn() },
  setAudioModeAsync: jest.fn(),
}));

const stream = {
  addListener: jest.fn(),
  removeAllListeners: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  jest.mocked(AudioModule.AudioStream).mockImplementation(() => stream as never);
});

afterEach(() => jest.useRealTimers());

describe('createMicrophone', () => {
  it('reports the sample rate that the device delivers', async () => {
    const onAudio = jest.fn();
    await createMicrophone().startCapture(onAudio);

    const [, emitBuffer] = stream.addListener.mock.calls[0];
    emitBuffer({ data: Int16Array.of(1, -1).buffer, sampleRate: 44_100 });

    expect(onAudio).toHaveBeenCalledWith({ samples: Int16Array.of(1, -1), sampleRate: 44_100 });
  });

  it('captures 200 ms more after the stop request', async () => {
    const microphone = createMicrophone();
    await microphone.startCapture(jest.fn());

    void microphone.stopCapture();

    await jest.advanceTimersByTimeAsync(199);
    expect(stream.stop).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(stream.stop).toHaveBeenCalled();
  });

  it('waits for a slow start before it stops', async () => {
    stream.start.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000)));
    const microphone = createMicrophone();

    void microphone.startCapture(jest.fn());
    void microphone.stopCapture();

    await jest.advanceTimersByTimeAsync(1000);
    expect(stream.stop).not.toHaveBeenCalled();
    await jest.runAllTimersAsync();
    expect(stream.stop).toHaveBeenCalled();
  });

  it('restores playback after it stops', async () => {
    const microphone = createMicrophone();
    await microphone.startCapture(jest.fn());

    void microphone.stopCapture();
    await jest.runAllTimersAsync();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      allowsRecording: false,
      interruptionMode: 'doNotMix',
    });
  });

  it('releases the stream if it fails to start', async () => {
    stream.start.mockRejectedValue(new Error('microphone is in use'));

    await expect(createMicrophone().startCapture(jest.fn())).rejects.toThrow('in use');

    expect(stream.release).toHaveBeenCalled();
  });
});
