import { describe, expect, it } from 'vitest';

import { createInitialSchedule, isReviewDue, scheduleNextReview } from './reviewSchedule';

const TODAY = '2026-03-02';

function answerRepeatedly(answer, answerCount) {
  let schedule = createInitialSchedule(TODAY);
  return Array.from({ length: answerCount }, () => {
    schedule = scheduleNextReview(schedule, answer, TODAY);
    return schedule;
  });
}

describe('a new entry', () => {
  it('is struggling', () => {
    expect(createInitialSchedule(TODAY).status).toBe('struggling');
  });

  it('is due today', () => {
    expect(isReviewDue(createInitialSchedule(TODAY), TODAY)).toBe(true);
  });
});

describe('Know', () => {
  it('moves the status one step up', () => {
    const statuses = answerRepeatedly('know', 3).map(({ status }) => status);

    expect(statuses).toEqual(['halfKnown', 'known', 'known']);
  });

  it('multiplies the interval by the ease from before the increment', () => {
    const intervals = answerRepeatedly('know', 6).map(({ intervalDays }) => intervalDays);

    expect(intervals).toEqual([1, 2, 4, 9, 22, 55]);
  });

  it('raises the ease without floating-point drift', () => {
    expect(answerRepeatedly('know', 3).at(-1).ease).toBe(2.3);
  });

  it('caps the ease at 3', () => {
    expect(answerRepeatedly('know', 30).at(-1).ease).toBe(3);
  });
});

describe('a known entry', () => {
  const schedule = { status: 'known', ease: 2.3, intervalDays: 9, nextReview: TODAY };

  it('is half-known and due tomorrow, with the same ease, after Unsure', () => {
    expect(scheduleNextReview(schedule, 'unsure', TODAY)).toEqual({
      status: 'halfKnown',
      ease: 2.3,
      intervalDays: 1,
      nextReview: '2026-03-03',
    });
  });

  it('is struggling and due today, with a lower ease, after Forgot', () => {
    expect(scheduleNextReview(schedule, 'forgot', TODAY)).toEqual({
      status: 'struggling',
      ease: 2.1,
      intervalDays: 0,
      nextReview: TODAY,
    });
  });
});

describe('Forgot', () => {
  it('keeps the ease at or above 1.3', () => {
    expect(answerRepeatedly('forgot', 6).at(-1).ease).toBe(1.3);
  });
});
