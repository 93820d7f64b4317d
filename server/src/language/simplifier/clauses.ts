import { GRAMMAR } from './grammar';
import { containsAny, findPreviousIndex, hasTag, isAdverbial, isComma, isOneOf, type Word } from './words';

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
const OPENER_PARTICIPLE = /(?:ed|ing|^born|^known|^given)$/;

/** Returns the parts of `words`, or null unless they clearly form an independent clause. */
export function parseClause(words: Word[]): Clause | null {
  const subjectIndex = findSubjectIndex(words);
  const verbIndex = findMainVerbIndex(words, subjectIndex);
  const verb = words[verbIndex];
  if (verb === undefined || !canStartSubject(words[subjectIndex])) {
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
function findSubjectIndex(words: Word[], startIndex = 0): number {
  const [first, second, third] = words.slice(startIndex);
  if (isOneOf(first, ['but', 'and', 'so', 'yet', 'then']) && !isComma(second)) {
    return findSubjectIndex(words, startIndex + 1);
  }
  if (hasTag(first, 'ADP') && /^\d{4}$/.test(second?.text ?? '') && !isComma(third)) {
    return startIndex + 2;
  }
  const commaIndex = words.findIndex((word, index) => index > startIndex && isComma(word));
  const isDatePart = /^\d{4}$/.test(first?.text ?? '') && isComma(second);
  const hasOpener = commaIndex > 0 && (isDatePart || canStartOpener(first));
  return hasOpener ? findSubjectIndex(words, commaIndex + 1) : startIndex;
}

function canStartOpener(word: Word | undefined): boolean {
  return (
    hasTag(word, 'ADP', 'SCONJ', 'ADV', 'PART', 'CCONJ') ||
    (hasTag(word, 'VERB') && OPENER_PARTICIPLE.test(word?.normal ?? ''))
  );
}

function canStartSubject(word: Word | undefined): boolean {
  return (
    hasTag(word, 'DET', 'PRON', 'NOUN', 'PROPN', 'ADJ', 'NUM') &&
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
    (isOneOf(word, GRAMMAR.subordinators) || (followsNoun && isOneOf(word, GRAMMAR.subjectPronouns)))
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
    isOneOf(previous, ['this', 'these', 'that', 'which', 'some', 'many', 'most', 'all', 'both']);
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
  if (isOneOf(next, ['by']) || isOneOf(word, GRAMMAR.stateParticiples)) {
    return true;
  }
  const rest = words.slice(index);
  const endIndex = rest.findIndex((_, offset) => isComma(rest[offset]) || opensSubordinateClause(rest, offset));
  const phrase = endIndex === -1 ? rest : rest.slice(0, endIndex);
  return hasTag(next, 'ADP', 'PART') && countFiniteVerbs(phrase) > 0;
}

export function countFiniteVerbs(words: Word[]): number {
  return words.filter((_, index) => isFiniteVerb(words, index) && !isReducedRelative(words, index)).length;
}

export function isAuxiliary(word: Word | undefined): boolean {
  return isOneOf(word, AUXILIARIES);
}

export function isPastForm(verb: Word): boolean {
  if (isAuxiliary(verb)) {
    return isOneOf(verb, GRAMMAR.pastAuxiliaries);
  }
  return verb.normal.endsWith('ed') || (verb.normal !== verb.lemma && !/(?:s|ing)$/.test(verb.normal));
}

/** Returns the verb that `words` start with, after any adverbs. */
export function findLeadingVerb(words: Word[]): Word | undefined {
  const word = words.find((candidate) => !isAdverbial(candidate));
  return hasTag(word, 'VERB', 'AUX') ? word : undefined;
}

/** True if what follows `words` may still be reported, conditional or part of a subordinate clause. */
export function hasOpenScope(words: Word[]): boolean {
  const outerWords = words.filter((word) => !word.isNested);
  const reportIndex = outerWords.findIndex((word) => GRAMMAR.reportingVerbs.includes(word.lemma));
  const hasReport = reportIndex >= 0 && countFiniteVerbs(outerWords.slice(reportIndex + 1)) > 0;
  const hasComplement = outerWords.some(
    (word, index) => word.normal === 'that' && !hasTag(outerWords[index + 1], 'VERB', 'AUX', 'ADV'),
  );
  return hasReport || hasComplement || containsAny(outerWords, GRAMMAR.conditions);
}

/** True if `words` state a fact with no negation, hedge or modal that a later phrase depends on. */
export function isPlainStatement(words: Word[]): boolean {
  return !hasOpenScope(words) && !containsAny(words, [...GRAMMAR.negations, ...GRAMMAR.hedges, ...GRAMMAR.modals]);
}
