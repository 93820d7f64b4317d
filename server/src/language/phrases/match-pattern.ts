import { fillsSlot, isDeterminer, MAX_SLOT_TOKEN_COUNT, startsNounPhrase } from './match-slot';
import type { PatternElement, PhrasePattern, WordElement } from './phrase-pattern';
import type { PhraseToken } from './phrase-tokens';
import { ARTICLES, PREPOSITIONAL_PARTICLES, ADVERBIAL_OPENERS } from './word-classes';

/**
 * Returns the indexes of the tokens that make up `pattern` from `startIndex` on, without those of
 * its objects and modifiers, or undefined if it does not occur there.
 */
export function matchPattern(
  pattern: PhrasePattern,
  tokens: PhraseToken[],
  startIndex: number,
): number[] | undefined {
  const indexes = matchElements(pattern.elements, tokens, startIndex);
  const lastIndex = indexes?.at(-1);
  if (indexes === undefined || lastIndex === undefined) {
    return undefined;
  }

  const cutsCompound = tokens[startIndex]?.isHyphenated || tokens[lastIndex + 1]?.isHyphenated;
  const isSplit = lastIndex - startIndex >= indexes.length;
  const needsBareParticle = pattern.isIntransitive || (isSplit && isParticleVerb(pattern));
  const isLookAlike =
    cutsCompound ||
    (pattern.isVerb && isUsedAsNoun(tokens, startIndex)) ||
    (needsBareParticle && isPreposition(tokens, lastIndex));
  return isLookAlike ? undefined : indexes;
}

function matchElements(
  [element, ...rest]: PatternElement[],
  tokens: PhraseToken[],
  index: number,
): number[] | undefined {
  if (element === undefined) {
    return [];
  }
  if (element.type === 'word') {
    const restIndexes = matchesWord(element, tokens[index])
      ? matchElements(rest, tokens, index + 1)
      : undefined;
    return restIndexes && [index, ...restIndexes];
  }

  const isPartOfPhrase = element.type === 'possessive' || element.type === 'reflexive';
  for (let length = 0; length <= MAX_SLOT_TOKEN_COUNT; length += 1) {
    const filler = tokens.slice(index, index + length);
    const restIndexes = fillsSlot(element, filler) && matchElements(rest, tokens, index + length);
    if (restIndexes) {
      const slotIndexes = isPartOfPhrase ? filler.map((_, offset) => index + offset) : [];
      return [...slotIndexes, ...restIndexes];
    }
  }
  return undefined;
}

function matchesWord(element: WordElement, token: PhraseToken | undefined): boolean {
  if (token === undefined) {
    return false;
  }
  return element.isInflectable ? token.forms.includes(element.text) : token.normal === element.text;
}

function isUsedAsNoun(tokens: PhraseToken[], verbIndex: number): boolean {
  const previous = tokens[verbIndex - 1];
  const isTaggedAsNoun = tokens[verbIndex]?.partOfSpeech === 'NOUN';
  const followsDeterminer = isDeterminer(
    tokens[verbIndex - (previous?.partOfSpeech === 'ADJ' ? 2 : 1)],
  );
  return (
    ARTICLES.has(previous?.normal ?? '') ||
    (isTaggedAsNoun && followsDeterminer) ||
    tokens[verbIndex + 1]?.isHyphenated === true
  );
}

function isParticleVerb({ elements }: PhrasePattern): boolean {
  const [, slot, ...rest] = elements;
  return slot?.type === 'object' && slot.isOptional && rest.length === 1;
}

function isPreposition(tokens: PhraseToken[], index: number): boolean {
  const next = tokens[index + 1];
  return (
    PREPOSITIONAL_PARTICLES.has(tokens[index]?.normal ?? '') &&
    next !== undefined &&
    startsNounPhrase(next) &&
    !ADVERBIAL_OPENERS.has(next.normal)
  );
}
