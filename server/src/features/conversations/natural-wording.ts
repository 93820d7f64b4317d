import { findWords, type TextSpan } from '@offcuff/domain';

import type { CheckerItem } from '../../language/checker/checker-item';
import { splitSentences } from '../../language/text/split-sentences';
import type { Tips } from './schemas';

/** A shorter correction, such as `of` to `on`, means nothing without the word next to it. */
const MIN_SELF_CONTAINED_LENGTH = 5;

export type Correction = CheckerItem & { suggestion: string };

/** Returns the one correction worth showing: one that teaches a phrase, or else the first. */
export function chooseCorrection(items: CheckerItem[]): Correction | undefined {
  const corrections = items.filter((item): item is Correction => item.suggestion !== null);
  return corrections.find(({ phrase }) => phrase !== null) ?? corrections[0];
}

export function describeCorrection(text: string, correction: Correction): Tips['naturalWording'] {
  const sentenceSpan = findSentenceSpan(text, correction);
  const quotedSpan = widenShortSpan(text, correction, sentenceSpan);
  const applyWithin = ({ start, end }: TextSpan): string =>
    (
      text.slice(start, correction.start) +
      correction.suggestion +
      text.slice(correction.end, end)
    ).trim();

  const sentence = applyWithin(sentenceSpan);
  return {
    original: text.slice(quotedSpan.start, quotedSpan.end).trim(),
    suggestion: applyWithin(quotedSpan),
    sentence,
    message: correction.message,
    phrase: correction.phrase && { ...correction.phrase, example: sentence },
  };
}

/** Returns the span of the sentences that `span` touches. */
export function findSentenceSpan(text: string, span: TextSpan): TextSpan {
  const sentences = splitSentences(text);
  return {
    start: sentences.findLast(({ start }) => start <= span.start)?.start ?? 0,
    end: sentences.find(({ end }) => end >= span.end)?.end ?? text.length,
  };
}

function widenShortSpan(text: string, correction: Correction, sentenceSpan: TextSpan): TextSpan {
  if (correction.suggestion.length >= MIN_SELF_CONTAINED_LENGTH) return correction;
  const words = findWords(text);
  const previousWord = words.findLast(
    ({ start }) => start >= sentenceSpan.start && start < correction.start,
  );
  const nextWord = words.find(({ end }) => end > correction.end && end <= sentenceSpan.end);
  return previousWord
    ? { start: previousWord.start, end: correction.end }
    : { start: correction.start, end: nextWord?.end ?? correction.end };
}
