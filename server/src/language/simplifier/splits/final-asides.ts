import {
  countFiniteVerbs,
  findLeadingVerb,
  isAuxiliary,
  isPastForm,
  parseClause,
} from '../clauses';
import { GRAMMAR } from '../grammar';
import { conjugateBe, findFinalName, isPluralNoun } from '../references';
import { hasOpenScope, isFact } from '../scope';
import {
  containsAny,
  hasTag,
  isComma,
  isOneOf,
  joinWords,
  startsWithPhrase,
  type Word,
} from '../words';
import { type Boundary, isFinalAside, runsToEnd } from './boundaries';

/** `A, which helps` becomes `A. This helps.` `This` can stand for a noun or for the whole clause. */
export function splitFinalRelative(boundary: Boundary): string | null {
  const { left, right } = boundary;
  if (!isFinalAside(boundary)) {
    return null;
  }
  const [pronoun, ...predicate] = right;
  if (
    isOneOf(pronoun, GRAMMAR.quantifiers) &&
    isOneOf(right[1], ['of']) &&
    isOneOf(right[2], ['which', 'whom'])
  ) {
    return `${pronoun?.text} of them ${joinWords(right.slice(3))}`;
  }
  const verb = findLeadingVerb(predicate);
  // A prediction stays part of a report, and a result stays part of a condition.
  const isDependent =
    (isOneOf(verb, GRAMMAR.modals) && hasOpenScope(left)) ||
    (containsAny(left, GRAMMAR.conditions) && GRAMMAR.resultVerbs.includes(verb?.lemma ?? ''));
  if (verb === undefined || !isOneOf(pronoun, ['which', 'who']) || isDependent) {
    return null;
  }
  const subject =
    pronoun?.normal === 'who' ? referToPerson(left, verb) : referToThing(boundary, verb);
  return subject === null ? null : `${subject} ${joinWords(predicate)}`;
}

function referToPerson(left: Word[], verb: Word): string | null {
  const isPlural =
    isOneOf(verb, GRAMMAR.pluralAuxiliaries) ||
    (isPluralNoun(left.at(-1)) && !verb.normal.endsWith('s'));
  return isPlural ? 'they' : findFinalName(left);
}

export function showsNumber(verb: Word): boolean {
  return (
    !isOneOf(verb, [...GRAMMAR.modals, 'had', 'did']) && (isAuxiliary(verb) || !isPastForm(verb))
  );
}

function referToThing({ left, leftClause: { predicate } }: Boundary, verb: Word): string | null {
  const describesClause = GRAMMAR.resultVerbs.includes(verb.lemma);
  // After a negation, `this` would be read as the negated fact, not as the noun.
  if (containsAny(predicate, GRAMMAR.negations) && !describesClause) {
    return null;
  }
  const name = describesClause || isAuxiliary(verb) ? null : findFinalName(left);
  if (name !== null) {
    return name;
  }
  if (showsNumber(verb)) {
    return verb.normal.endsWith('s') ? 'this' : 'these';
  }
  if (describesClause || !predicate.some(isPluralNoun)) {
    return 'this';
  }
  const hasCompetingNoun = predicate.some((word) => hasTag(word, 'ADP'));
  return isPluralNoun(left.at(-1)) && !hasCompetingNoun ? 'these' : null;
}

/** `A, including B and C` becomes `A. These include B and C.` */
export function splitFinalExamples(boundary: Boundary): string | null {
  const { left, leftClause, right } = boundary;
  const marker = GRAMMAR.exampleMarkers.find((phrase) => startsWithPhrase(right, phrase));
  const isAside =
    isFinalAside(boundary) ||
    (marker === 'including' &&
      runsToEnd(right) &&
      countFiniteVerbs(right) === 0 &&
      isPluralNoun(left.at(-1)));
  if (
    marker === undefined ||
    !isAside ||
    hasOpenScope(left) ||
    containsAny(left, GRAMMAR.negations)
  ) {
    return null;
  }
  const examples = right.slice(marker.split(' ').length);
  if (hasTag(examples[0], 'ADP', 'SCONJ', 'ADV', 'PART')) {
    return null;
  }
  // After `…reaction to the stories`, the examples may belong to either noun.
  const hasCompetingNoun = leftClause.predicate.some(
    (word) => hasTag(word, 'ADP') && word.normal !== 'of',
  );
  const isPlural = isPluralNoun(left.at(-1)) && !hasCompetingNoun;
  if (leftClause.isPast) {
    return `${isPlural ? 'these' : 'this'} included ${joinWords(examples)}`;
  }
  return `${isPlural ? 'these include' : 'this includes'} ${joinWords(examples)}`;
}

/** `They met Ada Ray, a chemist` becomes `They met Ada Ray. Ada Ray was a chemist.` */
export function splitFinalAppositive(boundary: Boundary): string | null {
  const { left, leftClause, right } = boundary;
  const mayBeList =
    right.some(isComma) ||
    (containsAny(right, ['and', 'or']) && !hasTag(left.at(-1), 'PROPN')) ||
    leftClause.predicate.some(isComma);
  if (
    !isOneOf(right[0], ['a', 'an', 'the']) ||
    mayBeList ||
    !isFinalAside(boundary) ||
    !isFact(left)
  ) {
    return null;
  }
  const head = right.find(
    (word, index) => hasTag(word, 'NOUN') && !hasTag(right[index + 1], 'NOUN'),
  );
  if (head === undefined || isPluralNoun(head) || parseClause(right) !== null) {
    return null;
  }
  const describesThing = isOneOf(head, GRAMMAR.inanimateNouns) && hasTag(left.at(-1), 'PROPN');
  const subject =
    describesThing || isOneOf(head, GRAMMAR.summaryNouns) ? 'this' : findFinalName(left);
  return subject === null
    ? null
    : `${subject} ${conjugateBe(false, leftClause.isPast)} ${joinWords(right)}`;
}
