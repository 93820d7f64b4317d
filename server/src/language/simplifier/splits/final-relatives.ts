import { isThingNoun } from '../nouns';
import { findFinalName, findPersonName, referToFinalNoun } from '../antecedents';
import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { isPluralNoun } from '../references';
import { hasOpenScope, isReportingVerb } from '../scope';
import { measureTimePhrase } from '../time-phrases';
import { findLeadingVerb, isAuxiliary, isPastForm, showsNumber } from '../verbs';
import {
  containsAny,
  hasCapital,
  hasTag,
  isComma,
  isOneOf,
  joinParts,
  joinWords,
  type Word,
} from '../words';
import { type Boundary, isFinalAside } from './boundaries';

const MAX_LIST_ITEM_LENGTH = 5;

/** `A, which helps` becomes `A. This helps.` `This` can stand for a noun or for the whole clause. */
export function splitFinalRelative(boundary: Boundary): string | null {
  const { left, right } = boundary;
  // In `A, B, which helps, C and D`, the clause describes one item of a list.
  const isInList = right.some(isComma) && left.slice(-MAX_LIST_ITEM_LENGTH).some(isComma);
  if (!isFinalAside(boundary) || isInList) {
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
  if (isOneOf(pronoun, ['whose']) && parseClause(predicate) !== null) {
    const name = findFinalName(left);
    return name && `${name}’s ${joinWords(predicate)}`;
  }
  const timePhrase = predicate.slice(0, measureTimePhrase(predicate));
  const verbPhrase = predicate.slice(timePhrase.length);
  const verb = findLeadingVerb(verbPhrase);
  // A prediction stays part of a report, and a result stays part of a condition.
  const isDependent =
    (isOneOf(verb, GRAMMAR.modals) && hasOpenScope(left)) ||
    (containsAny(left, GRAMMAR.conditions) && GRAMMAR.resultVerbs.includes(verb?.lemma ?? ''));
  if (verb === undefined || !isOneOf(pronoun, ['which', 'who']) || isDependent) {
    return null;
  }
  const subject =
    pronoun?.normal === 'who' ? referToPerson(left, verb) : referToThing(boundary, verb);
  const opener = timePhrase.length === 0 ? '' : `${joinWords(timePhrase)},`;
  return subject === null ? null : joinParts(opener, subject, joinWords(verbPhrase));
}

function referToPerson(left: Word[], verb: Word): string | null {
  const isPlural =
    isOneOf(verb, GRAMMAR.pluralAuxiliaries) ||
    (isPluralNoun(left.at(-1)) && !verb.normal.endsWith('s'));
  return isPlural
    ? 'they'
    : (findFinalName(left) ?? referToFinalNoun(left) ?? findPersonName(left));
}

function referToThing(
  { left, right, leftClause: { subject, predicate, verb: mainVerb } }: Boundary,
  verb: Word,
): string | null {
  // What may yet happen cannot have had a result.
  const describesClause =
    GRAMMAR.resultVerbs.includes(verb.lemma) &&
    !(isPastForm(verb) && isOneOf(mainVerb, GRAMMAR.modals));
  // After a negation, `this` would be read as the negated fact, not as the noun.
  if (containsAny(predicate, GRAMMAR.negations) && !describesClause) {
    return null;
  }
  const describesNoun =
    !describesClause && (!isAuxiliary(verb) || isOneOf(right[2], GRAMMAR.stateParticiples));
  const antecedent = describesNoun
    ? (findFinalName(left) ?? referToSingularObject(left, verb))
    : null;
  // `This` cannot stand for a speaker, or for a noun that an adverb follows.
  const needsNoun = describesNoun && (hasTag(left.at(-1), 'ADV') || isReportingVerb(verb));
  if (antecedent !== null || needsNoun) {
    return antecedent;
  }
  // `This` before an action would be read as the whole clause, so a name becomes `it`,
  // unless that is the subject's pronoun.
  const singular =
    hasCapital(left.at(-1)) && !describesClause && verb.lemma !== 'be' ? 'it' : 'this';
  if (singular === 'it' && isOneOf(subject[0], ['it'])) {
    return null;
  }
  if (showsNumber(verb)) {
    return verb.normal.endsWith('s') ? singular : 'these';
  }
  if (describesClause || !predicate.some(isPluralNoun)) {
    return singular;
  }
  const hasCompetingNoun = predicate.some((word) => hasTag(word, 'ADP'));
  return isPluralNoun(left.at(-1)) && !hasCompetingNoun ? 'these' : null;
}

/** `the field` is clearer than `this`, if the verb shows that it is the antecedent. */
function referToSingularObject(left: Word[], verb: Word): string | null {
  const isThing = isThingNoun(left.at(-1)) || isOneOf(left.at(-1), GRAMMAR.spaceNouns);
  return isThing && verb.normal.endsWith('s') ? referToFinalNoun(left) : null;
}
