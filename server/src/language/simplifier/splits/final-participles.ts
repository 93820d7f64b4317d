import { GRAMMAR } from '../grammar';
import { findComplementHead, isPersonNoun } from '../nouns';
import { isPluralNoun, type Reference, referToSubject } from '../references';
import { isAssertion, isFact } from '../scope';
import { findLeadingVerb } from '../verbs';
import {
  hasCapital,
  hasTag,
  isComma,
  isGerund,
  isOneOf,
  isVerbal,
  joinWords,
  type Word,
} from '../words';
import { type Boundary, isFinalAside, runsToEnd } from './boundaries';
import { makeFinite } from './finite-phrases';
import { findLink } from './links';

const CLAUSE_REFERENCE: Reference = { text: 'this', isPlural: false };

/** `A, making B` becomes `A. This made B.`, and `She left, saying B` becomes `She left. She said B.` */
export function splitFinalParticiple(boundary: Boundary): string | null {
  const { left, leftClause, right } = boundary;
  const participle = findLeadingVerb(right);
  if (
    participle === undefined ||
    !isGerund(participle) ||
    !isFinalAside(boundary) ||
    !isAssertion(left)
  ) {
    return null;
  }
  if (givesClauseResult(participle, boundary)) {
    return makeFinite(CLAUSE_REFERENCE, right, leftClause);
  }
  const reference = sharesSubject(participle, boundary) ? referToSubject(leftClause.subject) : null;
  return reference && makeFinite(reference, right, leftClause);
}

/** In `…, leaving Egypt` and `He was a printer, making books`, it is the subject that acts. */
function givesClauseResult(participle: Word, { leftClause, right }: Boundary): boolean {
  const isDeparture = participle.lemma === 'leave' && hasCapital(right[1]);
  return (
    GRAMMAR.resultVerbs.includes(participle.lemma) &&
    !isDeparture &&
    !isPersonNoun(findComplementHead(leftClause))
  );
}

/** The event acts in `…, winning them the prize`, and the king in `shows a king sitting, holding…` */
function sharesSubject(participle: Word, { leftClause: { predicate }, right }: Boundary): boolean {
  const hasIndirectObject =
    isOneOf(right[1], GRAMMAR.objectPronouns) && hasTag(right[2], 'DET', 'NUM');
  const hasOtherAgent = predicate.some(
    (word, index) => isGerund(word) && hasTag(predicate[index - 1], 'NOUN', 'PROPN'),
  );
  return GRAMMAR.subjectVerbs.includes(participle.lemma) && !hasIndirectObject && !hasOtherAgent;
}

/** `She left before finding work` becomes `She left. Then she found work.` See `participleLinks`. */
export function splitLinkedParticiple(boundary: Boundary): string | null {
  const { separator, left, leftClause, right } = boundary;
  const link = findLink(GRAMMAR.participleLinks, right, leftClause.isPast);
  const reference = referToSubject(leftClause.subject);
  if (
    link === null ||
    reference === null ||
    !isGerund(link.rest[0]) ||
    link.rest[0]?.lemma === 'have'
  ) {
    return null;
  }
  const modifiesMainVerb =
    !leftClause.predicate.some(isGerund) &&
    !hasTag(left.at(-1), 'ADV') &&
    !isOneOf(left.at(-1), GRAMMAR.timeUnits);
  // `She fell while running` gives the background of an event, not a second event.
  const isTenseClear =
    link.phrase === 'while' ? !leftClause.isPast || separator === 'comma' : leftClause.isPast;
  const clause = makeFinite(reference, link.rest, leftClause);
  return clause !== null && isTenseClear && modifiesMainVerb && isFact(left) && runsToEnd(right)
    ? `${link.opener} ${clause}`
    : null;
}

/** `They met at the mill, built in 1820` becomes `They met at the mill. This was built in 1820.` */
export function splitFinalPastParticiple(boundary: Boundary): string | null {
  const { left, leftClause, right } = boundary;
  const participle = findLeadingVerb(right);
  const describesThing =
    isOneOf(participle, GRAMMAR.eventParticiples) &&
    !isOneOf(participle, GRAMMAR.personParticiples);
  const hasCircumstance =
    participle !== undefined && isOneOf(right[right.indexOf(participle) + 1], ['in', 'by', 'on']);
  // After a passive, the participle may be the next item of a list: `built in May, opened in June`.
  const mayBeList =
    leftClause.predicate.some((word) => word !== leftClause.verb && isVerbal(word)) ||
    right.some(isComma);
  if (
    !describesThing ||
    !hasCircumstance ||
    mayBeList ||
    !isFinalAside(boundary) ||
    !isFact(left) ||
    hasTag(left.at(-1), 'NUM')
  ) {
    return null;
  }
  return `${isPluralNoun(left.at(-1)) ? 'these were' : 'this was'} ${joinWords(right)}`;
}
