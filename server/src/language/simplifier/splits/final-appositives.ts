import { findFinalName } from '../antecedents';
import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { isPluralNoun } from '../references';
import { isFact } from '../scope';
import { conjugateBe } from '../verbs';
import { containsAny, hasTag, isComma, isOneOf, joinWords } from '../words';
import { type Boundary, isFinalAside } from './boundaries';

/** `They met Ada Ray, a chemist` becomes `They met Ada Ray. Ada Ray was a chemist.` */
export function splitFinalAppositive(boundary: Boundary): string | null {
  const { left, leftClause, right } = boundary;
  const mayBeList =
    right.some(isComma) ||
    (containsAny(right, ['and', 'or']) && !hasTag(left.at(-1), 'PROPN')) ||
    leftClause.predicate.some(isComma);
  if (
    !isOneOf(right[0], ['a', 'an', 'the']) ||
    mayBeList ||
    !isFinalAside(boundary) ||
    !isFact(left)
  ) {
    return null;
  }
  const head = right.find(
    (word, index) => hasTag(word, 'NOUN') && !hasTag(right[index + 1], 'NOUN'),
  );
  if (head === undefined || isPluralNoun(head) || parseClause(right) !== null) {
    return null;
  }
  const describesThing = isOneOf(head, GRAMMAR.inanimateNouns) && hasTag(left.at(-1), 'PROPN');
  const subject =
    describesThing || isOneOf(head, GRAMMAR.summaryNouns) ? 'this' : findFinalName(left);
  return subject === null
    ? null
    : `${subject} ${conjugateBe(false, leftClause.isPast)} ${joinWords(right)}`;
}
