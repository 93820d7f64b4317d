import { z } from 'zod';

import { replaceInvalidCharacters } from '../language/text/invalid-characters';

const MAX_CONTENT_ID_LENGTH = 100;

export const errorSchema = z
  .object({ code: z.string(), message: z.string() })
  .meta({ id: 'Error' });

export const localDateSchema = z.iso.date();

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone');

/** The id of a persona, a game pack or a mistake pattern. */
export const contentIdSchema = defineText(MAX_CONTENT_ID_LENGTH);

/** The query of a list whose cursor is a number. An empty cursor requests the first page. */
export const numericCursorQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,15}$/, 'Expected the nextCursor of a previous page')
    .optional(),
});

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
