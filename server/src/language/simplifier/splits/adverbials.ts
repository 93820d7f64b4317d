import { countFiniteVerbs, isAuxiliary, parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { conjugateBe, referToSubject } from '../references';
import { hasSingleVerbGroup, isAssertion, isFact } from '../scope';
import {
  containsAny,
  embedWords,
  hasTag,
  isComma,
  isGerund,
  isOneOf,
  joinWords,
  startsWithPhrase,
  type Word,
} from '../words';
import { type Boundary, runsToEnd } from './boundaries';

const MIN_ADVERBIAL_WORD_COUNT = 5;
const MIN_MAIN_WORD_COUNT = 6;

/** True if `right` is a long last phrase that can only modify the main verb. */
function modifiesMainVerb({ separator, left, leftClause, right }: Boundary): boolean {
  return (
    left.length >= MIN_MAIN_WORD_COUNT &&
    right.length >= MIN_ADVERBIAL_WORD_COUNT &&
    (separator === 'comma' ? countFiniteVerbs(left) === 1 : hasSingleVerbGroup(leftClause)) &&
    !hasTag(left.at(-1), 'ADV', 'ADP') &&
    isAssertion(left) &&
    runsToEnd(right)
  );
}

/** `A because of B` becomes `A. This was because of B.`, and likewise for `phraseLinks`. */
export function splitFinalCircumstance(boundary: Boundary): string | null {
  const { left, leftClause, right } = boundary;
  const isLinked = GRAMMAR.phraseLinks.some((phrase) => startsWithPhrase(right, phrase));
  const isPerfect = isOneOf(leftClause.verb, ['has', 'have']);
  return isLinked &&
    !isPerfect &&
    modifiesMainVerb(boundary) &&
    isFact(left) &&
    !isOneOf(left.at(-1), GRAMMAR.timeUnits)
    ? `this ${conjugateBe(false, leftClause.isPast)} ${joinWords(right)}`
    : null;
}

/** `They saved money by sharing…` becomes `They saved money. They did this by sharing…` */
export function splitFinalMeans(boundary: Boundary): string | null {
  const { leftClause, right } = boundary;
  if (!isOneOf(right[0], ['by']) || !isGerund(right[1]) || !modifiesMainVerb(boundary)) {
    return null;
  }
  const { subject, predicate, verb, isPast } = leftClause;
  const reference = referToSubject(subject);
  const isModal = isOneOf(verb, GRAMMAR.modals);
  if (reference === null || (isAuxiliary(verb) && !isModal) || containsAny(predicate, ['be'])) {
    return null;
  }
  const presentDo = reference.isPlural ? 'do' : 'does';
  const finiteDo = isPast ? 'did' : presentDo;
  return `${reference.text} ${isModal ? `${verb.normal} do` : finiteDo} this ${joinWords(right)}`;
}

/** `A in order to help…` becomes `A. The aim is to help…` */
export function splitFinalPurpose(boundary: Boundary): string | null {
  const { left, leftClause, right } = boundary;
  const marker = [
    'in order to',
    'in an effort to',
    'in an attempt to',
    'in a bid to',
    'so as to',
  ].find((phrase) => startsWithPhrase(right, phrase));
  const infinitive = marker === undefined ? right : right.slice(marker.split(' ').length - 1);
  // A bare infinitive after a verb or noun that takes one (`asked them to`) is not a purpose.
  const isPurpose =
    marker !== undefined ||
    (isOneOf(right[0], ['to']) &&
      isOneOf(right[1], GRAMMAR.purposeVerbs) &&
      !left.some((word) => GRAMMAR.infinitiveHeads.includes(word.lemma)) &&
      hasTag(left.at(-1), 'NOUN', 'PROPN', 'NUM'));
  const isRequirement = containsAny(leftClause.predicate, [
    'must',
    'need',
    'needs',
    'should',
    'can',
  ]);
  return isPurpose && !isRequirement && modifiesMainVerb(boundary)
    ? stateAim(infinitive, leftClause.isPast)
    : null;
}

/** `To help…, A` becomes `A. The aim is to help…` */
export function splitLeadingPurpose(words: Word[]): string[] | null {
  const clause = parseClause(words);
  const infinitive = clause?.opener.slice(0, -1) ?? [];
  const isPurpose =
    isOneOf(infinitive[0], ['to']) &&
    isOneOf(infinitive[1], GRAMMAR.purposeVerbs) &&
    !infinitive.some(isComma);
  if (
    clause === null ||
    !isPurpose ||
    infinitive.length < MIN_ADVERBIAL_WORD_COUNT ||
    !isFact(words)
  ) {
    return null;
  }
  return [joinWords([...clause.subject, ...clause.predicate]), stateAim(infinitive, clause.isPast)];
}

function stateAim(infinitive: Word[], isPast: boolean): string {
  return `the aim ${conjugateBe(false, isPast)} ${embedWords(infinitive)}`;
}
