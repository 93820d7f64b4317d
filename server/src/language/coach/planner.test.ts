import type { PracticeType } from '@offcuff/domain';
import { describe, expect, it } from 'vitest';

import {
  createGroups,
  createOccurrence,
  createSummary,
  TODAY,
} from '../../../test/learner-summaries';
import type { LearnerSummary } from './learner-summary';
import { rankSuggestions } from './planner';
import type { Suggestion } from './suggestion';

const mistakeGroups = createGroups([
  createOccurrence(),
  createOccurrence({ sourceType: 'speaking' }),
]);
const wordbook = { totalCount: 30, knownCount: 0, strugglingCount: 30, dueCount: 12 };
const unusedTerm = { term: 'push back', addedDate: '2027-03-09' };
const { practiceTotals } = createSummary();

function getBestSuggestion(overrides: Partial<LearnerSummary>): Suggestion {
  return rankSuggestions(createSummary(overrides))[0];
}

function createTotals(type: PracticeType, lastDate: string): LearnerSummary['practiceTotals'] {
  return { ...practiceTotals, [type]: { lastDate, dayCount: 1 } };
}

function createEvents(date: string): LearnerSummary['events'] {
  return [{ name: 'interview', startDate: date, endDate: date }];
}

function createRounds(playedAt: string): LearnerSummary['rounds'] {
  return [{ game: 'fixSentence', patternId: 'verbPreposition', playedAt: new Date(playedAt) }];
}

describe('rankSuggestions', () => {
  it('starts a new learner on an email', () => {
    expect(getBestSuggestion({ practiceTotals: {} })).toMatchObject({
      headline: 'Start your first practice',
      target: { draftType: 'email' },
    });
  });

  it('puts a recurring mistake before due words', () => {
    expect(getBestSuggestion({ mistakeGroups, wordbook }).target).toMatchObject({
      patternId: 'verbPreposition',
    });
  });

  it('quotes the learner as the reason', () => {
    expect(getBestSuggestion({ mistakeGroups }).reason).toContain(
      'You wrote “depends of” once and said it once.',
    );
  });

  it('moves on from a mistake once it has been practiced', () => {
    const rounds = createRounds('2027-03-11');

    expect(getBestSuggestion({ mistakeGroups, wordbook, rounds }).headline).toBe('Review 12 words');
  });

  it('returns to a mistake that recurred after it was practiced', () => {
    const rounds = createRounds('2027-02-27');

    expect(getBestSuggestion({ mistakeGroups, wordbook, rounds }).title).toBe('Fix the sentence');
  });

  it.each(['emailGreeting', 'missingComma'])(
    'offers a draft for %s, which no game grades',
    (patternId) => {
      const groups = createGroups([
        createOccurrence({ patternId }),
        createOccurrence({ patternId }),
      ]);

      expect(
        getBestSuggestion({
          mistakeGroups: groups,
          practiceTotals: createTotals('writing', '2027-03-10'),
        }),
      ).toMatchObject({
        headline: groups[0]?.title,
        target: { practiceType: 'writing' },
      });
    },
  );

  it('asks the learner to use a saved term', () => {
    expect(
      getBestSuggestion({ unusedTerm, practiceTotals: createTotals('speaking', '2027-03-08') }),
    ).toMatchObject({
      headline: 'Use “push back” in a meeting',
      reason: expect.stringContaining('You saved it on Tuesday'),
    });
  });

  it.each([
    [95, 'Pick up your pace'],
    [190, 'Slow down a little'],
  ])('answers a pace of %i wpm with "%s"', (averageWpm, headline) => {
    const suggestion = getBestSuggestion({
      conversations: [{ personaId: 'thea', scenario: 'meeting', averageWpm, fillerCount: 0 }],
      practiceTotals: createTotals('speaking', '2027-03-10'),
    });

    expect(suggestion.headline).toBe(headline);
  });

  it('stops asking for a term after one conversation', () => {
    const suggestion = getBestSuggestion({
      unusedTerm,
      practiceTotals: createTotals('speaking', '2027-03-10'),
    });

    expect(suggestion.headline).not.toContain('push back');
  });

  it('puts an event of the coming week before a recurring mistake', () => {
    const events = createEvents('2027-03-13');

    expect(getBestSuggestion({ events, mistakeGroups }).headline).toBe('Rehearse the interview');
  });

  it('moves on from an event once the step of the day is done', () => {
    const suggestion = getBestSuggestion({
      events: createEvents('2027-03-13'),
      practiceTotals: createTotals('speaking', TODAY),
    });

    expect(suggestion.reason).not.toContain('interview');
  });

  it('prepares for a distant event on one day in three', () => {
    const reasons = ['2027-04-01', '2027-04-02', '2027-04-03'].map(
      (date) => getBestSuggestion({ events: createEvents(date) }).reason,
    );

    expect(reasons.filter((reason) => reason.includes('Your interview'))).toHaveLength(1);
  });

  it('ignores an event that is over', () => {
    expect(getBestSuggestion({ events: createEvents('2027-03-11') }).reason).not.toContain(
      'interview',
    );
  });

  it('prefers the type of practice that was left longest', () => {
    const reading = { lastDate: '2027-03-02', dayCount: 1 };

    expect(
      getBestSuggestion({ practiceTotals: { ...practiceTotals, reading } }).target.practiceType,
    ).toBe('reading');
  });

  it('does not repeat a type that was completed today', () => {
    const review = { lastDate: TODAY, dayCount: 2 };

    const suggestion = getBestSuggestion({
      wordbook,
      practiceTotals: { ...practiceTotals, review },
    });

    expect(suggestion.target.practiceType).not.toBe('review');
  });

  it('chooses a prompt for the goals and the level', () => {
    const writingPrompts: LearnerSummary['writingPrompts'] = [
      { id: 'other-goal', type: 'email', title: 'A', text: '', goals: ['work'], level: 'B1' },
      { id: 'other-level', type: 'essay', title: 'B', text: '', goals: ['exams'], level: 'C1' },
      { id: 'matching', type: 'essay', title: 'C', text: '', goals: ['exams'], level: 'B1' },
    ];

    expect(
      getBestSuggestion({ level: 'B1', goals: ['exams'], writingPrompts }).target,
    ).toMatchObject({ promptId: 'matching' });
  });
});
