import { FEEDBACK_CATEGORIES, type FeedbackCategory } from '@offcuff/domain';
import { describe, expect, it } from 'vitest';

import { GOOD_DRAFTS, WEAK_DRAFTS } from '../../../../test/sample-drafts';
import type { DraftText } from '../structure/draft-outline';
import { calculateScores } from './calculate-scores';

function createItems(category: FeedbackCategory, count: number) {
  return Array.from({ length: count }, () => ({ category }));
}

function listScores(draft: DraftText): number[] {
  return Object.values(calculateScores(draft, []).scores);
}

describe('calculateScores', () => {
  it.each(Object.entries(GOOD_DRAFTS))(
    'gives the good %s draft at least 85 throughout',
    (_, draft) => {
      expect(Math.min(...listScores(draft))).toBeGreaterThanOrEqual(85);
    },
  );

  it.each(Object.entries(WEAK_DRAFTS))(
    'averages under 72 for the %s draft without items',
    (_, draft) => {
      const scores = listScores(draft);

      expect(scores.reduce((sum, score) => sum + score) / scores.length).toBeLessThan(72);
    },
  );

  it.each(FEEDBACK_CATEGORIES)('lowers the %s score with each further item', (category) => {
    const oneItem = calculateScores(GOOD_DRAFTS.essay, createItems(category, 1));
    const twoItems = calculateScores(GOOD_DRAFTS.essay, createItems(category, 2));

    expect(twoItems.scores[category]).toBeLessThan(oneItem.scores[category]);
  });

  it('does not reward padding a draft with copies of a correct sentence', () => {
    const items = createItems('grammar', 2);
    const body = GOOD_DRAFTS.request.body + '\nThe plan is ready for your review.'.repeat(20);

    const original = calculateScores(GOOD_DRAFTS.request, items);
    const padded = calculateScores({ ...GOOD_DRAFTS.request, body }, items);

    expect(padded.scores.grammar).toBeLessThan(original.scores.grammar);
  });

  it('expects courtesy in an email to a client but not to a friend', () => {
    const body =
      'Hi Jo, your parcel left our warehouse on Monday and arrives tomorrow before noon.';

    const toClient = calculateScores({ type: 'email', audience: 'client', body }, []);
    const toFriend = calculateScores({ type: 'email', audience: 'friend', body }, []);

    expect(toClient.scores.tone).toBeLessThan(toFriend.scores.tone);
  });

  it('lowers the tone score of a draft in capitals', () => {
    const body = GOOD_DRAFTS.request.body.toUpperCase();

    expect(calculateScores({ ...GOOD_DRAFTS.request, body }, []).scores.tone).toBeLessThan(60);
  });

  it('gives the item count as the first reason', () => {
    const { scoreReasons } = calculateScores(GOOD_DRAFTS.request, createItems('tone', 2));

    expect(scoreReasons.tone[0]).toBe('2 tone suggestions in 45 words.');
  });

  it('gives the largest loss as the second reason', () => {
    const { scoreReasons } = calculateScores(WEAK_DRAFTS.repetitive, []);

    expect(scoreReasons.wordChoice[1]).toContain('Whole phrases repeat');
  });

  it('gives at most four reasons', () => {
    const { scoreReasons } = calculateScores(WEAK_DRAFTS.simplistic, createItems('grammar', 9));

    expect(scoreReasons.wordChoice).toHaveLength(4);
  });

  it.each(['', '🎉 …', 'word'])('returns integers for the degenerate body %j', (body) => {
    expect(listScores({ type: 'essay', body }).every(Number.isInteger)).toBe(true);
  });
});
