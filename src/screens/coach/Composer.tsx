import { COACH_LIMITS } from '@offcuff/domain';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ErrorNotice, OfflineNotice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatNumber } from '@/wording/formatCount';

import { QuickReplies } from './QuickReplies';
import { useCoachMessages } from './useCoachMessages';
import type { ComposerState } from './useComposer';

const SINGLE_LINE_HEIGHT = 48;
const MAX_INPUT_HEIGHT = 120;

const TOO_LONG_MESSAGE = `Keep your message to ${formatNumber(COACH_LIMITS.maxMessageLength)} characters.`;

export function Composer({ composer }: { composer: ComposerState }): ReactElement {
  const { text, setText, pendingText, error, sendMessage, retryMessage } = composer;
  const isOnline = useIsOnline();
  const { fontScale } = useWindowDimensions();
  const { data: messages } = useCoachMessages();
  const { length } = text.trim();
  const isTooLong = length > COACH_LIMITS.maxMessageLength;

  return (
    <Column gap="small">
      {isOnline && error && <ErrorNotice error={error} onRetry={retryMessage} />}
      {!isOnline && messages && (
        <OfflineNotice message="Your coach can answer when you’re back online." />
      )}
      {isOnline && length === 0 && messages?.[0] && (
        <QuickReplies lastMessage={messages[0]} onSelect={sendMessage} />
      )}
      <Row style={{ alignItems: isTooLong ? 'flex-start' : 'flex-end' }}>
        <Column isFlexible>
          <TextField
            isLabelHidden
            label="Ask your coach"
            placeholder="Ask your coach"
            multiline
            value={text}
            onChangeText={setText}
            errorMessage={isTooLong ? TOO_LONG_MESSAGE : undefined}
            style={{ maxHeight: text === '' ? SINGLE_LINE_HEIGHT * fontScale : MAX_INPUT_HEIGHT }}
          />
        </Column>
        <View style={styles.sendButton}>
          <IconButton
            variant="primary"
            icon="arrow-up"
            label="Send"
            isDisabled={!isOnline || length === 0 || isTooLong || pendingText !== null}
            onPress={() => sendMessage(text)}
          />
        </View>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Centers the button on a field of one line.
  sendButton: { paddingVertical: 3 },
});
