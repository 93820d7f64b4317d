import { buildRegularPast } from '../text/inflection';
import { isCapitalized } from '../text/letter-case';
import type { PartOfSpeech, Token } from '../text/tokenize';
import { getZipfFrequency, isCorpusWord, isUsuallyCapitalized } from '../text/word-frequency';
import { GRAMMAR } from './grammar';
import { isHiddenPluralVerb, isHiddenVerb } from './hidden-verbs';

/** Surnames that are also common nouns are short: `Wood`, `Baker`, `Bishop`. */
const MAX_SURNAME_HOMOGRAPH_LENGTH = 6;

/** Corrects the tagger's frequent errors that would hide a clause's verb or invent one. */
export function correctTags(tokens: Token[]): Token[] {
  return tokens.map((token, index) => {
    const partOfSpeech =
      findCorrectTag(tokens.slice(0, index), token, tokens.slice(index + 1)) ?? token.partOfSpeech;
    const lemma = partOfSpeech === 'VERB' ? findVerbLemma(token) : token.lemma;
    return { ...token, partOfSpeech, lemma };
  });
}

/** A past form that the tagger took for an adjective is its own lemma: `preferred`. */
function findVerbLemma({ normal, lemma }: Token): string {
  const stems =
    normal === lemma && /[^e]ed$/.test(normal)
      ? [/d$/, /ed$/, /.ed$/].map((suffix) => normal.replace(suffix, ''))
      : [];
  const lemmas = stems.filter((stem) => buildRegularPast(stem) === normal && isCorpusWord(stem));
  return (
    lemmas.sort((first, second) => getZipfFrequency(second) - getZipfFrequency(first))[0] ?? lemma
  );
}

function findCorrectTag(preceding: Token[], token: Token, following: Token[]): PartOfSpeech | null {
  const previous = preceding.at(-1);
  if (previous === undefined) {
    return findFirstWordTag(token, following[0]);
  }
  if (isCapitalized(token.text)) {
    if (token.partOfSpeech === 'AUX') {
      // `Will Ray`, unless it starts a quoted question.
      return previous.partOfSpeech !== 'PUNCT' || previous.text === ',' ? 'PROPN' : null;
    }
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

  return isHiddenVerb(previous, token, following) ||
    isHiddenPluralVerb(preceding, token, following[0])
    ? 'VERB'
    : null;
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
