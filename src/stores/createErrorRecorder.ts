import type { CrashReporter } from '@/platform/services';
import { isExpectedFailure } from '@/sync/syncEngine';

/** Returns an error handler that records only the errors that indicate a defect. */
export function createErrorRecorder(crashReporter: CrashReporter): (error: unknown) => void {
  return (error) => {
    if (!isExpectedFailure(error)) {
      crashReporter.recordError(error);
    }
  };
}
