import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card, PressableCard } from '@/components/Card';
import { RowContent } from '@/components/RowContent';
import { Column } from '@/components/Stack';
import { useColor } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import { OutcomeCard } from './OutcomeCard';
import type { GradedAnswer } from './roundState';

interface OptionListProps {
  options: string[];
  pendingAnswer: string | undefined;
  /** A choice that could not be sent for lack of a connection. */
  unsentAnswer: string | undefined;
  gradedAnswer: GradedAnswer | undefined;
  /** Leaves out the graded options that were neither chosen nor right. */
  isCompact: boolean;
  onSelect(option: string): void;
}

export function OptionList({
  options,
  pendingAnswer,
  unsentAnswer,
  gradedAnswer,
  isCompact,
  onSelect,
}: OptionListProps): ReactElement {
  const spinnerColor = useColor('text');
  const shownOptions = isCompact
    ? options.filter(
        (option) => option === gradedAnswer?.answer || option === gradedAnswer?.expectedAnswer,
      )
    : options;

  return (
    <Column role="group" aria-label="Options" gap="section">
      {shownOptions.map((option) =>
        gradedAnswer ? (
          <GradedOption key={option} option={option} gradedAnswer={gradedAnswer} />
        ) : (
          <PressableCard
            key={option}
            variant="tile"
            disabled={pendingAnswer !== undefined}
            onPress={() => onSelect(option)}
            style={styles.option}
          >
            <RowContent
              title={option}
              trailing={
                <>
                  {option === pendingAnswer && <ActivityIndicator color={spinnerColor} />}
                  {option === unsentAnswer && <Badge label="Waiting" tint="gold" />}
                </>
              }
            />
          </PressableCard>
        ),
      )}
    </Column>
  );
}

function GradedOption({
  option,
  gradedAnswer: { answer, expectedAnswer },
}: {
  option: string;
  gradedAnswer: GradedAnswer;
}): ReactElement {
  const isCorrect = option === expectedAnswer;

  if (!isCorrect && option !== answer) {
    return (
      <Card variant="tile" style={styles.option}>
        <RowContent title={option} />
      </Card>
    );
  }
  return (
    <OutcomeCard isCorrect={isCorrect}>
      <AppText variant="rowTitle" color={isCorrect ? 'green' : 'red'}>
        {option}
      </AppText>
    </OutcomeCard>
  );
}

const styles = StyleSheet.create({
  // As tall as an OutcomeCard, so that the list stays still when the answer is graded.
  option: { minHeight: 58, justifyContent: 'center', padding: SPACING.screen },
});
