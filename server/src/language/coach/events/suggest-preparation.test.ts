import { addDaysToDate, SCENARIOS } from '@offcuff/domain';
import { describe, expect, it } from 'vitest';

import { createSummary, TODAY } from '../../../../test/learner-summaries';
import { readWritingPrompts } from '../../../features/writing-prompts/service';
import type { Suggestion } from '../suggestion';
import { EVENT_PLANS } from './event-plans';
import { suggestPreparation } from './suggest-preparation';

const summary = createSummary({
  writingPrompts: readWritingPrompts(),
  personas: [{ id: 'thea', shortName: 'Thea', scenarios: [...SCENARIOS] }],
});

function suggestForEvent(name: string, dayCount: number): Suggestion | null {
  const date = addDaysToDate(TODAY, dayCount);
  return suggestPreparation(summary, { name, startDate: date, endDate: date });
}

describe('suggestPreparation', () => {
  it.each(EVENT_PLANS.map(({ names, steps }) => [Object.keys(names)[0] ?? '', steps] as const))(
    'has a different step on each of the last days before the %s',
    (name, steps) => {
      const dayCount = steps.length + 2;

      const headlines = Array.from(
        { length: dayCount },
        (_, day) => suggestForEvent(name, day)?.headline,
      );

      expect(new Set(headlines.filter(Boolean)).size).toBe(dayCount);
    },
  );

  it('puts the rehearsal on the day before', () => {
    expect(suggestForEvent('interview', 1)?.headline).toBe('Rehearse the interview');
  });

  it.each([
    ['interview', 0, 'Your interview is today.'],
    ['interview', 1, 'Your interview is tomorrow.'],
    ['interview', 4, 'Your interview is on Tuesday, in 4 days.'],
    ['paper', 12, 'Your paper is due on 24 March, in 12 days.'],
  ])('counts down to the %s from %i days before', (name, dayCount, countdown) => {
    expect(suggestForEvent(name, dayCount)?.reason).toContain(countdown);
  });

  it('names no day when the learner gave only a week', () => {
    const event = { name: 'exam', startDate: '2027-03-15', endDate: '2027-03-21' };

    expect(suggestPreparation(summary, event)?.reason).toContain('Your exam is next week.');
  });

  it('offers another step when the step of the day has nothing to open', () => {
    const date = addDaysToDate(TODAY, 4);
    const event = { name: 'exam', startDate: date, endDate: date };

    expect(suggestPreparation({ ...summary, articles: [] }, event)).not.toBeNull();
  });
});
