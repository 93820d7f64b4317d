import { hasTag, type Word } from '../words';
import type { ContextName } from './contexts';
import type { Replacement } from './lexicon';
import { isPassive, type Match } from './match';
import { getMatchKey } from './match-key';
import { findSubjectPhrase, takeNounPhrase } from './noun-phrases';

const SUBJECT_CONTEXTS: ContextName[] = [
  'intransitiveVerb',
  'clauseVerb',
  'afterSubject',
  'predicativeAdjective',
];
const NEIGHBOR_CONTEXTS: ContextName[] = [
  'countNoun',
  'compoundNoun',
  'fixedNoun',
  'adverb',
  'degreeAdverb',
  'beforeVerb',
  'filler',
  'prepositionalRelative',
];

/**
 * True if the match has a collocate that `replacement` requires, and none that it excludes.
 * The collocates of a noun, an adverb or a relative pronoun are its two neighbors. That of any
 * other term is the head of the noun phrase it applies to. An exclusion covers the whole of that
 * phrase, and the neighbors.
 */
export function fitsCollocates(replacement: Replacement, match: Match): boolean {
  const { context, requiredCollocates, excludedCollocates } = replacement;
  if (requiredCollocates === undefined && excludedCollocates === undefined) {
    return true;
  }
  const neighbors = [...match.before.slice(-1), ...match.after.slice(0, 1)];
  const usesNeighbors = NEIGHBOR_CONTEXTS.includes(context);
  const phrase = usesNeighbors ? [] : findArgumentPhrase(context, match);
  const collocates = usesNeighbors ? neighbors : findHead(phrase);
  return (
    !containsKey([...neighbors, ...phrase], excludedCollocates ?? []) &&
    (requiredCollocates === undefined || containsKey(collocates, requiredCollocates))
  );
}

function findArgumentPhrase(context: ContextName, match: Match): Word[] {
  const appliesToSubject =
    SUBJECT_CONTEXTS.includes(context) || (hasTag(match.first, 'VERB') && isPassive(match));
  return appliesToSubject ? findSubjectPhrase(match) : takeNounPhrase(match.after);
}

function findHead(phrase: Word[]): Word[] {
  return phrase.filter((word) => hasTag(word, 'NOUN', 'PROPN', 'PRON', 'DET')).slice(-1);
}

function containsKey(words: Word[], keys: string[]): boolean {
  return words.some(
    ({ lemma, normal }) => keys.includes(getMatchKey(lemma)) || keys.includes(getMatchKey(normal)),
  );
}
