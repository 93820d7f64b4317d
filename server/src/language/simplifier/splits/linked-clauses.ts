import { type Clause, parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { conjugateBe } from '../references';
import { hasReport, isReportingVerb } from '../scope';
import {
  containsAny,
  hasTag,
  isComma,
  isOneOf,
  joinWords,
  startsWithPhrase,
  type Word,
} from '../words';
import type { Boundary } from './boundaries';
import { isLinkDetachable } from './link-conditions';

/** `A; B` and `A: B` become `A. B.` */
export function splitJuxtaposedClause({ separator, left, right }: Boundary): string | null {
  if (separator === 'comma' || separator === 'none' || containsAny(left, GRAMMAR.conditions)) {
    return null;
  }
  const introducesList =
    hasTag(left.at(-1), 'VERB', 'ADP') || left.some((word) => word.text === ':');
  const clause = hasTag(right[0], 'CCONJ', 'SCONJ') ? null : parseClause(right);
  return clause === null || clause.subject.some(isComma) || introducesList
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
  // `Then` needs two past events, and `At the same time` needs one tense.
  const isTenseWrong =
    phrase === 'after'
      ? !firstClause.isPast
      : phrase.startsWith('whil') && firstClause.isPast !== secondClause.isPast;
  return isCommaAmbiguous || pointsForward || isTenseWrong
    ? null
    : [joinWords(first), `${opener} ${joinWords(second)}`];
}
