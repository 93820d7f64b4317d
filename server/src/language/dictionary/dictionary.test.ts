import { describe, expect, it } from 'vitest';

import { loadPhraseLexicon } from '../phrases/phrase-lexicon';
import { Dictionary } from './dictionary';
import { findTermWord } from './sentence-context';
import { readContentWordEntries, readFunctionWordEntries } from './word-entries';

const dictionary = new Dictionary(loadPhraseLexicon());

function listDefinitions(term: string, sentence?: string): string[] {
  return dictionary.defineTerm({ term, sentence }).senses.map(({ definition }) => definition);
}

describe('base form', () => {
  it.each([
    ['mitigated', 'mitigate'],
    ['criteria', 'criterion'],
    ['undertook', 'undertake'],
    ['easiest', 'easy'],
    ['company’s', 'company'],
    ['interest rates', 'interest rate'],
    ['meeting', 'meeting'],
    ['well-known', 'well-known'],
    ["DON'T", 'don’t'],
    ['let’s circle back', 'circle back'],
    ['depended on', 'depend on'],
  ])('of “%s” is “%s”', (term, baseForm) => {
    expect(dictionary.defineTerm({ term }).term).toBe(baseForm);
  });

  it.each(['Mitigate', ' “mitigate,” ', '(mitigate)', 'to mitigate', 'MITIGATING'])(
    'gives “%s” the same result as “mitigate”',
    (term) => {
      expect(dictionary.defineTerm({ term })).toEqual(dictionary.defineTerm({ term: 'mitigate' }));
    },
  );
});

describe('sense ranking', () => {
  it.each([
    ['record', 'We record every call.', 'make a record'],
    ['left', 'She left early.', 'go away'],
    ['bank', 'We pulled the canoe onto the river bank.', 'side of a river'],
    ['bank', 'The bank closed my account.', 'money'],
    ['address', 'Send me your address.', 'where someone lives'],
    ['licence', 'She lost her licence.', 'legal document'],
    ['colour', 'What a lovely colour.', 'visual attribute'],
    ['can', 'I can swim.', 'be able'],
    ['can', 'Open a can of soup.', 'container'],
    ['bandwidth', 'I have no bandwidth this week.', 'time and energy'],
    ['push back', 'They pushed back on my plan.', 'disagree'],
    ['push back', 'We pushed it back.', 'later time'],
  ])('puts the right sense of “%s” first in “%s”', (term, sentence, expectedText) => {
    expect(listDefinitions(term, sentence)[0]).toContain(expectedText);
  });

  it('leaves out WordNet’s senses of a part of speech that we define', () => {
    expect(listDefinitions('prudent')).toEqual(['sensible and careful to avoid risk']);
  });

  it('keeps WordNet’s senses of a part of speech that we do not define', () => {
    const { senses } = dictionary.defineTerm({ term: 'plant', sentence: 'We plant trees.' });

    expect(senses[0]?.partOfSpeech).toBe('verb');
  });

  it('returns at most three senses', () => {
    expect(listDefinitions('run')).toHaveLength(3);
  });

  it('gives a lowercase word no proper-noun sense', () => {
    expect(listDefinitions('lander', 'The lander touched down.')).toEqual([
      expect.stringContaining('space vehicle'),
    ]);
  });

  it('leaves out an offensive sense of a word that has others', () => {
    expect(listDefinitions('cock').join()).not.toContain('obscene');
  });

  it('labels a word that has only offensive senses', () => {
    expect(listDefinitions('asshole')[0]).toMatch(/^\(offensive\)/);
  });
});

describe('examples', () => {
  it('uses the learner’s sentence where WordNet has none', () => {
    const sentence = 'The lander touched down.';

    expect(dictionary.defineTerm({ term: 'lander', sentence }).senses[0]?.example).toBe(sentence);
  });

  it('does not use a sentence that lacks the term', () => {
    const { senses } = dictionary.defineTerm({ term: 'lander', sentence: 'It touched down.' });

    expect(senses[0]?.example).toBe('');
  });
});

describe('unlisted words', () => {
  it.each([
    ['microplastics', /“micro-” \(very small\) \+ “plastic”/],
    ['fuel-efficient', /“fuel” .* \+ “efficient”/],
  ])('explains “%s” by its parts', (term, expectedDefinition) => {
    expect(listDefinitions(term)).toEqual([expect.stringMatching(expectedDefinition)]);
  });

  it.each(['zzyzzx', '__proto__', '日本語', 'purple monkey spreadsheet', '?!'])(
    'has no sense for “%s”',
    (term) => {
      expect(listDefinitions(term)).toEqual([]);
    },
  );
});

describe('content/dictionary', () => {
  const entries = [...readFunctionWordEntries(), ...readContentWordEntries()];

  it.each(entries)('defines $term as written in its example', ({ term, definition, example }) => {
    const writtenTerm = findTermWord(example, term)?.text ?? term;

    expect(listDefinitions(writtenTerm, example)).toContain(definition);
  });
});
