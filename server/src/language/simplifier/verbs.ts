import { conjugateVerb } from '../text/inflection';
import { GRAMMAR } from './grammar';
import {
  findPreviousIndex,
  hasTag,
  isAdverbial,
  isComma,
  isGerund,
  isOneOf,
  isVerbal,
  type Word,
} from './words';

const AUXILIARIES = [...GRAMMAR.modals, ...GRAMMAR.presentAuxiliaries, ...GRAMMAR.pastAuxiliaries];

export function isFiniteVerb(words: Word[], index: number): boolean {
  const word = words[index];
  const previous = words[findPreviousIndex(words, index)];
  if (word === undefined || word.isNested || !hasTag(word, 'VERB', 'AUX')) {
    return false;
  }
  const followsSubject =
    hasTag(previous, 'NOUN', 'PROPN', 'PRON', 'NUM', 'SYM', 'PUNCT') ||
    isOneOf(previous, [
      'this',
      'these',
      'that',
      'which',
      'some',
      'many',
      'most',
      'all',
      'both',
      'there',
    ]);
  if (isAuxiliary(word)) {
    return followsSubject || hasTag(previous, 'ADJ') || previous?.normal.endsWith('ing') === true;
  }
  return followsSubject && hasTag(word, 'VERB') && !word.normal.endsWith('ing');
}

/** Detects the participle in `the data collected by…` and `the data collected in May shows…`. */
export function isReducedRelative(words: Word[], index: number): boolean {
  const word = words[index];
  const previous = words[findPreviousIndex(words, index)];
  if (word === undefined || isAuxiliary(word) || !isPastForm(word) || hasTag(previous, 'PRON')) {
    return false;
  }
  const next = words[index + 1];
  const { past, participle } = conjugateVerb(word.lemma);
  const isParticipleOnly =
    word.normal === 'born' || (word.normal === participle && participle !== past);
  const isAttributive =
    hasTag(previous, 'NUM') && hasTag(next, 'NOUN') && word.normal === participle;
  const hasObject =
    hasTag(next, 'DET', 'PROPN', 'PRON', 'NOUN') && !isOneOf(word, GRAMMAR.namingParticiples);
  const isState = isOneOf(word, GRAMMAR.stateParticiples) && !hasObject;
  if (isParticipleOnly || isAttributive || isState || isOneOf(next, ['by'])) {
    return true;
  }
  const rest = words.slice(index);
  const endIndex = rest.findIndex(
    (candidate, offset) =>
      isComma(candidate) ||
      opensSubordinateClause(rest, offset) ||
      (isGerund(candidate) && GRAMMAR.reportingVerbs.includes(candidate.lemma)),
  );
  const phrase = endIndex === -1 ? rest : rest.slice(0, endIndex);
  return hasTag(next, 'ADP', 'PART') && countFiniteVerbs(phrase) > 0;
}

export function opensSubordinateClause(words: Word[], index: number): boolean {
  const word = words[index];
  const followsNoun = hasTag(words[index - 1], 'NOUN', 'PROPN');
  return (
    word?.isNested === false &&
    (isOneOf(word, GRAMMAR.subordinators) ||
      (followsNoun && isOneOf(word, GRAMMAR.subjectPronouns)))
  );
}

export function countFiniteVerbs(words: Word[]): number {
  return words.filter((_, index) => isFiniteVerb(words, index) && !isReducedRelative(words, index))
    .length;
}

export function isAuxiliary(word: Word | undefined): boolean {
  return isOneOf(word, AUXILIARIES);
}

export function isPastForm(verb: Word): boolean {
  if (isAuxiliary(verb)) {
    return isOneOf(verb, GRAMMAR.pastAuxiliaries);
  }
  // `need` and `succeed` are base forms, whereas `agreed` differs from its lemma.
  return (
    /[^e]ed$/.test(verb.normal) || (verb.normal !== verb.lemma && !/(?:s|ing)$/.test(verb.normal))
  );
}

/** Returns the verb that `words` start with, after any adverbs. */
export function findLeadingVerb(words: Word[]): Word | undefined {
  const word = words.find(
    (candidate) =>
      !isAdverbial(candidate) ||
      isOneOf(candidate, [...GRAMMAR.subordinators, ...GRAMMAR.quantifiers]),
  );
  return isVerbal(word) ? word : undefined;
}

export function showsNumber(verb: Word): boolean {
  return (
    !isOneOf(verb, [...GRAMMAR.modals, 'had', 'did']) && (isAuxiliary(verb) || !isPastForm(verb))
  );
}

export function conjugateBe(isPlural: boolean, isPast: boolean): string {
  if (isPast) {
    return isPlural ? 'were' : 'was';
  }
  return isPlural ? 'are' : 'is';
}

export function hasPresentVerb(words: Word[]): boolean {
  return words.some((word, index) => isFiniteVerb(words, index) && !isPastForm(word));
}

export function hasInfinitive(words: Word[]): boolean {
  return words.some((word, index) => word.normal === 'to' && isVerbal(words[index + 1]));
}

export function isTensedVerb(verb: Word | undefined): boolean {
  return verb !== undefined && (isAuxiliary(verb) || isPastForm(verb));
}
