import { describe, expect, it } from 'vitest';

import { GOOD_DRAFTS } from '../../../test/sample-drafts';
import { createChecker } from './checker';
import { applyItems } from './corrected-text';

const checker = await createChecker();

describe('word-choice and tone advice', () => {
  it.each(Object.entries(GOOD_DRAFTS))('leaves the good %s draft alone', async (_, draft) => {
    const { items } = await checker.checkDraft({ audience: null, ...draft });

    expect(items).toEqual([]);
  });

  it('turns a typical learner email into a natural one', async () => {
    const body =
      'Hi Sarah, I made a research on both. You must give us one more week. I will revert to you by Friday. Thanks, Ana';

    const { items } = await checker.checkDraft({ type: 'email', audience: 'manager', body });

    expect(applyItems(body, items)).toBe(
      'Hi Sarah, I did some research on both. It would really help if you could give us one more week. I will get back to you by Friday. Thanks, Ana',
    );
  });

  it.each([
    ['friend', ['tooFormal']],
    ['client', []],
  ] as const)('judges a formal request by its reader: %s', async (audience, patternIds) => {
    const body = 'Hi Sam, I would be grateful if you could bring the keys on Monday. Thanks, Ana';

    const { items } = await checker.checkDraft({ type: 'email', audience, body });

    expect(items.map(({ patternId }) => patternId)).toEqual(patternIds);
  });
});
