import { addDaysToDate, DAYS_PER_WEEK, type LocalDate } from '@offcuff/domain';
import { en, type ParsedResult } from 'chrono-node';

import type { DateRange } from './learner-event';

/** Added to the first day of a month, it gives a day of the next month. */
const MAX_DAYS_PER_MONTH = 31;
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
const DAY = `(?:\\w+day|tomorrow|\\d\\w* (?:of )?${MONTH})`;

/** Replacements that leave only the dates of an event, in a form that chrono reads. */
const REWRITES: [RegExp, string][] = [
  // With the day first, chrono reads `april 12` as April 2012.
  [new RegExp(`(?<!\\d )\\b(${MONTH}) (\\d{1,2})\\b(?!:)`, 'g'), '$2 $1'],
  // chrono reads `thursday next week` as one date, but not `next week on thursday`.
  [/\bnext week,? (?:on )?(\w+day)\b/, '$1 next week'],
  // In `not tomorrow` and `moved from friday to`, the date no longer holds.
  [new RegExp(`\\b(?:not|instead of|was|from(?= \\w+ to)) (?:on )?${DAY}\\b`, 'g'), ''],
  [/\b((?:mov|chang|reschedul|postpon|push|shift|extend)\w+ .*?)\bfrom .+? to\b/, '$1to'],
  // A mark looks like a numeric date.
  [/\b(?:got|get|scored?|need) \d+\/\d+/g, ''],
  // chrono moves these past and recurring dates forward.
  [new RegExp(`\\b(?:since|last|every) (?:${DAY}|${MONTH})\\b`, 'g'), ''],
];

/** Wording that chrono ignores, although it puts the date a week later. */
const EXTRA_WEEK = /\b(?:a|one) week (?:on|from) (?=\w+day|tomorrow)/;
const WEEK_AFTER_NEXT = /\bthe week after next\b/;

/** An ordinal before a noun, as in `on the 3rd floor`, is no date. */
const DAY_OF_MONTH =
  /\b(?:on|by|for|to|until|is|due|\w+day,?) the (\d{1,2})(?:st|nd|rd|th)\b(?! (?!(?:at|in|with|and|but|so|not|now|instead|i|please|(?:of )?(?:this|next))\b)[a-z])/;
/** Durations, and words that chrono takes for the abbreviation of a weekday. */
const NOT_A_DATE = /^for\b|^(?:now|sat|sun)$|\bmin(?:ute)?s?$/;
const CALENDAR_DATE = /^2\d{3}-\d\d-\d\d$/;
const PART_OF_TODAY = /\b(?:this (?:morning|afternoon|evening)|tonight)\b/;
const WEEK_WITHOUT_DAY = /\b(?:this|next|coming) week$/;
const MONTH_WITHOUT_DAY = /\b(?:this|next|coming) month$/;

/**
 * Returns the last date that lowercase `text` names, ignoring past dates. `today` is the learner's
 * local date, so the result needs no time zone. A numeric date is read day first.
 */
export function parseDateRange(text: string, today: LocalDate): DateRange | undefined {
  const nearerText = text.replace(EXTRA_WEEK, '').replace(WEEK_AFTER_NEXT, 'next week');
  const range = findDateRange(nearerText, today);
  return range && nearerText !== text ? addWeek(range) : range;
}

function findDateRange(text: string, today: LocalDate): DateRange | undefined {
  const dateText = REWRITES.reduce(
    (rewrittenText, [pattern, replacement]) => rewrittenText.replace(pattern, replacement),
    text,
  );
  // At midnight, no time of `today` has passed.
  const reference = { instant: new Date(today), timezone: 0 };
  const ranges = en.GB.parse(dateText, reference, { forwardDate: true })
    .flatMap((result) => createRange(result, today) ?? [])
    .filter(({ endDate }) => endDate >= today);
  // Beside another date, `today` is usually when the learner is writing.
  const laterRanges = ranges.filter(({ endDate }) => endDate > today);
  const period = laterRanges.findLast(({ startDate, endDate }) => startDate !== endDate);
  // In `next month, on 3 March`, the day says more than the period.
  const day = laterRanges.findLast(({ startDate, endDate }) => startDate === endDate);
  const earliestDate = period && period.startDate > today ? period.startDate : today;
  return parseDayOfMonth(dateText, earliestDate) ?? day ?? period ?? ranges.at(-1);
}

function createRange({ start, text }: ParsedResult, today: LocalDate): DateRange | undefined {
  const [year, month, day] = [start.get('year'), start.get('month'), start.get('day')];
  const date = [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
  if (NOT_A_DATE.test(text) || !CALENDAR_DATE.test(date)) {
    return undefined;
  }
  if (start.isCertain('weekday')) {
    // Someone who means today says `today`, and not the name of the day.
    const isNextWeek = date === today && !start.isCertain('day') && !text.includes('this');
    return createDay(isNextWeek ? addDaysToDate(date, DAYS_PER_WEEK) : date);
  }
  if (WEEK_WITHOUT_DAY.test(text)) {
    return createWeek(text.includes('this') ? today : addDaysToDate(today, DAYS_PER_WEEK));
  }
  if (MONTH_WITHOUT_DAY.test(text)) {
    return createMonth(text.includes('this') ? today : getNextMonthStart(today));
  }
  if (start.isCertain('day') || PART_OF_TODAY.test(text)) {
    return createDay(date);
  }
  // chrono moves the name of the current month to next year.
  const isThisMonth = !start.isCertain('year') && month === new Date(today).getUTCMonth() + 1;
  return start.isCertain('month') ? createMonth(isThisMonth ? today : date) : undefined;
}

/** chrono does not read a day without its month, as in `on the 20th`. */
function parseDayOfMonth(text: string, earliestDate: LocalDate): DateRange | undefined {
  const day = DAY_OF_MONTH.exec(text)?.[1];
  if (day === undefined) {
    return undefined;
  }
  return [getMonthStart(earliestDate), getNextMonthStart(earliestDate)]
    .map((monthStart) => addDaysToDate(monthStart, Number(day) - 1))
    .filter((date) => date >= earliestDate && new Date(date).getUTCDate() === Number(day))
    .map(createDay)[0];
}

function addWeek({ startDate, endDate }: DateRange): DateRange {
  return {
    startDate: addDaysToDate(startDate, DAYS_PER_WEEK),
    endDate: addDaysToDate(endDate, DAYS_PER_WEEK),
  };
}

function createDay(date: LocalDate): DateRange {
  return { startDate: date, endDate: date };
}

/** Returns Monday to Sunday. */
function createWeek(date: LocalDate): DateRange {
  const daysSinceMonday = (new Date(date).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const startDate = addDaysToDate(date, -daysSinceMonday);
  return { startDate, endDate: addDaysToDate(startDate, DAYS_PER_WEEK - 1) };
}

function createMonth(date: LocalDate): DateRange {
  return { startDate: getMonthStart(date), endDate: addDaysToDate(getNextMonthStart(date), -1) };
}

function getMonthStart(date: LocalDate): LocalDate {
  return date.replace(/\d\d$/, '01');
}

function getNextMonthStart(date: LocalDate): LocalDate {
  return getMonthStart(addDaysToDate(getMonthStart(date), MAX_DAYS_PER_MONTH));
}
