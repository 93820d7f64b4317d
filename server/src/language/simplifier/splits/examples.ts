import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { isPluralNoun } from '../references';
import { hasOpenScope, isAssertion, isReportingVerb } from '../scope';
import { countFiniteVerbs } from '../verbs';
import {
  containsAny,
  hasTag,
  isComma,
  isOneOf,
  isVerbal,
  joinWords,
  startsWithPhrase,
  type Word,
} from '../words';
import { type Aside, findAsides, startsWithVerb } from './asides';
import { type Boundary, isFinalAside, runsToEnd } from './boundaries';
import { hasOneNoun } from './subject-asides';

/** `Some birds, such as owls, hunt at night` gains `These birds include owls.` */
export function splitInnerExamples(words: Word[]): string[] | null {
  return findAsides(words, startsWithVerb).map(detachExamples).find(Boolean) ?? null;
}

function detachExamples({ before, content, after }: Aside): string[] | null {
  const marker = GRAMMAR.exampleMarkers.find((phrase) => startsWithPhrase(content, phrase));
  const clause = parseClause([...before, ...after]);
  const head = before.at(-1);
  if (marker === undefined || clause === null || !isPluralNoun(head) || after.length === 0) {
    return null;
  }
  const examples = content.slice(marker.split(' ').length);
  const isNounList =
    !hasTag(examples[0], 'ADP', 'SCONJ', 'ADV', 'PART') &&
    !isVerbal(examples[0]) &&
    (countFiniteVerbs(examples) === 0 || containsAny(examples, ['that', 'who']));
  if (
    !isNounList ||
    !isAssertion(before) ||
    before.some(isReportingVerb) ||
    isComma(after[0]) ||
    !hasOneNoun(clause.subject)
  ) {
    return null;
  }
  const verb = clause.isPast ? 'included' : 'include';
  return [
    `${joinWords(before)} ${joinWords(after)}`,
    `these ${head?.text.toLowerCase()} ${verb} ${joinWords(examples)}`,
  ];
}

/** `A, including B and C` becomes `A. These include B and C.` */
export function splitFinalExamples(boundary: Boundary): string | null {
  const { left, leftClause, right } = boundary;
  const marker = GRAMMAR.exampleMarkers.find((phrase) => startsWithPhrase(right, phrase));
  const isAside =
    isFinalAside(boundary) ||
    (marker === 'including' &&
      runsToEnd(right) &&
      countFiniteVerbs(right) === 0 &&
      isPluralNoun(left.at(-1)));
  if (
    marker === undefined ||
    !isAside ||
    hasOpenScope(left) ||
    containsAny(left, GRAMMAR.negations)
  ) {
    return null;
  }
  const examples = right.slice(marker.split(' ').length);
  // In `Many tests followed the crash, including…`, the examples belong to the subject.
  const mayDescribeSubject =
    isOneOf(leftClause.subject[0], [...GRAMMAR.quantifiers, 'multiple', 'numerous', 'various']) &&
    !isPluralNoun(left.at(-1));
  if (mayDescribeSubject || hasTag(examples[0], 'ADP', 'SCONJ', 'ADV', 'PART')) {
    return null;
  }
  // After `…reaction to the stories`, the examples may belong to either noun.
  const hasCompetingNoun = leftClause.predicate.some(
    (word) => hasTag(word, 'ADP') && word.normal !== 'of',
  );
  // `such as` gives examples of the noun before it, which `This includes` would not show.
  if (marker === 'such as' && isPluralNoun(left.at(-1))) {
    return `examples of these ${left.at(-1)?.text} include ${joinWords(examples)}`;
  }
  const isPlural = isPluralNoun(left.at(-1)) && !hasCompetingNoun;
  if (leftClause.isPast) {
    return `${isPlural ? 'these' : 'this'} included ${joinWords(examples)}`;
  }
  return `${isPlural ? 'these include' : 'this includes'} ${joinWords(examples)}`;
}
