import { z } from 'zod';

import { readContentFile } from '../../content-files';

const INFLECTED_PARTS_OF_SPEECH = ['verb', 'noun', 'adjective'] as const;

export interface BaseForm {
  lemma: string;
  partOfSpeech: (typeof INFLECTED_PARTS_OF_SPEECH)[number];
}

const PLURAL_SUFFIXES: [pattern: RegExp, replacement: string][] = [
  [/(?<=.[^s])s$/, ''],
  [/(?<=[sxzo]|[cs]h)es$/, ''],
  [/(?<=..)ies$/, 'y'],
];
const NOUN_SUFFIXES: typeof PLURAL_SUFFIXES = [
  ...PLURAL_SUFFIXES,
  [/ves$/, 'f'],
  [/ves$/, 'fe'],
  [/ses$/, 'sis'],
  [/men$/, 'man'],
  [/ae$/, 'a'],
];
/** A stem such as `hop` doubles its consonant before a suffix, so `hoping` cannot come from it. */
const DOUBLING_STEM = /^[^aeiou]*[aeiou][^aeiouwxy]$/;

const irregularBaseForms = loadIrregularBaseForms();

/**
 * Returns the lemmas that the lowercase `word` could be an inflection of, most likely first. They
 * are not checked against a word list, and the tagger's context plays no part.
 */
export function listBaseForms(word: string): BaseForm[] {
  const verbs = [...replaceSuffixes(word, PLURAL_SUFFIXES), ...listStems(word, /(?:ed|ing)$/)];
  return [
    ...(irregularBaseForms.get(word) ?? []),
    ...createBaseForms(replaceSuffixes(word, NOUN_SUFFIXES), 'noun'),
    ...createBaseForms(verbs, 'verb'),
    ...createBaseForms(listStems(word, /(?:er|est)$/), 'adjective'),
  ];
}

function createBaseForms(lemmas: string[], partOfSpeech: BaseForm['partOfSpeech']): BaseForm[] {
  return lemmas.map((lemma) => ({ lemma, partOfSpeech }));
}

function replaceSuffixes(word: string, suffixes: typeof PLURAL_SUFFIXES): string[] {
  return suffixes
    .filter(([pattern]) => pattern.test(word))
    .map(([pattern, replacement]) => word.replace(pattern, replacement));
}

/** Undoes the spelling changes before a vowel suffix: `hoped`, `hopped`, `tried`. */
function listStems(word: string, suffix: RegExp): string[] {
  const stem = word.replace(suffix, '');
  if (stem === word || !/[aeiouy]/.test(stem)) {
    return [];
  }
  return [
    ...(DOUBLING_STEM.test(stem) ? [] : [stem]),
    `${stem}e`,
    ...(/([^aeiou])\1$/.test(stem) ? [stem.slice(0, -1)] : []),
    ...(stem.endsWith('i') ? [`${stem.slice(0, -1)}y`] : []),
  ];
}

function loadIrregularBaseForms(): Map<string, BaseForm[]> {
  const schema = z.record(
    z.enum(INFLECTED_PARTS_OF_SPEECH),
    z.record(z.string(), z.array(z.string()).min(1)),
  );
  const table = readContentFile('dictionary/irregular-forms.yaml', schema);

  const baseForms = new Map<string, BaseForm[]>();
  for (const partOfSpeech of INFLECTED_PARTS_OF_SPEECH) {
    for (const [lemma, forms] of Object.entries(table[partOfSpeech])) {
      for (const form of forms) {
        baseForms.set(form, [...(baseForms.get(form) ?? []), { lemma, partOfSpeech }]);
      }
    }
  }
  return baseForms;
}
