import { z } from 'zod';

import { readContentDirectory } from '../../../content-files';
import { conjugateVerb, pluralizeNoun } from '../../text/inflection';
import { SENTENCE_END, SENTENCE_START } from '../words/analyze-sentence';
import { WORD_FAMILY_CLASSES } from '../words/word-families';
import { WORD_FEATURES, type WordTest } from '../words/word-features';

/** What one word must be: `depend~`, `NOUN&!time`, `in|on`, `@weekday`. */
export interface WordCondition {
  test: WordTest;
  /** The only spellings that can pass `test`, or null if they cannot be listed. */
  spellings: string[] | null;
}

interface Alternative extends WordCondition {
  /** Set if the spelling alone decides, so that many alternatives need one lookup. */
  literals?: string[];
}

const UNIVERSAL_TAG =
  /^(?:ADJ|ADP|ADV|AUX|[CS]CONJ|DET|INTJ|NOUN|NUM|PART|PRON|PROPN|PUNCT|SYM|VERB)$/;
const FINAL_PUNCTUATION = /^[.!?]+$/;
const EXTRA_VERB_FORMS = new Map([
  ['be', ['am', 'are', 'were']],
  ['get', ['gotten']],
  ['learn', ['learnt']],
  ['prove', ['proved']],
]);

const classSources = new Map(
  [
    ...readContentDirectory('checker/classes', z.record(z.string(), z.string())),
    WORD_FAMILY_CLASSES,
  ].flatMap((classes) => Object.entries(classes)),
);
const conditionsBySource = new Map<string, WordCondition>();

export function parseWordCondition(source: string): WordCondition {
  const condition =
    conditionsBySource.get(source) ?? combineAlternatives(source.split('|').map(parseConjunction));
  conditionsBySource.set(source, condition);
  return condition;
}

function joinWithOr(first: WordTest, second: WordTest): WordTest {
  return (word) => first(word) || second(word);
}

function joinWithAnd(first: WordTest, second: WordTest): WordTest {
  return (word) => first(word) && second(word);
}

function combineAlternatives(alternatives: Alternative[]): WordCondition {
  const literals = new Set(alternatives.flatMap(({ literals = [] }) => literals));
  const tests = alternatives.filter(({ literals }) => !literals).map(({ test }) => test);
  const isListable = alternatives.every(({ spellings }) => spellings);
  const isLiteral: WordTest = ({ normal, lowercase }) =>
    literals.has(normal) || (lowercase !== normal && literals.has(lowercase));
  return {
    test: (literals.size > 0 ? [isLiteral, ...tests] : tests).reduce(joinWithOr),
    spellings: isListable ? alternatives.flatMap(({ spellings }) => spellings ?? []) : null,
  };
}

function parseConjunction(source: string): Alternative {
  if (!source.includes('&')) {
    return parseAtom(source);
  }
  const atoms = source.split('&').map(parseAtom);
  return {
    test: atoms.map(({ test }) => test).reduce(joinWithAnd),
    spellings: atoms.find(({ spellings }) => spellings)?.spellings ?? null,
  };
}

function parseAtom(source: string): Alternative {
  const [, prefix, name = ''] = /^([!@:])(.+)$/.exec(source) ?? [];
  if (prefix === '@') {
    return parseClass(name);
  }
  const test = prefix === undefined ? findSymbolTest(source) : findPrefixedTest(prefix, name);
  if (test) {
    return { test, spellings: null };
  }

  const literals = source.endsWith('~') ? listInflections(source.slice(0, -1)) : [source];
  return createLiteralCondition(literals.map((literal) => literal.toLowerCase()));
}

function createLiteralCondition(literals: string[]): Alternative {
  return {
    test: (word) => literals.includes(word.normal) || literals.includes(word.lowercase),
    spellings: literals,
    literals,
  };
}

function findSymbolTest(source: string): WordTest | undefined {
  if (UNIVERSAL_TAG.test(source)) {
    return (word) => word.partOfSpeech === source;
  }
  if (source === '_') {
    return (word) => word.text !== '';
  }
  if (source === SENTENCE_START) {
    return (word) => word.text === '' && word.normal === source;
  }
  if (source === SENTENCE_END) {
    return (word) =>
      word.text === '' ? word.normal === source : FINAL_PUNCTUATION.test(word.text);
  }
  return undefined;
}

function findPrefixedTest(prefix: string, name: string): WordTest {
  if (prefix === '!') {
    const { test } = parseAtom(name);
    return (word) => !test(word);
  }
  const test = WORD_FEATURES[name];
  if (!test) {
    throw new Error(`Unknown word feature :${name}`);
  }
  return test;
}

function parseClass(name: string): WordCondition {
  const source = classSources.get(name);
  if (!source) {
    throw new Error(`Unknown word class @${name}`);
  }
  return parseWordCondition(source.trim().split(/\s+/).join('|'));
}

function listInflections(lemma: string): string[] {
  const verbForms = Object.values(conjugateVerb(lemma)) as string[];
  return [...verbForms, ...(EXTRA_VERB_FORMS.get(lemma) ?? []), pluralizeNoun(lemma)];
}
