import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { isAssertion } from '../scope';
import { containsAny, isComma, isOneOf, isVerbal, joinWords, type Word } from '../words';
import { stateAdverbial } from './adverbials';
import { findLink } from './links';

const MIN_LEADING_SPLIT_WORD_COUNT = 16;

/** `To help…, A` becomes `A. The aim is to help…`, and likewise for the other adverbials. */
export function splitLeadingAdverbial(words: Word[]): string[] | null {
  const clause = parseClause(words);
  const phrase = clause?.opener.slice(0, -1) ?? [];
  if (clause === null || !isComma(clause.opener.at(-1)) || phrase.some(isComma)) {
    return null;
  }
  const mainWords = [...clause.subject, ...clause.predicate];
  // A pronoun may refer to a noun of the opener, and must not come before it.
  // The subject cannot refer to a noun of a `to` or `by` phrase, since it is that phrase's agent.
  const isControlled = isOneOf(phrase[0], ['to', 'by']) && isVerbal(phrase[1]);
  const mayReferToOpener = containsAny(isControlled ? clause.predicate : mainWords, [
    ...GRAMMAR.anaphoricPronouns,
    'this',
    'these',
  ]);
  const isShort = words.length < MIN_LEADING_SPLIT_WORD_COUNT;
  // `Like ants leaving a nest` is a simile, not a claim about ants.
  const comparison =
    isAssertion(mainWords) && !phrase.some(isVerbal)
      ? findLink(GRAMMAR.comparisonLinks, phrase, clause.isPast)
      : null;
  const sentence =
    mayReferToOpener || isShort ? null : (comparison?.sentence ?? stateAdverbial(phrase, clause));
  return sentence === null ? null : [joinWords(mainWords), sentence];
}
