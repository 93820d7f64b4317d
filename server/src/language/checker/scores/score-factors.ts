import type { DraftType, FeedbackCategory } from '@offcuff/domain';

import type { DraftText } from '../structure/draft-outline';
import type { TextFeatures } from './text-features';

export interface ScoreEvidence extends TextFeatures, Omit<DraftText, 'body'> {
  /** Grammar and word-choice items per word. */
  errorRatio: number;
}

export interface ScoreFactor {
  /** Returns 0 when the weakness is absent and 1 when it is at its worst. */
  measureSeverity: (evidence: ScoreEvidence) => number;
  /** The fraction of each score that is lost at severity 1. */
  weights: Partial<Record<FeedbackCategory, number>>;
  reason: string;
}

const FULL_EVIDENCE_WORDS: Record<DraftType, number> = { email: 100, essay: 250, prompt: 140 };
const MIN_SENTENCES_FOR_VARIETY = 5;
const MIN_WORDS_FOR_COHESION = 60;

/** docs/scores.md lists these thresholds and weights. */
export const SCORE_FACTORS: ScoreFactor[] = [
  {
    measureSeverity: ({ unlikelyPairRatio, functionWordRatio, unknownWordRatio }) =>
      Math.max(
        scaleBetween(unlikelyPairRatio, { from: 0.02, to: 0.07 }),
        scaleBetween(functionWordRatio, { from: 0.2, to: 0.08 }),
        scaleBetween(unknownWordRatio, { from: 0.25, to: 0.6 }),
      ),
    weights: { grammar: 0.8, wordChoice: 0.7, tone: 0.6, structure: 0.7 },
    reason: 'Parts of this don’t read as English sentences. Check the word order and spelling.',
  },
  {
    measureSeverity: ({ repeatedTrigramRatio }) =>
      scaleBetween(repeatedTrigramRatio, { from: 0.12, to: 0.6 }),
    weights: { grammar: 0.5, wordChoice: 0.6, tone: 0.5, structure: 0.6 },
    reason: 'Whole phrases repeat. Say each thing once, then add something new.',
  },
  {
    measureSeverity: ({ lexicalDiversity }) =>
      scaleBetween(lexicalDiversity, { from: 0.45, to: 0.2 }),
    weights: { grammar: 0.5, wordChoice: 0.4, tone: 0.5, structure: 0.6 },
    reason: 'A handful of words make up almost all of this. Add facts, reasons or examples.',
  },
  {
    measureSeverity: ({ sentenceCount, unlinkedSentenceRatio }) =>
      sentenceCount < MIN_SENTENCES_FOR_VARIETY
        ? 0
        : scaleBetween(unlinkedSentenceRatio, { from: 0.6, to: 0.95 }),
    weights: { wordChoice: 0.4, tone: 0.3, structure: 0.6 },
    reason: 'The sentences don’t seem to share a topic. Let each one pick up from the last.',
  },
  {
    measureSeverity: ({ wordCount, type }) =>
      scaleBetween(wordCount, { from: FULL_EVIDENCE_WORDS[type], to: 0 }),
    weights: { grammar: 0.14, wordChoice: 0.16, tone: 0.1, structure: 0.12 },
    reason: 'A short text gives less to judge, so top marks need a little more.',
  },
  {
    measureSeverity: ({ errorRatio }) => scaleBetween(errorRatio, { from: 0.01, to: 0.08 }),
    weights: { wordChoice: 0.3, tone: 0.25, structure: 0.25 },
    reason: 'Slips in grammar and wording distract the reader from what you mean.',
  },
  {
    measureSeverity: ({ meanSentenceLength, complexGrammarRatio }) =>
      scaleBetween(meanSentenceLength, { from: 12, to: 6 }) *
      scaleBetween(complexGrammarRatio, { from: 0.07, to: 0.02 }),
    weights: { grammar: 0.35, wordChoice: 0.1, tone: 0.25, structure: 0.25 },
    reason:
      'Most sentences are short and simple. Try linking ideas with “if”, “which” or “because”.',
  },
  {
    measureSeverity: ({ meanSentenceLength }) =>
      scaleBetween(meanSentenceLength, { from: 34, to: 65 }),
    weights: { grammar: 0.3, tone: 0.1, structure: 0.4 },
    reason: 'Your sentences run on. Give each idea its own full stop.',
  },
  {
    measureSeverity: ({ lexicalDiversity }) =>
      scaleBetween(lexicalDiversity, { from: 0.8, to: 0.5 }),
    weights: { wordChoice: 0.35 },
    reason: 'The same words come back often. Swap some for a pronoun or a close synonym.',
  },
  {
    measureSeverity: ({ vagueWordRatio }) => scaleBetween(vagueWordRatio, { from: 0.04, to: 0.14 }),
    weights: { wordChoice: 0.35, tone: 0.15 },
    reason: 'General words such as “good”, “very” and “thing” do a lot of the work. Be more exact.',
  },
  {
    measureSeverity: ({ preciseWordRatio, type }) =>
      scaleBetween(preciseWordRatio, { from: type === 'essay' ? 0.4 : 0.2, to: 0.05 }),
    weights: { wordChoice: 0.25 },
    reason: 'Nearly all your words are everyday ones. A few more specific ones would show range.',
  },
  {
    measureSeverity: ({ type, audience, addressesReader, hasCourtesy }) =>
      Number(type === 'email' && audience !== 'friend' && addressesReader && !hasCourtesy),
    weights: { tone: 0.15 },
    reason: 'Nothing softens the message. A “thanks” or a “could you” would warm it up.',
  },
  {
    measureSeverity: ({ uppercaseWordRatio }) =>
      scaleBetween(uppercaseWordRatio, { from: 0.08, to: 0.3 }),
    weights: { tone: 0.5 },
    reason: 'Words in capitals read as shouting.',
  },
  {
    measureSeverity: ({ exclamationRatio, audience }) =>
      audience === 'friend' ? 0 : scaleBetween(exclamationRatio, { from: 0.35, to: 0.9 }),
    weights: { tone: 0.25 },
    reason: 'So many exclamation marks can sound overexcited or cross. Keep one at most.',
  },
  {
    measureSeverity: ({ sentenceCount, openerDiversity }) =>
      sentenceCount < MIN_SENTENCES_FOR_VARIETY
        ? 0
        : scaleBetween(openerDiversity, { from: 0.65, to: 0.25 }),
    weights: { structure: 0.2 },
    reason: 'Many sentences start with the same word.',
  },
  {
    measureSeverity: ({ sentenceCount, sentenceLengthVariation }) =>
      sentenceCount < MIN_SENTENCES_FOR_VARIETY
        ? 0
        : scaleBetween(sentenceLengthVariation, { from: 0.25, to: 0.1 }),
    weights: { structure: 0.12 },
    reason: 'Your sentences are all about the same length. Mix short ones with longer ones.',
  },
  {
    measureSeverity: ({ wordCount, connectorRatio, type }) =>
      type !== 'essay' || wordCount < MIN_WORDS_FOR_COHESION
        ? 0
        : scaleBetween(connectorRatio, { from: 0.015, to: 0 }),
    weights: { structure: 0.15 },
    reason: 'There are few linking words, so the reader has to work out how your ideas connect.',
  },
];

/** Maps `value` linearly to 0 at `from` and 1 at `to`, clamped. `from` may exceed `to`. */
function scaleBetween(value: number, { from, to }: { from: number; to: number }): number {
  return Math.min(1, Math.max(0, (value - from) / (to - from)));
}
