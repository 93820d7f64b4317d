import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { referToClauseSubject } from '../references';
import { isAssertion } from '../scope';
import { isAuxiliary } from '../verbs';
import {
  hasTag,
  isComma,
  isOneOf,
  isVerbal,
  joinWords,
  startsWithPhrase,
  type Word,
} from '../words';
import { type Boundary, runsToEnd } from './boundaries';

const MIN_OBJECT_WORD_COUNT = 5;

/** `It covers A, and B` and `It sells A, as well as B` gain `It also covers B` and `It also sells B`. */
export function splitSecondObject(boundary: Boundary): string | null {
  const { separator, left, leftClause, right } = boundary;
  const { predicate, verb } = leftClause;
  const linkLength = measureLink(boundary);
  const object = right.slice(linkLength);
  const reference = referToClauseSubject(leftClause);
  const hasOneObject =
    predicate[0] === verb &&
    !isAuxiliary(verb) &&
    startsNounPhrase(predicate[1]) &&
    !predicate.some(isComma);
  const isSecondObject =
    linkLength > 0 &&
    object.length >= MIN_OBJECT_WORD_COUNT &&
    startsNounPhrase(object[0]) &&
    parseClause(object) === null &&
    runsToEnd(object);
  return separator === 'comma' &&
    hasOneObject &&
    isSecondObject &&
    reference !== null &&
    isAssertion(left)
    ? `${reference.text} also ${verb.text} ${joinWords(object)}`
    : null;
}

/** Returns the word count of the link, or 0 if the phrase after it may not be an object of the verb. */
function measureLink({ leftClause, right }: Boundary): number {
  if (startsWithPhrase(right, 'as well as')) {
    const hasOtherGovernor = leftClause.predicate
      .slice(1)
      .some((word) => isVerbal(word) || hasTag(word, 'ADP', 'PART'));
    return hasOtherGovernor ? 0 : 'as well as'.split(' ').length;
  }
  return isOneOf(right[0], ['and']) && GRAMMAR.listingVerbs.includes(leftClause.verb.lemma) ? 1 : 0;
}

function startsNounPhrase(word: Word | undefined): boolean {
  return hasTag(word, 'DET', 'NOUN', 'PROPN', 'ADJ', 'NUM') || isOneOf(word, GRAMMAR.possessives);
}
