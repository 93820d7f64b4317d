import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { countWords, findWords, READING_LIMITS } from '@offcuff/domain';
import { z } from 'zod';

import { simplifySentence } from '../src/language/simplifier/simplify-sentence';
import { splitSentences } from '../src/language/text/split-sentences';
import { isRareWord } from '../src/language/text/word-frequency';
import { drawSample } from './draw-sample';
import { readJsonLines } from './json-lines';

const USAGE = `Usage: eval:simplify predict SENTENCES_JSONL OUTPUT_JSONL
       eval:simplify coverage ARTICLES_JSONL
       eval:simplify sample ARTICLES_JSONL SEED`;
const MAX_SHORT_WORD_COUNT = 20;
const SAMPLE_SIZE = 50;

/** Writes one `{id, simplified}` line per sentence, for a SARI scorer. */
function writePredictions(dataPath: string, outputPath: string): void {
  const lines = readJsonLines(dataPath, z.object({ id: z.string(), text: z.string() })).map(
    ({ id, text }) => JSON.stringify({ id, simplified: simplifySentence(text) }),
  );
  writeFileSync(path.resolve(process.env.INIT_CWD ?? '.', outputPath), `${lines.join('\n')}\n`);
}

function simplifyLongSentences(dataPath: string): { original: string; simplified: string }[] {
  return readJsonLines(dataPath, z.object({ body: z.string() }))
    .flatMap(({ body }) => splitSentences(body).map(({ text }) => text))
    .filter(
      (text) =>
        countWords(text) > MAX_SHORT_WORD_COUNT &&
        countWords(text) <= READING_LIMITS.maxSimplifyWordCount,
    )
    .map((original) => ({ original, simplified: simplifySentence(original) }));
}

function countLongestSentenceWords(text: string): number {
  return Math.max(...splitSentences(text).map((sentence) => countWords(sentence.text)));
}

function countRareWords(text: string): number {
  return findWords(text).filter((word) => isRareWord(word.text)).length;
}

function printCoverage(dataPath: string): void {
  const results = simplifyLongSentences(dataPath);
  const simplerResults = results.filter(
    ({ original, simplified }) =>
      countLongestSentenceWords(simplified) < countLongestSentenceWords(original) ||
      countRareWords(simplified) < countRareWords(original),
  );
  console.table({
    sentenceCount: results.length,
    changedCount: results.filter(({ original, simplified }) => original !== simplified).length,
    simplerCount: simplerResults.length,
  });
}

/** Prints distinct changed sentences for reading. `seed` determines the draw. */
function printSample(dataPath: string, seed: string): void {
  const results = drawSample(
    simplifyLongSentences(dataPath).filter(({ original, simplified }) => original !== simplified),
    { count: SAMPLE_SIZE, seed, getKey: ({ original }) => original },
  );
  for (const { original, simplified } of results) {
    console.log(`${original}\n${simplified}\n`);
  }
}

const [command, dataPath, option] = process.argv.slice(2);
if (command === 'predict' && dataPath && option) {
  writePredictions(dataPath, option);
} else if (command === 'coverage' && dataPath) {
  printCoverage(dataPath);
} else if (command === 'sample' && dataPath && option) {
  printSample(dataPath, option);
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
