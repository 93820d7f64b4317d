import { describe, expect, it } from 'vitest';

import { FILLER_RULES, findFillers, removeFillers } from './fillers';

function hasFiller(text: string, kind: string) {
  return findFillers(text).some((filler) => filler.kind === kind);
}

describe('findFillers', () => {
  it('counts only the discourse uses', () => {
    const fillers = findFillers('Um, I like Go, and it was, like, fast, you know.');

    expect(fillers.map(({ kind }) => kind)).toEqual(['um', 'like', 'you know']);
  });

  it('counts lengthened hesitations', () => {
    expect(findFillers('umm, well... uhh').map(({ kind }) => kind)).toEqual(['um', 'uh']);
  });

  it.each([
    "Do you know what it looks like? I'd like to.",
    'I’d like, if possible, a later date.',
    'Uh-huh, she works in the ER.',
    'To err is human, and my umbrella is wet.',
    'I will let you know.',
    'Some languages, like Go, compile quickly.',
    'What is your team like?',
    'Thank you. Know your limits.',
  ])('finds none in: %s', (text) => {
    expect(findFillers(text)).toEqual([]);
  });

  it.each(FILLER_RULES)('separates "$example" from "$counterExample"', (rule) => {
    expect(hasFiller(rule.example, rule.kind)).toBe(rule.isFiller);
    expect(hasFiller(rule.counterExample, rule.kind)).toBe(!rule.isFiller);
  });
});

describe('removeFillers', () => {
  it.each([
    ['Um, I like Go, and it was, like, fast, you know.', 'I like Go, and it was fast.'],
    ['It works. Uh... we tested it.', 'It works. We tested it.'],
    ['Um. Uh, um.', ''],
    ['Nothing to remove, here.', 'Nothing to remove, here.'],
  ])('turns "%s" into "%s"', (text, expectedText) => {
    expect(removeFillers(text)).toBe(expectedText);
  });
});
