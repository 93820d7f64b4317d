import { conjugateVerb } from '../text/inflection';
import type { Token } from '../text/tokenize';
import { isCorpusWord } from '../text/word-frequency';
import { GRAMMAR } from './grammar';

const ARTICLES = ['the', 'a', 'an'];
const RELATIVE_PRONOUNS = ['who', 'which'];

export function isHiddenVerb(previous: Token, token: Token, following: Token[]): boolean {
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
    return takesClause || takesInfinitive || (takesObject && /[^s]s$/.test(token.normal));
  }
  if (previous.normal === 'who' && isPluralToken(token)) {
    return next?.partOfSpeech !== 'VERB' && next?.partOfSpeech !== 'AUX';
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

/** `the lakes dry up`, `genes that damage normal cells` and `most genes in a cell place the…` */
export function isHiddenPluralVerb(
  preceding: Token[],
  token: Token,
  next: Token | undefined,
): boolean {
  const [beforePrevious, previous] = [preceding.at(-2), preceding.at(-1)];
  const canBeVerb =
    ['NOUN', 'ADJ'].includes(token.partOfSpeech) &&
    token.normal === token.lemma &&
    isCorpusWord(conjugateVerb(token.lemma).past);
  if (!canBeVerb || previous === undefined || next === undefined) {
    return false;
  }
  if (previous.normal === 'that') {
    return (
      isPluralToken(beforePrevious) &&
      token.partOfSpeech === 'NOUN' &&
      (next.partOfSpeech === 'ADJ' || ARTICLES.includes(next.normal))
    );
  }
  const isFirstVerb =
    preceding.some(isPluralToken) &&
    !preceding.some((word) => ['VERB', 'AUX', 'PUNCT'].includes(word.partOfSpeech)) &&
    preceding[0]?.partOfSpeech !== 'ADP';
  return (
    (isPluralToken(previous) && ['up', 'out'].includes(next.normal)) ||
    (isFirstVerb && isNoun(previous) && ARTICLES.includes(next.normal))
  );
}

function isNoun({ partOfSpeech }: Token): boolean {
  return partOfSpeech === 'NOUN' || partOfSpeech === 'PROPN';
}

function isPluralToken(token: Token | undefined): boolean {
  return (
    token?.partOfSpeech === 'NOUN' && token.normal.endsWith('s') && token.normal !== token.lemma
  );
}
