import { WORD_LIMITS } from '@offcuff/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CoinBadge } from '@/components/CoinBadge';
import { Divider } from '@/components/Divider';
import { ErrorNotice } from '@/components/Notice';
import { Reveal } from '@/components/Reveal';
import { RowContent } from '@/components/RowContent';
import { Row } from '@/components/Stack';
import { Statistic } from '@/components/Statistic';
import { StreakCard } from '@/components/StreakCard';
import { SuccessMark } from '@/components/SuccessMark';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePendingCoins } from '@/hooks/usePractice';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { SPACING } from '@/theme/tokens';
import { formatCount } from '@/wording/formatCount';

import { useDueSummary } from '../useDueSummary';
import { ANSWER_OPTIONS, ANSWERS } from './answerOptions';
import { ReviewedWords } from './ReviewedWords';
import { type CardAnswer, countFirstAnswers } from './reviewQueue';
import type { ReviewReward } from './useReviewReward';

interface FinishedSummaryProps {
  answers: CardAnswer[];
  reward: ReviewReward;
}

export function FinishedSummary({ answers, reward }: FinishedSummaryProps): ReactElement {
  const { dueCount, nextReviewText } = useDueSummary();
  const counts = countFirstAnswers(answers);
  useAnnouncement('Review complete');

  return (
    <>
      <Reveal style={styles.heading}>
        <SuccessMark />
        <AppText role="heading" variant="title" align="center">
          Review complete
        </AppText>
        {nextReviewText && (
          <AppText color="textSecondary" align="center">
            {dueCount > 0
              ? `${formatCount(dueCount, 'more word')} to go, whenever you’re ready.`
              : `Your next review is ${nextReviewText}.`}
          </AppText>
        )}
      </Reveal>
      <Reveal order={1}>
        <Card variant="tile">
          <Row>
            {ANSWERS.map((answer) => (
              <Statistic
                key={answer}
                value={counts[answer]}
                label={ANSWER_OPTIONS[answer].label}
                color={ANSWER_OPTIONS[answer].tint}
              />
            ))}
          </Row>
          <Divider />
          {reward.error && <ErrorNotice error={reward.error} onRetry={reward.retryReward} />}
          {reward.coins !== undefined && <RewardRow coins={reward.coins} />}
        </Card>
      </Reveal>
      <Reveal order={2}>
        <StreakCard />
      </Reveal>
      <Reveal order={3}>
        <ReviewedWords answers={answers} />
      </Reveal>
    </>
  );
}

export function FinishedActions({ onRestart }: { onRestart(): void }): ReactElement {
  const navigation = useNavigation();
  const nextSessionSize = Math.min(useDueSummary().dueCount, WORD_LIMITS.maxReviewSessionSize);

  return (
    <>
      {nextSessionSize > 0 && (
        <Button label={`Review ${nextSessionSize} more`} variant="secondary" onPress={onRestart} />
      )}
      <Button label="Done" onPress={navigation.goBack} />
    </>
  );
}

function RewardRow({ coins }: { coins: number }): ReactElement {
  const { isOnline, hasSyncFailed } = useSyncStatus();
  const isPending = usePendingCoins() > 0 && (!isOnline || hasSyncFailed);

  if (coins === 0) {
    return <RowContent title="Daily review" subtitle="You’ve already earned today’s coins" />;
  }
  return (
    <RowContent
      title="Daily review"
      subtitle={isPending ? 'Pending until you’re back online' : 'Added to your coins'}
      trailing={<CoinBadge coins={coins} isReward />}
    />
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.small, paddingVertical: SPACING.small },
});
