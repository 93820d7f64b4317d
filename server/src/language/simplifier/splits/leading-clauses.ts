import { type Clause, hasUnfinishedClause, parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { referToSubject } from '../references';
import { isFact, isReportingVerb } from '../scope';
import { conjugateBe, countFiniteVerbs } from '../verbs';
import { containsAny, hasTag, isComma, isOneOf, isVerbal, joinWords, type Word } from '../words';
import { findLink } from './links';

/** `Although A, B` becomes `A. But B.`, and likewise for every entry of `leadingClauseLinks`. */
export function splitLeadingClause(words: Word[]): string[] | null {
  const link = findLink(GRAMMAR.leadingClauseLinks, words, false);
  const commaIndex = link === null ? -1 : findClosingCommaIndex(link.rest);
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
  const isCommaAmbiguous =
    hasUnfinishedClause(first) ||
    hasTag(second[0], 'CCONJ') ||
    [...secondClause.opener, ...secondClause.subject].some(isComma);
  const pointsForward =
    isOneOf(firstClause.subject[0], GRAMMAR.anaphoricPronouns) &&
    !hasTag(secondClause.subject[0], 'PRON');
  // In `Although A, she said, B`, the tag covers both clauses.
  const isTag = isReportingVerb(secondClause.verb) && isComma(secondClause.predicate[1]);
  return !isCommaAmbiguous &&
    !isTag &&
    !pointsForward &&
    isLeadingLinkDetachable(link.phrase, firstClause, secondClause)
    ? [joinWords(first), `${link.opener} ${joinWords(second)}`]
    : null;
}

/** A comma before the first verb is inside the subject. */
function findClosingCommaIndex(words: Word[]): number {
  return words.findIndex(
    (word, index) => isComma(word) && countFiniteVerbs(words.slice(0, index)) > 0,
  );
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
      (word) => isVerbal(word) || isComma(word) || isOneOf(word, [...GRAMMAR.pastAdverbs, 'with']),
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

/**
 * A link of time needs two past events, and the first cannot stand alone with `first` or `last`.
 * `While` needs one tense, and `since` no perfect.
 */
function isLeadingLinkDetachable(link: string, first: Clause, second: Clause): boolean {
  if (link === 'as') {
    // Before any other verb, `as` may give a reason or a comment.
    return (
      GRAMMAR.changeVerbs.includes(first.verb.lemma) &&
      first.isPast === second.isPast &&
      isFact([...first.predicate, second.verb])
    );
  }
  if (['after', 'when', 'once'].includes(link)) {
    return (
      first.isPast &&
      second.isPast &&
      isFact(first.predicate) &&
      !containsAny(first.predicate, ['first', 'last']) &&
      !isOneOf(second.verb, GRAMMAR.modals)
    );
  }
  if (link === 'since') {
    return !containsAny(second.predicate, ['has', 'have', 'had']);
  }
  return !link.startsWith('whil') || first.isPast === second.isPast;
}
