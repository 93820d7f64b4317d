import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { referToSubject } from '../references';
import { containsAny, isComma, isOneOf, joinWords, type Word } from '../words';
import type { Boundary } from './boundaries';

const MAX_ATTRIBUTION_WORD_COUNT = 8;

/** `She said that A and that B` becomes `She said that A. She also said that B.` */
export function splitSecondReport({ left, leftClause, right }: Boundary): string | null {
  const { subject, verb, predicate } = leftClause;
  const reference = referToSubject(subject);
  const isReport = predicate[0] === verb && GRAMMAR.reportingVerbs.includes(verb.lemma) && isOneOf(predicate[1], ['that']);
  const hasOneReport = left.filter((word) => word.normal === 'that').length === 1;
  const isSecondReport = isOneOf(right[0], ['and']) && isOneOf(right[1], ['that']) && parseClause(right.slice(2)) !== null;
  return isReport && hasOneReport && isSecondReport && reference !== null
    ? `${reference.text} also ${verb.text} ${joinWords(right.slice(1))}`
    : null;
}

/** True if `words` end in `, she said` or `, according to…`, which covers every clause before it. */
export function hasFinalAttribution(words: Word[]): boolean {
  const commaIndex = words.findLastIndex(isComma);
  const ending = words.slice(commaIndex + 1);
  const hasReportingVerb = [ending[0], ending.at(-1)].some(
    (word) => word?.partOfSpeech === 'VERB' && GRAMMAR.reportingVerbs.includes(word.lemma),
  );
  return commaIndex > 0 && (containsAny(ending.slice(0, 1), ['according']) || (hasReportingVerb && ending.length <= MAX_ATTRIBUTION_WORD_COUNT));
}
