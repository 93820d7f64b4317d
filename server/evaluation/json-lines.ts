import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { z } from 'zod';

/** Reads and validates a JSON Lines file. A relative path starts where `npm run` was typed. */
export function readJsonLines<Row>(filePath: string, schema: z.ZodType<Row>): Row[] {
  return readFileSync(path.resolve(process.env.INIT_CWD ?? '.', filePath), 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => schema.parse(JSON.parse(line)));
}
