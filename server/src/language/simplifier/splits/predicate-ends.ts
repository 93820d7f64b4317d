import type { Clause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { endsInTag, hasHedgedOpener, hasOpenScope, hasReport, isReportingVerb } from '../scope';
import { countFiniteVerbs } from '../verbs';
import { containsAny, hasTag, isComma, isOneOf, isVerbal, type Word } from '../words';
import type { Boundary } from './boundaries';

const MAX_LIST_ITEM_WORD_COUNT = 2;
const MIN_FIRST_PREDICATE_WORD_COUNT = 3;

/** True if `secondVerb` belongs to the main subject, not to a clause or a list inside the predicate. */
export function endsMainPredicate(boundary: Boundary, secondVerb: Word): boolean {
  const { left, leftClause } = boundary;
  const isComplete =
    leftClause.predicate.length >= MIN_FIRST_PREDICATE_WORD_COUNT &&
    !containsAny(leftClause.predicate, ['both', 'either', 'only']) &&
    !endsInOpenList(boundary);
  const hasNoOtherSubject =
    isOnlyPredicate(boundary) ||
    closesSubordinateClauses(boundary, secondVerb) ||
    repeatsMainVerb(boundary, secondVerb) ||
    describesSubject(leftClause);
  return isComplete && hasNoOtherSubject && !hasHedgedOpener(leftClause) && !endsInTag(left);
}

/** `and` after `slow, costly` closes that list. */
function endsInOpenList({ separator, left }: Boundary): boolean {
  return (
    separator === 'none' &&
    hasTag(left.at(-1), 'ADJ', 'NOUN') &&
    left.slice(-MAX_LIST_ITEM_WORD_COUNT - 1).some(isComma)
  );
}

function isOnlyPredicate({ left, leftClause: { predicate, verb } }: Boundary): boolean {
  return (
    !hasTag(left.at(-1), 'VERB', 'ADP') &&
    !isOneOf(left.at(-2), ['help']) &&
    countFiniteVerbs(predicate.slice(predicate.indexOf(verb))) === 0 &&
    !containsAny(predicate, GRAMMAR.subordinators) &&
    !hasOpenScope(left)
  );
}

/** The only comma of a predicate closes its subordinate clauses. */
function closesSubordinateClauses(
  { separator, left, leftClause }: Boundary,
  secondVerb: Word,
): boolean {
  return (
    separator === 'comma' &&
    !leftClause.predicate.some(isComma) &&
    !containsAny(left, GRAMMAR.conditions) &&
    (!hasReport(left) || isReportingVerb(secondVerb))
  );
}

/** In `had been tested by A, a lab, and had been sold`, the repeated verb marks the main clause. */
function repeatsMainVerb(
  { separator, leftClause: { predicate, verb } }: Boundary,
  secondVerb: Word,
): boolean {
  return (
    separator === 'comma' &&
    secondVerb.normal === verb.normal &&
    predicate.filter((word) => word.normal === verb.normal).length === 1
  );
}

/** In `Owls are birds that hunt and…`, a second verb is true of the subject in either clause. */
function describesSubject({ subject, verb, predicate }: Clause): boolean {
  const pronounIndex = predicate.findIndex((word) => isOneOf(word, ['that', 'which', 'who']));
  const complement = predicate.slice(1, Math.max(0, pronounIndex));
  const relative = predicate.slice(pronounIndex + 1);
  return (
    isOneOf(verb, ['is', 'are']) &&
    complement.length > 0 &&
    complement.every((word) => hasTag(word, 'DET', 'ADJ', 'NOUN')) &&
    isVerbal(relative[0]) &&
    !containsAny(relative, GRAMMAR.subordinators) &&
    !containsAny(subject, ['there', 'it', 'a', 'an'])
  );
}
