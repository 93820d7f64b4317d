import { GRAMMAR } from '../grammar';
import { referToClauseSubject } from '../references';
import { findLeadingVerb, isAuxiliary } from '../verbs';
import { joinParts, joinWords, type Word } from '../words';
import type { Boundary } from './boundaries';
import { findLink } from './links';
import { endsMainPredicate } from './predicate-ends';
import { isFiniteSecondVerb } from './second-verbs';
import { findSharedVerbs } from './shared-verbs';

/** `The staff cut prices and hired help` becomes `The staff cut prices. They hired help.` */
export function splitSecondPredicate(boundary: Boundary): string | null {
  const { leftClause, right } = boundary;
  const link = findLink(GRAMMAR.predicateLinks, right, leftClause.isPast);
  const verb = findLeadingVerb(link?.rest ?? []);
  if (
    link === null ||
    verb === undefined ||
    !joinsPredicates(link.phrase, verb, boundary) ||
    !endsMainPredicate(boundary, verb)
  ) {
    return null;
  }
  const reference = referToClauseSubject(leftClause);
  const next = link.rest[link.rest.indexOf(verb) + 1];
  const sharedWords =
    findSharedVerbs(verb, next, leftClause) ??
    (isFiniteSecondVerb(verb, next, leftClause) ? [] : null);
  if (reference === null || sharedWords === null) {
    return null;
  }
  return joinParts(link.opener, reference.text, expandClitics(sharedWords), joinWords(link.rest));
}

/** `Then` needs a comma, and `…and so are we` has a subject of its own. */
function joinsPredicates(link: string, verb: Word, { separator }: Boundary): boolean {
  return link === 'then' ? separator === 'comma' : !(link === 'and so' && isAuxiliary(verb));
}

/** A clitic such as `’re` cannot follow a new subject. */
function expandClitics(words: Word[]): string {
  return joinParts(...words.map((word) => (/['’]/.test(word.text) ? word.normal : word.text)));
}
