import { referToClauseSubject } from '../references';
import { hasOpenScope, hasSingleVerbGroup } from '../scope';
import { containsAny, hasTag, isComma, isVerbal, joinWords, startsWithPhrase } from '../words';
import type { Boundary } from './boundaries';

/** `It is likely to rain and to snow` becomes `It is likely to rain. It is likely to snow.` */
export function splitSecondInfinitive({ left, leftClause, right }: Boundary): string | null {
  const { predicate } = leftClause;
  const toIndex = predicate.findIndex((word) => word.normal === 'to');
  const sharedWords = predicate.slice(0, Math.max(0, toIndex));
  const infinitive = predicate.slice(toIndex + 1);
  const isOnlyInfinitive =
    sharedWords.length > 0 &&
    sharedWords.at(-1)?.lemma !== 'be' &&
    sharedWords.every((word) => hasTag(word, 'VERB', 'AUX', 'ADV', 'ADJ')) &&
    isVerbal(infinitive[0]) &&
    hasSingleVerbGroup({ ...leftClause, predicate: infinitive });
  const isSecondInfinitive = startsWithPhrase(right, 'and to') && isVerbal(right[2]);
  const reference = referToClauseSubject(leftClause);
  return isOnlyInfinitive &&
    isSecondInfinitive &&
    reference !== null &&
    !hasOpenScope(left) &&
    !predicate.some(isComma) &&
    !containsAny(predicate, ['both'])
    ? `${reference.text} ${joinWords(sharedWords)} ${joinWords(right.slice(1))}`
    : null;
}
