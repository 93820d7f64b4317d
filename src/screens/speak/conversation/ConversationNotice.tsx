import type { ReactElement } from 'react';

import { ErrorNotice, Notice } from '@/components/Notice';
import { canRetry, countRemainingUserTurns } from '@/stores/conversation/conversationState';
import { formatCount } from '@/wording/formatCount';

import type { Conversation } from './useConversation';

const CAP_WARNING_TURN_COUNT = 3;

/** Shows the most urgent of: a lost connection, a failure and the nearing turn cap. */
export function ConversationNotice({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement | null {
  const { session, state } = conversation;
  const remainingTurnCount = countRemainingUserTurns(state);

  if (state.connectionStatus === 'reconnecting') {
    return (
      <Notice tint="gold" icon="sync-outline" title="Reconnecting" message="Nothing is lost." />
    );
  }
  if (state.error !== null) {
    return (
      <ErrorNotice
        error={state.error}
        onRetry={canRetry(state) ? () => session.resume() : undefined}
      />
    );
  }
  if (remainingTurnCount <= CAP_WARNING_TURN_COUNT) {
    return (
      <Notice
        tint="blue"
        icon="hourglass-outline"
        title={`${formatCount(remainingTurnCount, 'answer')} left`}
        message="Then you’ll see your summary."
      />
    );
  }
  return null;
}
