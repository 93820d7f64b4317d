import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';

import type { ConversationExit } from './useConversationExit';

interface ExitSheetProps {
  exit: ConversationExit;
  hasUnsentAnswer: boolean;
}

export function ExitSheet({ exit, hasUnsentAnswer }: ExitSheetProps): ReactElement {
  const buttons = (
    <>
      <Button
        label="End and see summary"
        isLoading={exit.isEnding}
        onPress={exit.endConversation}
      />
      <Button label="Finish later" variant="secondary" onPress={exit.leaveConversation} />
      <Button label="Keep talking" variant="text" onPress={exit.cancelExit} />
    </>
  );

  return (
    <Sheet title="End this conversation?" onClose={exit.cancelExit} footer={buttons}>
      <AppText color="textSecondary">
        Your transcript is saved. You can also pick it up later from Past conversations.
        {hasUnsentAnswer && ' Your last answer hasn’t been sent, and won’t be kept.'}
      </AppText>
      {exit.endError && <ErrorNotice error={exit.endError} />}
    </Sheet>
  );
}
