import { expect, it } from 'vitest';
import { z } from 'zod';

import { readContentFile } from '../../content-files';
import { simplifySentence } from './simplify-sentence';

const examples = readContentFile(
  'simplifier/examples/splits.yaml',
  z.array(z.strictObject({ name: z.string(), input: z.string(), output: z.string() })),
);

it.each(examples)('splits $name', ({ input, output }) => {
  expect(simplifySentence(input)).toBe(output);
});
