import type { Audience, DraftType } from '@offcuff/domain';

import { type Sentence, splitSentences } from '../../text/split-sentences';
import { normalizeWords } from './phrase-list';

export interface DraftText {
  body: string;
  type: DraftType;
  audience?: Audience | null;
}

export interface OutlineSentence extends Sentence {
  /** Normalized by `normalizeWords`; never empty. */
  words: string[];
}

export interface DraftOutline extends DraftText {
  sentences: OutlineSentence[];
  /** The sentences of each line, without list items and without lines too short to be prose. */
  paragraphs: OutlineSentence[][];
  words: string[];
}

const HEADER_LINE = /^(?:subject|re|to|from|cc|date)\s*:/i;
const LIST_ITEM = /^(?:[-–•*]|\d+[.)])(?:\s|$)/;
const MIN_PARAGRAPH_WORDS = 5;

/** Splits `draft.body` into sentences and paragraphs, leaving out email header lines. */
export function outlineDraft(draft: DraftText): DraftOutline {
  const lines = splitLines(draft.body).filter((line) => !startsWithPattern(line, HEADER_LINE));
  const sentences = lines.flat();
  return {
    ...draft,
    sentences,
    paragraphs: lines.filter(isParagraph),
    words: collectWords(sentences),
  };
}

export function collectWords(sentences: OutlineSentence[]): string[] {
  return sentences.flatMap((sentence) => sentence.words);
}

function splitLines(body: string): OutlineSentence[][] {
  const lines: OutlineSentence[][] = [];
  let previousEnd = 0;
  for (const sentence of splitSentences(body)) {
    const words = normalizeWords(sentence.text);
    if (words.length === 0) {
      continue;
    }
    if (lines.length === 0 || /[\r\n]/.test(body.slice(previousEnd, sentence.start))) {
      lines.push([]);
    }
    lines.at(-1)?.push({ ...sentence, words });
    previousEnd = sentence.end;
  }
  return lines;
}

function isParagraph(line: OutlineSentence[]): boolean {
  return !startsWithPattern(line, LIST_ITEM) && collectWords(line).length >= MIN_PARAGRAPH_WORDS;
}

function startsWithPattern(line: OutlineSentence[], pattern: RegExp): boolean {
  return pattern.test(line[0]?.text ?? '');
}
