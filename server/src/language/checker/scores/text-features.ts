import { findWords } from '@offcuff/domain';

import { getZipfFrequency } from '../../text/word-frequency';
import { type DraftText, outlineDraft, type OutlineSentence } from '../structure/draft-outline';
import { containsPhrase, countPhrases, normalizeWords } from '../structure/phrase-list';
import { STRUCTURE_MARKERS } from '../structure/structure-content';
import { SCORE_WORDS } from './score-words';
import { countUnlinkedSentences } from './unlinked-sentences';

/** Each ratio is per word unless its comment names another denominator. */
export interface TextFeatures {
  wordCount: number;
  sentenceCount: number;
  meanSentenceLength: number;
  /** Standard deviation of sentence length over its mean. */
  sentenceLengthVariation: number;
  /** Distinct first words per sentence, averaged over a moving window. */
  openerDiversity: number;
  /** Distinct content words per content word, averaged over a moving window. */
  lexicalDiversity: number;
  /** Per three-word sequence. */
  repeatedTrigramRatio: number;
  /** Per lowercase content word. */
  preciseWordRatio: number;
  /** Per lowercase content word. */
  unknownWordRatio: number;
  vagueWordRatio: number;
  functionWordRatio: number;
  unlikelyPairRatio: number;
  complexGrammarRatio: number;
  connectorRatio: number;
  uppercaseWordRatio: number;
  /** Per sentence. */
  exclamationRatio: number;
  /** Per sentence. */
  unlinkedSentenceRatio: number;
  addressesReader: boolean;
  hasCourtesy: boolean;
}

const LEXICAL_WINDOW_WORDS = 30;
const OPENER_WINDOW_SENTENCES = 6;
const MAX_PRECISE_ZIPF = 4.7;
const UNSEEN_WORD_ZIPF = getZipfFrequency('');
const WORD_CLASSES = Object.entries(SCORE_WORDS.wordClasses);
// Shorter uppercase words are usually acronyms.
const UPPERCASE_WORD = /^\p{Lu}{4,}$/u;
const LOWERCASE_WORD = /^\p{Ll}+$/u;

export function measureTextFeatures(draft: DraftText): TextFeatures {
  const { paragraphs, sentences, words } = outlineDraft(draft);
  const proseSentences = paragraphs.length > 0 ? paragraphs.flat() : sentences;
  const writtenWords = findWords(draft.body).map((word) => word.text);
  const frequencies = writtenWords
    .filter((word) => LOWERCASE_WORD.test(word) && isContentWord(word))
    .map(getZipfFrequency);
  return {
    ...measureSentences(proseSentences),
    wordCount: words.length,
    lexicalDiversity: measureDiversity(words.filter(isContentWord), LEXICAL_WINDOW_WORDS),
    repeatedTrigramRatio: measureRepeatedTrigrams(words),
    preciseWordRatio: measureRatio(frequencies, (zipf) => zipf < MAX_PRECISE_ZIPF),
    unknownWordRatio: measureRatio(frequencies, (zipf) => zipf === UNSEEN_WORD_ZIPF),
    vagueWordRatio: calculateRatio(countPhrases(words, SCORE_WORDS.vagueWords), words.length),
    functionWordRatio: measureRatio(words, (word) => !isContentWord(word)),
    unlikelyPairRatio: calculateRatio(countUnlikelyPairs(draft.body), words.length),
    complexGrammarRatio: calculateRatio(
      countPhrases(words, SCORE_WORDS.complexGrammar),
      words.length,
    ),
    connectorRatio: calculateRatio(countPhrases(words, STRUCTURE_MARKERS.connectors), words.length),
    uppercaseWordRatio: measureRatio(writtenWords, (word) => UPPERCASE_WORD.test(word)),
    addressesReader: containsPhrase(words, SCORE_WORDS.secondPerson),
    hasCourtesy: containsPhrase(words, SCORE_WORDS.courtesy),
  };
}

type SentenceFeatures = Pick<
  TextFeatures,
  | 'sentenceCount'
  | 'meanSentenceLength'
  | 'sentenceLengthVariation'
  | 'openerDiversity'
  | 'exclamationRatio'
  | 'unlinkedSentenceRatio'
>;

function measureSentences(sentences: OutlineSentence[]): SentenceFeatures {
  const lengths = sentences.map(({ words }) => words.length);
  const meanLength = calculateMean(lengths);
  const variance = calculateMean(lengths.map((length) => (length - meanLength) ** 2));
  const openers = sentences.flatMap(({ words }) => words.slice(0, 1));
  return {
    sentenceCount: sentences.length,
    meanSentenceLength: meanLength,
    sentenceLengthVariation: calculateRatio(Math.sqrt(variance), meanLength),
    openerDiversity: measureDiversity(openers, OPENER_WINDOW_SENTENCES),
    exclamationRatio: measureRatio(sentences, ({ text }) => text.endsWith('!')),
    unlinkedSentenceRatio: calculateRatio(countUnlinkedSentences(sentences), sentences.length),
  };
}

/** Returns the moving-average type-token ratio, which does not fall as a text gets longer. */
function measureDiversity(words: string[], maxWindowSize: number): number {
  const windowSize = Math.min(maxWindowSize, words.length);
  const distinctCounts = listWindows(words, windowSize).map((window) => new Set(window).size);
  return calculateRatio(calculateMean(distinctCounts), windowSize);
}

function measureRepeatedTrigrams(words: string[]): number {
  const trigrams = listWindows(words, 3).map((window) => window.join(' '));
  return calculateRatio(trigrams.length - new Set(trigrams).size, trigrams.length);
}

/** Counts neighbors such as `the of` or `they the`, which are frequent only in scrambled text. */
function countUnlikelyPairs(body: string): number {
  return body
    .split(/[^\p{L}\p{N}’' -]/u)
    .flatMap((clause) => listWindows(normalizeWords(clause).map(getWordClass), 2))
    .filter(([first = '', second = '']) => SCORE_WORDS.unlikelySuccessors[first]?.includes(second))
    .length;
}

function getWordClass(word: string): string | undefined {
  return WORD_CLASSES.find(([, members]) => members.has(word))?.[0];
}

function isContentWord(word: string): boolean {
  return !SCORE_WORDS.functionWords.has(word);
}

function listWindows<Value>(values: Value[], size: number): Value[][] {
  return Array.from({ length: values.length - size + 1 }, (_, index) =>
    values.slice(index, index + size),
  );
}

function measureRatio<Value>(values: Value[], predicate: (value: Value) => boolean): number {
  return calculateRatio(values.filter(predicate).length, values.length);
}

function calculateMean(values: number[]): number {
  const total = values.reduce((sum, value) => sum + value, 0);
  return calculateRatio(total, values.length);
}

function calculateRatio(numerator: number, denominator: number): number {
  return denominator === 0 ? 0 : numerator / denominator;
}
