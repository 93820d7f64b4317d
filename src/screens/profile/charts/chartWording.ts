import type { LocalDate } from '@offcuff/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { ProgressPoint } from '@/api/progress';

export function formatChartDate(date: LocalDate): string {
  return format(parseISO(date), 'd MMM');
}

/** Returns the text alternative of a chart. */
export function describeSeries(points: ProgressPoint[], unit: string): string {
  const entries = points.map(({ date, value }) => `${value} on ${formatChartDate(date)}`);
  return `${unit}: ${entries.join(', ')}`;
}
