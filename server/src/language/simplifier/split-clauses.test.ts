import { expect, it } from 'vitest';
import { z } from 'zod';

import { readContentFile } from '../../content-files';
import { splitSentences } from '../text/split-sentences';
import { simplifySentence } from './simplify-sentence';

const examples = readContentFile(
  'simplifier/examples/splits.yaml',
  z.array(z.strictObject({ name: z.string(), input: z.string(), output: z.string() })),
);
const counterExamples = readContentFile(
  'simplifier/examples/non-splits.yaml',
  z.array(z.strictObject({ name: z.string(), input: z.string() })),
);

it.each(examples)('splits $name', ({ input, output }) => {
  expect(simplifySentence(input)).toBe(output);
});

it.each(counterExamples)('does not split $name', ({ input }) => {
  expect(splitSentences(simplifySentence(input))).toHaveLength(1);
});
