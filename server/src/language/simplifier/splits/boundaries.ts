import { type Clause, hasUnfinishedClause, parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { hasSingleVerbGroup, isFact, isReportingVerb } from '../scope';
import { countFiniteVerbs, hasInfinitive, isAuxiliary } from '../verbs';
import {
  containsAny,
  hasTag,
  isComma,
  isDash,
  isOneOf,
  isVerbal,
  joinWords,
  startsWithPhrase,
  type Word,
} from '../words';

/** A point at which a sentence may divide: an independent clause, and the words after it. */
export interface Boundary {
  separator: 'comma' | 'dash' | 'semicolon' | 'colon' | 'none';
  left: Word[];
  leftClause: Clause;
  right: Word[];
}

/** Returns the text of the sentence that replaces `boundary.right`, or null to leave it attached. */
export type BoundaryRule = (boundary: Boundary) => string | null;

/** Returns the texts of the sentences that replace `words`, or null to leave them as they are. */
export type SplitRule = (words: Word[], splitStatement: StatementSplitter) => string[] | null;

const MIN_PART_WORD_COUNT = 3;

/** Divides `words` at the boundary nearest to the middle that one of `rules` accepts. */
export function splitAtBoundary(words: Word[], rules: BoundaryRule[]): string[] | null {
  const measureImbalance = ({ left, right }: Boundary): number =>
    Math.abs(left.length - right.length);
  const boundaries = words
    .flatMap((_, index) => findBoundary(words, index) ?? [])
    .sort((first, second) => measureImbalance(first) - measureImbalance(second));
  for (const boundary of boundaries) {
    for (const rule of rules) {
      const secondSentence = rule(boundary);
      if (secondSentence !== null) {
        return [joinWords(boundary.left), secondSentence];
      }
    }
  }
  return null;
}

function findBoundary(words: Word[], index: number): Boundary | null {
  const separator = getSeparator(words, index);
  const left = words.slice(0, index);
  const right = words.slice(separator === 'none' ? index : index + 1);
  if (separator === null || Math.min(left.length, right.length) < MIN_PART_WORD_COUNT) {
    return null;
  }
  const leftClause = parseClause(left);
  const hasUnclosedAside =
    words.slice(0, index + 1).filter(isDash).length % 2 === 1 && right.some(isDash);
  const hasCompletePredicate =
    leftClause !== null &&
    (leftClause.predicate.length > 1 || isIntransitive(leftClause, separator, right)) &&
    !mayBeList(leftClause) &&
    !hasTag(left.at(-1), 'AUX', 'DET', 'CCONJ', 'SCONJ', 'PART') &&
    !endsInsideNounPhrase(left, right);
  return hasCompletePredicate && !hasUnclosedAside && !hasUnfinishedClause(left)
    ? { separator, left, leftClause, right }
    : null;
}

/** `a small, cheap car` goes on after the comma, whereas `a criminal, and was…` does not. */
function endsInsideNounPhrase(left: Word[], [link, next]: Word[]): boolean {
  const startsPredicate = hasTag(link, 'CCONJ') && isAuxiliary(next);
  return hasTag(left.at(-1), 'ADJ') && isOneOf(left.at(-2), ['a', 'an']) && !startsPredicate;
}

/** `Prices fell, and…`. A verb on its own is a whole predicate only before such a link. */
function isIntransitive(
  { verb }: Clause,
  separator: Boundary['separator'],
  right: Word[],
): boolean {
  return separator === 'comma' && isOneOf(right[0], ['and', 'but']) && !isReportingVerb(verb);
}

/** In `a new menu, improved coffee`, the word after the only comma is no verb. */
function mayBeList({ subject, verb }: Clause): boolean {
  return isComma(subject.at(-1)) && subject.filter(isComma).length === 1 && hasTag(verb, 'VERB');
}

function getSeparator(words: Word[], index: number): Boundary['separator'] | null {
  const word = words[index];
  const previous = words[index - 1];
  if (word === undefined || word.isNested) {
    return null;
  }
  if (isComma(word)) {
    return 'comma';
  }
  if (isDash(word)) {
    const isRange = hasTag(previous, 'NUM') && hasTag(words[index + 1], 'NUM');
    return isRange ? null : 'dash';
  }
  if (word.text === ';' || word.text === ':') {
    return word.text === ';' ? 'semicolon' : 'colon';
  }
  const followsPunctuation = previous?.partOfSpeech === 'PUNCT' && !previous.isNested;
  return followsPunctuation || !word.hasSpaceBefore ? null : 'none';
}

/** True if `words` are one phrase to the end, so that no part of the main clause resumes in them. */
export function runsToEnd(words: Word[]): boolean {
  return words.every((word, index) => {
    if (isComma(word)) {
      return continuesPhrase(words.slice(0, index), words.slice(index + 1));
    }
    return !isDash(word) && word.text !== ';';
  });
}

/** After a comma, a list item, a year, a place or a further modifier continues the phrase. */
function continuesPhrase(before: Word[], after: Word[]): boolean {
  if (startsWithPhrase(after, 'and to')) {
    return hasInfinitive(before) && isVerbal(after[2]);
  }
  if (isOneOf(after[0], ['and', 'or'])) {
    return before.some(isComma) && countFiniteVerbs(after.slice(1)) === 0 && !isVerbal(after[1]);
  }
  // With no conjunction to close a list, a common noun may resume the main clause.
  const isListed = containsAny(after, ['and', 'or']) || hasTag(before.at(-1), 'ADJ');
  const canStartItem =
    hasTag(after[0], 'PROPN', 'NUM', 'DET') || (hasTag(after[0], 'NOUN', 'ADJ') && isListed);
  const isListItem = canStartItem && countFiniteVerbs(after) === 0;
  return isListItem || isOneOf(after[0], ['which', 'who', 'including', 'such']);
}

/** True if punctuation sets `right` off, and it runs to the end of the sentence. */
export function isFinalAside({ separator, right }: Boundary): boolean {
  return (separator === 'comma' || separator === 'dash') && runsToEnd(right);
}

export function isPunctuated({ separator }: Boundary): boolean {
  return separator !== 'none';
}

export function isPastFact({ left, leftClause }: Boundary): boolean {
  return isFact(left) && leftClause.isPast;
}

/** An adverb or a duration before the link belongs to it: `partly because`, `two days after`. */
export function modifiesMainVerb({ left, leftClause }: Boundary): boolean {
  const previous = left.at(-1);
  return (
    hasSingleVerbGroup(leftClause) &&
    !hasTag(previous, 'ADV') &&
    !isOneOf(previous, ['long', ...GRAMMAR.timeUnits])
  );
}

export type StatementSplitter = (statement: string) => string[];
