export interface TextSpan {
  /** UTF-16 offset, inclusive. */
  start: number;
  /** UTF-16 offset, exclusive. */
  end: number;
}

export interface WordSpan extends TextSpan {
  text: string;
}

// Letters and digits, joined by single apostrophes, hyphens or periods, or by a digit separator.
const WORD_PATTERN =
  /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:(?:['’ʼ´.‐‑\u00AD-]|[,:](?=\p{N}))[\p{L}\p{N}][\p{L}\p{N}\p{M}]*)*/gu;

/** Returns the words of `text`. `well-known`, `don’t` and `3,000` are one word each. */
export function findWords(text: string): WordSpan[] {
  return Array.from(text.matchAll(WORD_PATTERN), (match) => ({
    text: match[0],
    start: match.index,
    end: match.index + match[0].length,
  }));
}

export function countWords(text: string): number {
  return text.match(WORD_PATTERN)?.length ?? 0;
}

export function doSpansOverlap(firstSpan: TextSpan, secondSpan: TextSpan): boolean {
  return firstSpan.start < secondSpan.end && secondSpan.start < firstSpan.end;
}
