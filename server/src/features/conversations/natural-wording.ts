import type { TextSpan } from '@offcuff/domain';

import type { CheckerItem } from '../../language/checker/checker-item';
import { applyItems } from '../../language/checker/corrected-text';
import { findSentenceSpan } from '../../language/text/find-sentence-span';
import { splitSentences } from '../../language/text/split-sentences';
import { widenCorrection } from '../../language/text/widen-correction';
import type { Wording } from './schemas';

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
  const quotedSpan = widenCorrection(text, correction, sentenceSpan);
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
