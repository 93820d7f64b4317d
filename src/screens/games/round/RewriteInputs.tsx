import { GAME_LIMITS } from '@offcuff/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { GameItem } from '@/api/games';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Row } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { FONTS } from '@/theme/tokens';

import { OutcomeCard } from './OutcomeCard';
import type { GradedAnswer } from './roundState';

interface RewriteFieldProps {
  targetTone: GameItem['targetTone'];
  text: string;
  isEditable: boolean;
  onChangeText(text: string): void;
  onSubmit: (() => void) | undefined;
}

export function RewriteField({
  targetTone,
  text,
  isEditable,
  onChangeText,
  onSubmit,
}: RewriteFieldProps): ReactElement {
  return (
    <TextField
      label="Your version"
      placeholder={targetTone ? `Say the same thing in a ${targetTone} way` : 'Type the sentence'}
      hint={
        targetTone
          ? `Make it ${targetTone}, and keep the meaning.`
          : 'Change the words that sound wrong.'
      }
      value={text}
      editable={isEditable}
      maxLength={GAME_LIMITS.maxAnswerLength}
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      onChangeText={onChangeText}
      onSubmitEditing={onSubmit}
      style={styles.input}
    />
  );
}

interface RewriteActionsProps {
  canCheck: boolean;
  pendingAnswer: string | undefined;
  onCheck(): void;
  onSkip(): void;
}

export function RewriteActions({
  canCheck,
  pendingAnswer,
  onCheck,
  onSkip,
}: RewriteActionsProps): ReactElement {
  const isPending = pendingAnswer !== undefined;
  const isSkipping = pendingAnswer === '';

  return (
    <Row>
      <Button
        label="Show answer"
        variant="secondary"
        isDisabled={isPending}
        isLoading={isSkipping}
        onPress={onSkip}
        style={styles.secondaryAction}
      />
      <Button
        label="Check"
        isDisabled={!canCheck || isPending}
        isLoading={isPending && !isSkipping}
        onPress={onCheck}
        style={styles.primaryAction}
      />
    </Row>
  );
}

export function SubmittedRewrite({ answer, isCorrect }: GradedAnswer): ReactElement {
  return (
    <OutcomeCard isCorrect={isCorrect}>
      <AppText variant="prose">{answer}</AppText>
    </OutcomeCard>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 104, fontFamily: FONTS.serif, fontSize: 17, lineHeight: 26 },
  secondaryAction: { flexShrink: 1 },
  primaryAction: { flexGrow: 1 },
});
