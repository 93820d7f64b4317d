import { chooseIndefiniteArticle } from '../../text/indefinite-article';
import { isCapitalized } from '../../text/letter-case';
import type { Word } from './analyze-sentence';
import {
  findLexiconEntry,
  getClassShare,
  isPlausibleAs,
  type OpenClass,
  type VerbForm,
} from './lexicon';

export type WordTest = (word: Word) => boolean;

const MIN_DOMINANT_SHARE = 0.75;
const MIN_FREQUENT_SHARE = 0.35;
const YEAR = /^(?:19|20)\d\d$/;
const CONTENT_TAGS = new Set(['NOUN', 'PROPN', 'VERB', 'AUX', 'ADJ', 'ADV']);
const FINITE_FORMS_OF_BE = new Map<string, VerbForm[]>([
  ['am', []],
  ['are', []],
  ['is', ['thirdPerson']],
  ['were', ['past']],
]);

/** Returns the verb forms that the spelling of `word` allows: `put` has three. */
export function getVerbForms(word: Word): VerbForm[] {
  return FINITE_FORMS_OF_BE.get(word.normal) ?? word.entry?.verbForms ?? [];
}

export function isPlural({ entry, lowercase }: Word): boolean {
  return Boolean(entry?.singular) && entry?.singular !== lowercase;
}

function isSingular({ entry, lowercase }: Word): boolean {
  if (!entry || entry.singular || entry.weights.NOUN === 0) {
    return false;
  }
  return !/[^sui]s$/.test(lowercase);
}

function isComparative({ lowercase, lemma, partOfSpeech }: Word): boolean {
  if (lowercase === 'worse' || lowercase === 'better') {
    return true;
  }
  const isModifier = partOfSpeech === 'ADJ' || partOfSpeech === 'ADV';
  const stems = [lemma, lowercase.slice(0, -'er'.length)];
  const hasAdjectiveStem = stems.some(
    (stem) => stem !== lowercase && getClassShare(findLexiconEntry(stem), 'ADJ') > 0,
  );
  return isModifier && lowercase.endsWith('er') && hasAdjectiveStem;
}

function testVerbForm(form: VerbForm): WordTest {
  return (word) =>
    !word.isName && getVerbForms(word).includes(form) && isPlausibleAs(word.entry, 'VERB');
}

function testClassShare(openClass: OpenClass, minShare: number): WordTest {
  return ({ entry, partOfSpeech, isName }) =>
    !isName && CONTENT_TAGS.has(partOfSpeech) && getClassShare(entry, openClass) >= minShare;
}

/** The tests that a token pattern names as `:feature`. */
export const WORD_FEATURES: Record<string, WordTest> = {
  base: testVerbForm('base'),
  thirdPerson: testVerbForm('thirdPerson'),
  past: testVerbForm('past'),
  participle: testVerbForm('participle'),
  gerund: testVerbForm('gerund'),
  singular: isSingular,
  plural: isPlural,
  comparative: isComparative,
  superlative: ({ lowercase, lemma, partOfSpeech }) =>
    partOfSpeech === 'ADJ' && lowercase.endsWith('st') && lemma !== lowercase,
  mostlyVerb: testClassShare('VERB', MIN_DOMINANT_SHARE),
  mostlyNoun: testClassShare('NOUN', MIN_DOMINANT_SHARE),
  mostlyAdjective: testClassShare('ADJ', MIN_DOMINANT_SHARE),
  oftenVerb: testClassShare('VERB', MIN_FREQUENT_SHARE),
  canBeNoun: ({ entry }) => getClassShare(entry, 'NOUN') > 0,
  canBeAdjective: ({ entry }) => getClassShare(entry, 'ADJ') > 0,
  name: ({ isName }) => isName,
  lowercase: ({ text }) => !isCapitalized(text),
  contracted: ({ text }) => text.includes("'"),
  vowelSound: ({ text }) => chooseIndefiniteArticle(text) === 'an',
  digits: ({ text }) => /^\d[\d,]*$/.test(text),
  ordinal: ({ text }) => /^\d+(?:st|nd|rd|th)$/.test(text),
  year: ({ text }) => YEAR.test(text),
  pastYear: ({ text }) => YEAR.test(text) && Number(text) < new Date().getFullYear(),
  known: ({ entry }) => entry !== undefined,
  clockTime: ({ lowercase }) => /^\d\d?(?::\d\d|(?:[:.]\d\d)?[ap]m\.?)$/.test(lowercase),
};
