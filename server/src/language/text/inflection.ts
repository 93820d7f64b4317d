import { z } from 'zod';

import { readContentFile } from '../../content-files';
import { getZipfFrequency } from './word-frequency';

export interface VerbForms {
  base: string;
  thirdPerson: string;
  past: string;
  participle: string;
  gerund: string;
}

const irregularVerbsSchema = z.record(z.string(), z.tuple([z.string(), z.string()]));
const irregularVerbs = new Map(
  Object.entries(readContentFile('inflection/irregular-verbs.yaml', irregularVerbsSchema)),
);
const irregularPlurals = new Map(
  Object.entries(
    readContentFile('inflection/irregular-nouns.yaml', z.record(z.string(), z.string())),
  ),
);
const IRREGULAR_THIRD_PERSONS = new Map([
  ['be', 'is'],
  ['have', 'has'],
]);

const CONSONANT_AND_Y = /[^aeiou]y$/;
const SHORT_FINAL_SYLLABLE = /(?:[^aeiou]|qu)[aeiou][bdgklmnprtvz]$/;
const SINGLE_SYLLABLE = /^(?:[^aeiouy]|qu)+[aeiou][^aeiou]$/;

/** Returns the inflected forms of the lowercase, single-word verb `lemma`. */
export function conjugateVerb(lemma: string): VerbForms {
  const regularPast = buildRegularPast(lemma);
  const [past, participle] = irregularVerbs.get(lemma) ?? [regularPast, regularPast];
  const thirdPerson = /[^aeiou]o$/.test(lemma) ? `${lemma}es` : appendS(lemma);
  return {
    base: lemma,
    thirdPerson: IRREGULAR_THIRD_PERSONS.get(lemma) ?? thirdPerson,
    past,
    participle,
    gerund: buildGerund(lemma),
  };
}

/** Returns the plural of the lowercase noun `lemma`. */
export function pluralizeNoun(lemma: string): string {
  return irregularPlurals.get(lemma) ?? appendS(lemma);
}

/** Returns the `-ed` form of `lemma`, whether or not the verb is regular. */
export function buildRegularPast(lemma: string): string {
  if (lemma.endsWith('e')) {
    return `${lemma}d`;
  }
  if (CONSONANT_AND_Y.test(lemma)) {
    return `${lemma.slice(0, -1)}ied`;
  }
  return `${getSuffixStem(lemma)}ed`;
}

function buildGerund(lemma: string): string {
  if (lemma.endsWith('ie')) {
    return `${lemma.slice(0, -2)}ying`;
  }
  if (lemma !== 'be' && /[^eoy]e$/.test(lemma)) {
    return `${lemma.slice(0, -1)}ing`;
  }
  return `${getSuffixStem(lemma)}ing`;
}

function appendS(lemma: string): string {
  if (CONSONANT_AND_Y.test(lemma)) {
    return `${lemma.slice(0, -1)}ies`;
  }
  return /(?:[sxz]|[cs]h)$/.test(lemma) ? `${lemma}es` : `${lemma}s`;
}

/** Doubling depends on stress (`preferring`, `offering`), so the more frequent spelling decides. */
function getSuffixStem(lemma: string): string {
  if (/[aeiou].*ic$/.test(lemma)) {
    return `${lemma}k`;
  }
  if (!SHORT_FINAL_SYLLABLE.test(lemma)) {
    return lemma;
  }
  const doubledStem = lemma + lemma.slice(-1);
  const isDoubled =
    SINGLE_SYLLABLE.test(lemma) || getStemFrequency(doubledStem) > getStemFrequency(lemma);
  return isDoubled ? doubledStem : lemma;
}

function getStemFrequency(stem: string): number {
  return getZipfFrequency(`${stem}ed`) + getZipfFrequency(`${stem}ing`);
}
