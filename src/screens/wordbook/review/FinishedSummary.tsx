import { WORD_LIMITS } from '@offcuff/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CoinBadge } from '@/components/CoinBadge';
import { Divider } from '@/components/Divider';
import { IconBox } from '@/components/IconBox';
import { ErrorNotice } from '@/components/Notice';
import { RowContent } from '@/components/RowContent';
import { Column, Row } from '@/components/Stack';
import { Statistic } from '@/components/Statistic';
import { usePendingCoins } from '@/hooks/usePractice';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { formatCount } from '@/wording/formatCount';

import { useDueSummary } from '../useDueSummary';
import { ANSWER_OPTIONS, ANSWERS } from './answerOptions';
import { type CardAnswer, countFirstAnswers } from './reviewQueue';
import type { ReviewReward } from './useReviewReward';

interface FinishedSummaryProps {
  answers: CardAnswer[];
  reward: ReviewReward;
}

export function FinishedSummary({ answers, reward }: FinishedSummaryProps): ReactElement {
  const { dueCount, nextReviewText } = useDueSummary();
  const counts = countFirstAnswers(answers);

  return (
    <Column gap="large" style={styles.container}>
      <Column gap="small" style={styles.heading}>
        <IconBox icon="checkmark-done" tint="green" size={64} />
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
      </Column>
      <Card>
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
    </Column>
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
      subtitle={isPending ? 'Pending until you’re back online' : 'Counts towards your streak'}
      trailing={<CoinBadge coins={coins} isReward />}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  heading: { alignItems: 'center' },
});
