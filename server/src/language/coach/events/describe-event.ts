import { countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '@offcuff/domain';

import { formatWeekday } from '../wording';
import { findEventPlan } from './event-plans';
import type { DateRange, LearnerEvent } from './learner-event';

const NEAR_DAY_NAMES: Record<number, string> = { 0: 'today', 1: 'tomorrow' };

const MONTH_FORMAT = new Intl.DateTimeFormat('en-GB', { month: 'long', timeZone: 'UTC' });

/** Returns, for example, `Your interview is on Friday, in 4 days.` */
export function describeCountdown(event: LearnerEvent, today: LocalDate): string {
  return `${describeSubject(event)} ${formatCountdown(event, today)}.`;
}

/** Gives the whole date, so that the learner can tell if it was misread. */
export function describeDate(event: LearnerEvent, today: LocalDate): string {
  if (event.startDate !== event.endDate) {
    return describeCountdown(event, today);
  }
  const nearDayName = NEAR_DAY_NAMES[countDaysBetween(today, event.startDate)];
  const year = new Date(event.startDate).getUTCFullYear();
  const yearSuffix = year === new Date(today).getUTCFullYear() ? '' : ` ${year}`;
  const date = `${formatWeekday(event.startDate)} ${formatDay(event.startDate)}${yearSuffix}`;
  return `${describeSubject(event)} ${nearDayName ? `${nearDayName},` : 'on'} ${date}.`;
}

function describeSubject({ name }: LearnerEvent): string {
  return `Your ${name} is${findEventPlan(name)?.isDeadline ? ' due' : ''}`;
}

function formatCountdown(range: DateRange, today: LocalDate): string {
  const { startDate, endDate } = range;
  if (startDate !== endDate) {
    return formatPeriod(range, today);
  }
  const dayCount = countDaysBetween(today, startDate);
  const day = dayCount < DAYS_PER_WEEK ? formatWeekday(startDate) : formatDay(startDate);
  return NEAR_DAY_NAMES[dayCount] ?? `on ${day}, in ${dayCount} days`;
}

function formatPeriod({ startDate, endDate }: DateRange, today: LocalDate): string {
  const isWeek = countDaysBetween(startDate, endDate) < DAYS_PER_WEEK;
  if (today >= startDate) {
    return isWeek ? 'this week' : 'this month';
  }
  return isWeek ? 'next week' : `in ${MONTH_FORMAT.format(new Date(startDate))}`;
}

function formatDay(date: LocalDate): string {
  return `${new Date(date).getUTCDate()} ${MONTH_FORMAT.format(new Date(date))}`;
}
