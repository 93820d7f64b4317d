import { findWords } from '@offcuff/domain';
import { z } from 'zod';

import { Dictionary } from '../src/language/dictionary/dictionary';
import type { TermDefinition, TermQuery } from '../src/language/dictionary/term-definition';
import { loadPhraseLexicon } from '../src/language/phrases/phrase-lexicon';
import { splitSentences } from '../src/language/text/split-sentences';
import { tokenizeText, type PartOfSpeech } from '../src/language/text/tokenize';
import { readJsonLines } from './json-lines';

// Measures the share of content words that get a definition. Names and numbers are not counted.

const CONTENT_TAGS = new Set<PartOfSpeech>(['NOUN', 'VERB', 'ADJ', 'ADV']);
const articleSchema = z.object({ body: z.string() });

function listContentWordQueries(sentence: string): TermQuery[] {
  const contentTokens = tokenizeText(sentence).filter(({ partOfSpeech }) =>
    CONTENT_TAGS.has(partOfSpeech),
  );
  return findWords(sentence)
    .filter(({ text }) => !/\d/.test(text))
    .filter((word) => contentTokens.some(({ start }) => start >= word.start && start < word.end))
    .map(({ text }) => ({ term: text, sentence }));
}

const [articlesPath] = process.argv.slice(2);
if (articlesPath === undefined) {
  throw new Error('Usage: npm run eval:reading -- ARTICLES_JSONL');
}

const dictionary = new Dictionary(loadPhraseLexicon());
const definitions = readJsonLines(articlesPath, articleSchema)
  .flatMap(({ body }) => splitSentences(body))
  .flatMap((sentence) => listContentWordQueries(sentence.text))
  .map((query) => dictionary.defineTerm(query));

function getPercentage(isCounted: (definition: TermDefinition) => boolean): string {
  return `${((100 * definitions.filter(isCounted).length) / definitions.length).toFixed(1)}%`;
}

console.table({
  contentWordCount: definitions.length,
  defined: getPercentage(({ senses }) => senses.length > 0),
  explainedByPartsOnly: getPercentage(
    ({ senses }) => senses[0]?.definition.includes(') + “') === true,
  ),
  withPronunciation: getPercentage(({ pronunciation }) => pronunciation !== null),
});
