import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';

import { ChatHistory } from './ChatHistory';
import { Composer } from './Composer';
import { useComposer } from './useComposer';

export function CoachScreen(): ReactElement {
  const composer = useComposer();

  return (
    <Screen header={<TabHeader title="Coach" />} footer={<Composer composer={composer} />}>
      <ChatHistory pendingText={composer.pendingText} onAsk={composer.sendMessage} />
    </Screen>
  );
}
