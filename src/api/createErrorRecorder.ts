import type { CrashReporter } from '@/platform/services';

import { ApiError, ConnectionError, StorageError } from './errors';

/** Returns an error handler that records only the errors that indicate a defect. */
export function createErrorRecorder(crashReporter: CrashReporter): (error: unknown) => void {
  return (error) => {
    if (!isExpectedFailure(error)) {
      crashReporter.recordError(error);
    }
  };
}

function isExpectedFailure(error: unknown): boolean {
  return (
    error instanceof ConnectionError || error instanceof ApiError || error instanceof StorageError
  );
}
