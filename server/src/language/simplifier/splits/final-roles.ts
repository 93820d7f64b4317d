import { GRAMMAR } from '../grammar';
import { isFact } from '../scope';
import { conjugateBe, countFiniteVerbs } from '../verbs';
import { hasCapital, hasTag, isComma, isOneOf, joinWords } from '../words';
import type { Boundary } from './boundaries';

/** `They met Ada Ray, head of the school` becomes `They met Ada Ray. Ada Ray was head of the school.` */
export function splitFinalRole({ separator, left, leftClause, right }: Boundary): string | null {
  const beforeIndex = left.findLastIndex((word) => !hasCapital(word));
  const name = left.slice(beforeIndex + 1);
  const linkIndex = right.findIndex((word) => !hasTag(word, 'NOUN', 'PROPN', 'ADJ'));
  const isRole =
    isOneOf(right[linkIndex - 1], GRAMMAR.roleNouns) &&
    isOneOf(right[linkIndex], ['of', 'at', 'for']);
  // A comma or a conjunction before a name may divide a list of people.
  const mayBeList =
    hasTag(left[beforeIndex], 'PUNCT', 'CCONJ') ||
    right.some((word) => isComma(word) || hasTag(word, 'CCONJ'));
  const isPersonName = name.length > 1 && !isOneOf(left[beforeIndex], ['of', 'in', 'at', 'the']);
  return separator === 'comma' &&
    isRole &&
    isPersonName &&
    !mayBeList &&
    isFact(left) &&
    countFiniteVerbs(right) === 0
    ? `${joinWords(name)} ${conjugateBe(false, leftClause.isPast)} ${joinWords(right)}`
    : null;
}
