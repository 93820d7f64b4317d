import { doSpansOverlap, type TextSpan } from '@offcuff/domain';

import type { CheckerItem } from '../../language/checker/checker-item';
import { applyItems } from '../../language/checker/corrected-text';
import { findSentenceSpan } from '../../language/text/find-sentence-span';
import { splitSentences } from '../../language/text/split-sentences';
import { tokenizeText } from '../../language/text/tokenize';
import type { Wording } from './schemas';

/** A shorter correction, such as `of` to `on`, means nothing without the word next to it. */
const MIN_SELF_CONTAINED_LENGTH = 5;
const MAX_ADDED_TOKEN_COUNT = 3;
const VERB_TAGS = ['VERB', 'AUX'];
const NOUN_TAGS = ['NOUN', 'PROPN'];
const CONTENT_TAGS = [...NOUN_TAGS, 'VERB', 'ADJ', 'ADV'];

export type Correction = CheckerItem & { suggestion: string };

/** Returns the items with a rewrite. The first is the one to show at once: one that teaches a phrase. */
export function rankCorrections(items: CheckerItem[]): Correction[] {
  const corrections = items.filter((item): item is Correction => item.suggestion !== null);
  const firstCorrections = corrections.filter(({ phrase }) => phrase !== null).slice(0, 1);
  return [...new Set([...firstCorrections, ...corrections])];
}

/** Identifies a turn's correction in the mistake history. `rank` is its index in `rankCorrections`. */
export function createOccurrenceKey(turnId: string, rank: number): string {
  return rank === 0 ? turnId : `${turnId}:${rank}`;
}

/** Explains `correction`. Its sentence is a model to copy, so it has all of `corrections` applied. */
export function describeCorrection(
  text: string,
  correction: Correction,
  corrections: Correction[] = [correction],
): Wording {
  const sentenceSpan = findSentenceSpan(splitSentences(text), correction);
  const sentenceCorrections = corrections
    .filter(({ start, end }) => start >= sentenceSpan.start && end <= sentenceSpan.end)
    .sort((first, second) => first.start - second.start);
  const quotedSpan = widenShortSpan(text, correction, sentenceSpan);
  const applyWithin = ({ start, end }: TextSpan, items: CheckerItem[]): string =>
    applyItems(text.slice(0, end), items).slice(start).trim();

  const sentence = applyWithin(sentenceSpan, sentenceCorrections);
  return {
    original: text.slice(quotedSpan.start, quotedSpan.end).trim(),
    suggestion: applyWithin(quotedSpan, [correction]),
    sentence,
    message: correction.message,
    phrase: correction.phrase && { ...correction.phrase, example: sentence },
  };
}

/** Adds what makes a short correction readable: `depends` to `of`, and `a mistake` to `did`. */
function widenShortSpan(text: string, correction: Correction, sentenceSpan: TextSpan): TextSpan {
  const { start, end, suggestion } = correction;
  const tokens = tokenizeText(text).filter(
    (token) => token.partOfSpeech !== 'PUNCT' && doSpansOverlap(token, sentenceSpan),
  );
  const correctedTags = tokens
    .filter((token) => doSpansOverlap(token, correction))
    .map(({ partOfSpeech }) => partOfSpeech);
  const hasContentWord = correctedTags.some((tag) => CONTENT_TAGS.includes(tag));
  if (hasContentWord && suggestion.length >= MIN_SELF_CONTAINED_LENGTH) {
    return correction;
  }

  const previousToken = tokens.findLast((token) => token.start < start);
  const nextTokens = tokens.filter((token) => token.end > end).slice(0, MAX_ADDED_TOKEN_COUNT);
  const lastToken =
    nextTokens.find(({ partOfSpeech }) => NOUN_TAGS.includes(partOfSpeech)) ?? nextTokens[0];
  const widenedEnd = lastToken?.end ?? end;
  if (!previousToken || correctedTags.some((tag) => VERB_TAGS.includes(tag))) {
    return { start, end: widenedEnd };
  }
  // After a noun, a preposition may belong to the words on either side.
  const followsNoun = NOUN_TAGS.includes(previousToken.partOfSpeech);
  return { start: previousToken.start, end: followsNoun ? widenedEnd : end };
}
