import { z } from 'zod';

import { readContentFile } from '../../content-files';
import type { CandidateSense } from './sense';

type FindBestSense = (key: string) => CandidateSense | undefined;

const MIN_STEM_LENGTH = 4;
const MAX_PART_COUNT = 3;

const meaningsByPrefix = Object.entries(
  readContentFile('dictionary/prefixes.yaml', z.record(z.string(), z.string().min(1))),
);

/** Explains a word that no source lists, such as `nonbinding` or `fuel-efficient`, by its parts. */
export function listCompoundSenses(key: string, findBestSense: FindBestSense): CandidateSense[] {
  const sense = key.includes(' ')
    ? undefined
    : (explainPrefixedWord(key, findBestSense) ?? explainHyphenatedWord(key, findBestSense));
  return sense ? [sense] : [];
}

function explainPrefixedWord(
  key: string,
  findBestSense: FindBestSense,
): CandidateSense | undefined {
  for (const [prefix, meaning] of meaningsByPrefix) {
    const stem = key.startsWith(prefix) ? key.slice(prefix.length).replace(/^-/, '') : '';
    const stemSense = stem.length >= MIN_STEM_LENGTH ? findBestSense(stem) : undefined;
    if (stemSense) {
      const definition = `“${prefix}-” (${meaning}) + ${describePart(stemSense)}`;
      return { ...stemSense, term: key, definition, example: '' };
    }
  }
  return undefined;
}

function explainHyphenatedWord(
  key: string,
  findBestSense: FindBestSense,
): CandidateSense | undefined {
  const parts = key.split('-');
  if (parts.length === 1 || parts.length > MAX_PART_COUNT) {
    return undefined;
  }
  const partSenses = parts.flatMap((part) => findBestSense(part) ?? []);
  if (partSenses.length < parts.length) {
    return undefined;
  }
  const definition = partSenses.map(describePart).join(' + ');
  return { term: key, partOfSpeech: 'phrase', definition, example: '', prior: 0, relatedText: '' };
}

function describePart({ term, definition }: CandidateSense): string {
  return `“${term}” (${definition})`;
}
