import { describe, expect, it } from 'vitest';

import { replaceVerbPattern, VERB_PATTERNS } from './replace-verb-patterns';

describe.each(VERB_PATTERNS)('the pattern of $plainVerb', ({ example, counterExample }) => {
  it('rewrites its example', () => {
    expect(replaceVerbPattern(example.input)).toBe(example.output);
  });

  it('leaves its counter-example', () => {
    expect(replaceVerbPattern(counterExample)).toBe(counterExample);
  });
});
