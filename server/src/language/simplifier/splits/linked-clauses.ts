import { type Clause, countFiniteVerbs, isAuxiliary, parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { conjugateBe } from '../references';
import { hasReport, hasSingleVerbGroup, isAssertion, isFact, isReportingVerb } from '../scope';
import {
  containsAny,
  hasTag,
  isComma,
  isGerund,
  isOneOf,
  joinWords,
  startsWithPhrase,
  type Word,
} from '../words';
import type { Boundary } from './boundaries';

/** `A; B` and `A: B` become `A. B.` */
export function splitJuxtaposedClause({ separator, left, right }: Boundary): string | null {
  if (separator === 'comma' || separator === 'none' || containsAny(left, GRAMMAR.conditions)) {
    return null;
  }
  const introducesList =
    hasTag(left.at(-1), 'VERB', 'ADP') || left.some((word) => word.text === ':');
  const clause = parseClause(right);
  return clause === null ||
    clause.subject.some(isComma) ||
    introducesList ||
    hasTag(right[0], 'CCONJ', 'SCONJ')
    ? null
    : joinWords(right);
}

/** `A, but B` becomes `A. But B.`, and likewise for every entry of `clauseLinks`. */
export function splitLinkedClause(boundary: Boundary): string | null {
  const link = Object.entries(GRAMMAR.clauseLinks).find(([phrase]) =>
    startsWithPhrase(boundary.right, phrase),
  );
  if (link === undefined) {
    return null;
  }
  const [phrase, opener] = link;
  const rest = boundary.right.slice(phrase.split(' ').length);
  const clause = parseClause(rest);
  if (
    clause === null ||
    clause.subject.some(isComma) ||
    isComma(rest[0]) ||
    continuesScope(boundary, clause)
  ) {
    return null;
  }
  const be = conjugateBe(false, boundary.leftClause.isPast);
  return isLinkDetachable(phrase, boundary, clause)
    ? `${opener.replace('BE', be)} ${joinWords(rest)}`
    : null;
}

/** A writer who opens a report with `that` repeats it to continue, so a comma alone closes it. */
function continuesScope({ separator, left, right }: Boundary, clause: Clause): boolean {
  const closesReport =
    separator !== 'none' &&
    hasTag(right[0], 'CCONJ') &&
    (containsAny(left, ['that']) || isReportingVerb(clause.verb));
  return containsAny(left, GRAMMAR.conditions) || (hasReport(left) && !closesReport);
}

function isLinkDetachable(phrase: string, boundary: Boundary, clause: Clause): boolean {
  const { separator, left, leftClause, right } = boundary;
  const hasComma = separator !== 'none';
  // An adverb before the link modifies it: `partly because`, `shortly after`.
  const modifiesMainVerb = hasSingleVerbGroup(leftClause) && !hasTag(left.at(-1), 'ADV');
  switch (phrase) {
    case 'and':
      return isClauseCoordination(boundary, clause);
    case 'but':
      // `not A but B` and `not only A but B` are one statement.
      return (
        !containsAny(left, ['not']) ||
        (!containsAny(left, ['only', 'just']) && clause.opener.length === 0)
      );
    case 'although':
    case 'whereas':
    case 'even though':
      return true;
    case 'so that':
      return (
        isAssertion(left) &&
        (hasComma || (modifiesMainVerb && leftClause.verb.lemma !== 'be')) &&
        !containsAny(right, ['may', 'might'])
      );
    case 'because':
      return isAssertion(left) && (hasComma || modifiesMainVerb);
    case 'after':
      return (
        isFact(left) &&
        modifiesMainVerb &&
        leftClause.isPast &&
        !containsAny(left.slice(-1), GRAMMAR.timeUnits)
      );
    case 'as':
      // Before a state, `as` gives a reason. Before an event it may give a time.
      return (
        hasComma &&
        isAssertion(left) &&
        isAuxiliary(clause.verb) &&
        clause.opener.length === 0 &&
        !right.some(isComma) &&
        hasTag(clause.predicate[1], 'ADJ', 'ADV', 'DET', 'PART') &&
        !right.some(isReportingVerb) &&
        !right.some(isGerund)
      );
    case 'since':
      return (
        hasComma && isAssertion(left) && !containsAny(leftClause.predicate, ['has', 'have', 'had'])
      );
    case 'while':
      return hasComma || (isFact(left) && !hasTag(clause.subject[0], 'PRON'));
    case 'where':
      return isFact(left) && hasComma && !right.some(isComma);
    case 'when':
      return (
        isFact(left) && leftClause.isPast && left.slice(-2).some((word) => /^\d+$/.test(word.text))
      );
    default:
      return hasComma;
  }
}

/** `and` may instead join two nouns, so without a comma or inside a list the evidence must be strong. */
function isClauseCoordination(
  { separator, left, leftClause, right }: Boundary,
  { subject, verb, opener }: Clause,
): boolean {
  if (hasTag(left.at(-1), 'VERB') && right.some(isComma)) {
    return false;
  }
  if (isOneOf(subject[0], [...GRAMMAR.subjectPronouns, 'there', 'this']) && opener.length === 0) {
    return separator !== 'none' || countFiniteVerbs(left) === 1;
  }
  if (separator === 'none') {
    return (
      countFiniteVerbs(left) === 1 &&
      isAuxiliary(verb) &&
      isOneOf(subject[0], ['the', 'these', ...GRAMMAR.possessives]) &&
      !left.some(isReportingVerb) &&
      !containsAny(subject, GRAMMAR.subjectPronouns)
    );
  }
  return isAuxiliary(verb) || !leftClause.predicate.some(isComma);
}

/** `Although A, B` becomes `A. But B.`, and likewise for every entry of `leadingClauseLinks`. */
export function splitLeadingClause(words: Word[]): string[] | null {
  const link = Object.entries(GRAMMAR.leadingClauseLinks).find(([phrase]) =>
    startsWithPhrase(words, phrase),
  );
  if (link === undefined) {
    return null;
  }
  const [phrase, opener] = link;
  const commaIndex = words.findIndex(isComma);
  const first = words.slice(phrase.split(' ').length, commaIndex);
  const second = words.slice(commaIndex + 1);
  const firstClause = parseClause(first);
  const secondClause = parseClause(second);
  if (commaIndex === -1 || firstClause === null || secondClause === null) {
    return null;
  }
  // The comma may be inside a list, and a pronoun may point forward to the second subject.
  const isCommaAmbiguous = [...secondClause.opener, ...secondClause.subject].some(isComma);
  const pointsForward =
    isOneOf(firstClause.subject[0], ['he', 'she', 'they']) &&
    !hasTag(secondClause.subject[0], 'PRON');
  const isHypothetical = phrase === 'after' && !firstClause.isPast;
  return isCommaAmbiguous || pointsForward || isHypothetical
    ? null
    : [joinWords(first), `${opener} ${joinWords(second)}`];
}
