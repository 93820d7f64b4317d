import { parseClause } from '../clauses';
import { isPluralNoun, referToSubject } from '../references';
import { isFact } from '../scope';
import { conjugateBe } from '../verbs';
import { containsAny, hasCapital, hasTag, isOneOf, isVerbal, joinWords, type Word } from '../words';
import { type Aside, findAsides, startsWithVerb } from './asides';
import type { Boundary } from './boundaries';

/** `Two firms (Avon and Ray) closed` becomes `Two firms closed. They were Avon and Ray.` */
export function splitInnerList(words: Word[]): string[] | null {
  return findAsides(words, startsWithVerb).map(detachList).find(Boolean) ?? null;
}

function detachList({ before, content, after }: Aside): string[] | null {
  const clause = parseClause([...before, ...after]);
  const isNameList =
    content.some((word) => isOneOf(word, [',', 'and'])) &&
    hasCapital(content[0]) &&
    hasCapital(content.at(-1)) &&
    !content.some(isVerbal);
  if (
    clause?.predicate.length !== after.length ||
    !isNameList ||
    !hasTag(clause.subject[0], 'NUM')
  ) {
    return null;
  }
  return referToSubject(clause.subject)?.isPlural === true
    ? [
        joinWords([...before, ...after]),
        `they ${conjugateBe(true, clause.isPast)} ${joinWords(content)}`,
      ]
    : null;
}

/** `It has two parts: A and B` becomes `It has two parts. These are A and B.` */
export function splitFinalList({ separator, left, leftClause, right }: Boundary): string | null {
  const announcesList =
    isPluralNoun(left.at(-1)) &&
    left.slice(-3).some((word) => hasTag(word, 'NUM') || isOneOf(word, ['several']));
  const isList =
    containsAny(right, ['and']) &&
    hasTag(right[0], 'DET', 'NOUN', 'PROPN', 'ADJ') &&
    !right.some(isVerbal);
  return (separator === 'colon' || separator === 'dash') && announcesList && isList && isFact(left)
    ? `these ${conjugateBe(true, leftClause.isPast)} ${joinWords(right)}`
    : null;
}
