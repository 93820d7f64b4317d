import { countWords, type DraftType } from '@offcuff/domain';

import { collectWords, type OutlineSentence } from './draft-outline';
import { startsWithPhrase } from './phrase-list';
import { type AdviceId, STRUCTURE_MARKERS } from './structure-content';
import type { StructureFinding } from './structure-finding';

const MAX_PARAGRAPH_WORDS: Record<DraftType, number> = { email: 150, essay: 180, prompt: 180 };
const MAX_SENTENCE_WORDS: Record<DraftType, number> = { email: 42, essay: 48, prompt: 45 };
const MAX_SHORT_SENTENCE_WORDS = 6;

interface SequenceRule {
  adviceId: AdviceId;
  sentenceCount: number;
  matches: (sentences: OutlineSentence[]) => boolean;
}

const SEQUENCE_RULES: SequenceRule[] = [
  { adviceId: 'stacked-connectors', sentenceCount: 3, matches: (run) => run.every(addsPoint) },
  { adviceId: 'repeated-opener', sentenceCount: 3, matches: (run) => shareOpener(run, 2) },
  { adviceId: 'repeated-opener', sentenceCount: 4, matches: (run) => shareOpener(run, 1) },
  { adviceId: 'short-sentences', sentenceCount: 5, matches: (run) => run.every(isShortStatement) },
];

export function inspectParagraph(
  paragraph: OutlineSentence[],
  type: DraftType,
): StructureFinding[] {
  return [
    ...inspectParagraphLength(paragraph, type),
    ...inspectSentenceLengths(paragraph, type),
    ...inspectSequences(paragraph),
  ];
}

function inspectParagraphLength(paragraph: OutlineSentence[], type: DraftType): StructureFinding[] {
  const middleSentence = paragraph[Math.floor(paragraph.length / 2)];
  const isLong = paragraph.length > 1 && collectWords(paragraph).length > MAX_PARAGRAPH_WORDS[type];
  return middleSentence && isLong ? [{ adviceId: 'long-paragraph', sentence: middleSentence }] : [];
}

// A colon or a semicolon gives the reader a pause, so each part is measured alone.
function inspectSentenceLengths(paragraph: OutlineSentence[], type: DraftType): StructureFinding[] {
  return paragraph
    .filter(({ text }) =>
      text.split(/[;:]\s/).some((part) => countWords(part) > MAX_SENTENCE_WORDS[type]),
    )
    .map((sentence) => ({ adviceId: 'long-sentence', sentence }));
}

/** Returns at most one finding per advice, on the last sentence of the first matching sequence. */
function inspectSequences(paragraph: OutlineSentence[]): StructureFinding[] {
  const findings = new Map<AdviceId, StructureFinding>();
  for (const { adviceId, sentenceCount, matches } of SEQUENCE_RULES) {
    const sentence = paragraph.find((_, index) => {
      const firstIndex = index + 1 - sentenceCount;
      return firstIndex >= 0 && matches(paragraph.slice(firstIndex, index + 1));
    });
    if (sentence && !findings.has(adviceId)) {
      findings.set(adviceId, { adviceId, sentence });
    }
  }
  return [...findings.values()];
}

function addsPoint({ words }: OutlineSentence): boolean {
  return startsWithPhrase(words, STRUCTURE_MARKERS.additiveConnectors);
}

function shareOpener(sentences: OutlineSentence[], wordCount: number): boolean {
  return new Set(sentences.map(({ words }) => words.slice(0, wordCount).join(' '))).size === 1;
}

function isShortStatement({ text, words }: OutlineSentence): boolean {
  return words.length <= MAX_SHORT_SENTENCE_WORDS && text.endsWith('.');
}
