import { z } from 'zod';

import { createChecker } from '../src/language/checker/checker';
import { applyItems } from '../src/language/checker/corrected-text';
import { normalizeTypography } from '../src/language/text/tokenize';
import { readJsonLines } from './json-lines';

// Accepts every suggestion in each faulty sentence, and prints those that miss a listed correction.

const sentenceSchema = z.object({
  kind: z.string(),
  text: z.string(),
  corrections: z.array(z.string()),
});

const [sentencesPath] = process.argv.slice(2);
if (sentencesPath === undefined) {
  throw new Error('Usage: npm run eval:sentences -- SENTENCES_JSONL');
}

const checker = await createChecker();
const counts = { listedCorrection: 0, otherChange: 0, unchanged: 0 };

for (const { kind, text, corrections } of readJsonLines(sentencesPath, sentenceSchema)) {
  const result = applyItems(text, await checker.checkText({ text, mode: 'writing' }));
  if (corrections.map(normalizeTypography).includes(normalizeTypography(result))) {
    counts.listedCorrection += 1;
  } else if (result === text) {
    counts.unchanged += 1;
    console.log(`Unchanged (${kind}): ${text}`);
  } else {
    counts.otherChange += 1;
    console.log(`Changed (${kind}): ${text}\n  to: ${result}`);
  }
}
console.log(counts);
