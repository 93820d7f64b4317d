import { countWords } from '@offcuff/domain';
import pLimit from 'p-limit';

import type { Transcriber } from '../providers/transcriber';
import type { SpeechTiming } from './pace';
import { SpeechSegmenter } from './segmenter';

export interface SpokenSegment {
  text: string;
  /** 16 kHz mono PCM. */
  samples: Int16Array;
}

export interface SpokenTurn extends SpeechTiming {
  text: string;
  segments: SpokenSegment[];
}

interface TurnTranscriptionOptions {
  transcriber: Transcriber;
  sampleRate: number;
  /** Receives the whole transcript so far, each time that it grows. */
  onPartialTranscript: (text: string) => void;
}

interface Segment {
  samples: Int16Array;
  /** Null until the segment is transcribed. */
  text: string | null;
  /** Null if no request was made, or the last one failed. */
  request: Promise<void> | null;
}

const MAX_CONCURRENT_REQUESTS = 3;

/** Transcribes one turn while it is spoken, so that only its last segment remains at the end. */
export class TurnTranscription {
  private readonly segmenter: SpeechSegmenter;
  private readonly segments: Segment[] = [];
  private readonly limitConcurrency = pLimit(MAX_CONCURRENT_REQUESTS);
  private sampleCount = 0;
  private reportedText = '';
  private isCanceled = false;

  constructor(private readonly options: TurnTranscriptionOptions) {
    this.segmenter = new SpeechSegmenter(options.sampleRate);
  }

  get durationSeconds(): number {
    return this.sampleCount / this.options.sampleRate;
  }

  appendAudio(samples: Int16Array): void {
    this.sampleCount += samples.length;
    for (const segmentSamples of this.segmenter.appendAudio(samples)) {
      const segment = this.addSegment(segmentSamples);
      // `finish` repeats a failed request and reports the error if it fails again.
      this.requestTranscript(segment).catch(() => undefined);
    }
  }

  /**
   * Resolves with null if the audio holds no words. Rejects with a `ProviderError`; another call
   * then repeats only the failed requests.
   */
  async finish(): Promise<SpokenTurn | null> {
    const lastSamples = this.segmenter.flushAudio();
    if (lastSamples) {
      this.addSegment(lastSamples);
    }
    await Promise.all(this.segments.map((segment) => this.requestTranscript(segment)));

    const segments = this.getLeadingTranscribedSegments();
    const timing = this.segmenter.measureTiming();
    if (segments.length === 0 || timing.speakingSeconds === 0) {
      return null;
    }
    return { ...timing, text: joinTranscripts(segments), segments };
  }

  /** Drops queued requests and stops partial transcripts. */
  cancel(): void {
    this.isCanceled = true;
  }

  private addSegment(samples: Int16Array): Segment {
    const segment: Segment = { samples, text: null, request: null };
    this.segments.push(segment);
    return segment;
  }

  private requestTranscript(segment: Segment): Promise<void> {
    segment.request ??= this.limitConcurrency(() => this.transcribeSegment(segment)).catch(
      (error: unknown) => {
        segment.request = null;
        throw error;
      },
    );
    return segment.request;
  }

  private async transcribeSegment(segment: Segment): Promise<void> {
    if (this.isCanceled) {
      return;
    }
    segment.text = await this.options.transcriber.transcribeAudio(segment.samples);
    this.reportPartialTranscript();
  }

  private reportPartialTranscript(): void {
    const text = joinTranscripts(this.getLeadingTranscribedSegments());
    if (this.isCanceled || text === this.reportedText) {
      return;
    }
    this.reportedText = text;
    this.options.onPartialTranscript(text);
  }

  /** Stops at the first untranscribed segment, because responses can arrive out of order. */
  private getLeadingTranscribedSegments(): SpokenSegment[] {
    const spokenSegments: SpokenSegment[] = [];
    for (const { text, samples } of this.segments) {
      if (text === null) {
        break;
      }
      if (countWords(text) > 0) {
        spokenSegments.push({ text, samples });
      }
    }
    return spokenSegments;
  }
}

function joinTranscripts(segments: readonly SpokenSegment[]): string {
  return segments.map(({ text }) => text).join(' ');
}
