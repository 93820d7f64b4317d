import { render } from '@testing-library/react-native';
import { setAudioModeAsync, useAudioStream } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createMicrophone } from './microphone';

jest.mock('expo-audio', () => ({ useAudioStream: jest.fn(), setAudioModeAsync: jest.fn() }));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const stream = { start: jest.fn(), stop: jest.fn() };

function mountMicrophone() {
  const microphone = createMicrophone();
  render(microphone.streamHost);
  return microphone;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  [stream.start, stream.stop, useAudioStream, setAudioModeAsync].forEach((mock) =>
    mock.mockReset(),
  );
  useAudioStream.mockReturnValue({ stream });
});

afterEach(() => jest.useRealTimers());

describe('createMicrophone', () => {
  it('reports the sample rate that the device delivers', async () => {
    const onAudio = jest.fn();
    await mountMicrophone().startCapture(onAudio);

    const [{ onBuffer: emitBuffer }] = useAudioStream.mock.calls[0];
    emitBuffer({ data: Int16Array.of(1, -1).buffer, sampleRate: 44_100 });

    expect(onAudio).toHaveBeenCalledWith({ samples: Int16Array.of(1, -1), sampleRate: 44_100 });
  });

  it('captures 200 ms more after the stop request', async () => {
    const microphone = mountMicrophone();
    await microphone.startCapture(jest.fn());

    void microphone.stopCapture();

    await jest.advanceTimersByTimeAsync(199);
    expect(stream.stop).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(stream.stop).toHaveBeenCalled();
  });

  it('waits for a slow start before it stops', async () => {
    stream.start.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000)));
    const microphone = mountMicrophone();

    void microphone.startCapture(jest.fn());
    void microphone.stopCapture();

    await jest.advanceTimersByTimeAsync(1000);
    expect(stream.stop).not.toHaveBeenCalled();
    await jest.runAllTimersAsync();
    expect(stream.stop).toHaveBeenCalled();
  });

  it('keeps the screen on while it records', async () => {
    await mountMicrophone().startCapture(jest.fn());

    expect(activateKeepAwakeAsync).toHaveBeenCalled();
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
  });

  it('lets the screen lock after it stops', async () => {
    const microphone = mountMicrophone();
    await microphone.startCapture(jest.fn());

    void microphone.stopCapture();
    await jest.runAllTimersAsync();

    expect(deactivateKeepAwake).toHaveBeenCalled();
  });

  it('restores playback after it stops', async () => {
    const microphone = mountMicrophone();
    await microphone.startCapture(jest.fn());

    void microphone.stopCapture();
    await jest.runAllTimersAsync();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      allowsRecording: false,
      interruptionMode: 'doNotMix',
    });
  });

  it('restores playback if it fails to start', async () => {
    stream.start.mockRejectedValue(new Error('microphone is in use'));

    await expect(mountMicrophone().startCapture(jest.fn())).rejects.toThrow('in use');

    expect(setAudioModeAsync).toHaveBeenCalled();
  });
});
