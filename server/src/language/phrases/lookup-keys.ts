import { getTermKey } from '@offcuff/domain';

import { listBaseForms } from '../dictionary/base-forms';
import { ARTICLES, OBJECT_PLACEHOLDERS, POSSESSIVES, REFLEXIVES } from './word-classes';

const SLOT_WORDS = new Set([
  ...OBJECT_PLACEHOLDERS,
  ...POSSESSIVES,
  ...REFLEXIVES,
  ...["one's", "someone's", "somebody's", 'me', 'you', 'him', 'it', 'us', 'them'],
]);

/** Returns the key that ignores hyphens, articles and slots: `keep in loop`. */
export function getLooseKey(term: string): string {
  return getTermKey(term)
    .split(/[\s,()/-]+/)
    .filter((word) => word !== '' && !ARTICLES.has(word) && !SLOT_WORDS.has(word))
    .join(' ');
}

/** Returns `key`, then its readings without a leading `to` or `be` and with a word uninflected. */
export function listKeyReadings(key: string): string[] {
  const keys = [key, key.replace(/^to /, ''), key.replace(/^(?:to )?(?:be|being|is|are) /, '')];
  return [...new Set([...keys, ...keys.flatMap(listUninflectedKeys)])];
}

function listUninflectedKeys(key: string): string[] {
  const words = key.split(' ');
  return words.flatMap((word, index) =>
    listBaseForms(word)
      .filter(({ partOfSpeech }) => partOfSpeech !== 'adjective')
      .map(({ lemma }) => words.with(index, lemma).join(' ')),
  );
}
