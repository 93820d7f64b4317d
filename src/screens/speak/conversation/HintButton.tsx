import { type ReactElement, useState } from 'react';

import type { ConversationGoal, ConversationTurn } from '@/api/conversations';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { Presence } from '@/components/Presence';
import { RowContent } from '@/components/RowContent';
import { Sheet } from '@/components/Sheet';
import { type ConversationState, listGoals } from '@/stores/conversation/conversationState';

interface HintButtonProps {
  state: ConversationState;
  variant?: 'plain';
}

export function HintButton({ state, variant }: HintButtonProps): ReactElement {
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
      <Presence>
        {isOpen && hint && (
          <HintSheet hint={hint} goals={listGoals(state)} onClose={() => setIsOpen(false)} />
        )}
      </Presence>
    </>
  );
}

interface HintSheetProps {
  hint: NonNullable<ConversationTurn['hint']>;
  goals: ConversationGoal[];
  onClose(): void;
}

function HintSheet({ hint, goals, onClose }: HintSheetProps): ReactElement {
  const unusedGoals = goals.filter(({ isUsed, term }) => !isUsed && term !== hint.phrase?.term);
  const phrases = hint.phrase ? [hint.phrase, ...unusedGoals] : unusedGoals;

  return (
    <Sheet
      title="One way to answer"
      onClose={onClose}
      footer={<Button label="Got it" onPress={onClose} />}
    >
      <AppText variant="prose">“{hint.example}”</AppText>
      {phrases.length > 0 && (
        <>
          <Divider />
          <AppText role="heading" variant="overline" color="textMuted">
            Try to use
          </AppText>
        </>
      )}
      {phrases.map(({ term, definition }) => (
        <RowContent key={term} title={term} subtitle={definition} />
      ))}
    </Sheet>
  );
}
