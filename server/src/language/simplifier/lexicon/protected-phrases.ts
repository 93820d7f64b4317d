import { z } from 'zod';

import { groupItems } from '../../../collections/group-items';
import { readContentFile } from '../../../content-files';
import type { Word } from '../words';
import { getMatchKey } from './match-key';

const PROTECTED_PHRASES = readContentFile(
  'simplifier/protected-phrases.yaml',
  z.array(z.string()),
).map((phrase) => phrase.split(' ').map(getMatchKey));

const occurrencesByKey = new Map(
  groupItems(
    PROTECTED_PHRASES.flatMap((keys) => keys.map((key, position) => ({ key, position, keys }))),
    ({ key }) => key,
  ),
);

/** True if the word at `index` is part of a fixed term, in any inflection. */
export function isProtected(words: Word[], index: number): boolean {
  return listKeys(words[index])
    .flatMap((key) => occurrencesByKey.get(key) ?? [])
    .some(({ keys, position }) =>
      keys.every((key, offset) => listKeys(words[index - position + offset]).includes(key)),
    );
}

function listKeys(word: Word | undefined): string[] {
  return word === undefined ? [] : [word.text, word.lemma].map(getMatchKey);
}
