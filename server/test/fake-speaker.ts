import { ProviderError, type ProviderFailureReason } from '../src/providers/provider-error';
import type { Speaker } from '../src/providers/speaker';

// MPEG-1 Layer III, 32 kbit/s, 48 kHz, mono. A frame with an all-zero body decodes to silence.
const MP3_FRAME_HEADER = Buffer.from([0xff, 0xfb, 0x14, 0xc0]);
const MP3_FRAME_BYTES = 96;
const MP3_FRAME_COUNT = 10;

const silentFrame = Buffer.concat([MP3_FRAME_HEADER], MP3_FRAME_BYTES);
export const SILENT_MP3 = Buffer.concat(Array.from({ length: MP3_FRAME_COUNT }, () => silentFrame));

/** Records each request and returns a short silent MP3. */
export class FakeSpeaker implements Speaker {
  readonly requests: { text: string; voice: string }[] = [];
  private readonly queuedFailures: ProviderError[] = [];

  enqueueFailure(reason: ProviderFailureReason = 'unavailable'): void {
    this.queuedFailures.push(new ProviderError('speaker', reason));
  }

  async synthesizeSpeech(text: string, voice: string): Promise<Buffer> {
    this.requests.push({ text, voice });
    const failure = this.queuedFailures.shift();
    if (failure) {
      throw failure;
    }
    return SILENT_MP3;
  }
}
