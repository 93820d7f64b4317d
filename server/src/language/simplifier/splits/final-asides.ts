import { countFiniteVerbs, parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { conjugateBe, findFinalName, isPluralNoun } from '../references';
import { hasOpenScope, isFact } from '../scope';
import {
  containsAny,
  hasTag,
  isComma,
  isOneOf,
  isVerbal,
  joinWords,
  startsWithPhrase,
} from '../words';
import { type Boundary, isFinalAside, runsToEnd } from './boundaries';

/** `A, including B and C` becomes `A. These include B and C.` */
export function splitFinalExamples(boundary: Boundary): string | null {
  const { left, leftClause, right } = boundary;
  const marker = GRAMMAR.exampleMarkers.find((phrase) => startsWithPhrase(right, phrase));
  const isAside =
    isFinalAside(boundary) ||
    (marker === 'including' &&
      runsToEnd(right) &&
      countFiniteVerbs(right) === 0 &&
      isPluralNoun(left.at(-1)));
  if (
    marker === undefined ||
    !isAside ||
    hasOpenScope(left) ||
    containsAny(left, GRAMMAR.negations)
  ) {
    return null;
  }
  const examples = right.slice(marker.split(' ').length);
  // In `Many tests followed the crash, including…`, the examples belong to the subject.
  const mayDescribeSubject =
    isOneOf(leftClause.subject[0], [...GRAMMAR.quantifiers, 'multiple', 'numerous', 'various']) &&
    !isPluralNoun(left.at(-1));
  if (mayDescribeSubject || hasTag(examples[0], 'ADP', 'SCONJ', 'ADV', 'PART')) {
    return null;
  }
  // After `…reaction to the stories`, the examples may belong to either noun.
  const hasCompetingNoun = leftClause.predicate.some(
    (word) => hasTag(word, 'ADP') && word.normal !== 'of',
  );
  // `such as` gives examples of the noun before it, which `This includes` would not show.
  if (marker === 'such as' && isPluralNoun(left.at(-1))) {
    return `examples of these ${left.at(-1)?.text} include ${joinWords(examples)}`;
  }
  const isPlural = isPluralNoun(left.at(-1)) && !hasCompetingNoun;
  if (leftClause.isPast) {
    return `${isPlural ? 'these' : 'this'} included ${joinWords(examples)}`;
  }
  return `${isPlural ? 'these include' : 'this includes'} ${joinWords(examples)}`;
}

/** `They met Ada Ray, a chemist` becomes `They met Ada Ray. Ada Ray was a chemist.` */
export function splitFinalAppositive(boundary: Boundary): string | null {
  const { left, leftClause, right } = boundary;
  const mayBeList =
    right.some(isComma) ||
    (containsAny(right, ['and', 'or']) && !hasTag(left.at(-1), 'PROPN')) ||
    leftClause.predicate.some(isComma);
  if (
    !isOneOf(right[0], ['a', 'an', 'the']) ||
    mayBeList ||
    !isFinalAside(boundary) ||
    !isFact(left)
  ) {
    return null;
  }
  const head = right.find(
    (word, index) => hasTag(word, 'NOUN') && !hasTag(right[index + 1], 'NOUN'),
  );
  if (head === undefined || isPluralNoun(head) || parseClause(right) !== null) {
    return null;
  }
  const describesThing = isOneOf(head, GRAMMAR.inanimateNouns) && hasTag(left.at(-1), 'PROPN');
  const subject =
    describesThing || isOneOf(head, GRAMMAR.summaryNouns) ? 'this' : findFinalName(left);
  return subject === null
    ? null
    : `${subject} ${conjugateBe(false, leftClause.isPast)} ${joinWords(right)}`;
}

/** `It has two parts: A and B` becomes `It has two parts. These are A and B.` */
export function splitFinalList({ separator, left, leftClause, right }: Boundary): string | null {
  const announcesList =
    isPluralNoun(left.at(-1)) &&
    left.slice(-3).some((word) => hasTag(word, 'NUM') || isOneOf(word, ['several']));
  const isList =
    containsAny(right, ['and']) &&
    hasTag(right[0], 'DET', 'NOUN', 'PROPN', 'ADJ') &&
    !right.some(isVerbal);
  return (separator === 'colon' || separator === 'dash') && announcesList && isList && isFact(left)
    ? `these ${conjugateBe(true, leftClause.isPast)} ${joinWords(right)}`
    : null;
}
