import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { isPluralNoun } from '../references';
import { hasIntensionalWord, hasOpenScope, isAssertion, isFact, isReportingVerb } from '../scope';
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
  const marker = findExampleMarker(content);
  const clause = parseClause([...before, ...after]);
  const head = before.at(-1);
  if (marker === undefined || clause?.predicate.length !== after.length || !isPluralNoun(head)) {
    return null;
  }
  const examples = content.slice(marker.split(' ').length);
  const isNounList =
    canStartExamples(examples[0]) &&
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
  const marker = findExampleMarker(right);
  const isDetachable = isFinalAside(boundary) || addsExamplesWithoutComma(boundary);
  if (
    marker === undefined ||
    !isDetachable ||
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
  if (mayDescribeSubject || !canStartExamples(examples[0])) {
    return null;
  }
  const opener = marker === 'such as' ? 'examples include' : introduceParts(boundary);
  return `${opener} ${joinWords(examples)}`;
}

function findExampleMarker(words: Word[]): string | undefined {
  return GRAMMAR.exampleMarkers.find((phrase) => startsWithPhrase(words, phrase));
}

function canStartExamples(word: Word | undefined): boolean {
  return !hasTag(word, 'ADP', 'SCONJ', 'ADV', 'PART');
}

/** `sells many drinks such as tea` is complete before its examples, unlike `avoids words such as…` */
function addsExamplesWithoutComma({ separator, left, right }: Boundary): boolean {
  const isDescribed = hasTag(left.at(-2), 'ADJ', 'NUM') || isOneOf(right[0], ['including']);
  // A later preposition or verb may belong to the main clause.
  const isPlainList = !right
    .slice(2)
    .some((word) => isVerbal(word) || (hasTag(word, 'ADP') && word.normal !== 'of'));
  return (
    separator === 'none' &&
    isPluralNoun(left.at(-1)) &&
    isDescribed &&
    isPlainList &&
    runsToEnd(right) &&
    isFact(left) &&
    !hasIntensionalWord(left)
  );
}

/** After `…reaction to the stories`, the parts may belong to either noun, and `this` covers both. */
function introduceParts({ left, leftClause }: Boundary): string {
  const hasCompetingNoun = leftClause.predicate.some(
    (word) => hasTag(word, 'ADP') && word.normal !== 'of',
  );
  const isCounted = isOneOf(left.at(-2), GRAMMAR.quantifiers);
  const isPlural =
    isPluralNoun(left.at(-1)) &&
    !isOneOf(left.at(-1), GRAMMAR.measureUnits) &&
    (isCounted || !hasCompetingNoun);
  if (leftClause.isPast) {
    return isPlural ? 'these included' : 'this included';
  }
  return isPlural ? 'these include' : 'this includes';
}
