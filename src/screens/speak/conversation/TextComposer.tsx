import { CONVERSATION_LIMITS } from '@offcuff/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { canTakeTurn } from '@/stores/conversation/conversationState';
import { formatNumber } from '@/wording/formatCount';

import { HintButton } from './HintButton';
import type { AnswerInput } from './useAnswerInput';
import type { Conversation } from './useConversation';

const { maxTypedTurnLength } = CONVERSATION_LIMITS;
const TOO_LONG_MESSAGE = `Keep it under ${formatNumber(maxTypedTurnLength)} characters.`;

interface TextComposerProps {
  conversation: Conversation;
  input: AnswerInput;
}

/** The microphone and hint buttons give their space to the answer once it is begun. */
export function TextComposer({
  conversation: { session, state },
  input,
}: TextComposerProps): ReactElement {
  const text = input.typedText.trim();
  const isEmpty = text === '';
  const isTooLong = text.length > maxTypedTurnLength;

  function sendText(): void {
    session.sendText(text);
    input.setTypedText('');
  }

  return (
    <Row gap="small">
      {isEmpty && input.isVoiceOffered && (
        <IconButton
          icon="mic-outline"
          label="Speak instead"
          onPress={() => input.setIsTyping(false)}
        />
      )}
      <Column isFlexible>
        <TextField
          label="Your answer"
          isLabelHidden
          placeholder="Your answer"
          multiline
          autoFocus={input.isVoiceOffered}
          value={input.typedText}
          onChangeText={input.setTypedText}
          errorMessage={isTooLong ? TOO_LONG_MESSAGE : undefined}
          trailing={isEmpty && <HintButton state={state} variant="plain" />}
          style={input.typedText === '' ? styles.emptyInput : styles.input}
        />
      </Column>
      <IconButton
        icon="arrow-up"
        label="Send"
        variant="primary"
        isDisabled={isEmpty || isTooLong || !canTakeTurn(state)}
        onPress={sendText}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 114 },
  emptyInput: { height: 48 },
});
