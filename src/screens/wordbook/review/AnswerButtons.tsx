import { scheduleNextReview } from '@offcuff/domain';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { PressableSurface } from '@/components/PressableSurface';
import { Row } from '@/components/Stack';
import { useToday } from '@/hooks/useToday';
import type { WordEntry } from '@/stores/wordEntry';
import { createStylesHook, useTheme } from '@/theme/theme';
import { RADII, SHADOWS, SPACING } from '@/theme/tokens';

import { formatInterval } from '../wordbookWording';
import { ANSWER_OPTIONS, ANSWERS } from './answerOptions';
import type { ReviewSession } from './useReviewSession';

/** Shared by both states, so that the card keeps its size when it is revealed. */
const BUTTON_HEIGHT = 68;

interface AnswerButtonsProps {
  card: WordEntry;
  session: ReviewSession;
}

export function AnswerButtons({ card, session }: AnswerButtonsProps): ReactElement {
  const styles = useStyles();
  const { tints } = useTheme();
  const today = useToday();

  if (!session.isRevealed) {
    return <Button label="Show answer" onPress={session.revealCard} style={styles.revealButton} />;
  }
  return (
    <Row style={styles.row}>
      {ANSWERS.map((answer) => {
        const { label, tint } = ANSWER_OPTIONS[answer];
        const interval = formatInterval(scheduleNextReview(card, answer, today).intervalDays);
        return (
          <PressableSurface
            key={answer}
            aria-label={`${label}, ${interval}`}
            onPress={() => session.answerCard(answer)}
            style={[styles.answerButton, { backgroundColor: tints[tint].background }]}
          >
            <AppText variant="rowTitle" color={tint} numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </AppText>
            <AppText variant="caption" color={tint} align="center">
              {interval}
            </AppText>
          </PressableSurface>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  revealButton: { minHeight: BUTTON_HEIGHT, borderRadius: RADII.tile },
  row: { alignItems: 'stretch' },
  answerButton: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.tight,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: SHADOWS.tile,
  },
}));
