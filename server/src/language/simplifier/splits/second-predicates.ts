import { GRAMMAR } from '../grammar';
import { referToClauseSubject } from '../references';
import { hasOpenScope, hasReport, isReportingVerb } from '../scope';
import { countFiniteVerbs, findLeadingVerb } from '../verbs';
import { containsAny, hasTag, isComma, isOneOf, joinWords, type Word } from '../words';
import type { Boundary } from './boundaries';
import { findSharedVerbs, isFinite } from './second-verbs';

const MAX_LIST_ITEM_WORD_COUNT = 2;
const MIN_FIRST_PREDICATE_WORD_COUNT = 3;

/** `The staff cut prices and hired help` becomes `The staff cut prices. They hired help.` */
export function splitSecondPredicate(boundary: Boundary): string | null {
  const { leftClause, right } = boundary;
  const [link, ...predicate] = right;
  const verb = findLeadingVerb(predicate);
  if (!isOneOf(link, ['and', 'but']) || verb === undefined || !endsMainPredicate(boundary, verb)) {
    return null;
  }
  const reference = referToClauseSubject(leftClause);
  const next = predicate[predicate.indexOf(verb) + 1];
  const sharedWords =
    findSharedVerbs(verb, next, leftClause) ?? (isFinite(verb, next, leftClause) ? [] : null);
  if (reference === null || sharedWords === null) {
    return null;
  }
  const opener = link?.normal === 'but' ? 'but' : '';
  return [opener, reference.text, joinWords(sharedWords), joinWords(predicate)]
    .filter(Boolean)
    .join(' ');
}

function endsMainPredicate({ separator, left, leftClause }: Boundary, secondVerb: Word): boolean {
  const { opener, predicate, verb } = leftClause;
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
    !containsAny(opener, GRAMMAR.hedges) &&
    (isOnlyPredicate || closesSubordinateClauses || repeatsMainVerb)
  );
}
