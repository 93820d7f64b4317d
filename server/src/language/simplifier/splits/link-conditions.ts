import type { Clause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { isYear } from '../openers';
import { isAssertion, isFact } from '../scope';
import { countFiniteVerbs, isPastForm } from '../verbs';
import { containsAny, hasCapital, hasTag, isOneOf } from '../words';
import {
  type Boundary,
  isFinalAside,
  isPastFact,
  isPunctuated,
  modifiesMainVerb,
  runsToEnd,
} from './boundaries';
import {
  givesReasonWithAs,
  givesReasonWithBecause,
  givesReasonWithSince,
  givesResult,
  givesResultWithSo,
} from './causal-links';
import { joinsClauses } from './coordination';

type LinkCondition = (boundary: Boundary, rightClause: Clause) => boolean;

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
  ['while', contrastsWithWhile],
  ['because', givesReasonWithBecause],
  ['since', givesReasonWithSince],
  ['as', givesReasonWithAs],
  ['so', givesResultWithSo],
  ['so that', givesResult],
  ['after', followsEvent],
  [
    'before',
    (boundary, rightClause) =>
      boundary.separator === 'comma' && followsEvent(boundary, rightClause),
  ],
  ['when', describesFinalDate],
  ['where', describesFinalPlace],
  ['in which', describesFinalThing],
]);

const MAX_PLACE_WORD_COUNT = 4;

export function isLinkDetachable(link: string, boundary: Boundary, rightClause: Clause): boolean {
  return (LINK_CONDITIONS.get(link) ?? isPunctuated)(boundary, rightClause);
}

/** `not from A but from B` and `not only A but B` are one statement. */
function isPlainContrast({ left }: Boundary, { opener }: Clause): boolean {
  return (
    !containsAny(left, ['not']) || (!containsAny(left, ['only', 'just']) && opener.length === 0)
  );
}

/** `He was five after…` and `He only saw it after…` say nothing without the clause. */
function followsEvent(boundary: Boundary, rightClause: Clause): boolean {
  const { separator, left, leftClause, right } = boundary;
  const isEvent = leftClause.predicate.some((word) => hasTag(word, 'VERB') && isPastForm(word));
  const isAttached =
    separator === 'none'
      ? modifiesMainVerb(boundary)
      : separator === 'comma' && countFiniteVerbs(left) === 1;
  return (
    isEvent &&
    isAttached &&
    isPastFact(boundary) &&
    rightClause.isPast &&
    !isOneOf(leftClause.verb, ['had']) &&
    !containsAny(left, ['only']) &&
    left.length >= MIN_EVENT_WORD_COUNT &&
    runsToEnd(right)
  );
}

/** `…in 1901, when B`. With no date, `when` may give a condition or complete the verb. */
function describesFinalDate(boundary: Boundary, rightClause: Clause): boolean {
  const last = boundary.left.at(-1);
  const endsInDate =
    isYear(last) ||
    isOneOf(last, ['ago']) ||
    containsAny(boundary.left.slice(hasTag(last, 'NUM') ? -2 : -1), GRAMMAR.monthsAndDays);
  return (
    endsInDate &&
    isPastFact(boundary) &&
    rightClause.isPast &&
    countFiniteVerbs(boundary.left) === 1 &&
    runsToEnd(boundary.right)
  );
}

/** `In it` needs a thing, not a time or an idea. */
function describesFinalThing(boundary: Boundary): boolean {
  return (
    isFact(boundary.left) &&
    isFinalAside(boundary) &&
    isOneOf(boundary.left.at(-1), GRAMMAR.inanimateNouns)
  );
}

/** After a semicolon, `while` opens the next sentence. With no comma, it may give the background. */
function contrastsWithWhile({ separator, left }: Boundary, { subject }: Clause): boolean {
  if (separator === 'none') {
    return isFact(left) && isOneOf(subject[0], ['others', 'other', 'another']);
  }
  return separator === 'comma' && !containsAny(left, ['until']);
}

/** `There` needs one place. In `where A and where B`, the clauses are items of one list. */
function describesFinalPlace(boundary: Boundary, { subject }: Clause): boolean {
  const { left, right } = boundary;
  const last = left.at(-1);
  const isPlace =
    (hasCapital(last) && !isOneOf(last, GRAMMAR.monthsAndDays)) ||
    isOneOf(last, [...GRAMMAR.placeNouns, ...GRAMMAR.spaceNouns]);
  const endsInList = containsAny(left.slice(-MAX_PLACE_WORD_COUNT), ['and', 'or']);
  return (
    isPlace &&
    !endsInList &&
    isAssertion(left) &&
    isFinalAside(boundary) &&
    !isOneOf(subject[0], ['there']) &&
    !containsAny([...left, ...right.slice(1)], ['where'])
  );
}
