export type SkipReason =
  | 'unreachable'
  | 'too large'
  | 'malformed'
  | 'garbled'
  | 'not English'
  | 'too short'
  | 'too long'
  | 'no credit';

/** An expected failure of one input or item. The import reports it and continues. */
export class ImportError extends Error {
  constructor(
    readonly reason: SkipReason,
    message: string,
  ) {
    super(message);
    this.name = 'ImportError';
  }
}

/** Returns the message of the innermost cause, since `fetch` itself only says "fetch failed". */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause instanceof Error ? describeError(error.cause) : error.message || error.name;
}
