import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LEVELS } from '@offcuff/domain';
import { z } from 'zod';

import { estimateDifficulty } from '../src/language/difficulty/estimate-difficulty';

// Usage: eval:difficulty LEVELS_JSONL, with one `{level, text}` record a line.

const CORPUS_LEVELS = ['elementary', 'intermediate', 'advanced'] as const;
const recordSchema = z.object({ level: z.enum(CORPUS_LEVELS), text: z.string() });

const dataPath = path.resolve(process.env.INIT_CWD ?? '', process.argv[2] ?? '');
const lines = readFileSync(dataPath, 'utf8').trim().split('\n');
const levelDistances = lines.map((line) => {
  const { level, text } = recordSchema.parse(JSON.parse(line));
  return Math.abs(CORPUS_LEVELS.indexOf(level) - LEVELS.indexOf(estimateDifficulty(text)));
});

console.table({
  textCount: levelDistances.length,
  sameLevelCount: levelDistances.filter((distance) => distance === 0).length,
  withinOneLevelCount: levelDistances.filter((distance) => distance <= 1).length,
});
