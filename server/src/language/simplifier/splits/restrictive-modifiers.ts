import { GRAMMAR } from '../grammar';
import { isPluralNoun } from '../references';
import { hasIntensionalWord, isFact } from '../scope';
import { findLeadingVerb, hasInfinitive, showsNumber } from '../verbs';
import { containsAny, hasTag, isGerund, isOneOf, joinWords, type Word } from '../words';
import { type Boundary, runsToEnd } from './boundaries';
import { describeWithParticiple } from './participle-descriptions';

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
    mayResumeMainClause(right) ||
    (hasInfinitive(right) &&
      leftClause.predicate.some((word) => GRAMMAR.implicativeVerbs.includes(word.lemma)))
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
    : isDirectObject || isOneOf(right[0], ['who']) || (isPlural && hasTag(left.at(-2), 'NUM'));
  return isAntecedent ? `${text} ${joinWords(right.slice(1))}` : null;
}

/** In `hired staff who were keen and opened a shop`, either subject may have opened it. */
function mayResumeMainClause(words: Word[]): boolean {
  return (
    containsAny(words.slice(1), ['who']) ||
    words.some(
      (word, index) =>
        hasTag(word, 'CCONJ') &&
        (hasTag(words[index + 1], 'VERB', 'AUX', 'NUM') ||
          isOneOf(words[index + 1], ['that', 'a', 'an'])),
    )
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
  const isIntensional = hasIntensionalWord(words) || (hasInfinitive(words) && isPluralNoun(head));
  return (
    hasTag(head, 'NOUN') &&
    isIndefinite &&
    !isIntensional &&
    !isOneOf(words.at(-2), ['with', 'into']) &&
    !hasTag(words[beforeIndex - 1], 'AUX', 'PUNCT') &&
    !isOneOf(head, [...GRAMMAR.summaryNouns, ...GRAMMAR.emptyNouns, ...GRAMMAR.timeUnits])
  );
}
