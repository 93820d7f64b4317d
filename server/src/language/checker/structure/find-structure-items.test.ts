import { describe, expect, it } from 'vitest';

import { GOOD_DRAFTS, WEAK_DRAFTS } from '../../../../test/sample-drafts';
import type { CheckerItem } from '../checker-item';
import { loadPatterns } from '../patterns';
import type { DraftText } from './draft-outline';
import { findStructureItems } from './find-structure-items';
import { STRUCTURE_ADVICE } from './structure-content';

const BARE_EMAIL: DraftText = {
  type: 'email',
  audience: 'manager',
  body: 'The figures look wrong. Could you check them today?',
};
const BACKGROUND =
  'The supplier changed its prices in March. Our old contract ended a month later. Nobody in finance saw the new terms until June. ';

function listRuleIds(draft: DraftText): string[] {
  return findStructureItems(draft).map((item) => item.ruleId);
}

function applySuggestions(body: string, items: CheckerItem[]): string {
  return items.reduceRight(
    (text, { start, end, suggestion }) => text.slice(0, start) + suggestion + text.slice(end),
    body,
  );
}

describe('findStructureItems', () => {
  it.each(Object.entries(GOOD_DRAFTS))('finds nothing in the good %s draft', (_, draft) => {
    expect(findStructureItems(draft)).toEqual([]);
  });

  it('finds nothing in an empty body', () => {
    expect(findStructureItems({ type: 'email', body: '' })).toEqual([]);
  });

  it('suggests a greeting and a sign-off around an email that has neither', () => {
    expect(applySuggestions(BARE_EMAIL.body, findStructureItems(BARE_EMAIL))).toBe(
      `Hello,\n\n${BARE_EMAIL.body}\n\nBest regards`,
    );
  });

  it('finds nothing once the greeting and sign-off are accepted', () => {
    const body = applySuggestions(BARE_EMAIL.body, findStructureItems(BARE_EMAIL));

    expect(findStructureItems({ ...BARE_EMAIL, body })).toEqual([]);
  });

  it('suggests a casual sign-off to a friend', () => {
    const items = findStructureItems({ ...BARE_EMAIL, audience: 'friend' });

    expect(items.at(-1)?.suggestion).toBe('today?\n\nTake care');
  });

  it('expects no greeting or sign-off outside an email', () => {
    expect(findStructureItems({ ...BARE_EMAIL, type: 'prompt' })).toEqual([]);
  });

  it('highlights the opening words of a sentence that it has advice on', () => {
    const body = 'I think it works. I think it sells. I think it lasts.';

    const [item] = findStructureItems({ type: 'prompt', body });

    expect(body.slice(item?.start, item?.end)).toBe('I think it');
  });

  it('moves off an occupied word and withdraws the suggestion', () => {
    const [greeting] = findStructureItems(BARE_EMAIL, [{ start: 0, end: 3 }]);

    expect(greeting).toMatchObject({ start: 4, end: 11, suggestion: null });
  });

  it.each<[string, DraftText]>([
    ['missing-purpose', { type: 'email', body: `Hi Jo,\n${BACKGROUND.repeat(2)}\nRegards` }],
    ['late-purpose', { type: 'email', body: `Hi Jo,\n${BACKGROUND.repeat(5)}Could you call?` }],
    [
      'long-paragraph',
      { type: 'essay', body: GOOD_DRAFTS.essay.body.replaceAll('\n', ' ').repeat(2) },
    ],
    ['missing-connectors', WEAK_DRAFTS.simplistic],
    ['missing-conclusion', { type: 'essay', body: `${BACKGROUND}\n`.repeat(8) }],
    ['long-sentence', WEAK_DRAFTS.runOn],
    ['short-sentences', WEAK_DRAFTS.simplistic],
    [
      'repeated-opener',
      { type: 'prompt', body: 'I think it works. I think it sells. I think it lasts.' },
    ],
    [
      'stacked-connectors',
      { type: 'essay', body: 'Moreover, it works. Besides, it sells. In addition, it lasts.' },
    ],
  ])('reports %s', (ruleId, draft) => {
    expect(listRuleIds(draft)).toContain(ruleId);
  });
});

describe('STRUCTURE_ADVICE', () => {
  const patterns = loadPatterns();

  it.each(Object.entries(STRUCTURE_ADVICE))('links %s to a structure pattern', (_, advice) => {
    expect(patterns.get(advice.patternId)?.category).toBe('structure');
  });
});
