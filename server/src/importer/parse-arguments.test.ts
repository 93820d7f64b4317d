import { describe, expect, it } from 'vitest';

import { readFeedList } from './feed-list';
import { parseImportArguments } from './parse-arguments';

describe('parseImportArguments', () => {
  it('uses the feed list when no input is named', () => {
    expect(parseImportArguments([], '/home')).toEqual(readFeedList());
  });

  it('resolves a file against the working directory and keeps a URL', () => {
    const inputs = parseImportArguments(['a.jsonl', 'https://post.example/feed'], '/home');

    expect(inputs).toEqual([
      { location: '/home/a.jsonl' },
      { location: 'https://post.example/feed' },
    ]);
  });

  it.each([['--source=sport'], ['--licence=CC0']])('answers %s with the usage', (option) => {
    expect(() => parseImportArguments([option, 'a.jsonl'], '/home')).toThrow('Usage:');
  });
});
