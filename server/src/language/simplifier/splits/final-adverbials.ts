import { GRAMMAR } from '../grammar';
import { hasSingleVerbGroup, isAssertion, isFact } from '../scope';
import { countFiniteVerbs, findLeadingVerb, isTensedVerb } from '../verbs';
import { containsAny, hasTag, isComma, isGerund, isOneOf, isVerbal, type Word } from '../words';
import { stateAdverbial } from './adverbials';
import { type Boundary, isFinalAside, runsToEnd } from './boundaries';
import { findLink } from './links';

const MIN_MAIN_WORD_COUNT = 6;

/** Gives a long last phrase a sentence of its own, if it can only modify the main verb. */
export function splitFinalAdverbial(boundary: Boundary): string | null {
  const { left, leftClause, right } = boundary;
  const isDetachable =
    left.length >= MIN_MAIN_WORD_COUNT &&
    isAssertion(left) &&
    followsMainVerb(boundary) &&
    !completesLeft(boundary) &&
    isOnePhrase(right);
  return isDetachable ? stateAdverbial(right, leftClause) : null;
}

function followsMainVerb({ separator, left, leftClause }: Boundary): boolean {
  const hasOneVerb =
    separator === 'comma' ? countFiniteVerbs(left) === 1 : hasSingleVerbGroup(leftClause);
  return (
    hasOneVerb &&
    separator !== 'semicolon' &&
    separator !== 'dash' &&
    !hasTag(left.at(-1), 'ADV', 'ADP', 'ADJ') &&
    !isOneOf(left.at(-1), [...GRAMMAR.timeUnits, 'time'])
  );
}

/** True if the phrase may belong to the verb or to the noun before it, not to the whole clause. */
function completesLeft({ separator, left, leftClause: { predicate }, right }: Boundary): boolean {
  if (isOneOf(right[0], ['to'])) {
    // In `has rules, set by law, to protect us`, the infinitive describes the noun before the aside.
    return (
      takesInfinitive(left) || predicate.some(isComma) || containsAny(predicate, ['for', 'as'])
    );
  }
  if (separator !== 'none') {
    return false;
  }
  // `met people using the app`, `people with injuries due to falls`, `fell by 2% after A and by…`
  const mayDescribeNoun =
    isOneOf(right[0], ['using', 'following']) ||
    (isOneOf(right[0], ['due', 'after']) && containsAny(predicate, ['with', 'and', 'after', 'by']));
  // `was renamed as part of…`
  const isComplement = isOneOf(right[0], ['as']) && isVerbal(left.at(-1));
  return mayDescribeNoun || isComplement || containsAny(predicate, ['only']);
}

/** In `…due to the drought and was closed`, the main clause resumes after the phrase. */
function isOnePhrase(words: Word[]): boolean {
  const resumesMainClause = words.some(
    (word, index) =>
      hasTag(word, 'CCONJ') &&
      countFiniteVerbs(words.slice(index)) +
        Number(isTensedVerb(findLeadingVerb(words.slice(index + 1)))) >
        0,
  );
  return runsToEnd(words) && !resumesMainClause && !(words.some(isComma) && words.some(isGerund));
}

/** An infinitive after a verb or noun that takes one (`asked them to`) is not a purpose. */
function takesInfinitive(words: Word[]): boolean {
  return (
    !hasTag(words.at(-1), 'NOUN', 'PROPN', 'NUM') ||
    words.some((word, index) => {
      const isAuxiliaryUse =
        hasTag(word, 'AUX') && words.slice(index + 1, index + 3).some(isVerbal);
      return (
        !isAuxiliaryUse &&
        [word.lemma, word.normal].some((form) => GRAMMAR.infinitiveHeads.includes(form))
      );
    })
  );
}

/** `A, up from 5%` becomes `A. This is up from 5%.`, and likewise for every entry of `asideLinks`. */
export function splitFinalComment(boundary: Boundary): string | null {
  const { left, leftClause, right } = boundary;
  const link = findLink(GRAMMAR.asideLinks, right, leftClause.isPast);
  // In the present tense, `followed by` ranks things and tells no sequence.
  const isRanking = link?.phrase === 'followed by' && !leftClause.isPast;
  return link !== null &&
    !isRanking &&
    isFinalAside(boundary) &&
    isFact(left) &&
    !left.slice(-3).some(isComma)
    ? link.sentence
    : null;
}
