import { LEVELS } from '@offcuff/domain';
import { z } from 'zod';

import { estimateDifficulty } from '../src/language/difficulty/estimate-difficulty';
import { readJsonLines } from './json-lines';

// Usage: eval:difficulty LEVELS_JSONL, with one `{level, text}` record a line.

const CORPUS_LEVELS = ['elementary', 'intermediate', 'advanced'] as const;
const recordSchema = z.object({ level: z.enum(CORPUS_LEVELS), text: z.string() });

const levelDistances = readJsonLines(process.argv[2] ?? '', recordSchema).map(({ level, text }) =>
  Math.abs(CORPUS_LEVELS.indexOf(level) - LEVELS.indexOf(estimateDifficulty(text))),
);

console.table({
  textCount: levelDistances.length,
  sameLevelCount: levelDistances.filter((distance) => distance === 0).length,
  withinOneLevelCount: levelDistances.filter((distance) => distance <= 1).length,
});
