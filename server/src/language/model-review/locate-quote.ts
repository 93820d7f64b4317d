import { findWords, type TextSpan } from '@offcuff/domain';

import type { Sentence } from '../text/split-sentences';
import { normalizeTypography } from '../text/tokenize';

/**
 * Returns the span of `quote` in sentence `sentenceIndex` or, since models miscount, anywhere in
 * `sentences`. Returns null if the quote is absent or ambiguous.
 */
export function locateQuote(
  quote: string,
  sentences: Sentence[],
  sentenceIndex: number,
): TextSpan | null {
  const spansBySentence = sentences.map((sentence) => findQuoteSpans(quote.trim(), sentence));
  const namedSpans = spansBySentence[sentenceIndex] ?? [];
  const [span, ...otherSpans] = namedSpans.length > 0 ? namedSpans : spansBySentence.flat();
  return span && otherSpans.length === 0 ? span : null;
}

/** Returns the occurrences of `quote` that neither start nor end inside a word. */
function findQuoteSpans(quote: string, sentence: Sentence): TextSpan[] {
  const text = normalizeTypography(sentence.text);
  const normalizedQuote = normalizeTypography(quote);
  const words = findWords(text);
  const isInsideWord = (offset: number): boolean =>
    words.some(({ start, end }) => start < offset && offset < end);

  const spans: TextSpan[] = [];
  let start = quote === '' ? -1 : text.indexOf(normalizedQuote);
  while (start !== -1) {
    const end = start + normalizedQuote.length;
    if (!isInsideWord(start) && !isInsideWord(end)) {
      spans.push({ start: sentence.start + start, end: sentence.start + end });
    }
    start = text.indexOf(normalizedQuote, start + 1);
  }
  return spans;
}
