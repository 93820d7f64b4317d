import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ConnectionError, describeError } from '@/api/errors';
import { Button } from '@/components/Button';
import { DockedPanel } from '@/components/DockedPanel';
import { IconBox } from '@/components/IconBox';
import { RowContent } from '@/components/RowContent';
import { Column, Row } from '@/components/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { Conversation } from './useConversation';
import type { ConversationExit } from './useConversationExit';

const SAVED_MESSAGE = 'Your conversation is saved. Resume it when you’re back online.';

interface DisconnectedPanelProps {
  conversation: Conversation;
  exit: ConversationExit;
}

export function DisconnectedPanel({
  conversation: { session, state },
  exit,
}: DisconnectedPanelProps): ReactElement {
  const { title, message } = describeError(state.error);
  const isOffline = state.error instanceof ConnectionError;
  const hasStarted = state.conversationId !== null;
  useAnnouncement(title);

  const icon = isOffline ? (
    <IconBox icon="cloud-offline-outline" tint="gold" />
  ) : (
    <IconBox icon="alert-circle-outline" tint="red" />
  );
  const buttons = (
    <Row>
      <Button
        label={hasStarted ? 'End' : 'Back'}
        accessibilityLabel={hasStarted ? 'End conversation' : 'Back'}
        variant="secondary"
        isLoading={exit.isEnding}
        onPress={exit.endConversation}
        style={styles.button}
      />
      <Button
        label={hasStarted ? 'Resume' : 'Retry'}
        onPress={() => session.resume()}
        style={styles.button}
      />
    </Row>
  );

  return (
    <DockedPanel footer={buttons}>
      <Column role="alert">
        <RowContent
          leading={icon}
          title={title}
          subtitle={isOffline && hasStarted ? SAVED_MESSAGE : message}
        />
      </Column>
    </DockedPanel>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
