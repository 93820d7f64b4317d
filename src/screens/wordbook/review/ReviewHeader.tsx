import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';

import type { ReviewSession } from './useReviewSession';

export function ReviewHeader({ session }: { session: ReviewSession }): ReactElement {
  const { cardCount, completedCount, answers, undoAnswer } = session;
  if (cardCount === 0) {
    return <ScreenHeader title="Review" leadingAction="close" />;
  }
  const cardNumber = Math.min(completedCount + 1, cardCount);

  return (
    <ScreenHeader leadingAction="close">
      <Column isFlexible>
        <ProgressBar label="Review progress" progress={completedCount / cardCount} />
      </Column>
      <AppText variant="label" color="textSecondary">
        {`${cardNumber} of ${cardCount}`}
      </AppText>
      <IconButton
        icon="arrow-undo-outline"
        label="Undo last answer"
        isDisabled={answers.length === 0}
        onPress={undoAnswer}
      />
    </ScreenHeader>
  );
}
