import { isCapitalized } from '../text/letter-case';
import type { PartOfSpeech, Token } from '../text/tokenize';
import { isCorpusWord, isUsuallyCapitalized } from '../text/word-frequency';
import { GRAMMAR } from './grammar';

const ARTICLES = ['the', 'a', 'an'];
const RELATIVE_PRONOUNS = ['who', 'which'];
/** Surnames that are also common nouns are short: `Wood`, `Baker`, `Bishop`. */
const MAX_SURNAME_HOMOGRAPH_LENGTH = 6;

/** Corrects the tagger's frequent errors that would hide a clause's verb or invent one. */
export function correctTags(tokens: Token[]): Token[] {
  return tokens.map((token, index) => ({
    ...token,
    partOfSpeech:
      findCorrectTag(tokens[index - 1], token, tokens.slice(index + 1)) ?? token.partOfSpeech,
  }));
}

function findCorrectTag(
  previous: Token | undefined,
  token: Token,
  following: Token[],
): PartOfSpeech | null {
  if (previous === undefined) {
    return findFirstWordTag(token, following[0]);
  }
  if (isCapitalized(token.text)) {
    const isOpenClass = ['NOUN', 'VERB', 'ADJ'].includes(token.partOfSpeech);
    const continuesName = isCapitalized(previous.text) && previous.start > 0;
    const startsName = previous.partOfSpeech === 'VERB' && following[0]?.partOfSpeech === 'PROPN';
    return isOpenClass && (continuesName || startsName) ? 'PROPN' : null;
  }
  if (token.partOfSpeech === 'ADV') {
    return previous.normal === 'the' && following[0]?.partOfSpeech === 'AUX' ? 'NOUN' : null;
  }
  if (token.partOfSpeech === 'VERB') {
    return token.normal.endsWith('s') && following[0]?.normal === 'of' && token.lemma !== 'consist'
      ? 'NOUN'
      : null;
  }

  return isHiddenVerb(previous, token, following) ? 'VERB' : null;
}

/** The capital of a first word makes the tagger prefer a proper noun. */
function findFirstWordTag(
  { normal, partOfSpeech }: Token,
  next: Token | undefined,
): PartOfSpeech | null {
  if (GRAMMAR.clauseOpeners.includes(normal)) {
    return 'SCONJ';
  }
  if ([...GRAMMAR.eventParticiples, ...GRAMMAR.stateParticiples].includes(normal)) {
    return 'VERB';
  }
  const mayBeSurname =
    normal.length <= MAX_SURNAME_HOMOGRAPH_LENGTH &&
    next?.partOfSpeech !== 'NOUN' &&
    !GRAMMAR.irregularPlurals.includes(normal);
  const isCommonWord = !mayBeSurname && isCorpusWord(normal) && !isUsuallyCapitalized(normal);
  return partOfSpeech === 'PROPN' && isCommonWord && !isCapitalized(next?.text ?? '')
    ? 'NOUN'
    : null;
}

function isHiddenVerb(previous: Token, token: Token, following: Token[]): boolean {
  const isRegularPast =
    /[^e]ed$/.test(token.normal) &&
    (token.partOfSpeech === 'ADJ' ||
      (token.partOfSpeech === 'NOUN' && token.normal !== token.lemma));
  if (isRegularPast) {
    return (
      (RELATIVE_PRONOUNS.includes(previous.normal) || isNoun(previous)) &&
      following[0]?.partOfSpeech !== 'NOUN'
    );
  }
  return token.partOfSpeech === 'NOUN' && isVerbTaggedAsNoun(previous, token, following);
}

function isVerbTaggedAsNoun(previous: Token, token: Token, [next, afterNext]: Token[]): boolean {
  const takesObject =
    ARTICLES.includes(next?.normal ?? '') && !GRAMMAR.timeUnits.includes(token.normal);
  const takesClause =
    GRAMMAR.reportingVerbs.includes(token.lemma) &&
    next?.normal === 'that' &&
    (next.partOfSpeech === 'SCONJ' || afterNext?.partOfSpeech === 'PROPN');
  const takesInfinitive =
    GRAMMAR.infinitiveVerbs.includes(token.normal) &&
    next?.normal === 'to' &&
    afterNext?.partOfSpeech === 'VERB';
  if (previous.normal === 'and') {
    return takesClause || takesInfinitive;
  }
  if (previous.normal === 'that') {
    return takesObject && token.normal.endsWith('s');
  }
  // A bracket or the point of `et al.` ends a subject whose number is unknown.
  if ([...RELATIVE_PRONOUNS, ')', '.'].includes(previous.normal)) {
    return takesObject || takesClause;
  }
  const agrees = token.normal.endsWith('s') !== previous.normal.endsWith('s');
  return isNoun(previous) && agrees && (takesObject || takesInfinitive || takesClause);
}

export function isNoun({ partOfSpeech }: Token): boolean {
  return partOfSpeech === 'NOUN' || partOfSpeech === 'PROPN';
}
