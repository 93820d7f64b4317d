import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStreak } from '@/hooks/useStreak';
import { useToday } from '@/hooks/useToday';
import { formatNumber } from '@/wording/formatCount';

import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Stack';
import { WeekStrip } from './WeekStrip';

/** The streak, what keeps it going, and the last seven days. */
export function StreakCard(): ReactElement {
  const { streakDays, practiceDates } = useStreak();
  const today = useToday();

  return (
    <Card variant="tile">
      <Row gap="tight" isWrapping style={styles.heading}>
        <AppText role="heading" variant="rowTitle">
          {streakDays > 0 ? `${formatNumber(streakDays)}-day streak` : 'Start a streak'}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {describeNextStep(streakDays, practiceDates.includes(today))}
        </AppText>
      </Row>
      <WeekStrip practiceDates={practiceDates} today={today} />
    </Card>
  );
}

function describeNextStep(streakDays: number, hasPracticedToday: boolean): string {
  if (hasPracticedToday) {
    return 'Done for today';
  }
  return streakDays > 0 ? 'Practise to keep it' : 'Any practice counts';
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
});
