import { type DestinationStream, type Logger, pino } from 'pino';

import { ProviderError } from './providers/provider-error';

export type { Logger };

interface LoggedError {
  type: string;
  code?: string;
  stack?: string[];
  cause?: LoggedError;
}

/**
 * Log an error as `logger.error({ err }, 'fixed message')`. Without the message argument, pino
 * copies `err.message`, which can hold SQL parameters or a request body.
 */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Keeps the error's type, code and stack frames, and drops its message. */
export function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const stackFrames = error.stack?.replace(error.message, '').split('\n').slice(1);
  return {
    type: error.constructor.name,
    code: getErrorCode(error),
    stack: stackFrames?.filter((line) => /^ {4}at .+:\d+:\d+\)?$/.test(line)),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

function getErrorCode(error: Error): string | undefined {
  if (error instanceof ProviderError) {
    return `${error.provider}.${error.reason}`;
  }
  return 'code' in error ? String(error.code) : undefined;
}
