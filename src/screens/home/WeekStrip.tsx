import { addDaysToDate, type LocalDate } from '@offcuff/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { useStreak } from '@/hooks/useStreak';
import { useToday } from '@/hooks/useToday';
import { createStylesHook } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];
const MARK_SIZE = 32;

/** The last seven days, ending today, so that a streak stays in view on a Monday. */
export function WeekStrip(): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { practiceDates } = useStreak();

  return (
    <Row gap="none" style={styles.strip}>
      {DAY_OFFSETS.map((offset) => addDaysToDate(today, offset)).map((date) => (
        <DayMark
          key={date}
          date={date}
          isToday={date === today}
          hasPractice={practiceDates.includes(date)}
        />
      ))}
    </Row>
  );
}

interface DayMarkProps {
  date: LocalDate;
  isToday: boolean;
  hasPractice: boolean;
}

function DayMark({ date, isToday, hasPractice }: DayMarkProps): ReactElement {
  const styles = useStyles();
  const weekday = format(parseISO(date), 'EEEE');
  const emptyStyle = isToday ? styles.openMark : styles.missedMark;

  return (
    <Column
      accessible
      role="img"
      aria-label={`${isToday ? 'Today' : weekday}: ${hasPractice ? 'practised' : 'no practice'}`}
      gap="tight"
      style={styles.day}
    >
      <View style={[styles.mark, hasPractice ? styles.completedMark : emptyStyle]}>
        {hasPractice && <Icon name="checkmark" size={18} color="green" />}
      </View>
      <AppText variant="badge" color={isToday ? 'text' : 'textMuted'}>
        {weekday.charAt(0)}
      </AppText>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  strip: { justifyContent: 'space-between', paddingHorizontal: SPACING.small },
  day: { alignItems: 'center' },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARK_SIZE / 2,
  },
  completedMark: { backgroundColor: tints.green.background },
  missedMark: { borderWidth: 2, borderColor: colors.track },
  openMark: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.textSecondary },
}));
