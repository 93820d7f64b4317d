import { findWords } from '@offcuff/domain';

import { normalizeTypography } from '../text/tokenize';

const CONTRACTIONS: [pattern: RegExp, expansion: string][] = [
  [/\b(?:can't|cannot)\b/g, 'can not'],
  [/\bwon't\b/g, 'will not'],
  [/\bshan't\b/g, 'shall not'],
  [/\blet's\b/g, 'let us'],
  [/n't\b/g, ' not'],
  [/'m\b/g, ' am'],
  [/'re\b/g, ' are'],
  [/'ve\b/g, ' have'],
  [/'ll\b/g, ' will'],
  [/'d(?= (?:been|better|had|known|\w+[^e]ed)\b)/g, ' had'],
  [/'d\b/g, ' would'],
  [/'s(?= (?:been|got|had)\b)/g, ' has'],
  // A possessive is expanded too. That is harmless, because both sides of a comparison get it.
  [/'s\b/g, ' is'],
];

/** Returns the words of `text` in lowercase, with contractions expanded and no punctuation. */
export function normalizeAnswer(text: string): string {
  const expandedText = CONTRACTIONS.reduce(
    (result, [pattern, expansion]) => result.replace(pattern, expansion),
    normalizeTypography(text).normalize('NFKC').toLowerCase(),
  );
  return findWords(expandedText.replaceAll('-', ' '))
    .map((word) => word.text)
    .join(' ');
}

/** Returns whether `text` holds `words` in sequence, once both are normalized. */
export function containsWords(text: string, words: string): boolean {
  return ` ${normalizeAnswer(text)} `.includes(` ${normalizeAnswer(words)} `);
}
