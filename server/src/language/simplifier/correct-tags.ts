import { isCapitalized } from '../text/letter-case';
import type { PartOfSpeech, Token } from '../text/tokenize';
import { GRAMMAR } from './grammar';

const ARTICLES = ['the', 'a', 'an'];
const RELATIVE_PRONOUNS = ['who', 'which'];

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
    return findFirstWordTag(token);
  }
  if (isCapitalized(token.text)) {
    const isOpenClass = ['NOUN', 'VERB', 'ADJ'].includes(token.partOfSpeech);
    return isOpenClass && isCapitalized(previous.text) && previous.start > 0 ? 'PROPN' : null;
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
function findFirstWordTag({ normal }: Token): PartOfSpeech | null {
  if (GRAMMAR.clauseOpeners.includes(normal)) {
    return 'SCONJ';
  }
  return [...GRAMMAR.eventParticiples, ...GRAMMAR.stateParticiples].includes(normal)
    ? 'VERB'
    : null;
}

function isHiddenVerb(previous: Token, token: Token, following: Token[]): boolean {
  if (token.partOfSpeech === 'NOUN') {
    return isVerbTaggedAsNoun(previous, token, following);
  }
  return (
    token.partOfSpeech === 'ADJ' &&
    token.normal.endsWith('ed') &&
    (RELATIVE_PRONOUNS.includes(previous.normal) || isNoun(previous)) &&
    following[0]?.partOfSpeech !== 'NOUN'
  );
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
    return takesClause;
  }
  // A bracket or the point of `et al.` ends a subject whose number is unknown.
  if ([...RELATIVE_PRONOUNS, ')', '.'].includes(previous.normal)) {
    return takesObject || takesClause;
  }
  const agrees = token.normal.endsWith('s') !== previous.normal.endsWith('s');
  return isNoun(previous) && agrees && (takesObject || takesInfinitive || takesClause);
}

function isNoun({ partOfSpeech }: Token): boolean {
  return partOfSpeech === 'NOUN' || partOfSpeech === 'PROPN';
}
