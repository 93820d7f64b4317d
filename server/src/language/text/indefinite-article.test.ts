import { describe, expect, it } from 'vitest';

import { chooseIndefiniteArticle } from './indefinite-article';

describe('chooseIndefiniteArticle', () => {
  it.each(['idea', 'hour', 'unimportant', 'urgent', 'MBA', '8% rise', '18-month plan', '“open”'])(
    'chooses an before %j',
    (text) => {
      expect(chooseIndefiniteArticle(text)).toBe('an');
    },
  );

  it.each(['plan', 'user', 'university', 'European', 'one-off', 'UK firm', 'NASA probe', '180'])(
    'chooses a before %j',
    (text) => {
      expect(chooseIndefiniteArticle(text)).toBe('a');
    },
  );
});
