import { countWords } from '@offcuff/domain';

import type { FeedbackItem } from '@/api/writing';

const PREVIOUS_WORD = /(?:\S{1,30} )?\S{0,30}$/;
const NEXT_WORD = /^\S{0,30}(?: \S{1,30})?/;

interface ItemQuote {
  before: string;
  original: string;
  after: string;
}

/** A single word such as `about` says little alone, so it is quoted with its neighbors. */
export function quoteItem(body: string, item: FeedbackItem): ItemQuote {
  const spanText = body.slice(item.start, item.end);
  const original = spanText.trim();
  if (countWords(original) > 1) {
    return { before: '', original, after: '' };
  }
  const start = item.start + spanText.indexOf(original);
  return {
    before: PREVIOUS_WORD.exec(body.slice(item.sentenceStart, start))?.[0] ?? '',
    original,
    after: NEXT_WORD.exec(body.slice(start + original.length, item.sentenceEnd))?.[0] ?? '',
  };
}
