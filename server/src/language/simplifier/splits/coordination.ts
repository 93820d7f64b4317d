import type { Clause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { isPluralNoun } from '../references';
import { isReportingVerb } from '../scope';
import { countFiniteVerbs, isAuxiliary } from '../verbs';
import { containsAny, hasCapital, hasTag, isComma, isOneOf, isVerbal, type Word } from '../words';
import { type Boundary, isPunctuated } from './boundaries';

const RELATIVE_PRONOUNS = ['that', 'which', 'who'];
const MAX_CONJUNCT_WORD_COUNT = 4;
const MAX_ITEM_WORD_COUNT = 2;

/** `and` may instead join two nouns, so without a comma or in a list the evidence must be strong. */
export function joinsClauses(boundary: Boundary, rightClause: Clause): boolean {
  const { left, leftClause, right } = boundary;
  const { subject, verb, opener } = rightClause;
  const isInterjected =
    hasTag(left.at(-1), 'VERB') && hasTag(subject[0], 'PRON') && right.some(isComma);
  const hasPronounSubject =
    opener.every((word) => hasTag(word, 'ADV')) &&
    isOneOf(subject[0], [...GRAMMAR.subjectPronouns, 'there', 'this']);
  if (isPunctuated(boundary)) {
    const endsInShortItem =
      isPluralNoun(left.at(-1)) && left.slice(-MAX_ITEM_WORD_COUNT - 1).some(isComma);
    const mayBeList =
      !hasPronounSubject &&
      (endsInShortItem || (leftClause.predicate.some(isComma) && !isAuxiliary(verb)));
    const isSecondCondition =
      isOneOf(opener[0], ['when', 'where']) && containsAny(left, ['when', 'where']);
    return !isInterjected && !mayBeList && !isSecondCondition;
  }
  const mayContinueSubordinate =
    countFiniteVerbs(left) > 1 &&
    left.some(
      (word) =>
        isOneOf(word, [...GRAMMAR.subordinators, 'than']) && !isOneOf(word, RELATIVE_PRONOUNS),
    );
  const startsClause = hasPronounSubject || startsWithNounSubject(boundary, rightClause);
  return startsClause && !isInterjected && !mayContinueSubordinate;
}

/** True if the noun after a bare `and` cannot be one more object of the first clause. */
function startsWithNounSubject(
  { left, leftClause }: Boundary,
  { opener, subject, verb, predicate }: Clause,
): boolean {
  const hasDeterminer = isOneOf(subject[0], ['the', 'these', ...GRAMMAR.possessives]);
  const hasObject = hasTag(predicate[predicate.indexOf(verb) + 1], 'DET', 'PRON');
  const mayBeList =
    containsAny(
      [...left.slice(-MAX_CONJUNCT_WORD_COUNT), ...subject],
      ['and', 'between', 'both'],
    ) ||
    leftClause.predicate.some(isComma) ||
    (isPluralNoun(left.at(-1)) && isPluralNoun(subject[0])) ||
    (hasCapital(left.at(-1)) && hasCapital(subject[0]) && !hasTag(left.at(-2), 'ADP'));
  const mayBeEmbedded =
    countFiniteVerbs(left) > 1 ||
    hasContactClause(leftClause.predicate) ||
    left.some(isReportingVerb) ||
    containsAny(left, [':', 'ensure', 'sure']);
  const mayBeRelative =
    containsAny(subject, GRAMMAR.subjectPronouns) || (!hasDeterminer && subject.some(isVerbal));
  const hasClearVerb = isAuxiliary(verb) || (hasDeterminer && hasObject);
  return opener.length === 0 && hasClearVerb && !mayBeList && !mayBeEmbedded && !mayBeRelative;
}

/** Detects a relative clause with no pronoun: `the second time the mayor…` */
function hasContactClause(words: Word[]): boolean {
  return words.some(
    (word, index) =>
      hasTag(word, 'NOUN') && isOneOf(words[index + 1], ['the', ...GRAMMAR.possessives]),
  );
}
