import { describe, expect, it } from 'vitest';

import { countWords, findWords } from './words';

describe('countWords', () => {
  it.each([
    ['a well-known fix—don’t wait', 5],
    ['', 0],
    [' - 🎉 … ', 0],
    ['one\u00A0two\r\nthree', 3],
    ['It costs 3,000.50 at 9:30', 5],
    ['first,second', 2],
    ['cafe\u0301 au lait', 3],
  ])('finds in %j a word count of %i', (text, expectedCount) => {
    expect(countWords(text)).toBe(expectedCount);
  });
});

describe('findWords', () => {
  it('leaves quotation marks outside the word', () => {
    const words = findWords("'It's fine', she said.").map(({ text }) => text);

    expect(words).toEqual(["It's", 'fine', 'she', 'said']);
  });

  it('returns UTF-16 offsets', () => {
    expect(findWords('🎉 yes')).toEqual([{ text: 'yes', start: 3, end: 6 }]);
  });
});
