import type { LocalDate } from './localDate';

export const SYNC_LIMITS = {
  maxMutationCount: 500,
  /** Fits the longest stored draft at 6 bytes per escaped character. */
  maxPushBytes: 1_500_000,
  /** How far a mutation's `updatedAt` may be ahead of the server's clock. */
  maxClockLeadMilliseconds: 60_000,
  maxSourceIdLength: 100,
  maxSourceTitleLength: 200,
} as const;

/** The id of the records that exist once per user. */
export const SETTINGS_RECORD_ID = 'current';

/** The practice that a device reports. The server records the other types itself. */
export const DEVICE_PRACTICE_TYPES = ['review', 'reading'] as const;
export type DevicePracticeType = (typeof DEVICE_PRACTICE_TYPES)[number];

export function getPracticeRecordId(practice: {
  type: DevicePracticeType;
  date: LocalDate;
}): string {
  return `${practice.type}:${practice.date}`;
}

/** Returns `fields` with only its empty fields taken from `lookedUpFields`. */
export function fillEmptyWordFields<Fields extends { definition: string; example: string }>(
  fields: Fields,
  lookedUpFields: { definition: string; example: string },
): Fields {
  return {
    ...fields,
    definition: fields.definition || lookedUpFields.definition,
    example: fields.example || lookedUpFields.example,
  };
}
