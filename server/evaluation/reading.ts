import { findWords } from '@offcuff/domain';
import { z } from 'zod';

import { Dictionary } from '../src/language/dictionary/dictionary';
import type { TermDefinition, TermQuery } from '../src/language/dictionary/term-definition';
import { loadPhraseLexicon } from '../src/language/phrases/phrase-lexicon';
import { isCapitalized } from '../src/language/text/letter-case';
import { splitSentences } from '../src/language/text/split-sentences';
import { tokenizeText, type PartOfSpeech } from '../src/language/text/tokenize';
import { isRareWord } from '../src/language/text/word-frequency';
import { drawSample } from './draw-sample';
import { readJsonLines } from './json-lines';

const SAMPLE_SIZE = 100;
const CONTENT_TAGS = new Set<PartOfSpeech>(['NOUN', 'VERB', 'ADJ', 'ADV']);
const articleSchema = z.object({ body: z.string() });
const dictionary = new Dictionary(loadPhraseLexicon());

/** Leaves out names and numbers. */
function listContentWordQueries(sentence: string): TermQuery[] {
  const contentTokens = tokenizeText(sentence).filter(({ partOfSpeech }) =>
    CONTENT_TAGS.has(partOfSpeech),
  );
  return findWords(sentence)
    .filter(({ text }) => !/\d/.test(text))
    .filter((word) => contentTokens.some(({ start }) => start >= word.start && start < word.end))
    .map(({ text }) => ({ term: text, sentence }));
}

/** Prints the share of `queries` that get a definition. */
function printCoverage(queries: TermQuery[]): void {
  const definitions = queries.map((query) => dictionary.defineTerm(query));
  const getPercentage = (isCounted: (definition: TermDefinition) => boolean): string =>
    `${((100 * definitions.filter(isCounted).length) / definitions.length).toFixed(1)}%`;

  console.table({
    contentWordCount: definitions.length,
    defined: getPercentage(({ senses }) => senses.length > 0),
    explainedByPartsOnly: getPercentage(
      ({ senses }) => senses[0]?.definition.includes(') + “') === true,
    ),
    withPronunciation: getPercentage(({ pronunciation }) => pronunciation !== null),
  });
}

/** Prints the senses of rare lowercase words for reading, as JSON Lines. */
function printSample(queries: TermQuery[], seed: string): void {
  const sample = drawSample(
    queries.filter(({ term }) => isRareWord(term) && !isCapitalized(term)),
    { count: SAMPLE_SIZE, seed, getKey: ({ term, sentence }) => `${term} ${sentence}` },
  );
  for (const query of sample) {
    const senses = dictionary.defineTerm(query).senses.map(({ definition }) => definition);
    console.log(JSON.stringify({ ...query, senses }));
  }
}

const [articlesPath, seed] = process.argv.slice(2);
if (articlesPath === undefined) {
  throw new Error('Usage: eval:reading ARTICLES_JSONL [SAMPLE_SEED]');
}
const queries = readJsonLines(articlesPath, articleSchema)
  .flatMap(({ body }) => splitSentences(body))
  .flatMap((sentence) => listContentWordQueries(sentence.text));
if (seed === undefined) {
  printCoverage(queries);
} else {
  printSample(queries, seed);
}
