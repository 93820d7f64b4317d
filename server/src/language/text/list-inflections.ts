import { getTermKey } from '@offcuff/domain';

import { type PartOfSpeech, tokenizeText } from './tokenize';

const INFLECTED_TAGS: PartOfSpeech[] = ['NOUN', 'VERB', 'ADJ'];

export interface Inflection {
  /** The term key of the word as it is written. */
  key: string;
  baseForm: string;
}

/** Returns each inflected word of `text` once, with the base form of its first inflected use. */
export function listInflections(text: string): Inflection[] {
  const baseFormsByKey = new Map<string, string>();
  for (const token of tokenizeText(text)) {
    const key = getTermKey(token.text);
    const isInflected = INFLECTED_TAGS.includes(token.partOfSpeech) && token.lemma !== token.normal;
    if (isInflected && !baseFormsByKey.has(key)) {
      baseFormsByKey.set(key, token.lemma);
    }
  }
  return Array.from(baseFormsByKey, ([key, baseForm]) => ({ key, baseForm }));
}
