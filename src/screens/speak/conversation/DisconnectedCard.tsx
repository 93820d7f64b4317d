import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ConnectionError, describeError } from '@/api/errors';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { RowContent } from '@/components/RowContent';
import { Row } from '@/components/Stack';

import type { Conversation } from './useConversation';
import type { ConversationExit } from './useConversationExit';

interface DisconnectedCardProps {
  conversation: Conversation;
  exit: ConversationExit;
}

export function DisconnectedCard({
  conversation: { session, state },
  exit,
}: DisconnectedCardProps): ReactElement {
  const { title, message } = describeError(state.error);
  const isOffline = state.error instanceof ConnectionError;
  const hasStarted = state.conversationId !== null;

  return (
    <Card role="alert">
      <RowContent
        leading={
          <IconBox
            icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
            tint={isOffline ? 'gold' : 'red'}
          />
        }
        title={title}
        subtitle={
          isOffline && hasStarted
            ? 'Your conversation is saved. Resume it when you’re back online.'
            : message
        }
      />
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
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
