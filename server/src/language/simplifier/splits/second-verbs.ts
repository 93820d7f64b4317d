import { conjugateVerb } from '../../text/inflection';
import type { Clause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { hasSingleVerbGroup, isReportingVerb } from '../scope';
import { isAuxiliary, isPastForm } from '../verbs';
import {
  containsAny,
  hasTag,
  isAdverbial,
  isComma,
  isGerund,
  isOneOf,
  isVerbal,
  type Word,
} from '../words';

/** Each is the past tense of one verb and the base form of another. */
const PAST_HOMOGRAPHS = ['saw', 'found', 'wound', 'lay', 'fell', 'ground', 'bore'];
/** Each is a verb and a plural noun, and takes a `that` clause as either. */
const PLURAL_HOMOGRAPHS = ['reports', 'claims', 'estimates', 'fears', 'hopes', 'notes'];

/** Returns `plans to` for `plans to cut prices and hire help`, if `secondVerb` depends on it. */
export function findSharedVerbs(
  secondVerb: Word,
  next: Word | undefined,
  clause: Clause,
): Word[] | null {
  const { predicate } = clause;
  const endIndex = predicate.findIndex(
    (word, index) =>
      !isVerbal(word) &&
      !isAdverbial(word) &&
      !(word.normal === 'to' && isVerbal(predicate[index + 1])),
  );
  const verbIndex = predicate.slice(0, endIndex).findLastIndex(isVerbal);
  const firstVerb = predicate[verbIndex];
  const sharedWords = predicate.slice(0, verbIndex).filter((word) => !hasTag(word, 'ADV'));
  const isOnlyChain =
    hasSingleVerbGroup({ ...clause, predicate: predicate.slice(verbIndex) }) &&
    !predicate.some(isComma) &&
    !containsAny(predicate, [...GRAMMAR.negations, 'perhaps', 'possibly', 'probably']);
  // `The aim is to do A and B` names one aim.
  const isVerbGroup =
    (isAuxiliary(sharedWords[0]) || containsAny(sharedWords, ['to'])) &&
    !(sharedWords[0]?.lemma === 'be' && isOneOf(sharedWords[1], ['to']));
  if (firstVerb === undefined || !isVerbGroup || !isOnlyChain) {
    return null;
  }
  const hasObject =
    hasTag(next, 'DET', 'PRON', 'NOUN', 'ADJ') ||
    (isOneOf(next, ['to']) && GRAMMAR.infinitiveVerbs.includes(secondVerb.normal));
  if (isGerund(firstVerb)) {
    return isGerund(secondVerb) && hasTag(next, 'DET', 'PRON') ? sharedWords : null;
  }
  if (!isPastForm(firstVerb)) {
    const areBaseForms = [firstVerb, secondVerb].every((verb) => verb.normal === verb.lemma);
    // In `We want to help and believe…`, the second verb is finite.
    const mayBeFinite =
      isAuxiliary(secondVerb) ||
      (GRAMMAR.reportingVerbs.includes(secondVerb.lemma) && containsAny(sharedWords, ['to']));
    return areBaseForms && hasObject && !mayBeFinite ? sharedWords : null;
  }
  // A passive has no object, and a perfect with none may be a passive of another kind.
  const isSameVoice =
    sharedWords.at(-1)?.lemma === 'be'
      ? isOneOf(next, ['by']) ||
        (isOneOf(secondVerb, GRAMMAR.eventParticiples) && hasTag(next, 'ADP'))
      : hasTag(next, 'DET', 'PRON');
  return isSameVoice && secondVerb.normal === conjugateVerb(secondVerb.lemma).participle
    ? sharedWords
    : null;
}

export function isFinite(secondVerb: Word, next: Word | undefined, clause: Clause): boolean {
  const { predicate, verb } = clause;
  if (isAuxiliary(secondVerb)) {
    const mayBeInfinitive =
      isOneOf(secondVerb, ['have', 'do']) && containsAny(predicate, ['to', ...GRAMMAR.modals]);
    return !mayBeInfinitive;
  }
  if (isPastForm(secondVerb)) {
    return isFinitePast(secondVerb, next, clause);
  }
  if (secondVerb.normal === secondVerb.lemma) {
    const isPluralPresent = verb.normal === verb.lemma && !isAuxiliary(verb);
    return isPluralPresent && hasSingleVerbGroup(clause) && hasTag(next, 'DET', 'PRON');
  }
  if (isReportingVerb(secondVerb) && secondVerb.normal.endsWith('s') && isOneOf(next, ['that'])) {
    return !isOneOf(secondVerb, PLURAL_HOMOGRAPHS);
  }
  const mayBePluralNoun = predicate.some(isComma) && !hasTag(next, 'DET');
  return (
    [verb, secondVerb].every((word) => word.normal.endsWith('s') && !isPastForm(word)) &&
    !mayBePluralNoun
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
  const mayBeInfinitive = isOneOf(secondVerb, PAST_HOMOGRAPHS) && containsAny(predicate, ['to']);
  if (!isPast || mayBeInfinitive || isOneOf(verb, ['had', 'did']) || isOneOf(next, ['by'])) {
    return false;
  }
  const isPastOnly =
    secondVerb.normal !== conjugateVerb(secondVerb.lemma).participle || secondVerb.lemma === 'die';
  return (
    isPastOnly || hasTag(next, 'DET', 'PRON') || (!hasParticiple && !hasTag(next, 'NOUN', 'ADJ'))
  );
}
