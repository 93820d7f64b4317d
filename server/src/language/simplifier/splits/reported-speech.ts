import { parseClause } from '../clauses';
import { referToSubject } from '../references';
import { isReportingVerb } from '../scope';
import { isOneOf, joinWords } from '../words';
import type { Boundary } from './boundaries';

/** `She said that A and that B` becomes `She said that A. She also said that B.` */
export function splitSecondReport({ left, leftClause, right }: Boundary): string | null {
  const { subject, verb, predicate } = leftClause;
  const reference = referToSubject(subject);
  const isReport =
    predicate[0] === verb && isReportingVerb(verb) && isOneOf(predicate[1], ['that']);
  const hasOneReport = left.filter((word) => word.normal === 'that').length === 1;
  const isSecondReport =
    isOneOf(right[0], ['and']) &&
    isOneOf(right[1], ['that']) &&
    parseClause(right.slice(2)) !== null;
  return isReport && hasOneReport && isSecondReport && reference !== null
    ? `${reference.text} also ${verb.text} ${joinWords(right.slice(1))}`
    : null;
}
