import { CONVERSATION_LIMITS } from '@offcuff/domain';

import type { Transcriber } from '../../../providers/transcriber';
import { decodePcm } from '../../../speech/pcm';
import { type SpokenTurn, TurnTranscription } from '../../../speech/turn-transcription';
import { createRefusal } from '../errors';
import type { AudioChunk, PartialTranscript } from '../socket-events';

/** The audio of one spoken turn. It lives only in memory, and only until the turn is analyzed. */
export class TurnRecording {
  readonly turnId: string;
  readonly isSample: boolean;
  private readonly sampleRate: number;
  private readonly transcription: TurnTranscription;
  private chunkCount = 0;

  /** Once set, every later event of this recording gets the same refusal. */
  private refusal: Error | null = null;

  constructor(
    transcriber: Transcriber,
    { turnId, sampleRate }: AudioChunk,
    onPartialTranscript: (partialTranscript: PartialTranscript) => void,
  ) {
    this.turnId = turnId;
    this.sampleRate = sampleRate;
    this.isSample = transcriber.producesSampleText;
    this.transcription = new TurnTranscription({
      transcriber,
      sampleRate,
      onPartialTranscript: (text) => onPartialTranscript({ turnId, text, isSample: this.isSample }),
    });
  }

  /** Ignores a chunk that it already has. */
  appendChunk({ chunkIndex, sampleRate, pcmData }: AudioChunk): void {
    if (this.refusal) {
      throw this.refusal;
    }
    if (chunkIndex < this.chunkCount) {
      return;
    }
    if (chunkIndex > this.chunkCount) {
      throw createRefusal('chunkOutOfOrder');
    }
    if (sampleRate !== this.sampleRate) {
      this.refuse(createRefusal('sampleRateChanged'));
    }

    const chunkSeconds = pcmData.length / Int16Array.BYTES_PER_ELEMENT / sampleRate;
    // Whole seconds, because a client that stops at the limit overshoots by part of a chunk.
    if (
      Math.floor(this.transcription.durationSeconds + chunkSeconds) >
      CONVERSATION_LIMITS.maxTurnSeconds
    ) {
      this.refuse(createRefusal('audioTooLong'));
    }
    this.transcription.appendAudio(decodePcm(pcmData));
    this.chunkCount += 1;
  }

  /** Rejects with a `ProviderError` if transcription fails; another call then retries it. */
  async finish(expectedChunkCount: number): Promise<SpokenTurn> {
    if (this.refusal) {
      throw this.refusal;
    }
    if (expectedChunkCount !== this.chunkCount) {
      throw createRefusal('chunkOutOfOrder');
    }
    const spokenTurn = await this.transcription.finish();
    // A canceled transcription resolves with only its first segments, which must not become a turn.
    if (this.refusal) {
      throw this.refusal;
    }
    if (!spokenTurn) {
      throw createRefusal('noSpeech');
    }
    return spokenTurn;
  }

  cancel(): void {
    this.refusal ??= createRefusal('chunkOutOfOrder');
    this.transcription.cancel();
  }

  private refuse(refusal: Error): never {
    this.refusal = refusal;
    this.cancel();
    throw refusal;
  }
}
