import { randomUUID } from 'node:crypto';

import { getTermKey } from '@offcuff/domain';

import { calculateDigest } from '../../digest';
import type { CheckerItem } from '../../language/checker/checker-item';
import { findSentenceSpan } from '../../language/text/find-sentence-span';
import { splitSentences } from '../../language/text/split-sentences';
import type { UserTransaction } from '../accounts/user-transaction';
import { listIgnoredOccurrenceKeys, recordMistakes } from '../mistakes/service';
import type { FeedbackItem } from './feedback-store';
import type { CheckRequest } from './schemas';

/** Returns open items for the advice that the learner has not ignored, and records the mistakes. */
export async function createFeedbackItems(
  transaction: UserTransaction,
  { draftId, body }: CheckRequest,
  checkerItems: CheckerItem[],
): Promise<FeedbackItem[]> {
  const ignoredKeys = await listIgnoredOccurrenceKeys(transaction, draftId);
  const sentences = splitSentences(body);
  const items = checkerItems
    .map((item): FeedbackItem => {
      const { start: sentenceStart, end: sentenceEnd } = findSentenceSpan(sentences, item);
      const occurrenceKey = getOccurrenceKey(item, body);
      return {
        ...item,
        id: randomUUID(),
        state: 'open',
        sentenceStart,
        sentenceEnd,
        occurrenceKey,
      };
    })
    .filter(({ occurrenceKey }) => !ignoredKeys.has(occurrenceKey));
  await recordMistakes(transaction, { sourceType: 'writing', sourceId: draftId }, body, items);
  return items;
}

/**
 * Returns `items` for another check of the same text. An accepted item whose wording is back opens
 * under a new id, so that a device's stored state does not apply to it.
 */
export function reopenFeedbackItems(items: FeedbackItem[]): FeedbackItem[] {
  return items
    .filter(({ state }) => state !== 'ignored')
    .map((item) => (item.state === 'open' ? item : { ...item, id: randomUUID(), state: 'open' }));
}

/** Structure advice is about the whole draft, so the word that it highlights is left out. */
function getOccurrenceKey(item: CheckerItem, body: string): string {
  const quote = item.category === 'structure' ? null : getTermKey(body.slice(item.start, item.end));
  return calculateDigest([item.ruleId, item.patternId, quote]);
}
