import { type Clause, parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { hasOpenScope } from '../scope';
import { containsAny, isComma, isOneOf, isVerbal, joinWords, type Word } from '../words';
import { stateAdverbial } from './adverbials';
import type { StatementSplitter } from './boundaries';
import { findLink } from './links';

const MIN_LEADING_SPLIT_WORD_COUNT = 16;

/** `To help…, A` becomes `A. The aim is to help…`, and likewise for the other adverbials. */
export function splitLeadingAdverbial(
  words: Word[],
  splitStatement: StatementSplitter,
): string[] | null {
  const clause = parseClause(words);
  const commaIndex = words.findIndex(isComma);
  if (clause === null || commaIndex === -1 || commaIndex !== clause.opener.findLastIndex(isComma)) {
    return null;
  }
  const phrase = words.slice(0, commaIndex);
  const mainWords = words.slice(commaIndex + 1);
  if (
    words.length < MIN_LEADING_SPLIT_WORD_COUNT ||
    hasOpenScope(mainWords) ||
    containsAny(mainWords, ['said', 'says', ':', ';']) ||
    mayReferToOpener(phrase, clause)
  ) {
    return null;
  }
  const sentence = stateComparison(phrase, clause) ?? stateAdverbial(phrase, clause);
  // After two sentences, `This` would cover only the second.
  const mainText = joinWords(mainWords);
  return sentence === null || splitStatement(mainText).length > 1 ? null : [mainText, sentence];
}

/** A pronoun must not come before its noun. The subject is the agent of a `to` or `by` phrase. */
function mayReferToOpener(phrase: Word[], { subject, predicate }: Clause): boolean {
  const pronouns = [...GRAMMAR.anaphoricPronouns, 'this', 'these'];
  const isControlled =
    isOneOf(phrase[0], ['to', 'by']) && isVerbal(phrase[1]) && subject.length === 1;
  // A possessive in the predicate refers to the subject.
  const objectWords = predicate.filter((word) => !isOneOf(word, GRAMMAR.possessives));
  return containsAny(isControlled ? objectWords : [...subject, ...objectWords], pronouns);
}

/** `Like ants leaving a nest` is a simile, and `not true of` cannot follow a negation. */
function stateComparison(phrase: Word[], { predicate, isPast }: Clause): string | null {
  const isConfusing =
    phrase.some(isVerbal) ||
    (isOneOf(phrase[0], ['unlike']) && containsAny(predicate, GRAMMAR.negations));
  return isConfusing ? null : (findLink(GRAMMAR.comparisonLinks, phrase, isPast)?.sentence ?? null);
}
