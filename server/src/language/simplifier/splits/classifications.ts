import { GRAMMAR } from '../grammar';
import { findComplementHead } from '../nouns';
import { referToClauseSubject } from '../references';
import { isFact } from '../scope';
import { countFiniteVerbs, findLeadingVerb } from '../verbs';
import { hasCapital, hasTag, isOneOf, isVerbal, joinWords, type Word } from '../words';
import { type Boundary, runsToEnd } from './boundaries';
import { describeWithParticiple } from './participle-descriptions';

const MIN_LOCATION_WORD_COUNT = 5;

/** `Avon is a town that lies…` and `Avon is a town built…` become `Avon is a town. It…` */
export function splitClassification(boundary: Boundary): string | null {
  const { separator, left, leftClause, right } = boundary;
  const head = findComplementHead(leftClause);
  // The rest of `A kiln is an oven that…` or `It is a problem that…` is the point of the sentence.
  const isDefinition =
    isOneOf(leftClause.subject[0], ['a', 'an', 'this', 'there']) ||
    isOneOf(head, [...GRAMMAR.summaryNouns, ...GRAMMAR.emptyNouns]);
  const modifiesHead =
    head === left.at(-1) ||
    (separator === 'comma' &&
      !isOneOf(right[0], ['that', 'which', 'who']) &&
      countFiniteVerbs(left) === 1);
  if (head === undefined || isDefinition || !modifiesHead || !isFact(left) || !runsToEnd(right)) {
    return null;
  }
  const reference = referToClauseSubject(leftClause);
  // A third sentence that starts with the same name reads worse than the relative clause.
  if (
    reference === null ||
    (isOneOf(right[0], ['who']) && hasTag(leftClause.subject.at(-1), 'PROPN'))
  ) {
    return null;
  }
  if (isOneOf(head, GRAMMAR.placeNouns) && isLocation(right) && !leftClause.isPast) {
    return `${reference.text} is ${joinWords(right)}`;
  }
  const predicate = isSubjectRelative(right)
    ? joinWords(right.slice(1))
    : describeWithParticiple(right, leftClause, reference);
  return predicate === null ? null : `${reference.text} ${predicate}`;
}

function isLocation(words: Word[]): boolean {
  return (
    isOneOf(words[0], ['in', 'on', 'near']) &&
    words.length >= MIN_LOCATION_WORD_COUNT &&
    words.some(hasCapital) &&
    !words.some(isVerbal)
  );
}

function isSubjectRelative(words: Word[]): boolean {
  return (
    isOneOf(words[0], ['that', 'which', 'who']) &&
    words[1]?.hasSpaceBefore === true &&
    words[1].lemma !== 'mean' &&
    findLeadingVerb(words.slice(1)) !== undefined
  );
}
