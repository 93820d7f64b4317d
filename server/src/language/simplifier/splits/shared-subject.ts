import { conjugateVerb } from '../../text/inflection';
import {
  type Clause,
  countFiniteVerbs,
  findLeadingVerb,
  isAuxiliary,
  isPastForm,
} from '../clauses';
import { GRAMMAR } from '../grammar';
import { referToClauseSubject } from '../references';
import { hasOpenScope, hasSingleVerbGroup } from '../scope';
import { containsAny, hasTag, isComma, isOneOf, isVerbal, joinWords, type Word } from '../words';
import type { Boundary } from './boundaries';

const MAX_LIST_ITEM_WORD_COUNT = 2;
const MIN_FIRST_PREDICATE_WORD_COUNT = 3;

/** `The staff cut prices and hired help` becomes `The staff cut prices. They hired help.` */
export function splitSecondPredicate(boundary: Boundary): string | null {
  const [link, ...predicate] = boundary.right;
  const verb = findLeadingVerb(predicate);
  if (!isOneOf(link, ['and', 'but']) || verb === undefined || !endsOnlyPredicate(boundary)) {
    return null;
  }
  const reference = referToClauseSubject(boundary.leftClause);
  const auxiliary = findSharedAuxiliary(verb, predicate, boundary.leftClause);
  if (reference === null || auxiliary === null) {
    return null;
  }
  const opener = link?.normal === 'but' ? 'but' : '';
  return [opener, reference.text, auxiliary, joinWords(predicate)].filter(Boolean).join(' ');
}

function endsOnlyPredicate({
  separator,
  left,
  leftClause: { predicate, verb },
}: Boundary): boolean {
  // `and` after `slow, costly` closes that list as well.
  const endsInList =
    left.slice(-MAX_LIST_ITEM_WORD_COUNT - 1).some(isComma) &&
    hasTag(left.at(-1), 'ADJ', 'NOUN') &&
    separator === 'none';
  return (
    !endsInList &&
    predicate.length >= MIN_FIRST_PREDICATE_WORD_COUNT &&
    !hasTag(left.at(-1), 'VERB', 'ADP') &&
    countFiniteVerbs(predicate.slice(predicate.indexOf(verb))) === 0 &&
    !containsAny(predicate, ['both', 'either', 'only', ...GRAMMAR.subordinators]) &&
    !hasOpenScope(left)
  );
}

/**
 * Returns the auxiliary of the first verb that `verb` depends on, '' if `verb` is finite by itself,
 * or null if that is unclear.
 */
function findSharedAuxiliary(verb: Word, predicate: Word[], firstClause: Clause): string | null {
  if (isAuxiliary(verb)) {
    const mayBeInfinitive =
      isOneOf(verb, ['have', 'do']) &&
      containsAny(firstClause.predicate, ['to', ...GRAMMAR.modals]);
    return mayBeInfinitive ? null : '';
  }
  const next = predicate[predicate.indexOf(verb) + 1];
  if (isPastForm(verb)) {
    if (isSecondPassive(verb, next, firstClause)) {
      return firstClause.verb.normal;
    }
    return isFinitePast(verb, next, firstClause) ? '' : null;
  }
  if (verb.normal === verb.lemma) {
    const sharesModal =
      isOneOf(firstClause.verb, GRAMMAR.modals) && hasSingleVerbGroup(firstClause);
    const isSafe =
      hasTag(next, 'DET', 'PRON') &&
      !containsAny(firstClause.predicate, GRAMMAR.negations) &&
      !firstClause.predicate.some(isComma);
    return sharesModal && isSafe ? firstClause.verb.normal : null;
  }
  const isThirdPerson = (word: Word): boolean => word.normal.endsWith('s') && !isPastForm(word);
  const mayBePluralNoun = firstClause.predicate.some(isComma) && !hasTag(next, 'DET');
  return isThirdPerson(verb) && isThirdPerson(firstClause.verb) && !mayBePluralNoun ? '' : null;
}

/** `It was written by Ada and published in May` */
function isSecondPassive(secondVerb: Word, next: Word | undefined, clause: Clause): boolean {
  const firstVerb = findLeadingVerb(clause.predicate.slice(1));
  const isPassive =
    isOneOf(clause.predicate[0], ['is', 'are', 'was', 'were']) &&
    firstVerb !== undefined &&
    isPastForm(firstVerb);
  const isParticiple =
    isOneOf(next, ['by']) ||
    (isOneOf(secondVerb, GRAMMAR.eventParticiples) && isOneOf(next, ['in', 'on', 'at']));
  return (
    isPassive &&
    isParticiple &&
    hasSingleVerbGroup(clause) &&
    !clause.predicate.some(isComma) &&
    !containsAny(clause.predicate, GRAMMAR.negations)
  );
}

/** After a passive, an `-ed` verb is a second participle unless it has an object. */
function isFinitePast(
  secondVerb: Word,
  next: Word | undefined,
  { isPast, predicate, verb }: Clause,
): boolean {
  const hasParticiple = predicate.some(
    (word) => word !== verb && isVerbal(word) && isPastForm(word),
  );
  if (!isPast || isOneOf(verb, ['had', 'did']) || isOneOf(next, ['by'])) {
    return false;
  }
  const isPastOnly =
    secondVerb.normal !== conjugateVerb(secondVerb.lemma).participle || secondVerb.lemma === 'die';
  return (
    isPastOnly || hasTag(next, 'DET', 'PRON') || (!hasParticiple && !hasTag(next, 'NOUN', 'ADJ'))
  );
}
