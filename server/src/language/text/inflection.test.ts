import { describe, expect, it } from 'vitest';

import { conjugateVerb, pluralizeNoun } from './inflection';

describe('conjugateVerb', () => {
  it.each([
    ['be', 'is', 'was', 'been', 'being'],
    ['get', 'gets', 'got', 'got', 'getting'],
    ['go', 'goes', 'went', 'gone', 'going'],
    ['write', 'writes', 'wrote', 'written', 'writing'],
    ['agree', 'agrees', 'agreed', 'agreed', 'agreeing'],
    ['apply', 'applies', 'applied', 'applied', 'applying'],
    ['prefer', 'prefers', 'preferred', 'preferred', 'preferring'],
    ['offer', 'offers', 'offered', 'offered', 'offering'],
    ['tie', 'ties', 'tied', 'tied', 'tying'],
    ['fix', 'fixes', 'fixed', 'fixed', 'fixing'],
  ])('conjugates %s', (base, thirdPerson, past, participle, gerund) => {
    expect(conjugateVerb(base)).toEqual({ base, thirdPerson, past, participle, gerund });
  });
});

describe('pluralizeNoun', () => {
  it.each([
    ['company', 'companies'],
    ['process', 'processes'],
    ['criterion', 'criteria'],
    ['constructor', 'constructors'],
  ])('pluralizes %s', (lemma, expected) => {
    expect(pluralizeNoun(lemma)).toBe(expected);
  });
});
