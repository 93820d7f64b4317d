import { GRAMMAR } from '../grammar';
import { referToClauseSubject } from '../references';
import { hasSingleVerbGroup, isAssertion } from '../scope';
import { isAuxiliary, isPastForm } from '../verbs';
import { hasTag, isComma, isOneOf, joinWords } from '../words';
import type { Boundary } from './boundaries';

/** `It reached the coast, closed the port and…` becomes `It reached the coast. It closed…` */
export function splitVerbSeries({ separator, left, leftClause, right }: Boundary): string | null {
  const startsPredicate = (index: number): boolean => {
    const verb = right[index];
    return (
      verb !== undefined &&
      hasTag(verb, 'VERB') &&
      isPastForm(verb) &&
      (hasTag(right[index + 1], 'DET', 'PRON', 'NUM') || isComma(right[index - 2]))
    );
  };
  const linkIndex = right.findIndex(
    (word, index) => word.normal === 'and' && startsPredicate(index + 1),
  );
  const isSeries =
    separator === 'comma' &&
    startsPredicate(0) &&
    linkIndex !== -1 &&
    !isOneOf(right[0], GRAMMAR.stateParticiples);
  const isFirstItem =
    leftClause.isPast &&
    !isAuxiliary(leftClause.verb) &&
    hasSingleVerbGroup(leftClause) &&
    !leftClause.predicate.some(isComma);
  const reference = referToClauseSubject(leftClause);
  return isSeries && isFirstItem && isAssertion(left) && reference !== null
    ? `${reference.text} ${joinWords(right)}`
    : null;
}
