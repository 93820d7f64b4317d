import { getTermKey } from '@offcuff/domain';
import { dictionary as cmuDictionary } from 'cmu-pronouncing-dictionary';
import { z } from 'zod';

import { readContentFile } from '../../content-files';
import { PARTS_OF_SPEECH, type SensePartOfSpeech } from './sense';
import { listSpellings } from './spellings';

// prettier-ignore
const IPA_BY_PHONEME: Record<string, string> = {
  AA: 'ɑ', AE: 'æ', AH: 'ʌ', AH0: 'ə', AO: 'ɔ', AW: 'aʊ', AY: 'aɪ', EH: 'ɛ', ER: 'ɝ', ER0: 'ɚ',
  EY: 'eɪ', IH: 'ɪ', IY: 'i', OW: 'oʊ', OY: 'ɔɪ', UH: 'ʊ', UW: 'u',
  CH: 'tʃ', DH: 'ð', G: 'ɡ', HH: 'h', JH: 'dʒ', NG: 'ŋ', SH: 'ʃ', TH: 'θ', Y: 'j', ZH: 'ʒ',
};
const STRESS_MARKS: Record<string, string> = { 1: 'ˈ', 2: 'ˌ' };
/** The longest consonant cluster at the end of a string that can begin an English syllable. */
const SYLLABLE_ONSET = /(?:s?[pkbɡf][lrj]|s?[tdθʃ]r|s?[tkɡ]w|[mvh]j|s[ptkmnlw]|tʃ|dʒ|[^ŋ])?$/;

type VariantRule = { spelling: RegExp } & Partial<Record<SensePartOfSpeech, RegExp>>;

/** What marks the variant of each part of speech, in order of precedence. */
const VARIANT_RULES: VariantRule[] = [
  // `a REcord`, `to reCORD`
  { spelling: /./, verb: /^\D*[02].*1/, noun: /^\D*1/ },
  // The last vowel is weak in `an estimate`, and full in `to estimate`.
  { spelling: /ate$/, verb: /EY2 T$/, noun: /H0 T$/, adjective: /H0 T$/ },
  // The last consonant is voiced in `to use`, and not in `a use`.
  { spelling: /[ou]se$/, verb: /Z$/, noun: /S$/, adjective: /S$/ },
];

const HETERONYMS = new Map(
  Object.entries(
    readContentFile(
      'dictionary/heteronyms.yaml',
      z.record(z.string(), z.partialRecord(z.enum(PARTS_OF_SPEECH), z.string())),
    ),
  ),
);

/** Returns the American pronunciation of `term` in IPA, or null if CMUdict lacks one of its words. */
export function getPronunciation(term: string, partOfSpeech: SensePartOfSpeech): string | null {
  // CMUdict reads a dotted abbreviation such as `U.S.` as one word.
  if (term.includes('.')) {
    return null;
  }
  const words = getTermKey(term).split(/[ ,-]+/);
  const transcriptions = words.flatMap((word) => findTranscription(word, partOfSpeech) ?? []);
  return transcriptions.length === words.length ? transcriptions.map(convertToIpa).join(' ') : null;
}

function findTranscription(word: string, partOfSpeech: SensePartOfSpeech): string | undefined {
  const spelling = listSpellings(word).find((candidate) => Object.hasOwn(cmuDictionary, candidate));
  if (spelling === undefined) {
    return undefined;
  }
  return HETERONYMS.get(spelling)?.[partOfSpeech] ?? selectVariant(spelling, partOfSpeech);
}

function selectVariant(spelling: string, partOfSpeech: SensePartOfSpeech): string | undefined {
  let variants = [spelling, `${spelling}(2)`, `${spelling}(3)`].flatMap(
    (key) => cmuDictionary[key] ?? [],
  );
  for (const rule of VARIANT_RULES.filter((candidate) => candidate.spelling.test(spelling))) {
    const matches = variants.filter((variant) => rule[partOfSpeech]?.test(variant));
    variants = matches.length > 0 ? matches : variants;
  }
  return variants[0];
}

function convertToIpa(transcription: string): string {
  const phonemes = transcription.replace(/ #.*/, '').split(' ');
  const hasSeveralSyllables = phonemes.filter(isVowel).length > 1;

  let ipa = '';
  let consonants = '';
  for (const phoneme of phonemes) {
    if (isVowel(phoneme)) {
      const stressMark = hasSeveralSyllables ? (STRESS_MARKS[phoneme.slice(-1)] ?? '') : '';
      const onsetIndex = ipa === '' ? 0 : consonants.search(SYLLABLE_ONSET);
      ipa += consonants.slice(0, onsetIndex) + stressMark + consonants.slice(onsetIndex);
      ipa += convertPhoneme(phoneme);
      consonants = '';
    } else {
      consonants += convertPhoneme(phoneme);
    }
  }
  return ipa + consonants;
}

function isVowel(phoneme: string): boolean {
  return /\d$/.test(phoneme);
}

function convertPhoneme(phoneme: string): string {
  const unstressedPhoneme = phoneme.replace(/\d$/, '');
  return IPA_BY_PHONEME[phoneme] ?? IPA_BY_PHONEME[unstressedPhoneme] ?? phoneme.toLowerCase();
}
