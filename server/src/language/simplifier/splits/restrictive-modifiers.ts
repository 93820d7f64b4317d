import { GRAMMAR } from '../grammar';
import { isPluralNoun } from '../references';
import { isFact } from '../scope';
import { findLeadingVerb, showsNumber } from '../verbs';
import { hasTag, isComma, isGerund, isOneOf, isVerbal, joinWords, type Word } from '../words';
import { type Boundary, runsToEnd } from './boundaries';
import { describeWithParticiple } from './finite-phrases';

const MIN_RELATIVE_WORD_COUNT = 4;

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
