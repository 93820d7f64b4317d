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

/** An independent clause, in three consecutive parts. */
export interface Clause {
  /** An introductory phrase with its comma; often empty. */
  opener: Word[];
  subject: Word[];
  /** Starts at `verb` or at the adverbs before it. */
  predicate: Word[];
  verb: Word;
  isPast: boolean;
}

const AUXILIARIES = [...GRAMMAR.modals, ...GRAMMAR.presentAuxiliaries, ...GRAMMAR.pastAuxiliaries];

/** Returns the parts of `words`, or null unless they clearly form an independent clause. */
export function parseClause(words: Word[]): Clause | null {
  const subjectIndex = findSubjectIndex(words);
  const verbIndex = findMainVerbIndex(words, subjectIndex);
  const verb = words[verbIndex];
  const subjectWords = words.slice(subjectIndex);
  if (
    verb === undefined ||
    !(
      canStartSubject(subjectWords[0]) ||
      startsWithThat(subjectWords) ||
      startsWithQuantity(subjectWords)
    ) ||
    hasStrongPunctuation(words.slice(0, verbIndex))
  ) {
    return null;
  }
  const predicateIndex = findPreviousIndex(words, verbIndex) + 1;
  return {
    opener: words.slice(0, subjectIndex),
    subject: words.slice(subjectIndex, predicateIndex),
    predicate: words.slice(predicateIndex),
    verb,
    isPast: isPastForm(verb),
  };
}

/** Skips the introductory phrases: `However, in 1990, the…`, and `In 1990 the…`. */
function findSubjectIndex(words: Word[]): number {
  const openerLength = measureOpener(words);
  return openerLength === 0 ? 0 : openerLength + findSubjectIndex(words.slice(openerLength));
}

function measureOpener(words: Word[]): number {
  const [first, second] = words;
  if (startsWithQuantity(words)) {
    return 0;
  }
  const isAdverb =
    hasTag(first, 'ADV', 'CCONJ') && !isOneOf(first, [...GRAMMAR.subordinators, 'there']);
  if (
    (isAdverb || isOneOf(first, ['today'])) &&
    (hasTag(first, 'CCONJ') || hasTag(second, 'ADP', 'SCONJ') || canStartSubject(second)) &&
    !isComma(second)
  ) {
    return 1;
  }
  const commaIndex = words.findIndex(isComma);
  const firstPhrase = commaIndex === -1 ? words : words.slice(0, commaIndex);
  if (
    hasTag(first, 'ADP') &&
    !isOneOf(first, GRAMMAR.clausePrepositions) &&
    countFiniteVerbs(firstPhrase) > 0
  ) {
    return Math.max(
      0,
      firstPhrase.findIndex((word, index) => startsSecondNounPhrase(word, firstPhrase[index - 1])),
    );
  }
  const isTimePhrase = isYear(first)
    ? commaIndex === 1
    : commaIndex === 2 && isOneOf(second, GRAMMAR.timeUnits);
  return isTimePhrase || startsWithInterval(words) || canStartOpener(first) ? commaIndex + 1 : 0;
}

function startsSecondNounPhrase(word: Word, previous: Word | undefined): boolean {
  const isPronounOrArticle = isOneOf(word, [
    ...GRAMMAR.subjectPronouns,
    'the',
    'a',
    'this',
    'these',
    'there',
  ]);
  return (
    (isPronounOrArticle && hasTag(previous, 'NOUN', 'PROPN')) ||
    (isYear(previous) && canStartSubject(word))
  );
}

function startsWithThat([first, second]: Word[]): boolean {
  return isOneOf(first, ['that']) && isVerbal(second);
}

/** `Over 50 people` is a subject, whereas `Around 1990` and `Over 50 years,` are openers. */
function startsWithQuantity([first, second, third]: Word[]): boolean {
  return (
    isOneOf(first, ['over', 'about', 'around']) &&
    hasTag(second, 'NUM') &&
    !isYear(second) &&
    hasTag(third, 'NOUN', 'NUM', 'SYM') &&
    !isOneOf(third, GRAMMAR.timeUnits)
  );
}

/** `Two days after…` and `A few weeks before…` */
export function startsWithInterval(words: Word[]): boolean {
  const unitIndex = words.findIndex(
    (word) => !hasTag(word, 'NUM') && !isOneOf(word, ['a', 'few', 'several', 'just']),
  );
  return (
    unitIndex > 0 &&
    isOneOf(words[unitIndex], GRAMMAR.timeUnits) &&
    isOneOf(words[unitIndex + 1], ['after', 'before'])
  );
}

function hasStrongPunctuation(words: Word[]): boolean {
  return words.some((word) => !word.isNested && (word.text === ';' || word.text === ':'));
}

function isYear(word: Word | undefined): boolean {
  return /^\d{4}$/.test(word?.text ?? '');
}

function canStartOpener(word: Word | undefined): boolean {
  return (
    (hasTag(word, 'ADP', 'SCONJ', 'ADV', 'PART', 'CCONJ') &&
      !isOneOf(word, ['there', 'how', 'why', 'that'])) ||
    isOneOf(word, ['due', 'prior', 'today', 'yesterday']) ||
    (word !== undefined && hasTag(word, 'VERB') && (isGerund(word) || isPastForm(word)))
  );
}

function canStartSubject(word: Word | undefined): boolean {
  return (
    (hasTag(word, 'DET', 'PRON', 'NOUN', 'PROPN', 'ADJ', 'NUM') || isOneOf(word, ['there'])) &&
    !isOneOf(word, [...GRAMMAR.subordinators, 'such', 'due'])
  );
}

/** Each subordinate clause claims the next finite verb. The first unclaimed one is the main verb. */
function findMainVerbIndex(words: Word[], subjectIndex: number): number {
  let openClauseCount = 0;
  for (let index = subjectIndex + 1; index < words.length; index += 1) {
    if (opensSubordinateClause(words, index)) {
      openClauseCount += 1;
    } else if (isFiniteVerb(words, index) && !isReducedRelative(words, index)) {
      if (openClauseCount === 0) {
        return index;
      }
      openClauseCount -= 1;
    }
  }
  return -1;
}

function opensSubordinateClause(words: Word[], index: number): boolean {
  const word = words[index];
  const followsNoun = hasTag(words[index - 1], 'NOUN', 'PROPN');
  return (
    word?.isNested === false &&
    (isOneOf(word, GRAMMAR.subordinators) ||
      (followsNoun && isOneOf(word, GRAMMAR.subjectPronouns)))
  );
}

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
function isReducedRelative(words: Word[], index: number): boolean {
  const word = words[index];
  const previous = words[findPreviousIndex(words, index)];
  if (word === undefined || isAuxiliary(word) || !isPastForm(word) || hasTag(previous, 'PRON')) {
    return false;
  }
  const next = words[index + 1];
  const { past, participle } = conjugateVerb(word.lemma);
  const isParticipleOnly =
    word.normal === 'born' || (word.normal === participle && participle !== past);
  if (isParticipleOnly || isOneOf(next, ['by']) || isOneOf(word, GRAMMAR.stateParticiples)) {
    return true;
  }
  const rest = words.slice(index);
  const endIndex = rest.findIndex(
    (_, offset) => isComma(rest[offset]) || opensSubordinateClause(rest, offset),
  );
  const phrase = endIndex === -1 ? rest : rest.slice(0, endIndex);
  return hasTag(next, 'ADP', 'PART') && countFiniteVerbs(phrase) > 0;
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
  const word = words.find((candidate) => !isAdverbial(candidate));
  return isVerbal(word) ? word : undefined;
}

/** True if a subordinate clause in `words` still lacks its verb: `They know that cats`. */
export function hasUnfinishedClause(words: Word[]): boolean {
  const index = words.findLastIndex(
    (word) => !word.isNested && isOneOf(word, GRAMMAR.subordinators),
  );
  return (
    index >= 0 &&
    !hasTag(words[index], 'DET') &&
    !isOneOf(words[index + 1], ['of']) &&
    !words.slice(index).some(isVerbal)
  );
}
