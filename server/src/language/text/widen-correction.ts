import { doSpansOverlap, type TextSpan } from '@offcuff/domain';

import { type Token, tokenizeText } from './tokenize';

/** A shorter correction, such as `of` to `on`, means nothing without the word next to it. */
const MIN_SELF_CONTAINED_LENGTH = 5;
const MAX_ADDED_TOKEN_COUNT = 3;
const VERB_TAGS = ['VERB', 'AUX'];
const NOUN_TAGS = ['NOUN', 'PROPN'];
/** Tagged as nouns, but never part of an object. */
const TIME_NOUNS = ['today', 'tonight', 'tomorrow', 'yesterday'];
const CONTENT_TAGS = [...NOUN_TAGS, 'VERB', 'ADJ', 'ADV'];

/** Adds what makes a short correction readable: `depends` to `of`, and `a mistake` to `did`. */
export function widenCorrection(
  text: string,
  correction: TextSpan & { suggestion: string },
  sentenceSpan: TextSpan = { start: 0, end: text.length },
): TextSpan {
  const { start, end, suggestion } = correction;
  const tokens = tokenizeText(text).filter((token) => doSpansOverlap(token, sentenceSpan));
  const correctedTokens = tokens.filter((token) => doSpansOverlap(token, correction));
  if (hasTag(correctedTokens, CONTENT_TAGS) && suggestion.length >= MIN_SELF_CONTAINED_LENGTH) {
    return { start, end };
  }

  const previousToken = tokens.findLast((token) => token.start < start);
  const objectEnd = findObjectEnd(tokens.filter((token) => token.end > end)) ?? end;
  const startsClause = !previousToken || previousToken.partOfSpeech === 'PUNCT';
  if (startsClause || hasTag(correctedTokens, VERB_TAGS)) {
    return { start, end: objectEnd };
  }
  // A verb or an adjective governs the preposition after it, so the pair stands alone.
  const isPair =
    hasTag([previousToken], ['VERB', 'ADJ', 'ADV']) && !hasTag(correctedTokens, ['DET']);
  return { start: previousToken.start, end: isPair && start < end ? end : objectEnd };
}

/** Returns the end of the first noun or compound in the next few words, or else of the next word. */
function findObjectEnd(laterTokens: Token[]): number | undefined {
  const clauseEndIndex = laterTokens.findIndex(({ partOfSpeech }) => partOfSpeech === 'PUNCT');
  const nextTokens = laterTokens
    .slice(0, clauseEndIndex < 0 ? undefined : clauseEndIndex)
    .slice(0, MAX_ADDED_TOKEN_COUNT);
  const lastNoun = nextTokens.find(
    (token, index) => isObjectNoun(token) && !isObjectNoun(nextTokens[index + 1]),
  );
  return (lastNoun ?? nextTokens[0])?.end;
}

function isObjectNoun(token: Token | undefined): boolean {
  return token !== undefined && hasTag([token], NOUN_TAGS) && !TIME_NOUNS.includes(token.normal);
}

function hasTag(tokens: Token[], tags: string[]): boolean {
  return tokens.some(({ partOfSpeech }) => tags.includes(partOfSpeech));
}
