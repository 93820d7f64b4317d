import type { ServerContext } from '../../../context';
import { replaceInvalidCharacters } from '../../../language/text/invalid-characters';
import type { Transcriber } from '../../../providers/transcriber';
import type { SpokenSegment } from '../../../speech/turn-transcription';
import { createRefusal } from '../errors';
import type { AudioChunk, PartialTranscript, TurnEndRequest } from '../socket-events';
import type { NewTurn } from '../store';
import { TurnRecording } from './turn-recording';

interface CompletedTurn {
  newTurn: NewTurn;
  segments: SpokenSegment[];
}

/** Turns one socket's audio chunks or typed text into a user turn. It holds one recording at most. */
export class TurnInput {
  private recording: TurnRecording | null = null;

  constructor(
    private readonly context: ServerContext,
    private readonly userId: string,
    private readonly onPartialTranscript: (partialTranscript: PartialTranscript) => void,
  ) {}

  /** Chunk 0 starts a recording, replacing any unfinished one. */
  async appendChunk(chunk: AudioChunk): Promise<void> {
    const transcriber = this.requireTranscriber();
    if (chunk.chunkIndex === 0) {
      this.discardRecording();
      await this.context.rateLimiter.consumeRequest('ai', this.userId);
      this.recording = new TurnRecording(transcriber, chunk, this.onPartialTranscript);
    }
    this.requireRecording(chunk.turnId).appendChunk(chunk);
  }

  /** Keeps the recording, so that the request can be repeated after a failure. */
  async completeTurn({ turnId, text, chunkCount }: TurnEndRequest): Promise<CompletedTurn> {
    if (text) {
      await this.context.rateLimiter.consumeRequest('ai', this.userId);
      return { newTurn: { id: turnId, speaker: 'user', text }, segments: [] };
    }
    this.requireTranscriber();
    if (!chunkCount) {
      throw createRefusal('noSpeech');
    }

    const recording = this.requireRecording(turnId);
    const { text: transcript, speakingSeconds, segments } = await recording.finish(chunkCount);
    const newTurn = {
      id: turnId,
      speaker: 'user',
      text: replaceInvalidCharacters(transcript),
      isSample: recording.isSample,
      speakingSeconds,
    } as const;
    return { newTurn, segments };
  }

  discardRecording(): void {
    this.recording?.cancel();
    this.recording = null;
  }

  private requireRecording(turnId: string): TurnRecording {
    if (this.recording?.turnId !== turnId) {
      throw createRefusal('chunkOutOfOrder');
    }
    return this.recording;
  }

  private requireTranscriber(): Transcriber {
    const { transcriber } = this.context.providers;
    if (!transcriber) {
      throw createRefusal('transcriberUnavailable');
    }
    return transcriber;
  }
}
