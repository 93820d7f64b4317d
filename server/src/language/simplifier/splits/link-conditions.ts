import { type Clause, countFiniteVerbs, isAuxiliary } from '../clauses';
import { GRAMMAR } from '../grammar';
import { hasSingleVerbGroup, isAssertion, isFact, isReportingVerb } from '../scope';
import { containsAny, hasTag, isComma, isGerund, isOneOf } from '../words';
import type { Boundary } from './boundaries';

type LinkCondition = (boundary: Boundary, rightClause: Clause) => boolean;

/** When the clause after each link can stand alone. A link that is not listed needs punctuation. */
const LINK_CONDITIONS = new Map<string, LinkCondition>([
  ['and', joinsClauses],
  ['but', isPlainContrast],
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
  ['so that', givesResult],
  ['after', (boundary) => isPastFact(boundary) && modifiesMainVerb(boundary)],
  ['when', (boundary) => isPastFact(boundary) && /^\d+$/.test(boundary.left.at(-1)?.text ?? '')],
  [
    'where',
    (boundary) => isFact(boundary.left) && isPunctuated(boundary) && !boundary.right.some(isComma),
  ],
]);

export function isLinkDetachable(link: string, boundary: Boundary, rightClause: Clause): boolean {
  return (LINK_CONDITIONS.get(link) ?? isPunctuated)(boundary, rightClause);
}

function isPunctuated({ separator }: Boundary): boolean {
  return separator !== 'none';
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
    !isOneOf(previous, GRAMMAR.timeUnits)
  );
}

/** `and` may instead join two nouns, so without a comma or in a list the evidence must be strong. */
function joinsClauses(boundary: Boundary, { subject, verb, opener }: Clause): boolean {
  const { left, leftClause, right } = boundary;
  const isInterjected =
    hasTag(left.at(-1), 'VERB') && hasTag(subject[0], 'PRON') && right.some(isComma);
  const hasPronounSubject =
    opener.length === 0 && isOneOf(subject[0], [...GRAMMAR.subjectPronouns, 'there', 'this']);
  if (isPunctuated(boundary)) {
    const mayBeList =
      leftClause.predicate.some(isComma) && !isAuxiliary(verb) && !hasPronounSubject;
    return !isInterjected && !mayBeList;
  }
  const hasDefiniteSubject =
    isOneOf(subject[0], ['the', 'these', ...GRAMMAR.possessives]) &&
    !containsAny(subject, GRAMMAR.subjectPronouns);
  const startsClause =
    hasPronounSubject || (hasDefiniteSubject && isAuxiliary(verb) && !left.some(isReportingVerb));
  return startsClause && !isInterjected && countFiniteVerbs(left) === 1;
}

/** `not from A but from B` and `not only A but B` are one statement. */
function isPlainContrast({ left }: Boundary, { opener }: Clause): boolean {
  return (
    !containsAny(left, ['not']) || (!containsAny(left, ['only', 'just']) && opener.length === 0)
  );
}

function givesReasonWithBecause(boundary: Boundary): boolean {
  const { left } = boundary;
  return (
    isAssertion(left) &&
    !containsAny(left, ['why', 'reason']) &&
    (isPunctuated(boundary) || modifiesMainVerb(boundary))
  );
}

/** After a perfect tense, `since` gives a time. */
function givesReasonWithSince(boundary: Boundary): boolean {
  const isPerfect = containsAny(boundary.leftClause.predicate, ['has', 'have', 'had']);
  return isPunctuated(boundary) && isAssertion(boundary.left) && !isPerfect;
}

/** Before a state, `as` gives a reason. Before an event it may give a time or a comparison. */
function givesReasonWithAs(boundary: Boundary, { opener, verb, predicate }: Clause): boolean {
  const isState =
    opener.length === 0 && isAuxiliary(verb) && hasTag(predicate[1], 'ADJ', 'ADV', 'DET', 'PART');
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
