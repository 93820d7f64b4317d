import { timestamp } from 'drizzle-orm/pg-core';

/** Declares a `timestamptz` column with JavaScript's millisecond precision. */
export function defineInstant(): ReturnType<typeof timestamp<'date'>> {
  return timestamp({ withTimezone: true, precision: 3, mode: 'date' });
}
