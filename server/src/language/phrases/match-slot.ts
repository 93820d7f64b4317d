import type { PartOfSpeech } from '../text/tokenize';
import type { SlotElement } from './phrase-pattern';
import type { PhraseToken } from './phrase-tokens';
import {
  ARTICLES,
  OBJECT_PLACEHOLDERS,
  OBJECT_PRONOUNS,
  POSSESSIVES,
  REFLEXIVES,
  SUBJECT_PRONOUNS,
} from './word-classes';

export const MAX_SLOT_TOKEN_COUNT = 4;

const NOUN_TAGS = new Set<PartOfSpeech>(['NOUN', 'PROPN', 'NUM', 'PRON']);
const MODIFIER_TAGS = new Set<PartOfSpeech>(['DET', 'ADJ', 'NUM']);

/** Returns whether `tokens`, which may be empty, are exactly one filler of `slot`. */
export function fillsSlot(slot: SlotElement, tokens: PhraseToken[]): boolean {
  switch (slot.type) {
    case 'object':
      return tokens.length === 0 ? slot.isOptional : isNounPhrase(tokens);
    case 'possessive':
      return isPossessive(tokens);
    case 'reflexive':
      return tokens.length === 1 && tokens.every((token) => REFLEXIVES.has(token.normal));
    case 'modifiers':
      return tokens.every(isNounModifier);
  }
}

export function isDeterminer(token: PhraseToken | undefined): boolean {
  return token !== undefined && (ARTICLES.has(token.normal) || POSSESSIVES.has(token.normal));
}

export function startsNounPhrase(token: PhraseToken): boolean {
  return isModifier(token) || isNominal(token);
}

function isModifier(token: PhraseToken): boolean {
  return MODIFIER_TAGS.has(token.partOfSpeech) || isDeterminer(token);
}

/** Also accepts the `very` of `very good progress` and the `project` of `project deadlines`. */
function isNounModifier(token: PhraseToken, index: number, tokens: PhraseToken[]): boolean {
  if (isDeterminer(token)) {
    return index === 0 || tokens[index - 1]?.normal === 'all';
  }
  return isModifier(token) || token.partOfSpeech === 'NOUN' || token.partOfSpeech === 'ADV';
}

function isNominal(token: PhraseToken): boolean {
  return NOUN_TAGS.has(token.partOfSpeech) && !SUBJECT_PRONOUNS.has(token.normal);
}

function isPossessive(tokens: PhraseToken[]): boolean {
  const lastWord = tokens.at(-1)?.normal ?? '';
  return tokens.length === 1
    ? POSSESSIVES.has(lastWord)
    : lastWord === "'s" && isNounPhrase(tokens.slice(0, -1));
}

function isNounPhrase(tokens: PhraseToken[]): boolean {
  const [first, ...rest] = tokens;
  if (first === undefined) {
    return false;
  }
  if (rest.length === 0) {
    const isGerund = first.partOfSpeech === 'VERB' && first.normal.endsWith('ing');
    return (
      isGerund ||
      isNominal(first) ||
      OBJECT_PRONOUNS.has(first.normal) ||
      OBJECT_PLACEHOLDERS.has(first.normal)
    );
  }
  return (
    startsNounPhrase(first) &&
    rest.every((token, index) => continuesNounPhrase(token, tokens[index]))
  );
}

function continuesNounPhrase(token: PhraseToken, previous: PhraseToken | undefined): boolean {
  if (isDeterminer(token)) {
    return previous?.normal === 'all';
  }
  // The tagger often takes the last noun of `the product launch` for a verb.
  const isBareVerb = token.partOfSpeech === 'VERB' && token.normal === token.lemma;
  const isMistaggedNoun =
    isBareVerb && (isDeterminer(previous) || previous?.partOfSpeech === 'NOUN');
  return startsNounPhrase(token) || token.normal === "'s" || isMistaggedNoun;
}
