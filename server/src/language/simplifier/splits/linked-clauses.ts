import { type Clause, findLeadingVerb, parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { conjugateBe, referToSubject } from '../references';
import { hasOpenScope, hasReport, isReportingVerb } from '../scope';
import {
  containsAny,
  hasTag,
  isComma,
  isDash,
  isOneOf,
  isVerbal,
  joinWords,
  type Word,
} from '../words';
import type { Boundary } from './boundaries';
import { isLeadingLinkDetachable, isLinkDetachable } from './link-conditions';
import { findLink } from './links';

const MIN_SPLICED_PREDICATE_WORD_COUNT = 5;

/** `A; B` and `A: B` become `A. B.` */
export function splitJuxtaposedClause({ separator, left, right }: Boundary): string | null {
  if (separator === 'comma' || separator === 'none' || hasOpenScope(left)) {
    return null;
  }
  const introducesList =
    hasTag(left.at(-1), 'VERB', 'ADP') || left.some((word) => word.text === ':');
  // After the dash that closes an aside, `that` opens a relative clause.
  const isLinked =
    (hasTag(right[0], 'CCONJ', 'SCONJ') && !isOneOf(right[0], ['if'])) ||
    (isOneOf(right[0], ['that']) && left.some(isDash));
  const clause = isLinked ? null : parseClause(right);
  return clause === null || clause.subject.some(isComma) || introducesList
    ? null
    : joinWords(right);
}

/** `We left early, we had a long way to go` becomes `We left early. We had a long way to go.` */
export function splitCommaSplice({ separator, left, leftClause, right }: Boundary): string | null {
  const clause = separator === 'comma' ? parseClause(right) : null;
  // The same pronoun rules out a reporting tag (`, she said`) and a fronted clause.
  const repeatsSubject =
    isOneOf(right[0], GRAMMAR.subjectPronouns) &&
    right[0]?.normal === left[0]?.normal &&
    clause?.subject.length === 1;
  const isCompleteClause =
    clause !== null && clause.predicate.length >= MIN_SPLICED_PREDICATE_WORD_COUNT;
  return repeatsSubject &&
    isCompleteClause &&
    !hasOpenScope(left) &&
    !leftClause.predicate.some(isComma)
    ? joinWords(right)
    : null;
}

/** `A, but B` becomes `A. But B.`, and likewise for every entry of `clauseLinks`. */
export function splitLinkedClause(boundary: Boundary): string | null {
  const link = findLink(GRAMMAR.clauseLinks, boundary.right, boundary.leftClause.isPast);
  const clause = link && parseClause(link.rest);
  if (link === null || clause === null || isComma(link.rest[0])) {
    return null;
  }
  // After `and`, the commas of a subject may be those of a list. Otherwise a pair holds an aside.
  const commaCount = clause.subject.filter(isComma).length;
  const hasAside = link.phrase !== 'and' && commaCount === 2 && isComma(clause.subject.at(-1));
  // `and one it hopes will help` is a noun phrase with a relative clause.
  const isNounPhrase = containsAny(clause.subject.slice(1, 2), GRAMMAR.subjectPronouns);
  if ((commaCount > 0 && !hasAside) || isNounPhrase || resumesMainClause(boundary)) {
    return null;
  }
  return !continuesScope(boundary, clause) && isLinkDetachable(link.phrase, boundary, clause)
    ? link.sentence
    : null;
}

/** In `It opened in May, although few came, and closed in June`, the linked clause is an aside. */
function resumesMainClause({ right }: Boundary): boolean {
  const hasSecondPredicate = right.some(
    (word, index) =>
      isComma(word) &&
      hasTag(right[index + 1], 'CCONJ') &&
      findLeadingVerb(right.slice(index + 2)) !== undefined,
  );
  return hasSecondPredicate && !hasTag(right[0], 'CCONJ');
}

/** A writer who opens a report with `that` repeats it to continue, so a comma alone closes it. */
function continuesScope({ separator, left, leftClause, right }: Boundary, clause: Clause): boolean {
  const closesReport =
    hasTag(right[0], 'CCONJ') &&
    ((separator !== 'none' && containsAny(left, ['that'])) || isReportingVerb(clause.verb));
  const isHedged = containsAny(leftClause.opener, GRAMMAR.hedges);
  return isHedged || containsAny(left, GRAMMAR.conditions) || (hasReport(left) && !closesReport);
}

/** `Although A, B` becomes `A. But B.`, and likewise for every entry of `leadingClauseLinks`. */
export function splitLeadingClause(words: Word[]): string[] | null {
  const link = findLink(GRAMMAR.leadingClauseLinks, words, false);
  const commaIndex = link?.rest.findIndex(isComma) ?? -1;
  if (link === null || commaIndex === -1) {
    return null;
  }
  const first = link.rest.slice(0, commaIndex);
  const second = link.rest.slice(commaIndex + 1);
  const firstClause = parseClause(first);
  const secondClause = parseClause(second);
  if (firstClause === null || secondClause === null) {
    return null;
  }
  // The comma may be inside a list, and a pronoun may point forward to the second subject.
  const isCommaAmbiguous = [...secondClause.opener, ...secondClause.subject].some(isComma);
  const pointsForward =
    isOneOf(firstClause.subject[0], GRAMMAR.anaphoricPronouns) &&
    !hasTag(secondClause.subject[0], 'PRON');
  return !isCommaAmbiguous &&
    !pointsForward &&
    isLeadingLinkDetachable(link.phrase, firstClause, secondClause)
    ? [joinWords(first), `${link.opener} ${joinWords(second)}`]
    : null;
}

/** `Although small, the car is safe` becomes `The car is small. But the car is safe.` */
export function splitLeadingConcession(words: Word[]): string[] | null {
  const clause = parseClause(words);
  const [link, ...complement] = clause?.opener.slice(0, -1) ?? [];
  const reference = clause && referToSubject(clause.subject);
  const isVerbless =
    complement.some((word) => hasTag(word, 'ADJ')) &&
    hasTag(complement[0], 'ADJ', 'ADV', 'PART') &&
    !complement.some(
      (word) => isVerbal(word) || isComma(word) || isOneOf(word, GRAMMAR.pastAdverbs),
    );
  if (
    clause === null ||
    reference === null ||
    !isOneOf(link, ['although', 'though']) ||
    !isVerbless
  ) {
    return null;
  }
  const be = conjugateBe(reference.isPlural, clause.isPast);
  return isOneOf(clause.subject[0], ['i', ...GRAMMAR.possessives])
    ? null
    : [
        `${joinWords(clause.subject)} ${be} ${joinWords(complement)}`,
        `but ${reference.text} ${joinWords(clause.predicate)}`,
      ];
}
