import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { referToSubject } from '../references';
import { isFact, isReportingVerb } from '../scope';
import { containsAny, isAdverbial, isOneOf, isVerbal, joinWords, type Word } from '../words';
import type { Boundary } from './boundaries';

const MIN_FINDING_WORD_COUNT = 20;
/** The length of `However,`. */
const MAX_LINK_WORD_COUNT = 2;
const DEPENDENT_WORDS = [
  'he',
  'she',
  'they',
  'his',
  'her',
  'their',
  'it',
  'its',
  'would',
  'and',
  'but',
];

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

/** `The trial showed that A` becomes `A. The trial showed this.` A mere claim is never detached. */
export function splitFinding(words: Word[]): string[] | null {
  const clause = parseClause(words);
  const thatIndex = clause?.predicate.findIndex((word) => word.normal === 'that') ?? -1;
  if (clause === null || thatIndex === -1 || words.length < MIN_FINDING_WORD_COUNT) {
    return null;
  }
  const verbGroup = clause.predicate.slice(0, thatIndex);
  const finding = clause.predicate.slice(thatIndex + 1);
  const source = [...clause.opener, ...clause.subject, ...verbGroup];
  const isFinding =
    GRAMMAR.factiveVerbs.includes(verbGroup.at(-1)?.lemma ?? '') &&
    verbGroup.every((word) => isVerbal(word) || isAdverbial(word)) &&
    !containsAny(verbGroup, ['is', 'was', 'been']);
  // A pronoun may refer to the source, and `and` may start a clause outside the finding.
  const standsAlone = parseClause(finding) !== null && !containsAny(finding, DEPENDENT_WORDS);
  if (
    !isFinding ||
    !standsAlone ||
    !isFact(source) ||
    clause.opener.length > MAX_LINK_WORD_COUNT ||
    clause.subject.length < 2
  ) {
    return null;
  }
  const findingText = `${joinWords(clause.opener)} ${joinWords(finding)}`;
  return [findingText, `${joinWords([...clause.subject, ...verbGroup])} this`];
}
