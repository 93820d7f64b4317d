import { countWords, findWords, getTermKey, trimTerm } from '@offcuff/domain';

import type { FeedbackItem } from '@/api/writing';
import type { NewWord } from '@/stores/wordStore';

import { quoteItem } from './quoteItem';

/** Returns what `item` teaches, or null if it only deletes words or changes marks or layout. */
export function extractPhrase(
  body: string,
  item: FeedbackItem,
): Pick<NewWord, 'term' | 'definition'> | null {
  if (item.phrase) {
    return item.phrase;
  }
  const { before, original } = quoteItem(body, item);
  const term = trimTerm(item.suggestion ?? '');
  const hasNewWords = countWords(term) > 0 && getWordsKey(term) !== getWordsKey(original);
  if (!hasNewWords || item.category === 'structure') {
    return null;
  }
  if (item.category !== 'grammar') {
    return { term };
  }
  // A dictionary cannot explain `in`, but the item's message explains `interested in`.
  return { term: countWords(term) > 1 ? term : trimTerm(before + term), definition: item.message };
}

function getWordsKey(text: string): string {
  return findWords(text)
    .map((word) => getTermKey(word.text))
    .join(' ');
}
