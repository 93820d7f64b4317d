import numberToWords from 'number-to-words';

import { analyzeSentence, type Word as TaggedWord } from '../../checker/words/analyze-sentence';
import { isPlausibleAs } from '../../checker/words/lexicon';
import { normalizeTypography, type PartOfSpeech } from '../../text/tokenize';
import { GRADING_WORDS } from '../grading-words';
import { normalizeAnswer } from '../normalize-answer';

export type { TaggedWord };

const POSSESSIVE_MARK = "'s";

/** After a pronoun, or before one of these words, `’s` is a verb. */
const POSSESSIVE =
  /(?<!\b(?:it|s?he|that|t?here|who|what|where|how|when|why|let))'s (?!(?:an?|the|not|been|got|about|on|in|\w+(?:ing|ed|ly))\b)/i;
const FORMULA = new RegExp(`\\b(?:${GRADING_WORDS.formulas.join('|')})\\b`, 'g');
const THOUSANDS_SEPARATOR = /(?<=\d),(?=\d{3})/g;
const INTEGER = /\b\d{1,9}\b/g;
const BEFORE_VERB = /^(?:i|we|they|he|she|please|kindly)$/;
const AFTER_VERB = /^(?:me|us|him|them)$/;

/** Tags `text` without its case, punctuation and polite formulas, and with numbers in words. */
export function tagWords(text: string): TaggedWord[] {
  const plainText = spellNumbers(normalizeTypography(text))
    .split(POSSESSIVE)
    .map(normalizeAnswer)
    .join(`${POSSESSIVE_MARK} `)
    .replace(FORMULA, '')
    .replace(/\bi\b/g, 'I');
  const words = analyzeSentence(`${plainText}.`).filter(({ text: word }) => /[^.]/.test(word));
  return words.map((word, index) => ({
    ...word,
    partOfSpeech: correctTag(word, words[index - 1], words[index + 1]),
  }));
}

function spellNumbers(text: string): string {
  return text
    .replaceAll('%', ' percent')
    .replace(THOUSANDS_SEPARATOR, '')
    .replace(INTEGER, (digits) => numberToWords.toWords(Number(digits)));
}

function correctTag(
  word: TaggedWord,
  previousWord: TaggedWord | undefined,
  nextWord: TaggedWord | undefined,
): PartOfSpeech {
  if (word.normal === POSSESSIVE_MARK || GRADING_WORDS.possessives.has(word.normal)) {
    return 'DET';
  }
  const previousText = previousWord?.normal ?? '';
  const isNoun = word.partOfSpeech === 'NOUN' || word.partOfSpeech === 'PROPN';
  const isInVerbPosition =
    (isNoun && AFTER_VERB.test(nextWord?.normal ?? '')) ||
    BEFORE_VERB.test(previousText) ||
    GRADING_WORDS.modals.has(previousText);
  const isMistakenVerb =
    isInVerbPosition &&
    ['NOUN', 'PROPN', 'ADJ', 'ADP', 'INTJ'].includes(word.partOfSpeech) &&
    isPlausibleAs(word.entry, 'VERB') &&
    !BEFORE_VERB.test(word.normal);
  return isMistakenVerb ? 'VERB' : word.partOfSpeech;
}
