import { describe, expect, it } from 'vitest';

import { parseDateRange } from './parse-dates';

const WEDNESDAY = '2027-01-27';

describe('parseDateRange', () => {
  it.each([
    ['tomorrow', '2027-01-28'],
    ['the day after tomorrow', '2027-01-29'],
    ['this afternoon', WEDNESDAY],
    ['on friday at 3pm', '2027-01-29'],
    ['on monday', '2027-02-01'],
    ['on wednesday', '2027-02-03'],
    ['thursday next week', '2027-02-04'],
    ['next week on thursday', '2027-02-04'],
    ['a week on friday', '2027-02-05'],
    ['a week from tomorrow', '2027-02-04'],
    ['on monday the week after next', '2027-02-08'],
    ['on friday and i got 7/9 in the mock', '2027-01-29'],
    ['in two weeks', '2027-02-10'],
    ['on 3 march', '2027-03-03'],
    ['march 3rd', '2027-03-03'],
    ['on april 12', '2027-04-12'],
    ['on 3/4', '2027-04-03'],
    ['on the 5th', '2027-02-05'],
    ['on the 3rd of march', '2027-03-03'],
    ['moved from friday to monday', '2027-02-01'],
    ['on monday, not tomorrow', '2027-02-01'],
    ['on 5 march, not 3 march', '2027-03-05'],
    ['moved from 3 march to 10 march', '2027-03-10'],
    ['from 3 march to 10 march', '2027-03-03'],
    ['this morning', WEDNESDAY],
    ['this wednesday at 9am', WEDNESDAY],
    ['two weeks from now', '2027-02-10'],
    ['on friday the 12th', '2027-02-12'],
    ['on the 28th of next month', '2027-02-28'],
    ['on friday, on the 3rd floor', '2027-01-29'],
    ['on friday and i am nervous today', '2027-01-29'],
    ['on friday, as they told me yesterday', '2027-01-29'],
  ])('reads "%s" as %s', (text, date) => {
    expect(parseDateRange(text, WEDNESDAY)).toEqual({ startDate: date, endDate: date });
  });

  it.each([
    ['next week', '2027-02-01', '2027-02-07'],
    ['this week', '2027-01-25', '2027-01-31'],
    ['next month', '2027-02-01', '2027-02-28'],
    ['in april', '2027-04-01', '2027-04-30'],
    ['in may', '2027-05-01', '2027-05-31'],
    ['in january', '2027-01-01', '2027-01-31'],
  ])('reads "%s" as the period from %s to %s', (text, startDate, endDate) => {
    expect(parseDateRange(text, WEDNESDAY)).toEqual({ startDate, endDate });
  });

  it.each([
    'for 10 minutes',
    'right now',
    'at 3pm',
    'i may have one soon',
    'on the 45th',
    'in 99999 years',
    'yesterday',
    'last march',
    'since monday',
    'every monday',
    'for the 2nd time',
    'i sat down in the sun',
  ])('finds no date in "%s"', (text) => {
    expect(parseDateRange(text, WEDNESDAY)).toBeUndefined();
  });
});
