import { z } from 'zod';

import { replaceInvalidCharacters } from '../language/text/invalid-characters';

export const errorSchema = z
  .object({ code: z.string(), message: z.string() })
  .meta({ id: 'Error' });

export const localDateSchema = z.iso.date();

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone');

/** Returns the schema for any string that reaches the database. */
export function defineText(maxLength: number): z.ZodString {
  return z.string().max(maxLength).overwrite(replaceInvalidCharacters);
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}
