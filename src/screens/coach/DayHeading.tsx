import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CoachMessage } from '@/api/coach';
import { AppText } from '@/components/AppText';
import { useToday } from '@/hooks/useToday';
import { SPACING } from '@/theme/tokens';
import { formatRelativeDate } from '@/wording/formatRelativeDate';

interface DayHeadingProps {
  message: CoachMessage;
  earlierMessage: CoachMessage | undefined;
}

/** Dates the first message of each day, so that "tomorrow" in an old message is not misread. */
export function DayHeading({ message, earlierMessage }: DayHeadingProps): ReactElement | null {
  const today = useToday();
  if (earlierMessage && isSameDay(earlierMessage.createdAt, message.createdAt)) {
    return null;
  }
  return (
    <AppText variant="overline" color="textMuted" style={styles.heading}>
      {formatRelativeDate(new Date(message.createdAt), parseISO(today))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { textAlign: 'center', paddingTop: SPACING.small },
});
