import type { ReactElement } from 'react';

import { COACH_MESSAGES_QUERY_KEY } from '@/api/coach';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { useRefreshOnFocus } from '@/hooks/useRefreshOnFocus';

import { ChatHistory } from './ChatHistory';
import { Composer } from './Composer';
import { useComposer } from './useComposer';

export function CoachScreen(): ReactElement {
  const composer = useComposer();
  // The Coach writes first once an event is over.
  useRefreshOnFocus(COACH_MESSAGES_QUERY_KEY);

  return (
    <Screen header={<TabHeader title="Coach" />} footer={<Composer composer={composer} />}>
      <ChatHistory pendingText={composer.pendingText} onAsk={composer.sendMessage} />
    </Screen>
  );
}
