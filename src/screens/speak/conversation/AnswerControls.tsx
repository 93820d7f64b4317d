import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { canTakeTurn, listGoals } from '@/stores/conversation/conversationState';
import { formatNumber } from '@/wording/formatCount';
import { CONVERSATION_LIMITS } from '@offcuff/domain';

import { MicrophoneDeniedCard } from '../MicrophoneDeniedCard';
import { RecordControl } from '../RecordControl';
import { HintSheet } from './HintSheet';
import type { AnswerInput } from './useAnswerInput';
import type { Conversation } from './useConversation';

const { maxTypedTurnLength } = CONVERSATION_LIMITS;
const TOO_LONG_MESSAGE = `Keep it under ${formatNumber(maxTypedTurnLength)} characters.`;

interface AnswerControlsProps {
  conversation: Conversation;
  input: AnswerInput;
}

export function AnswerControls({ conversation, input }: AnswerControlsProps): ReactElement {
  const { state, recorder } = conversation;
  const isUsersTurn = canTakeTurn(state);

  switch (input.mode) {
    case 'microphoneDenied':
      return (
        <MicrophoneDeniedCard>
          <Button
            label="Use text-only chat"
            variant="secondary"
            onPress={() => input.setIsTyping(true)}
          />
        </MicrophoneDeniedCard>
      );
    case 'text':
      return <TextComposer conversation={conversation} input={input} />;
    case 'voice':
      return (
        <RecordControl
          recorder={recorder}
          idleCaption={isUsersTurn ? 'Hold to talk, or tap to start' : 'One moment…'}
          isDisabled={!isUsersTurn || !input.isMicrophoneReady}
          leading={
            <IconButton icon="text" label="Type instead" onPress={() => input.setIsTyping(true)} />
          }
          trailing={<HintButton conversation={conversation} />}
        />
      );
  }
}

function TextComposer({ conversation, input }: AnswerControlsProps): ReactElement {
  const { session, state } = conversation;
  const text = input.typedText.trim();
  const isTooLong = text.length > maxTypedTurnLength;

  function sendText(): void {
    session.sendText(text);
    input.setTypedText('');
  }

  return (
    <Row gap="small">
      {input.isVoiceOffered && (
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
          trailing={<HintButton conversation={conversation} variant="plain" />}
          style={styles.input}
        />
      </Column>
      <IconButton
        icon="arrow-up"
        label="Send"
        variant="primary"
        isDisabled={text === '' || isTooLong || !canTakeTurn(state)}
        onPress={sendText}
      />
    </Row>
  );
}

interface HintButtonProps {
  conversation: Conversation;
  variant?: 'plain';
}

function HintButton({ conversation: { state }, variant }: HintButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const hint = state.turns.at(-1)?.hint;

  return (
    <>
      <IconButton
        icon="bulb-outline"
        label="Hint"
        variant={variant}
        isDisabled={!hint}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && hint && (
        <HintSheet hint={hint} goals={listGoals(state)} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 114 },
});
