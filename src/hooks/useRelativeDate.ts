import { parseISO } from 'date-fns';

import { formatRelativeDate } from '@/wording/formatRelativeDate';

import { useToday } from './useToday';

/** Formats an ISO date or instant with `formatRelativeDate`, and updates when today's date changes. */
export function useRelativeDate(isoDate: string): string {
  return formatRelativeDate(parseISO(isoDate), parseISO(useToday()));
}
