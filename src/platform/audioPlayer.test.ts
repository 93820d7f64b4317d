import { setImmediate } from 'node:timers/promises';

import { createAudioPlayer as createNativePlayer } from 'expo-audio';

import { createAudioPlayer } from './audioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const AUDIO_URL = 'https://backend.test/reply.mp3';
const nativePlayer = {
  addListener: jest.fn(),
  setPlaybackRate: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
};

async function startPlayback(rate = 1) {
  const player = createAudioPlayer();
  const playback = player.playAudio(AUDIO_URL, rate);
  await setImmediate();
  return { player, playback, emitStatus: nativePlayer.addListener.mock.calls[0][1] };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(createNativePlayer).mockReturnValue(nativePlayer as never);
});

describe('createAudioPlayer', () => {
  it('keeps the audio session active for the microphone', async () => {
    await startPlayback();

    expect(createNativePlayer).toHaveBeenCalledWith(AUDIO_URL, { keepAudioSessionActive: true });
  });

  it('corrects the pitch at a slower rate', async () => {
    await startPlayback(0.75);

    expect(nativePlayer.setPlaybackRate).toHaveBeenCalledWith(0.75, 'high');
  });

  it('removes the native player when the audio ends', async () => {
    const { playback, emitStatus } = await startPlayback();

    emitStatus({ didJustFinish: true, error: null });
    await playback;

    expect(nativePlayer.remove).toHaveBeenCalled();
  });

  it('pauses when it is stopped', async () => {
    const { player, playback } = await startPlayback();

    player.stopAudio();
    await playback;

    expect(nativePlayer.pause).toHaveBeenCalled();
  });

  it('plays nothing if it is stopped before the audio session is ready', async () => {
    const player = createAudioPlayer();

    const playback = player.playAudio(AUDIO_URL, 1);
    player.stopAudio();
    await playback;

    expect(nativePlayer.play).not.toHaveBeenCalled();
  });

  it('rejects if the audio fails to load', async () => {
    const { playback, emitStatus } = await startPlayback();

    emitStatus({ didJustFinish: false, error: 'HTTP 502' });

    await expect(playback).rejects.toThrow('audio playback failed');
  });
});
