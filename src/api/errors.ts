/** The server answered with a refusal or a failure. `message` is written for the user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** The server could not be reached, or did not answer within the timeout. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}

/** The device could not read or write its storage. */
export class StorageError extends Error {
  override readonly name = 'StorageError';

  constructor() {
    super('That wasn’t saved. Free up some space on your phone and try again.');
  }
}

export interface ErrorDescription {
  title: string;
  message: string;
}

/** Returns what the user is told about `error`. */
export function describeError(error: unknown): ErrorDescription {
  if (error instanceof ConnectionError) {
    return { title: 'Needs connection', message: 'Check your signal and try again.' };
  }
  return {
    title: 'That didn’t work',
    message: hasUserMessage(error) ? error.message : 'Please try again.',
  };
}

/** Returns `describeError` as one line, for a toast or a form. */
export function formatError(error: unknown): string {
  const { title, message } = describeError(error);
  return hasUserMessage(error) ? message : `${title}. ${message}`;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

function hasUserMessage(error: unknown): error is Error {
  return error instanceof ApiError || error instanceof StorageError;
}
