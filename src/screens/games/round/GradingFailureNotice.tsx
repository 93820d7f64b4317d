import type { ReactElement } from 'react';

import { ConnectionError, hasErrorCode } from '@/api/errors';
import { ErrorNotice, Notice } from '@/components/Notice';

interface GradingFailureNoticeProps {
  error: Error;
  onRetry(): void;
  onRestart(): void;
}

export function GradingFailureNotice({
  error,
  onRetry,
  onRestart,
}: GradingFailureNoticeProps): ReactElement {
  if (error instanceof ConnectionError) {
    return <ErrorNotice error={error} onRetry={onRetry} />;
  }
  if (hasErrorCode(error, 'roundExpired')) {
    return (
      <Notice
        tint="gold"
        icon="time-outline"
        title="This round has ended"
        message="You keep the coins that you earned."
        action={{ label: 'New round', onPress: onRestart }}
      />
    );
  }
  return (
    <Notice
      tint="red"
      icon="alert-circle-outline"
      title="Not graded"
      message="We couldn’t check that just now. It doesn’t count against you."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
