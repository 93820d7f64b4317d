import { createRequire } from 'node:module';
import path from 'node:path';

import createSoundSwallower, { type Decoder, type Segment } from 'soundswallower';

import { ANALYSIS_SAMPLE_RATE } from './pcm';
import { guessPronunciation } from './spoken-words';
import { type FrameRange, FRAMES_PER_SECOND } from './voice-activity';

export interface AlignedPhone extends FrameRange {
  /** ARPAbet, without a stress digit. */
  phone: string;
  /** Natural log of the acoustic likelihood; 0 is the best possible. */
  score: number;
}

export interface AlignedWord {
  phones: AlignedPhone[];
  isBeforePause: boolean;
}

/** Silence and noise markers, such as `<sil>`, `[NOISE]` and `(NULL)`. */
const MARKER_PATTERN = /^[<[(]/;
/** Almost no pruning: the default beams lose the best path through slow or accented speech. */
const BEAM_WIDTH = 1e-200;
/** More than 30 seconds of speech can hold. It bounds the memory of the search. */
const MAX_WORD_COUNT = 150;

/**
 * Finds the time of each phone of a known text. It blocks its thread, and loading it installs an
 * `uncaughtException` listener, so it belongs in a worker.
 */
export class Aligner {
  private constructor(private readonly decoder: Decoder) {}

  static async create(): Promise<Aligner> {
    const packageDirectory = path.dirname(createRequire(import.meta.url).resolve('soundswallower'));
    const moduleOptions = {
      modelBase: path.join(packageDirectory, 'model'),
      printErr: discardLogLine,
    };
    const { Decoder } = await createSoundSwallower(moduleOptions);
    const decoder = new Decoder({
      samprate: ANALYSIS_SAMPLE_RATE,
      beam: BEAM_WIDTH,
      wbeam: BEAM_WIDTH,
      pbeam: BEAM_WIDTH,
    });
    await decoder.initialize();
    return new Aligner(decoder);
  }

  /** Returns one entry per word, or null if no path through `words` fits the 16 kHz `samples`. */
  alignWords(samples: Float32Array, words: readonly string[]): AlignedWord[] | null {
    if (words.length === 0 || words.length > MAX_WORD_COUNT) {
      return null;
    }

    const { decoder } = this;
    for (const word of words) {
      if (!decoder.lookup_word(word)) {
        decoder.add_words([word, guessPronunciation(word)]);
      }
    }
    decoder.set_align_text(words.join(' '));
    decoder.start();
    decoder.process_audio(samples, false, true);
    decoder.stop();
    if (decoder.get_text().match(/\S+/g)?.length !== words.length) {
      return null;
    }

    const segments = this.readWordSegments();
    if (segments === null) {
      return null;
    }
    return segments.flatMap((segment, index) => {
      if (!isWord(segment)) {
        return [];
      }
      const phones = (segment.w ?? []).map(convertToAlignedPhone);
      return [{ phones, isBeforePause: !isWord(segments[index + 1]) }];
    });
  }

  private readWordSegments(): Segment[] | null {
    try {
      return this.decoder.get_alignment({ align_level: 1 }).w ?? null;
    } catch (error) {
      // The library parses an empty string as JSON when its phone-level pass finds no path.
      if (error instanceof SyntaxError) {
        return null;
      }
      throw error;
    }
  }
}

function isWord(segment: Segment | undefined): boolean {
  return segment !== undefined && !MARKER_PATTERN.test(segment.t);
}

function convertToAlignedPhone({ t: phone, b: begin, d: duration, p }: Segment): AlignedPhone {
  return {
    phone,
    start: Math.round(begin * FRAMES_PER_SECOND),
    end: Math.round((begin + duration) * FRAMES_PER_SECOND),
    score: Math.log(p),
  };
}

/** The library's log lines can quote the learner's words. */
function discardLogLine(): void {}
