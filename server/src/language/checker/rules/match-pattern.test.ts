import { describe, expect, it } from 'vitest';

import { analyzeSentence } from '../words/analyze-sentence';
import { fillTemplate } from './fill-template';
import { createPatternMatcher } from './match-pattern';
import { parseTokenPattern } from './token-pattern';

function fillEachMatch(source: string, template: string, text: string): string[] {
  const words = analyzeSentence(text);
  const findMatches = createPatternMatcher(words);
  return findMatches(parseTokenPattern(source)).map((match) =>
    fillTemplate(template, match, words),
  );
}

describe('token patterns', () => {
  it.each([
    ['We do a plan.', 'make'],
    ['She does a plan.', 'makes'],
    ['We did a plan.', 'made'],
    ['We are doing a plan.', 'making'],
  ])('inflects the suggestion like the verb in %j', (text, expected) => {
    expect(fillEachMatch('do~ a plan', 'make~', text)).toEqual([expected]);
  });

  it('chooses the participle after an auxiliary', () => {
    expect(fillEachMatch('make~ a photo', 'take~', 'I have made a photo.')).toEqual(['taken']);
  });

  it('gives back repeated words that the rest of the pattern needs', () => {
    expect(fillEachMatch('^ (_+) late', '$1', 'We are very late today.')).toEqual(['we are very']);
  });

  it('matches a British spelling with the American one', () => {
    expect(fillEachMatch('(color)', '$1', 'Pick a colour.')).toEqual(['colour']);
  });

  it('does not match part of a hyphenated word', () => {
    expect(fillEachMatch('follow', '', 'Send a follow-up.')).toEqual([]);
  });

  it.each(['@missing', ':missing', '<missing>'])('rejects the unknown name %s', (source) => {
    expect(() => parseTokenPattern(source)).toThrow(source);
  });
});
