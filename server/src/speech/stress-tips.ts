import { findWords } from '@offcuff/domain';
import { z } from 'zod';

import { readContentFile } from '../content-files';
import { formatStress } from './syllables';

export interface StressNote {
  word: string;
  /** The syllables, with the stressed one in capitals: `de·VEL·op`. */
  display: string;
}

export const DIFFICULT_STRESS_WORDS: ReadonlySet<string> = new Set(
  readContentFile('speech/difficult-stress.yaml', z.array(z.string())),
);

/** Returns the first commonly mis-stressed word of `text`. It is no evidence of an error. */
export function findGeneralStressTip(
  text: string,
  excludedWords: readonly string[] = [],
): StressNote | null {
  const word = findWords(text)
    .map((wordSpan) => wordSpan.text.toLowerCase())
    .find(
      (candidate) => DIFFICULT_STRESS_WORDS.has(candidate) && !excludedWords.includes(candidate),
    );
  if (word === undefined) {
    return null;
  }

  const display = formatStress(word);
  return display === null ? null : { word, display };
}
