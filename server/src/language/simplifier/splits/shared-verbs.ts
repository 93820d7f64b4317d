import { conjugateVerb } from '../../text/inflection';
import type { Clause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { hasSingleVerbGroup } from '../scope';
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

const SCOPE_ADVERBS = ['perhaps', 'possibly', 'probably'];

/** Returns `plans to` for `plans to cut prices and hire help`, if `secondVerb` depends on it. */
export function findSharedVerbs(
  secondVerb: Word,
  next: Word | undefined,
  clause: Clause,
): Word[] | null {
  const { predicate } = clause;
  const verbIndex = findLastChainVerbIndex(predicate);
  const firstVerb = predicate[verbIndex];
  const sharedWords = predicate.slice(0, verbIndex).filter((word) => !hasTag(word, 'ADV'));
  const isOnlyChain =
    hasSingleVerbGroup({ ...clause, predicate: predicate.slice(verbIndex) }) &&
    !predicate.some(isComma) &&
    !containsAny(predicate, [...GRAMMAR.negations, ...SCOPE_ADVERBS]);
  if (firstVerb === undefined || !isOnlyChain || !isRepeatable(sharedWords)) {
    return null;
  }
  if (isGerund(firstVerb)) {
    return isGerund(secondVerb) && hasTag(next, 'DET', 'PRON') ? sharedWords : null;
  }
  const isParallel = isPastForm(firstVerb)
    ? isParallelParticiple(secondVerb, next, sharedWords)
    : firstVerb.normal === firstVerb.lemma && isParallelInfinitive(secondVerb, next, sharedWords);
  return isParallel ? sharedWords : null;
}

/** Returns the index of `cut` in `has been trying to cut prices`. */
function findLastChainVerbIndex(predicate: Word[]): number {
  const endIndex = predicate.findIndex(
    (word, index) =>
      !isVerbal(word) &&
      !isAdverbial(word) &&
      !(word.normal === 'to' && isVerbal(predicate[index + 1])),
  );
  return predicate.slice(0, endIndex).findLastIndex(isVerbal);
}

/** `is to` is not, because `The aim is to do A and B` names one aim. */
function isRepeatable(sharedWords: Word[]): boolean {
  const [first, second] = sharedWords;
  const isDefinition = first?.lemma === 'be' && isOneOf(second, ['to']);
  return (isAuxiliary(first) || containsAny(sharedWords, ['to'])) && !isDefinition;
}

/** In `We want to help and believe…`, the second verb is finite. */
function isParallelInfinitive(verb: Word, next: Word | undefined, sharedWords: Word[]): boolean {
  const hasComplement =
    hasTag(next, 'DET', 'PRON', 'NOUN', 'ADJ') ||
    (isOneOf(next, ['to']) && GRAMMAR.infinitiveVerbs.includes(verb.normal));
  const mayBeFinite =
    isAuxiliary(verb) ||
    (GRAMMAR.reportingVerbs.includes(verb.lemma) && containsAny(sharedWords, ['to']));
  return verb.normal === verb.lemma && hasComplement && !mayBeFinite;
}

/** A passive has no object, and a perfect with none may be a passive of another kind. */
function isParallelParticiple(verb: Word, next: Word | undefined, sharedWords: Word[]): boolean {
  const isSameVoice =
    sharedWords.at(-1)?.lemma === 'be'
      ? isOneOf(next, ['by']) || (isOneOf(verb, GRAMMAR.eventParticiples) && hasTag(next, 'ADP'))
      : hasTag(next, 'DET', 'PRON');
  return isSameVoice && verb.normal === conjugateVerb(verb.lemma).participle;
}
