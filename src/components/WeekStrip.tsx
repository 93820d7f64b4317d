import { addDaysToDate, type LocalDate } from '@offcuff/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFocusedValue } from '@/hooks/useFocusedValue';
import { createStylesHook } from '@/theme/theme';

import { AppText } from './AppText';
import { CheckMark } from './CheckMark';
import { Pulse } from './Pulse';
import { Column, Row } from './Stack';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];
const MARK_SIZE = 30;

interface WeekStripProps {
  practiceDates: LocalDate[];
  today: LocalDate;
}

/** The last seven days, ending today, so that a streak stays in view on a Monday. */
export function WeekStrip({ practiceDates, today }: WeekStripProps): ReactElement {
  const styles = useStyles();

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
  const isMarked = useFocusedValue(hasPractice);
  const emptyStyle = isToday ? styles.openMark : styles.missedMark;

  return (
    <Column
      accessible
      role="img"
      aria-label={`${isToday ? 'Today' : weekday}: ${hasPractice ? 'practised' : 'no practice'}`}
      gap="tight"
      style={styles.day}
    >
      <Pulse value={Number(isMarked)}>
        <View style={[styles.mark, isMarked ? styles.completedMark : emptyStyle]}>
          {isMarked && <CheckMark size={MARK_SIZE / 2} color="card" />}
        </View>
      </Pulse>
      <AppText variant="badge" color={isToday ? 'text' : 'textMuted'}>
        {weekday.charAt(0)}
      </AppText>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  strip: { justifyContent: 'space-between' },
  day: { alignItems: 'center' },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARK_SIZE / 2,
  },
  completedMark: { backgroundColor: tints.green.foreground },
  missedMark: { borderWidth: 2, borderColor: colors.track },
  openMark: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.textSecondary },
}));
