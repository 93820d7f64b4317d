import type { ReactElement } from 'react';

import type { ConversationGoal, ConversationTurn } from '@/api/conversations';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { RowContent } from '@/components/RowContent';
import { SectionHeading } from '@/components/SectionHeading';
import { Sheet } from '@/components/Sheet';

interface HintSheetProps {
  hint: NonNullable<ConversationTurn['hint']>;
  goals: ConversationGoal[];
  onClose(): void;
}

export function HintSheet({ hint, goals, onClose }: HintSheetProps): ReactElement {
  const unusedGoals = goals.filter(({ isUsed, term }) => !isUsed && term !== hint.phrase?.term);
  const phrases = hint.phrase ? [hint.phrase, ...unusedGoals] : unusedGoals;

  return (
    <Sheet
      title="Need a way in?"
      onClose={onClose}
      footer={<Button label="Got it" onPress={onClose} />}
    >
      <SectionHeading title="You could start with" />
      <AppText variant="prose">“{hint.example}”</AppText>
      {phrases.length > 0 && <SectionHeading title="Try to use" />}
      {phrases.map(({ term, definition }) => (
        <RowContent key={term} title={term} subtitle={definition} />
      ))}
    </Sheet>
  );
}
