import { GRADING_WORDS } from '../grading-words';
import type { TaggedWord } from './tag-words';
import type { RelatedStems } from './thesaurus';

const NEGATION_SCOPE_LENGTH = 3;

export interface Word extends TaggedWord {
  /** Every base form that it could have, and the multi-word terms that it is part of. */
  terms: string[];
  /** The stems of `terms`. */
  stems: string[];
  listed: RelatedStems;
  /** Empty for a general word such as `get`, whose dozens of senses would match anything. */
  wordNet: RelatedStems;
  isPerson: boolean;
  /** Whether it carries meaning, unlike a grammar word or a word that only frames a message. */
  isContent: boolean;
}

export function isSameWord(first: Word, second: Word): boolean {
  return hasSharedItem(first.stems, second.stems);
}

/** Returns whether the words are the same, or one can stand for the other. */
export function isSynonym(first: Word, second: Word): boolean {
  return (
    isSameWord(first, second) ||
    (isRelated(first, second, 'synonyms') && !isOpposite(first, second))
  );
}

export function isOpposite(first: Word, second: Word): boolean {
  return !isSameWord(first, second) && isRelated(first, second, 'opposites');
}

function isRelated(first: Word, second: Word, relation: keyof RelatedStems): boolean {
  const isInWordNet =
    first.isContent &&
    second.isContent &&
    (hasSharedItem(first.stems, second.wordNet[relation]) ||
      hasSharedItem(second.stems, first.wordNet[relation]));
  return isInWordNet || hasSharedItem(first.stems, second.listed[relation]);
}

export function hasSameWord(words: Word[], word: Word): boolean {
  return words.some((other) => isSameWord(word, other));
}

export function hasSynonym(words: Word[], word: Word): boolean {
  return words.some((other) => isSynonym(word, other));
}

export function hasTerm(word: Word, terms: Set<string>): boolean {
  return word.terms.some((term) => terms.has(term));
}

export function isNegation(word: Word): boolean {
  return hasTerm(word, GRADING_WORDS.negations);
}

export function hasNegation(words: Word[]): boolean {
  return words.some(isNegation);
}

/** Counts `not` and `never`, which cancel an opposite, but not `fail`, which may be the opposite. */
export function hasGrammaticalNegation(words: Word[]): boolean {
  return hasNegation(words.filter(({ isContent }) => !isContent));
}

/** Returns whether a negation comes shortly before `word` in `words`. */
export function isNegated(word: Word, words: Word[]): boolean {
  return hasNegation(words.slice(0, words.indexOf(word)).slice(-NEGATION_SCOPE_LENGTH));
}

export function isNoun({ partOfSpeech }: TaggedWord): boolean {
  return partOfSpeech === 'NOUN' || partOfSpeech === 'PROPN';
}

export function isVerb({ partOfSpeech }: TaggedWord): boolean {
  return partOfSpeech === 'VERB' || partOfSpeech === 'AUX';
}

/** Leaves out determiners, which a copy of a sentence may vary freely. */
export function listKeyWords(words: Word[]): Word[] {
  return words.filter(({ partOfSpeech }) => partOfSpeech !== 'DET');
}

export function joinWords(words: TaggedWord[]): string {
  return words.map(({ normal }) => normal).join(' ');
}

function hasSharedItem(first: string[], second: string[]): boolean {
  return first.some((item) => second.includes(item));
}
