import { describe, expect, it } from 'vitest';

import { loadPhraseLexicon, type TermMatch } from './phrase-lexicon';

const lexicon = loadPhraseLexicon();

function getMatchedWords(text: string, { spans }: TermMatch): string[] {
  return spans.map(({ start, end }) => text.slice(start, end));
}

describe('findPhrases', () => {
  it.each([
    ['We pushed it back.', 'push back', ['pushed', 'back']],
    ['They are pushing the product launch back.', 'push back', ['pushing', 'back']],
    ['Hello. She brought up the budget.', 'bring up', ['brought up']],
    ['I’ve made up my mind.', 'make up your mind', ['made up my mind']],
    ['I picked Tom’s brain.', 'pick someone’s brain', ['picked Tom’s brain']],
    ['He raised two serious concerns.', 'raise a concern', ['raised', 'concerns']],
    ['It depends on you.', 'depend on', ['depends on']],
    ['Send me the ACTION ITEMS.', 'action item', ['ACTION ITEMS']],
    ['It was an off-the-cuff remark.', 'off the cuff', ['off-the-cuff']],
    ['We can set it up next week.', 'set up', ['set', 'up']],
  ])('finds the base term and matched words in “%s”', (text, term, words) => {
    const matches = lexicon.findPhrases(text);

    expect(matches.map((match) => [match.term, getMatchedWords(text, match)])).toEqual([
      [term, words],
    ]);
  });

  it('keeps only the longer of two overlapping phrases', () => {
    const matches = lexicon.findPhrases('Keep the team in the loop.');

    expect(matches.map(({ term }) => term)).toEqual(['keep someone in the loop']);
  });

  it.each([
    ['a preposition after the object', 'She brought the boxes up the stairs.'],
    ['a noun that looks like the verb', 'The point out there is dangerous.'],
    ['a preposition after an intransitive verb', 'They settled in Houston.'],
    ['words in two sentences', 'They had to push. Back then it was normal.'],
    ['words in two clauses', 'If you push, back problems can follow.'],
    ['part of a hyphenated word', 'They bring up-to-the-minute news.'],
  ])('ignores %s', (_, text) => {
    expect(lexicon.findPhrases(text)).toEqual([]);
  });
});

describe('lookUpPhrase', () => {
  it.each([
    ['Push Back!', 'push back'],
    ['to push back', 'push back'],
    ['pushed it back', 'push back'],
    ['push (something) back', 'push back'],
    ["make up one's mind", 'make up your mind'],
    ['keep in the loop', 'keep someone in the loop'],
    ['to be on the same page', 'on the same page'],
    ['back to back', 'back-to-back'],
    ['beating about the bush', 'beat about the bush'],
  ])('reads “%s” as “%s”', (input, term) => {
    expect(lexicon.lookUpPhrase(input)?.term).toBe(term);
  });
});

describe('findTermUsages', () => {
  it.each([
    ['Mitigate', 'We are mitigating the risk.'],
    ['criterion', 'There are three criteria.'],
    ['push back', 'They pushed the date back.'],
    ['chalk up', 'We chalked another win up.'],
    ['to hedge one’s position', 'She hedged her position.'],
  ])('finds “%s” in “%s”', (term, text) => {
    expect(lexicon.findTermUsages(text, [term]).map((match) => match.term)).toEqual([term]);
  });

  it('does not find a term inside another word', () => {
    expect(lexicon.findTermUsages('She is caring for a cart.', ['car'])).toEqual([]);
  });

  it('ignores a term that has no words', () => {
    expect(lexicon.findTermUsages('Something happened.', ['', '?!'])).toEqual([]);
  });
});
