import type { Clause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { isPluralNoun } from '../references';
import { hasSingleVerbGroup, isAssertion, isFact, isReportingVerb } from '../scope';
import { countFiniteVerbs, isAuxiliary, isPastForm } from '../verbs';
import { containsAny, hasTag, isComma, isGerund, isOneOf } from '../words';
import { type Boundary, isFinalAside, isPunctuated, runsToEnd } from './boundaries';
import { joinsClauses } from './coordination';

type LinkCondition = (boundary: Boundary, rightClause: Clause) => boolean;

export const MIN_CLAUSE_PREDICATE_LENGTH = 3;
const MIN_EVENT_WORD_COUNT = 7;

/** When the clause after each link can stand alone. A link that is not listed needs punctuation. */
const LINK_CONDITIONS = new Map<string, LinkCondition>([
  ['and', joinsClauses],
  ['but', isPlainContrast],
  ['and ,', (_, { opener }) => opener.length > 0],
  ['but ,', ({ left }, { opener }) => opener.length > 0 && !containsAny(left, ['only', 'just'])],
  ['although', () => true],
  ['even though', () => true],
  ['whereas', () => true],
  [
    'while',
    (boundary, { subject }) =>
      isPunctuated(boundary) || (isFact(boundary.left) && !hasTag(subject[0], 'PRON')),
  ],
  ['because', givesReasonWithBecause],
  ['since', givesReasonWithSince],
  ['as', givesReasonWithAs],
  ['so', givesResultWithSo],
  ['so that', givesResult],
  ['after', datesEvent],
  ['before', datesEvent],
  ['when', datesEvent],
  ['until', lastsUntilEvent],
  ['where', describesFinalPlace],
  [
    'in which',
    (boundary) =>
      isFact(boundary.left) && isFinalAside(boundary) && !isPluralNoun(boundary.left.at(-1)),
  ],
]);

export function isLinkDetachable(link: string, boundary: Boundary, rightClause: Clause): boolean {
  return (LINK_CONDITIONS.get(link) ?? isPunctuated)(boundary, rightClause);
}

function isPastFact({ left, leftClause }: Boundary): boolean {
  return isFact(left) && leftClause.isPast;
}

/** An adverb or a duration before the link belongs to it: `partly because`, `two days after`. */
function modifiesMainVerb({ left, leftClause }: Boundary): boolean {
  const previous = left.at(-1);
  return (
    hasSingleVerbGroup(leftClause) &&
    !hasTag(previous, 'ADV') &&
    !isOneOf(previous, ['long', ...GRAMMAR.timeUnits])
  );
}

/** `not from A but from B` and `not only A but B` are one statement. */
function isPlainContrast({ left }: Boundary, { opener }: Clause): boolean {
  return (
    !containsAny(left, ['not']) || (!containsAny(left, ['only', 'just']) && opener.length === 0)
  );
}

/** An `or` after the reason may offer an alternative to the main clause. */
function givesReasonWithBecause(boundary: Boundary): boolean {
  const { left } = boundary;
  return (
    isAssertion(left) &&
    !containsAny(left, ['why', 'reason']) &&
    !containsAny(boundary.right, ['or']) &&
    (isPunctuated(boundary) ||
      (countFiniteVerbs(left) === 1 &&
        !hasTag(left.at(-1), 'ADV') &&
        !isOneOf(left.at(-2), ['so'])))
  );
}

/** After a perfect tense, `since` gives a time. */
function givesReasonWithSince(boundary: Boundary): boolean {
  const isPerfect = containsAny(boundary.leftClause.predicate, ['has', 'have', 'had']);
  return isPunctuated(boundary) && isAssertion(boundary.left) && !isPerfect;
}

/** `He was five when…` and `It was May when…` say nothing without the clause. */
function datesEvent(boundary: Boundary, rightClause: Clause): boolean {
  const { left, leftClause, right } = boundary;
  const isEvent = leftClause.predicate.some((word) => hasTag(word, 'VERB') && isPastForm(word));
  return (
    isEvent &&
    isPastFact(boundary) &&
    rightClause.isPast &&
    !isOneOf(leftClause.verb, ['had']) &&
    (modifiesMainVerb(boundary) || (isPunctuated(boundary) && countFiniteVerbs(left) === 1)) &&
    left.length >= MIN_EVENT_WORD_COUNT &&
    runsToEnd(right)
  );
}

/** In `where A, where B and where C`, the clauses are items of one list. */
function describesFinalPlace(boundary: Boundary): boolean {
  const { left, right } = boundary;
  return (
    isAssertion(left) &&
    isFinalAside(boundary) &&
    !containsAny([...left, ...right.slice(1)], ['where'])
  );
}

function lastsUntilEvent(boundary: Boundary): boolean {
  return (
    isPastFact(boundary) &&
    modifiesMainVerb(boundary) &&
    boundary.left.length >= MIN_EVENT_WORD_COUNT
  );
}

/** `so` gives a purpose before `can` (`so we can talk`) and, with no comma, before any modal. */
function givesResultWithSo(boundary: Boundary, { subject, verb }: Clause): boolean {
  const isResult =
    isAssertion(boundary.left) && hasTag(subject[0], 'PRON') && !isOneOf(verb, GRAMMAR.modals);
  return (isPunctuated(boundary) || isResult) && !isOneOf(verb, ['can', 'could']);
}

/** Before a state, `as` gives a reason. Before an event it may give a time or a comparison. */
function givesReasonWithAs(
  boundary: Boundary,
  { opener, subject, verb, predicate, isPast }: Clause,
): boolean {
  const isHabit =
    !isPast &&
    !isAuxiliary(verb) &&
    isOneOf(subject[0], ['it', 'they']) &&
    predicate.length >= MIN_CLAUSE_PREDICATE_LENGTH;
  const isState =
    opener.length === 0 &&
    (isHabit || (isAuxiliary(verb) && hasTag(predicate[1], 'ADJ', 'ADV', 'DET', 'PART')));
  const isPlainClause = !boundary.right.some(
    (word) => isComma(word) || isReportingVerb(word) || isGerund(word),
  );
  return isPunctuated(boundary) && isAssertion(boundary.left) && isState && isPlainClause;
}

/** `so that it may…` is a wish, which `That way` would turn into a result. */
function givesResult(boundary: Boundary): boolean {
  const followsAction = modifiesMainVerb(boundary) && boundary.leftClause.verb.lemma !== 'be';
  return (
    isAssertion(boundary.left) &&
    (isPunctuated(boundary) || followsAction) &&
    !containsAny(boundary.right, ['may', 'might'])
  );
}
