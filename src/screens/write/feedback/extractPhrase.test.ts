import type { FeedbackItem } from '@/api/writing';
import { createFeedback } from '@test/writingFixtures';

import { extractPhrase } from './extractPhrase';

const BODY = 'In short I am interested on a big role.';

function extractFrom(quote: string, overrides: Partial<FeedbackItem>) {
  const start = BODY.indexOf(quote);
  const span = { start, end: start + quote.length, sentenceEnd: BODY.length };
  return extractPhrase(BODY, { ...createFeedback().items[0], ...span, ...overrides });
}

it('prefers the phrase that the check supplied', () => {
  const phrase = { term: 'be interested in', definition: 'to want something' };

  expect(extractFrom('on', { suggestion: 'in', phrase })).toEqual(phrase);
});

it('keeps a one-word grammar correction with the word before it and its explanation', () => {
  expect(extractFrom('on', { suggestion: 'in', message: 'It takes “in”.' })).toEqual({
    term: 'interested in',
    definition: 'It takes “in”.',
  });
});

it('leaves the definition of a better word to the dictionary', () => {
  expect(extractFrom('big', { suggestion: 'senior', category: 'wordChoice' })).toEqual({
    term: 'senior',
  });
});

it.each([
  ['a comma', 'short', { suggestion: 'short,' }],
  ['a deletion', 'big', { suggestion: '' }],
  ['a sign-off', 'role.', { suggestion: 'role.\n\nBest wishes,', category: 'structure' }],
])('finds no phrase in %s', (_title, quote, overrides) => {
  expect(extractFrom(quote, overrides)).toBeNull();
});
