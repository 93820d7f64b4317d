import { describe, expect, it } from 'vitest';

import { type Correction, describeCorrection, rankCorrections } from './natural-wording';

function createCorrection(text: string, original: string, suggestion: string): Correction {
  const start = text.indexOf(original);
  const rule = {
    category: 'grammar',
    message: '',
    ruleId: '',
    patternId: '',
    phrase: null,
  } as const;
  return { ...rule, start, end: start + original.length, suggestion };
}

describe('describeCorrection', () => {
  it.each([
    ['It depends of the date.', 'of', 'on', 'depends of → depends on'],
    ['We did a mistake.', 'did', 'made', 'did a mistake → made a mistake'],
    ['Send a summary until Friday.', 'until', 'by', 'summary until Friday → summary by Friday'],
    ['I want that you come.', 'that you', 'you to', 'want that you → want you to'],
    ['I need informations.', 'informations', 'information', 'informations → information'],
  ])('quotes enough of “%s” to be understood', (text, original, suggestion, expected) => {
    const wording = describeCorrection(text, createCorrection(text, original, suggestion));

    expect(`${wording.original} → ${wording.suggestion}`).toBe(expected);
  });

  it('returns only the corrected sentence', () => {
    const text = 'Hello. It depends of the date. Thanks.';

    expect(describeCorrection(text, createCorrection(text, 'of', 'on')).sentence).toBe(
      'It depends on the date.',
    );
  });
});

describe('rankCorrections', () => {
  it('skips advice that has no rewrite', () => {
    const advice = { ...createCorrection('It is good.', 'good', ''), suggestion: null };

    expect(rankCorrections([advice])).toEqual([]);
  });

  it('puts a correction that teaches a phrase first', () => {
    const text = 'I need informations, and we did a mistake.';
    const plain = createCorrection(text, 'informations', 'information');
    const phrase = { term: 'make a mistake', definition: 'do something wrong' };
    const teaching = { ...createCorrection(text, 'did', 'made'), phrase };

    expect(rankCorrections([plain, teaching])).toEqual([teaching, plain]);
  });
});
