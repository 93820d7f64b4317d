import { z } from 'zod';

import { readContentFile } from '../../../content-files';
import { getZipfFrequency } from '../../text/word-frequency';
import { findLexiconEntry } from '../words/lexicon';

const spellingContent = readContentFile(
  'checker/spelling.yaml',
  z.strictObject({
    acceptedWords: z.string().transform((words) => new Set(words.trim().split(/\s+/))),
    americanSpellings: z.record(z.string(), z.string()),
    corrections: z.record(z.string(), z.string()),
  }),
);
const corrections = new Map(Object.entries(spellingContent.corrections));
const americanSpellings = Object.entries(spellingContent.americanSpellings).map(
  ([british, american]) => ({ pattern: new RegExp(british), american }),
);

const MIN_FUNCTION_WORD_ZIPF = 5.8;
/** WordNet has no pronouns or prepositions; no misspelling is this frequent. */
const MIN_UNLISTED_WORD_ZIPF = 4;
const MIN_GRAMMAR_WORD_ZIPF = 5.5;
/** Converts a log count in WordNet's tagged corpus to the Zipf scale. */
const PROSE_CORPUS_ZIPF_OFFSET = 3.4;
const MIN_COMPOUND_PART_LENGTH = 4;
const PRODUCTIVE_PREFIX =
  /^(?:anti|auto|co|cyber|de|eco|hyper|inter|micro|mis|multi|non|over|post|pre|re|semi|sub|super|un|under)(?=.{5})/;
const PRODUCTIVE_SUFFIX = /(?<=.{5})(?:ly|ness|less|ish|[eo]rs?|ees?|iz(?:e[sd]?|ing|ation))$/;

export function isDictionaryWord(word: string): boolean {
  return (
    !corrections.has(word) &&
    (findLexiconEntry(word) !== undefined || getZipfFrequency(word) >= MIN_UNLISTED_WORD_ZIPF)
  );
}

export function isFunctionWord(word: string): boolean {
  return getZipfFrequency(word) >= MIN_FUNCTION_WORD_ZIPF;
}

/**
 * Returns a Zipf frequency for written English. Film subtitles alone would rank `infraction`
 * beside `inflation`, so the count in WordNet's corpus of prose is averaged in.
 */
export function estimateWrittenFrequency(word: string): number {
  const spokenZipf = getZipfFrequency(word);
  const weights = findLexiconEntry(word)?.weights;
  if (!weights || spokenZipf >= MIN_GRAMMAR_WORD_ZIPF) {
    return spokenZipf;
  }
  const proseCount = weights.NOUN + weights.VERB + weights.ADJ + weights.ADV;
  return (spokenZipf + Math.log10(proseCount) + PROSE_CORPUS_ZIPF_OFFSET) / 2;
}

/** True for British spellings, workplace jargon and words that Harper's dictionary lacks. */
export function isAcceptedSpelling(word: string): boolean {
  const { acceptedWords } = spellingContent;
  if (isDictionaryWord(word)) {
    return true;
  }
  const americanWord = americanSpellings.reduce(
    (result, { pattern, american }) => result.replace(pattern, american),
    word,
  );
  return (
    acceptedWords.has(word) ||
    acceptedWords.has(americanWord.replace(/s$/, '')) ||
    isDictionaryWord(americanWord)
  );
}

/** True for a word built from known parts, such as `deprioritize`, `elicitor` or `codepath`. */
export function isCoinage(word: string): boolean {
  const stems = [PRODUCTIVE_PREFIX, PRODUCTIVE_SUFFIX].map((affix) => word.replace(affix, ''));
  if (stems.some((stem) => stem !== word && isAcceptedSpelling(stem))) {
    return true;
  }
  return Array.from(word).some(
    (_letter, index) => isCompoundPart(word.slice(0, index)) && isCompoundPart(word.slice(index)),
  );
}

function isCompoundPart(text: string): boolean {
  const frequency = getZipfFrequency(text);
  return (
    text.length >= MIN_COMPOUND_PART_LENGTH &&
    frequency >= MIN_UNLISTED_WORD_ZIPF &&
    frequency < MIN_GRAMMAR_WORD_ZIPF
  );
}

/** Returns the correction of a misspelling that edit distance gets wrong. */
export function findListedCorrection(word: string): string | undefined {
  return corrections.get(word);
}
