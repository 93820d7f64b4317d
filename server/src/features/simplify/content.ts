import { z } from 'zod';

import { readContentDirectory, readContentText } from '../../content-files';
import { calculateDigest } from '../../digest';

export interface SimplifyContent {
  prompt: string;
  /** Changes with the prompt, the lexicon and `RULES_VERSION`, so that an upgrade misses the cache. */
  version: string;
}

/** Increment when a change under `src/language/simplifier/` alters the output. */
const RULES_VERSION = 4;

export function readSimplifyContent(): SimplifyContent {
  const prompt = readContentText('prompts/simplify.md');
  const files = ['simplifier', 'simplifier/grammar', 'simplifier/lexicon'].map((directory) =>
    readContentDirectory(directory, z.unknown()),
  );
  return { prompt, version: calculateDigest([RULES_VERSION, prompt, files]) };
}
