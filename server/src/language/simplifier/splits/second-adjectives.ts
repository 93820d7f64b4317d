import { GRAMMAR } from '../grammar';
import { referToClauseSubject } from '../references';
import { isAssertion } from '../scope';
import { countFiniteVerbs } from '../verbs';
import { hasTag, isOneOf, joinWords, type Word } from '../words';
import type { Boundary } from './boundaries';

/** `I am glad to be here and keen to start` becomes `I am glad to be here. I am keen to start.` */
export function splitSecondAdjective({ left, leftClause, right }: Boundary): string | null {
  const [link, ...complement] = right;
  const [verb, ...firstComplement] = leftClause.predicate;
  const reference = referToClauseSubject(leftClause);
  const isParallel = startsWithAttitude(firstComplement) && startsWithAttitude(complement);
  return isOneOf(link, ['and']) &&
    verb?.lemma === 'be' &&
    isParallel &&
    reference !== null &&
    isAssertion(left) &&
    countFiniteVerbs(firstComplement) === 0
    ? `${reference.text} ${verb.normal} ${joinWords(complement)}`
    : null;
}

function startsWithAttitude(words: Word[]): boolean {
  const [adjective, next] = words.filter((word) => !hasTag(word, 'ADV'));
  return isOneOf(adjective, GRAMMAR.attitudeAdjectives) && isOneOf(next, ['to']);
}
