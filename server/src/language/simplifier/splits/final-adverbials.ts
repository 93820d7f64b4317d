import { GRAMMAR } from '../grammar';
import { hasSingleVerbGroup, isFact } from '../scope';
import { countFiniteVerbs } from '../verbs';
import { hasTag, isComma, isOneOf, isVerbal, type Word } from '../words';
import { stateAdverbial } from './adverbials';
import { type Boundary, isFinalAside, runsToEnd } from './boundaries';
import { findLink } from './links';

const MIN_MAIN_WORD_COUNT = 6;

/** Gives a long last phrase a sentence of its own, if it can only modify the main verb. */
export function splitFinalAdverbial(boundary: Boundary): string | null {
  const { separator, left, leftClause, right } = boundary;
  const modifiesMainVerb =
    (separator === 'comma' ? countFiniteVerbs(left) === 1 : hasSingleVerbGroup(leftClause)) &&
    !hasTag(left.at(-1), 'ADV', 'ADP', 'ADJ') &&
    !isOneOf(left.at(-1), GRAMMAR.timeUnits);
  // In `has rules, set by law, to protect us`, the infinitive describes the noun before the aside.
  const followsAside = separator === 'comma' && leftClause.predicate.some(isComma);
  // In `met people using the app`, it may be the people who use it.
  const isComplement =
    (isOneOf(right[0], ['to']) && (takesInfinitive(left) || followsAside)) ||
    (isOneOf(right[0], ['using', 'during', 'following']) &&
      separator === 'none' &&
      hasTag(left.at(-1), 'NOUN'));
  return left.length >= MIN_MAIN_WORD_COUNT && modifiesMainVerb && !isComplement && runsToEnd(right)
    ? stateAdverbial(right, leftClause)
    : null;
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
