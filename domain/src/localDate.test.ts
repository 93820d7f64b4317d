import { describe, expect, it } from 'vitest';

import { addDaysToDate, countDaysBetween, getLocalDate } from './localDate';

describe('getLocalDate', () => {
  it('gives one date to both ends of the 25-hour day on which daylight saving time ends', () => {
    const instants = ['2026-11-01T00:30:00-04:00', '2026-11-01T23:30:00-05:00'];

    const dates = instants.map((instant) => getLocalDate(new Date(instant), 'America/New_York'));

    expect(dates).toEqual(['2026-11-01', '2026-11-01']);
  });

  it('uses the time zone, not UTC', () => {
    expect(getLocalDate(new Date('2026-03-02T15:30:00Z'), 'Asia/Tokyo')).toBe('2026-03-03');
  });
});

describe('addDaysToDate', () => {
  it('counts the leap day', () => {
    expect(addDaysToDate('2028-02-28', 2)).toBe('2028-03-01');
  });
});

describe('countDaysBetween', () => {
  it('is negative when the end date is earlier', () => {
    expect(countDaysBetween('2027-01-02', '2026-12-31')).toBe(-2);
  });
});
