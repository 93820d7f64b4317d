import { addDaysToDate, type LocalDate } from '@offcuff/domain';
import { en, type ParsedResult } from 'chrono-node';

import { DAYS_PER_WEEK } from '../wording';
import type { DateRange } from './learner-event';

/** Added to the first day of a month, it gives a day of the next month. */
const MAX_DAYS_PER_MONTH = 31;
/** In `not tomorrow` and `from Friday`, the date is the one that no longer holds. */
const SUPERSEDED_DATE = /\b(?:not|from|instead of|was) (?:on )?(?:\w+day|tomorrow)\b/g;
const DAY_OF_MONTH = /\b(?:on|by|for|to|until|is|due) the (\d{1,2})(?:st|nd|rd|th)\b/;
/** chrono reads `thursday next week` as one date, but not `next week on thursday`. */
const WEEK_BEFORE_DAY = /\bnext week,? (?:on )?(\w+day)\b/;
/** With the day first, chrono reads `april 12` as April 2012. */
const MONTH_BEFORE_DAY =
  /(?<!\d )\b((?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*) (\d{1,2})\b(?!:)/;
const DURATION = /^for\b|\b(?:now|min(?:ute)?s?)$/;
const CALENDAR_DATE = /^2\d{3}-\d\d-\d\d$/;
const PART_OF_TODAY = /\b(?:this (?:morning|afternoon|evening)|tonight)\b/;
const WEEK_WITHOUT_DAY = /\b(?:this|next|coming) week$/;
const MONTH_WITHOUT_DAY = /\b(?:this|next|coming) month$/;

/**
 * Returns the last date that lowercase `text` names, or undefined. `today` is the learner's local
 * date, so the result needs no time zone. A numeric date is read day first.
 */
export function parseDateRange(text: string, today: LocalDate): DateRange | undefined {
  const reference = { instant: new Date(`${today}T12:00Z`), timezone: 0 };
  const dateText = text
    .replace(SUPERSEDED_DATE, '')
    .replace(WEEK_BEFORE_DAY, '$1 next week')
    .replace(MONTH_BEFORE_DAY, '$2 $1');
  const results = en.GB.parse(dateText, reference, { forwardDate: true });
  const ranges = results.flatMap((result) => createRange(result, today) ?? []);
  // In `next month, on 3 March`, the day says more than the period.
  const day = ranges.findLast(({ startDate, endDate }) => startDate === endDate);
  return day ?? parseDayOfMonth(text, today) ?? ranges.at(-1);
}

function createRange({ start, text }: ParsedResult, today: LocalDate): DateRange | undefined {
  const [year, month, day] = [start.get('year'), start.get('month'), start.get('day')];
  const date = [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
  if (DURATION.test(text) || !CALENDAR_DATE.test(date)) {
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
  return start.isCertain('month') ? createMonth(date) : undefined;
}

/** chrono does not read a day without its month, as in `on the 20th`. */
function parseDayOfMonth(text: string, today: LocalDate): DateRange | undefined {
  const day = DAY_OF_MONTH.exec(text)?.[1];
  if (day === undefined) {
    return undefined;
  }
  return [getMonthStart(today), getNextMonthStart(today)]
    .map((monthStart) => createDay(addDaysToDate(monthStart, Number(day) - 1)))
    .find(
      ({ startDate }) => startDate >= today && new Date(startDate).getUTCDate() === Number(day),
    );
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
