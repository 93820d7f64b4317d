import { isCapitalized } from '../text/letter-case';
import type { PartOfSpeech, Token } from '../text/tokenize';

const MAX_PHRASE_TOKEN_COUNT = 5;
const MAX_WORD_LENGTH = 30;
const ARTICLES = new Set(['a', 'an', 'the']);
const POSSESSIVES = new Set(['my', 'our']);
/** After one of these, a word in `-ed` is a verb and not a modifier. */
const TAGS_BEFORE_VERB = new Set<PartOfSpeech | undefined>(['PRON', 'AUX', 'NOUN', 'PROPN']);
const CALENDAR_NAME =
  /^(?:(?:mon|tues|wednes|thurs|fri|satur|sun)days?|january|february|march|april|may|june|july|august|september|october|november|december)$/;

export function isNoun(token: Token | undefined): boolean {
  return (token?.partOfSpeech === 'NOUN' || token?.partOfSpeech === 'PROPN') && isQuotable(token);
}

export function isDeterminer(token: Token | undefined): boolean {
  return ARTICLES.has(token?.normal ?? '') || isPossessive(token);
}

export function isPossessive(token: Token | undefined): boolean {
  return POSSESSIVES.has(token?.normal ?? '');
}

/** Returns the determiner, modifiers and nouns that start at `startIndex`; empty if there are none. */
export function readNounPhrase(tokens: Token[], startIndex: number): Token[] {
  let endIndex = isDeterminer(tokens[startIndex]) ? startIndex + 1 : startIndex;
  while (isModifier(tokens, endIndex)) {
    endIndex += 1;
  }
  while (isNoun(tokens[endIndex]) || isCompoundParticiple(tokens, endIndex)) {
    endIndex += 1;
  }

  const phrase = tokens.slice(startIndex, endIndex);
  const isComplete = isNoun(phrase.at(-1)) && tokens[endIndex]?.normal !== "'s";
  return isComplete && phrase.length <= MAX_PHRASE_TOKEN_COUNT ? phrase : [];
}

/** Returns the capitalized words that start at `startIndex`, with a leading `the`. */
export function readName(tokens: Token[], startIndex: number): Token[] {
  const nameIndex = tokens[startIndex]?.normal === 'the' ? startIndex + 1 : startIndex;
  let endIndex = nameIndex;
  while (isNamePart(tokens[endIndex])) {
    endIndex += 1;
  }

  const nameLength = endIndex - nameIndex;
  const modifiesNoun = isNoun(tokens[endIndex]) || tokens[endIndex]?.normal === "'s";
  const isName = nameLength > 0 && nameLength <= MAX_PHRASE_TOKEN_COUNT && !modifiesNoun;
  return isName ? tokens.slice(startIndex, endIndex) : [];
}

/** Returns `phrase` as the learner's partner would say it: `my` and `our` become `your`. */
export function formatForListener(phrase: Token[]): string {
  return phrase
    .map((token) => {
      if (isPossessive(token)) {
        return 'your';
      }
      return isDeterminer(token) ? token.normal : token.text;
    })
    .join(' ');
}

function isQuotable({ text, normal }: Token): boolean {
  return text.length <= MAX_WORD_LENGTH && !CALENDAR_NAME.test(normal);
}

function isModifier(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  if (!token || !isQuotable(token)) {
    return false;
  }
  const isParticiple = token.partOfSpeech === 'VERB' && token.normal.endsWith('ed');
  const followsSubject = TAGS_BEFORE_VERB.has(tokens[index - 1]?.partOfSpeech);
  // The tagger often reads the first of two adjectives as an adverb.
  const isAdjective =
    token.partOfSpeech === 'ADJ' ||
    (token.partOfSpeech === 'ADV' && isDeterminer(tokens[index - 1]));
  return isAdjective || (isParticiple && !followsSubject);
}

/** True for `learning` in `machine learning pipelines`. */
function isCompoundParticiple(tokens: Token[], index: number): boolean {
  const word = tokens[index]?.normal ?? '';
  const isParticiple = word.endsWith('ing') && word !== 'using' && word !== 'including';
  return isParticiple && isNoun(tokens[index - 1]) && isNoun(tokens[index + 1]);
}

function isNamePart(token: Token | undefined): boolean {
  return (
    token !== undefined && isCapitalized(token.text) && token.text !== 'I' && isQuotable(token)
  );
}
