import { fillEmptyWordFields } from '@offcuff/domain';

import type { ApiClient } from '@/api/client';
import { defineTerm } from '@/api/dictionary';
import { hasErrorCode } from '@/api/errors';
import type { LocalRecord } from '@/sync/localRecord';
import type { RecordStore } from '@/sync/recordStore';

import { parseWordContent } from './wordInput';

/** Leaves most of the user's rate limit for the requests that they make themselves. */
const MAX_LOOKUPS_PER_RUN = 5;

/**
 * Returns a function that looks up synced words that have no definition. An unchanged word is looked
 * up once per launch, so that a term the dictionary lacks is not requested after every sync.
 */
export function createDefinitionLookup(records: RecordStore, api: ApiClient): () => Promise<void> {
  const requestedWords = new WeakSet<LocalRecord<'word'>>();

  async function fillDefinition(requestedWord: LocalRecord<'word'>): Promise<void> {
    const { id, data } = requestedWord;
    if (!data || requestedWords.has(requestedWord)) {
      return;
    }
    requestedWords.add(requestedWord);
    try {
      const { senses } = await defineTerm(api, {
        term: data.term,
        sentence: data.example || undefined,
      });
      const content = senses[0] && parseWordContent({ ...senses[0], term: data.term });
      await records.editRecords((writeRecord, state) => {
        const word = state.records.word.get(id);
        if (content?.definition && word?.data && needsDefinition(word)) {
          writeRecord({
            type: 'word',
            id,
            data: fillEmptyWordFields(word.data, content),
            intent: 'fill',
          });
        }
      });
    } catch (error) {
      // A term with no letters is always refused. Retrying it would block the words after it.
      if (!hasErrorCode(error, 'invalidInput')) {
        requestedWords.delete(requestedWord);
        throw error;
      }
    }
  }

  return async () => {
    const words = [...records.store.getState().records.word.values()]
      .filter((word) => needsDefinition(word) && !requestedWords.has(word))
      .slice(0, MAX_LOOKUPS_PER_RUN);
    for (const word of words) {
      await fillDefinition(word);
    }
  };
}

/** A pending word waits, because a `fill` would replace its queued edit. */
function needsDefinition({ data, isPending }: LocalRecord<'word'>): boolean {
  return data?.definition === '' && !isPending;
}
