import { z } from 'zod';

import { localDateSchema } from '../../http/schemas';

// ISO 8601 has a year 0, which PostgreSQL refuses. One such value would fail a whole push.
const MIN_DATE = '1900-01-01';

/** Lowercase only, because PostgreSQL returns a `uuid` in lowercase and ids are compared as text. */
export const recordUuidSchema = z.uuid().lowercase();

export const recordDateSchema = localDateSchema.refine((date) => date >= MIN_DATE);

export const recordInstantSchema = z.iso.datetime().refine((instant) => instant >= MIN_DATE);
