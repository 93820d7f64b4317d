const SILENT_H = /^(?:hour|honest|honou?r|heir)/;
const VOWEL_LETTER_WITH_CONSONANT_SOUND =
  /^(?:eu|ewe|onc?e\b|uni(?![mn]|de)|unanim|u[bkrstv][aeiou]|ukr)/;
const INITIALISM = /^[A-Z](?:[A-Z]{0,2}|[^a-zAEIOU]*)s?(?![A-Za-z])/;
const LETTER_NAME_WITH_VOWEL_SOUND = /^[AEFHILMNORSX]/;
const NUMBER_WITH_VOWEL_SOUND = /^(?:8|1[18](?!\d))/;

/** Returns the article that fits the first sound of `nextText`: `an hour`, `a user`, `an MBA`. */
export function chooseIndefiniteArticle(nextText: string): 'a' | 'an' {
  return startsWithVowelSound(nextText.replace(/^[^\p{L}\p{N}]+/u, '')) ? 'an' : 'a';
}

function startsWithVowelSound(text: string): boolean {
  if (INITIALISM.test(text)) {
    return LETTER_NAME_WITH_VOWEL_SOUND.test(text);
  }
  const lowercaseText = text.toLowerCase();
  if (SILENT_H.test(lowercaseText) || NUMBER_WITH_VOWEL_SOUND.test(text)) {
    return true;
  }
  return /^[aeioué]/.test(lowercaseText) && !VOWEL_LETTER_WITH_CONSONANT_SOUND.test(lowercaseText);
}
