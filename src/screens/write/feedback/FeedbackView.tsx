import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Feedback } from '@/api/writing';
import { CoinBadge } from '@/components/CoinBadge';
import { IconButton } from '@/components/IconButton';
import { LIST_CONTENT_STYLE, Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { Draft } from '@/stores/draftStore';
import { getCorrectedText } from '@/stores/feedbackText';
import { SPACING } from '@/theme/tokens';

import { CheckStatus } from './CheckStatus';
import { FeedbackActions } from './FeedbackActions';
import { HighlightedText } from './HighlightedText';
import { ItemPanel } from './ItemPanel';
import { ScoreCard } from './ScoreCard';
import { UsedPhrases } from './UsedPhrases';
import { useItemReview } from './useItemReview';
import { useTextSharing } from './useTextSharing';

interface FeedbackViewProps {
  draft: Draft;
  feedback: Feedback;
  pollError: Error | null;
  onEdit(): void;
}

export function FeedbackView({
  draft,
  feedback,
  pollError,
  onEdit,
}: FeedbackViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const review = useItemReview(draft, feedback);
  const { selectedItem } = review;
  const correctedText = getCorrectedText(feedback);
  const isStale = draft.body !== correctedText;
  const { copyText, shareText } = useTextSharing(correctedText);

  const header = (
    <>
      <ScreenHeader title="Feedback">
        {feedback.coinsEarned > 0 && <CoinBadge coins={feedback.coinsEarned} isReward />}
        <IconButton icon="share-outline" label="Share" onPress={shareText} />
      </ScreenHeader>
      <CheckStatus draft={draft} feedback={feedback} isStale={isStale} pollError={pollError} />
    </>
  );
  const panel = selectedItem && (
    <ItemPanel item={selectedItem} feedback={feedback} review={review} isStale={isStale} />
  );
  const footer = !selectedItem && (
    <FeedbackActions
      feedback={feedback}
      onSelectItem={review.selectItem}
      onCopy={copyText}
      onEdit={onEdit}
    />
  );

  return (
    <Screen header={header} panel={panel} footer={footer}>
      <ScrollView
        ref={scrollViewRef}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        contentContainerStyle={styles.content}
      >
        <ScoreCard feedback={feedback} onSelectItem={review.selectItem} />
        <UsedPhrases body={feedback.body} />
        <HighlightedText
          feedback={feedback}
          selectedItem={selectedItem}
          onSelectItem={review.selectItem}
          scrollViewRef={scrollViewRef}
          viewportHeight={viewportHeight}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...LIST_CONTENT_STYLE, gap: SPACING.section },
});
