import type { AudioListener, Microphone, MicrophonePermission } from '@/platform/services';

const SAMPLE_RATE = 16_000;
const BUFFERS_PER_SECOND = 10;
const AMPLITUDE = 4000;

export class FakeMicrophone implements Microphone {
  permission: MicrophonePermission = 'granted';
  /** What the user chooses in the system's permission dialog. */
  promptResult: MicrophonePermission = 'granted';
  /** While true, `startCapture` rejects, as during a phone call. */
  isBusy = false;
  readonly openSettings = jest.fn(async () => undefined);
  private onAudio: AudioListener | null = null;

  get isCapturing(): boolean {
    return this.onAudio !== null;
  }

  async getPermission(): Promise<MicrophonePermission> {
    return this.permission;
  }

  async requestPermission(): Promise<MicrophonePermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  async startCapture(onAudio: AudioListener): Promise<void> {
    if (this.isBusy) {
      throw new Error('capture failed, isBusy=true');
    }
    this.onAudio = onAudio;
  }

  async stopCapture(): Promise<void> {
    this.onAudio = null;
  }

  /** Delivers `seconds` of audio in buffers of 100 ms. */
  emitAudio(seconds: number): void {
    const samples = new Int16Array(SAMPLE_RATE / BUFFERS_PER_SECOND).fill(AMPLITUDE);
    for (let index = 0; index < seconds * BUFFERS_PER_SECOND; index += 1) {
      this.onAudio?.({ samples, sampleRate: SAMPLE_RATE });
    }
  }
}
