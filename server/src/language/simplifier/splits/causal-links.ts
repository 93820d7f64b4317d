import type { Clause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { hasOpenScope, isAssertion, isReportingVerb } from '../scope';
import { countFiniteVerbs, isAuxiliary } from '../verbs';
import { containsAny, hasTag, isComma, isGerund, isOneOf } from '../words';
import { type Boundary, isPastFact, isPunctuated, modifiesMainVerb } from './boundaries';

const MIN_CLAUSE_PREDICATE_LENGTH = 3;
const MIN_EFFECT_WORD_COUNT = 4;

/** An `or` after the reason may offer an alternative to the main clause. */
export function givesReasonWithBecause(boundary: Boundary): boolean {
  const { left } = boundary;
  // A comma puts the reason outside a negation: `She did not go, because…`
  const isFirm =
    boundary.separator === 'comma'
      ? !hasOpenScope(left) && !containsAny(left, GRAMMAR.hedges)
      : isAssertion(left);
  return (
    isFirm &&
    left.length >= MIN_EFFECT_WORD_COUNT &&
    !containsAny(left, ['why', 'reason']) &&
    !containsAny(boundary.right, ['or']) &&
    !isOneOf(boundary.right[1], ['of']) &&
    !isReportingVerb(left.at(-1)) &&
    boundary.separator !== 'dash' &&
    (isPunctuated(boundary) ||
      (countFiniteVerbs(left) === 1 &&
        !hasTag(left.at(-1), 'ADV') &&
        !isOneOf(left.at(-2), ['so'])))
  );
}

/** After a perfect tense, `since` gives a time. */
export function givesReasonWithSince(boundary: Boundary): boolean {
  const isPerfect = containsAny(boundary.leftClause.predicate, ['has', 'have', 'had']);
  return isPunctuated(boundary) && isAssertion(boundary.left) && !isPerfect;
}

/** Before a state, `as` gives a reason. Before an event it may give a time or a comparison. */
export function givesReasonWithAs(
  boundary: Boundary,
  { opener, subject, verb, predicate, isPast }: Clause,
): boolean {
  const isHabit =
    !isPast &&
    !isAuxiliary(verb) &&
    isOneOf(subject[0], ['it', 'they']) &&
    predicate.length >= MIN_CLAUSE_PREDICATE_LENGTH;
  const complementStart = predicate.slice(1).find((word) => !hasTag(word, 'ADV'));
  const isState =
    opener.length === 0 &&
    (isHabit ||
      (isAuxiliary(verb) &&
        (hasTag(complementStart, 'ADJ', 'DET', 'PART') || isOneOf(complementStart, ['been']))));
  const isPlainClause = !boundary.right.some(
    (word) => isComma(word) || isReportingVerb(word) || isGerund(word),
  );
  return (
    isPunctuated(boundary) &&
    isAssertion(boundary.left) &&
    !isReportingVerb(boundary.left.at(-1)) &&
    isState &&
    isPlainClause
  );
}

/** `so` gives a purpose before `can` (`so we can talk`) and, with no comma, before any modal. */
export function givesResultWithSo(
  boundary: Boundary,
  { subject, verb, predicate }: Clause,
): boolean {
  const mayBePurpose = isOneOf(verb, ['can', 'could']) && !isOneOf(predicate[1], ['be']);
  // In `so great was the noise that…`, `so` gives a degree.
  const isDegree = subject.every((word) => hasTag(word, 'ADJ'));
  const isPastResult =
    isPastFact(boundary) && hasTag(subject[0], 'PRON') && !isOneOf(verb, GRAMMAR.modals);
  return (isPunctuated(boundary) || isPastResult) && !mayBePurpose && !isDegree;
}

/** `That way` suits an intended result: not a wish (`so that it may…`) or a mere effect (`, so that it fell`). */
export function givesResult(boundary: Boundary, { verb }: Clause): boolean {
  const followsAction = modifiesMainVerb(boundary) && boundary.leftClause.verb.lemma !== 'be';
  return (
    isAssertion(boundary.left) &&
    (isPunctuated(boundary) ? isOneOf(verb, GRAMMAR.modals) : followsAction) &&
    !containsAny(boundary.right, ['may', 'might'])
  );
}
