import { type Clause, parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { endsInTag, hasHedgedOpener, hasReport, isReportingVerb } from '../scope';
import { findLeadingVerb } from '../verbs';
import { containsAny, hasTag, isComma, isOneOf, isVerbal } from '../words';
import type { Boundary } from './boundaries';
import { isLinkDetachable } from './link-conditions';
import { findLink } from './links';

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
  // In `and with B, by which time it left`, the only verb is in a relative clause.
  const isRelative = containsAny(clause.opener, ['which', 'whom']) && !clause.opener.some(isVerbal);
  if ((commaCount > 0 && !hasAside) || isNounPhrase || isRelative || resumesMainClause(boundary)) {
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

/** True if a hedge, a condition, a reason or a report before the link may also cover `clause`. */
function continuesScope(boundary: Boundary, clause: Clause): boolean {
  const { left, leftClause, right } = boundary;

  // In `When it rains, A, and B`, both happen only when it rains.
  const isSecondEffect =
    isOneOf(left[0], ['when', 'once']) && !leftClause.isPast && isOneOf(right[0], ['and']);
  const isSecondReason =
    isOneOf(left[0], ['this']) && containsAny(left, ['because']) && isOneOf(right[0], ['and']);
  return (
    hasHedgedOpener(leftClause) ||
    isSecondReason ||
    isSecondEffect ||
    containsAny(left, GRAMMAR.conditions) ||
    continuesReport(boundary, clause)
  );
}

/** A writer who opens a report with `that` repeats it to continue, so a comma alone closes it. */
function continuesReport({ separator, left, right }: Boundary, clause: Clause): boolean {
  const followsTag = endsInTag(left);
  const closesReport =
    hasTag(right[0], 'CCONJ') &&
    ((separator !== 'none' && !followsTag && containsAny(left, ['that'])) ||
      isReportingVerb(clause.verb));
  return (hasReport(left) || followsTag) && !closesReport;
}
