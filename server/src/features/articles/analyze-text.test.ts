import { READING_LIMITS } from '@offcuff/domain';
import { describe, expect, it } from 'vitest';

import { SAMPLE_PARAGRAPHS } from '../../../test/sample-articles';
import { analyzeText } from './analyze-text';

function listSentences(paragraphTexts: string[]): string[][] {
  const { body, paragraphs } = analyzeText(paragraphTexts);
  return paragraphs.map(({ sentences }) =>
    sentences.map(({ start, end }) => body.slice(start, end)),
  );
}

describe('analyzeText', () => {
  it('gives each paragraph its sentences as spans of the body', () => {
    expect(listSentences(['Great news 🎉. We won.', 'Next week we rest.'])).toEqual([
      ['Great news 🎉.', 'We won.'],
      ['Next week we rest.'],
    ]);
  });

  it.each([
    'Dr. Osei et al. saw a 3.5% drop in the U.S. market (see Fig. 2). It lasted.',
    'We tested Go, Rust, etc. None was faster.',
  ])('finds 2 sentences in "%s"', (text) => {
    expect(listSentences([text]).flat()).toHaveLength(2);
  });

  it('divides a very long paragraph between sentences', () => {
    const paragraphs = listSentences(['The team met again on Monday. '.repeat(100).trim()]);

    expect(paragraphs.map((sentences) => sentences.length)).toEqual([40, 40, 20]);
  });

  it('cuts a text without punctuation into parts that fit the sentence limit', () => {
    const text = 'and then we talked '.repeat(500).trim();

    const parts = listSentences([text]).flat();

    expect(parts.join(' ')).toBe(text);
    expect(parts.every((part) => part.length <= READING_LIMITS.maxSentenceLength)).toBe(true);
  });

  it('marks a short unpunctuated line before prose as a heading', () => {
    const { paragraphs } = analyzeText([
      'Hi Dana,',
      'Next steps',
      ...SAMPLE_PARAGRAPHS.slice(0, 1),
    ]);

    expect(paragraphs.map(({ isHeading }) => isHeading)).toEqual([false, true, false]);
  });
});
