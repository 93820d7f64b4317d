import type { Clause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { referToClauseSubject } from '../references';
import { endsInTag, hasHedgedOpener, hasOpenScope, hasReport, isReportingVerb } from '../scope';
import { countFiniteVerbs, findLeadingVerb, isAuxiliary } from '../verbs';
import {
  containsAny,
  hasTag,
  isComma,
  isOneOf,
  isVerbal,
  joinParts,
  joinWords,
  type Word,
} from '../words';
import type { Boundary } from './boundaries';
import { findLink } from './links';
import { findSharedVerbs, isFinite } from './second-verbs';

const MAX_LIST_ITEM_WORD_COUNT = 2;
const MIN_FIRST_PREDICATE_WORD_COUNT = 3;

/** `The staff cut prices and hired help` becomes `The staff cut prices. They hired help.` */
export function splitSecondPredicate(boundary: Boundary): string | null {
  const { leftClause, right } = boundary;
  const link = findLink(GRAMMAR.predicateLinks, right, leftClause.isPast);
  const verb = link === null ? undefined : findLeadingVerb(link.rest);
  // `…and so are we` has a subject of its own.
  const isOtherConstruction =
    (link?.phrase === 'then' && boundary.separator !== 'comma') ||
    (link?.phrase === 'and so' && isAuxiliary(verb));
  if (
    link === null ||
    verb === undefined ||
    isOtherConstruction ||
    !endsMainPredicate(boundary, verb)
  ) {
    return null;
  }
  const reference = referToClauseSubject(leftClause);
  const next = link.rest[link.rest.indexOf(verb) + 1];
  const sharedWords =
    findSharedVerbs(verb, next, leftClause) ?? (isFinite(verb, next, leftClause) ? [] : null);
  if (reference === null || sharedWords === null) {
    return null;
  }
  return joinParts(link.opener, reference.text, expandWords(sharedWords), joinWords(link.rest));
}

/** A clitic such as `’re` cannot follow a new subject. */
function expandWords(words: Word[]): string {
  return joinParts(...words.map((word) => (/['’]/.test(word.text) ? word.normal : word.text)));
}

function endsMainPredicate({ separator, left, leftClause }: Boundary, secondVerb: Word): boolean {
  const { predicate, verb } = leftClause;
  // `and` after `slow, costly` closes that list as well.
  const endsInList =
    left.slice(-MAX_LIST_ITEM_WORD_COUNT - 1).some(isComma) &&
    hasTag(left.at(-1), 'ADJ', 'NOUN') &&
    separator === 'none';
  const isOnlyPredicate =
    !hasTag(left.at(-1), 'VERB', 'ADP') &&
    !isOneOf(left.at(-2), ['help']) &&
    countFiniteVerbs(predicate.slice(predicate.indexOf(verb))) === 0 &&
    !containsAny(predicate, GRAMMAR.subordinators) &&
    !hasOpenScope(left);
  // The only comma of a predicate closes its subordinate clauses.
  const closesSubordinateClauses =
    separator === 'comma' &&
    !predicate.some(isComma) &&
    !containsAny(left, GRAMMAR.conditions) &&
    (!hasReport(left) || isReportingVerb(secondVerb));
  // In `had been tested by A, a lab, and had been sold`, the repeated verb marks the main clause.
  const repeatsMainVerb =
    separator === 'comma' &&
    secondVerb.normal === verb.normal &&
    predicate.filter((word) => word.normal === verb.normal).length === 1;
  return (
    !endsInList &&
    predicate.length >= MIN_FIRST_PREDICATE_WORD_COUNT &&
    !containsAny(predicate, ['both', 'either', 'only']) &&
    !hasHedgedOpener(leftClause) &&
    !endsInTag(left) &&
    (isOnlyPredicate || closesSubordinateClauses || repeatsMainVerb || describesSubject(leftClause))
  );
}

/** In `Owls are birds that hunt and…`, a second verb is true of the subject in either clause. */
function describesSubject({ subject, verb, predicate }: Clause): boolean {
  const pronounIndex = predicate.findIndex((word) => isOneOf(word, ['that', 'which', 'who']));
  const complement = predicate.slice(1, Math.max(0, pronounIndex));
  const relative = predicate.slice(pronounIndex + 1);
  return (
    isOneOf(verb, ['is', 'are']) &&
    complement.length > 0 &&
    complement.every((word) => hasTag(word, 'DET', 'ADJ', 'NOUN')) &&
    isVerbal(relative[0]) &&
    !containsAny(relative, GRAMMAR.subordinators) &&
    !containsAny(subject, ['there', 'it', 'a', 'an'])
  );
}
