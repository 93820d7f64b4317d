import { describe, expect, it } from 'vitest';

import { splitSentences } from './split-sentences';

describe('splitSentences', () => {
  it.each([
    ['Dr. Osei et al. saw a 3.5% drop in the U.S. market (see Fig. 2). It lasted.', 2],
    ['We tested Go, Rust, etc. None was faster.', 2],
    ['The U.S. Senate voted. “Why?” she asked.', 2],
    ['Hi Sam,\r\n\r\nThanks', 2],
    [' \n ', 0],
  ])('finds in %j a sentence count of %i', (text, expectedCount) => {
    expect(splitSentences(text)).toHaveLength(expectedCount);
  });

  it('returns offsets into the whole text', () => {
    expect(splitSentences('  Go.\n\nAsk Dr. Wu. ')).toEqual([
      { text: 'Go.', start: 2, end: 5 },
      { text: 'Ask Dr. Wu.', start: 7, end: 18 },
    ]);
  });
});
