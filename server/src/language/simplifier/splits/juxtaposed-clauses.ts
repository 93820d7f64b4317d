import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { hasOpenScope } from '../scope';
import { containsAny, hasTag, isComma, isDash, isOneOf, joinWords } from '../words';
import type { Boundary } from './boundaries';

const MIN_SPLICED_PREDICATE_WORD_COUNT = 5;

/** `A; B` and `A: B` become `A. B.` */
export function splitJuxtaposedClause({ separator, left, right }: Boundary): string | null {
  if (separator === 'comma' || separator === 'none' || hasOpenScope(left)) {
    return null;
  }
  const introducesList =
    (hasTag(left.at(-1), 'VERB', 'ADP') && !isOneOf(left.at(-2), ['to'])) ||
    left.some((word) => word.text === ':');
  // After the dash that closes an aside, `that` and `once` open a subordinate clause.
  const isLinked =
    ((hasTag(right[0], 'CCONJ', 'SCONJ') || isOneOf(right[0], ['where'])) &&
      !isOneOf(right[0], ['if'])) ||
    (isOneOf(right[0], ['that', ...GRAMMAR.clausePrepositions]) && left.some(isDash));
  const clause = isLinked ? null : parseClause(right);
  return clause === null || clause.subject.some(isComma) || introducesList
    ? null
    : joinWords(right);
}

/** `We left early, we had a long way to go` becomes `We left early. We had a long way to go.` */
export function splitCommaSplice({ separator, left, leftClause, right }: Boundary): string | null {
  const clause = separator === 'comma' ? parseClause(right) : null;
  // The same pronoun rules out a reporting tag (`, she said`) and a fronted clause.
  const repeatsSubject =
    isOneOf(right[0], GRAMMAR.subjectPronouns) &&
    right[0]?.normal === left[0]?.normal &&
    clause?.subject.length === 1;
  const isCompleteClause =
    clause !== null && clause.predicate.length >= MIN_SPLICED_PREDICATE_WORD_COUNT;
  return repeatsSubject &&
    isCompleteClause &&
    !hasOpenScope(left) &&
    !containsAny(leftClause.predicate, [',', ';'])
    ? joinWords(right)
    : null;
}
