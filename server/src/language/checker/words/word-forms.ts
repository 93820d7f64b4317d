import { conjugateVerb, pluralizeNoun } from '../../text/inflection';
import { capitalizeText } from '../../text/letter-case';
import type { Word } from './analyze-sentence';
import type { VerbForm } from './lexicon';
import { ADJECTIVES_BY_NOUN, NOUNS_BY_RELATED_WORD, VERBS_BY_NOUN } from './word-families';
import { getVerbForms, isPlural } from './word-features';

const IRREGULAR_ADVERBS = new Map([
  ['good', 'well'],
  ['full', 'fully'],
  ['true', 'truly'],
  ['public', 'publicly'],
]);
const IRREGULAR_COMPARATIVES = new Map([
  ['good', 'better'],
  ['well', 'better'],
  ['bad', 'worse'],
  ['far', 'further'],
]);
const PLURAL_SUBJECTS = new Set(['you', 'we', 'they', 'these', 'those']);
const PARTICIPLE_AUXILIARIES = new Set(['have', 'be', 'get']);

function buildAdverb(adjective: string): string {
  const regularAdverb = `${adjective}ly`
    .replace(/(?<=[^aeiou])yly$/, 'ily')
    .replace(/(?<=[^aeiou])lely$/, 'ly')
    .replace(/icly$/, 'ically');
  return IRREGULAR_ADVERBS.get(adjective) ?? regularAdverb;
}

function buildAdjective(adverb: string): string {
  return adverb
    .replace(/ically$/, 'ic')
    .replace(/ily$/, 'y')
    .replace(/bly$/, 'ble')
    .replace(/ly$/, '');
}

function buildComparative(adjective: string): string {
  const stem = adjective
    .replace(/(?<=^[^aeiou]+[aeiou])[dgmnt]$/, '$&$&')
    .replace(/(?<=[^aeiou])y$/, 'i')
    .replace(/e$/, '');
  return IRREGULAR_COMPARATIVES.get(adjective) ?? `${stem}er`;
}

function buildSuperlative(adjective: string): string {
  const comparative = buildComparative(adjective);
  return comparative === 'better' ? 'best' : comparative.replace(/(?:(?<=wor)se|(?<=e)r)$/, 'st');
}

function getVerbLemma(word: Word): string {
  return word.lemma === 'be' ? 'be' : (word.entry?.verbLemma ?? word.lemma);
}

function convertVerb(form: VerbForm): (word: Word) => string {
  return (word) => conjugateVerb(getVerbLemma(word))[form];
}

/** The conversions that a suggestion names as `$1.conversion`. */
export const WORD_CONVERSIONS: Record<string, (word: Word) => string> = {
  base: convertVerb('base'),
  thirdPerson: convertVerb('thirdPerson'),
  past: convertVerb('past'),
  participle: convertVerb('participle'),
  gerund: convertVerb('gerund'),
  plural: (word) => (isPlural(word) ? word.lowercase : pluralizeNoun(word.lowercase)),
  singular: (word) => word.entry?.singular ?? word.lowercase,
  adverb: (word) => buildAdverb(word.lowercase),
  adjective: (word) => ADJECTIVES_BY_NOUN.get(word.normal) ?? buildAdjective(word.lowercase),
  noun: (word) => NOUNS_BY_RELATED_WORD.get(word.normal) ?? word.lowercase,
  verb: (word) => VERBS_BY_NOUN.get(word.normal) ?? word.lowercase,
  possessive: (word) => word.lowercase.replace(/s$/, "'s"),
  comparative: (word) => buildComparative(word.lowercase),
  superlative: (word) => buildSuperlative(word.lowercase),
  lowercase: (word) => word.lowercase,
  capitalized: (word) => capitalizeText(word.text),
};

/** Returns `lemma` in the number or verb form of `model`, which follows `precedingWords`. */
export function inflectLike(lemma: string, model: Word, precedingWords: Word[]): string {
  if (!model.entry && model.lemma !== 'be') {
    return inflectBySuffix(lemma, model);
  }
  const isVerb = model.lemma === 'be' || getVerbForms(model).length > 0;
  if (!isVerb || (model.partOfSpeech === 'NOUN' && isPlural(model))) {
    return isPlural(model) ? pluralizeNoun(lemma) : lemma;
  }
  if (lemma === 'be' && model.lemma === 'be') {
    return model.normal;
  }
  const previousWord = precedingWords.findLast(
    ({ partOfSpeech, normal }) => partOfSpeech !== 'ADV' && normal !== 'not',
  );
  const form = chooseVerbForm(model, previousWord);
  return lemma === 'be' ? conjugateBe(form, previousWord) : conjugateVerb(lemma)[form];
}

/** For a model that is not an English word, such as `planificated`. */
function inflectBySuffix(lemma: string, { lowercase }: Word): string {
  const { past, gerund, thirdPerson } = conjugateVerb(lemma);
  if (lowercase.endsWith('ed')) {
    return past;
  }
  if (lowercase.endsWith('ing')) {
    return gerund;
  }
  return /[^s]s$/.test(lowercase) ? thirdPerson : lemma;
}

function chooseVerbForm(model: Word, previousWord: Word | undefined): VerbForm {
  const forms = getVerbForms(model);
  const followsAuxiliary = PARTICIPLE_AUXILIARIES.has(previousWord?.lemma ?? '');
  return followsAuxiliary && forms.includes('participle') ? 'participle' : (forms[0] ?? 'base');
}

function conjugateBe(form: VerbForm, subject: Word | undefined): string {
  const isPluralSubject = subject && (PLURAL_SUBJECTS.has(subject.normal) || isPlural(subject));
  if (form === 'base' && subject?.normal === 'i') {
    return 'am';
  }
  if (form === 'base' && isPluralSubject) {
    return 'are';
  }
  if (form === 'past' && isPluralSubject) {
    return 'were';
  }
  return conjugateVerb('be')[form];
}
