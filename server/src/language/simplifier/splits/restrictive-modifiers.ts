import { countFiniteVerbs, findLeadingVerb } from '../clauses';
import { GRAMMAR } from '../grammar';
import { findComplementHead, isPluralNoun, referToClauseSubject } from '../references';
import { isFact } from '../scope';
import {
  hasCapital,
  hasTag,
  isComma,
  isGerund,
  isOneOf,
  isVerbal,
  joinWords,
  type Word,
} from '../words';
import { type Boundary, runsToEnd } from './boundaries';
import { showsNumber } from './final-relatives';
import { describeWithParticiple } from './participles';

const MIN_RELATIVE_WORD_COUNT = 4;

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
    (isOneOf(right[0], ['who']) &&
      hasCapital(leftClause.subject.at(-1)) &&
      leftClause.subject.length > 1)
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
    words.length > MIN_RELATIVE_WORD_COUNT &&
    words.some(hasCapital) &&
    !words.some(isVerbal)
  );
}

function isSubjectRelative(words: Word[]): boolean {
  return (
    isOneOf(words[0], ['that', 'which', 'who']) && findLeadingVerb(words.slice(1)) !== undefined
  );
}

/** `They built a dam that holds…` becomes `They built a dam. This dam holds…` */
export function splitIndefiniteModifier({
  separator,
  left,
  leftClause,
  right,
}: Boundary): string | null {
  const head = left.at(-1);
  if (
    separator !== 'none' ||
    head === undefined ||
    !endsWithNewReferent(left) ||
    !isFact(left) ||
    !runsToEnd(right) ||
    mayResumeMainClause(right)
  ) {
    return null;
  }
  const isPlural = isPluralNoun(head);
  const text = `${isPlural ? 'these' : 'this'} ${head.text}`;
  const isDirectObject = !leftClause.predicate.some((word) => hasTag(word, 'ADP'));
  if (isOneOf(right[1], ['by']) && right.length > MIN_RELATIVE_WORD_COUNT) {
    const description = describeWithParticiple(right, leftClause, { text, isPlural });
    return description !== null && isDirectObject ? `${text} ${description}` : null;
  }
  const verb = findLeadingVerb(right.slice(1));
  if (
    verb === undefined ||
    !isOneOf(right[0], ['that', 'which', 'who']) ||
    right.length <= MIN_RELATIVE_WORD_COUNT
  ) {
    return null;
  }
  // Where the verb shows no number, only a direct object is sure to be the antecedent.
  const isAntecedent = showsNumber(verb)
    ? verb.normal.endsWith('s') !== isPlural
    : isDirectObject || isOneOf(right[0], ['who']);
  return isAntecedent ? `${text} ${joinWords(right.slice(1))}` : null;
}

/** In `hired staff who were keen and opened a shop`, either subject may have opened it. */
function mayResumeMainClause(words: Word[]): boolean {
  return words.some(
    (word, index) =>
      (hasTag(word, 'CCONJ') && isVerbal(words[index + 1])) ||
      (isComma(word) && isOneOf(words[index + 1], ['who'])),
  );
}

/** True if `words` end in `a … noun` or in a bare plural that names particular things. */
function endsWithNewReferent(words: Word[]): boolean {
  const beforeIndex = words.findLastIndex((word) => !hasTag(word, 'NOUN', 'ADJ', 'PROPN'));
  const head = words.at(-1);
  const isIndefinite = isPluralNoun(head)
    ? (hasTag(words[beforeIndex], 'VERB') && !isGerund(words[beforeIndex])) ||
      isOneOf(words[beforeIndex], ['with', 'into', 'several']) ||
      hasTag(words[beforeIndex], 'NUM')
    : isOneOf(words[beforeIndex], ['a', 'an']);
  const isIntensional = words.some(
    (word, index) =>
      [word.lemma, word.normal].some((form) => GRAMMAR.intensionalWords.includes(form)) ||
      (word.normal === 'to' && isVerbal(words[index + 1])),
  );
  return (
    hasTag(head, 'NOUN') &&
    isIndefinite &&
    !isIntensional &&
    !hasTag(words[beforeIndex - 1], 'AUX', 'PUNCT') &&
    !isOneOf(head, [...GRAMMAR.summaryNouns, ...GRAMMAR.emptyNouns])
  );
}
