import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { GameItem } from '@/api/games';
import { CoinBadge } from '@/components/CoinBadge';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Row } from '@/components/Stack';
import { createStylesHook } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import { calculateRoundCoins, countCorrectAnswers, type GradedAnswer } from './roundState';

interface RoundHeaderProps {
  items: GameItem[];
  itemIndex: number;
  answers: GradedAnswer[];
}

export function RoundHeader({ items, itemIndex, answers }: RoundHeaderProps): ReactElement {
  const styles = useStyles();
  const label = `Question ${itemIndex + 1} of ${items.length}, ${countCorrectAnswers(answers)} right so far`;

  function getSegmentState(index: number): 'current' | 'upcoming' | 'correct' | 'wrong' {
    const answer = answers[index];
    if (answer) {
      return answer.isCorrect ? 'correct' : 'wrong';
    }
    return index === itemIndex ? 'current' : 'upcoming';
  }

  return (
    <ScreenHeader leadingAction="close">
      <Row accessible role="progressbar" aria-label={label} gap="tight" style={styles.segments}>
        {items.map(({ id }, index) => (
          <View key={id} style={[styles.segment, styles[getSegmentState(index)]]} />
        ))}
      </Row>
      <CoinBadge coins={calculateRoundCoins(answers)} />
    </ScreenHeader>
  );
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  segments: { flex: 1, marginHorizontal: SPACING.tight },
  segment: { flex: 1, height: 8, borderRadius: 4 },
  upcoming: { backgroundColor: colors.track },
  current: { backgroundColor: colors.primary },
  correct: { backgroundColor: tints.green.foreground },
  wrong: { backgroundColor: tints.red.foreground },
}));
