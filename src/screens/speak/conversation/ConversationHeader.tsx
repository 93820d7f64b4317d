import type { Scenario } from '@offcuff/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { ConversationGoal } from '@/api/conversations';
import type { Persona } from '@/api/personas';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { PersonaPortrait } from '@/components/PersonaPortrait';
import { RowContent } from '@/components/RowContent';
import {
  type ConversationState,
  countUserTurns,
  listGoals,
} from '@/stores/conversation/conversationState';
import { SPACING } from '@/theme/tokens';
import { SCENARIO_LABELS } from '@/wording/labels';

import type { ConversationExit } from './useConversationExit';

interface ConversationHeaderProps {
  persona: Persona;
  scenario: Scenario;
  state: ConversationState;
  exit: ConversationExit;
}

export function ConversationHeader({
  persona,
  scenario,
  state,
  exit,
}: ConversationHeaderProps): ReactElement {
  const goals = listGoals(state);
  const progress = state.isAtFarewell ? 'finished' : `your turn ${countUserTurns(state) + 1}`;

  return (
    <>
      <RowContent
        leading={<PersonaPortrait persona={persona} />}
        title={persona.name}
        subtitle={`${SCENARIO_LABELS[scenario]} · ${progress}`}
        maxLineCount={1}
        trailing={
          <Button
            label="End"
            variant="secondary"
            isLoading={exit.isEnding}
            onPress={exit.endConversation}
          />
        }
      />
      {goals.length > 0 && <GoalRow goals={goals} />}
    </>
  );
}

function GoalRow({ goals }: { goals: ConversationGoal[] }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.goalScroller}
      contentContainerStyle={styles.goals}
    >
      <AppText variant="caption" color="textSecondary">
        Try to use
      </AppText>
      {goals.map(({ term, isUsed }) => (
        <Badge
          key={term}
          label={term}
          tint={isUsed ? 'green' : 'blue'}
          icon={isUsed ? 'checkmark' : undefined}
          accessibilityLabel={isUsed ? `${term}, used` : undefined}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A goal that does not fit runs off the screen's edge, which shows that the row scrolls.
  goalScroller: { flexGrow: 0, marginHorizontal: -SPACING.screen },
  goals: { alignItems: 'center', gap: SPACING.small, paddingHorizontal: SPACING.screen },
});
