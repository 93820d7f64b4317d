import type { FeedbackCategory } from '@offcuff/domain';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Feedback, FeedbackItem } from '@/api/writing';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { ProgressBar } from '@/components/ProgressBar';
import { Sheet } from '@/components/Sheet';
import { Row } from '@/components/Stack';
import { CATEGORY_TINTS } from '@/theme/semanticTints';
import { formatCount } from '@/wording/formatCount';
import { CATEGORY_LABELS } from '@/wording/labels';

const DEPTH_DESCRIPTIONS = {
  quick:
    'This was a quick check. It looks for known mistakes and measures your text, but it can miss awkward wording and doesn’t judge your ideas.',
  full: 'This was a full review. A language model read your text as well, and it can occasionally be wrong.',
};

interface ScoreSheetProps {
  feedback: Feedback;
  category: FeedbackCategory;
  onSelectItem(item: FeedbackItem): void;
  onClose(): void;
}

export function ScoreSheet({
  feedback,
  category,
  onSelectItem,
  onClose,
}: ScoreSheetProps): ReactElement {
  const score = feedback.scores[category];
  const openItems = feedback.items.filter(
    (item) => item.category === category && item.state === 'open',
  );
  const [firstItem] = openItems;

  const footer = firstItem ? (
    <Row>
      <Button label="Done" variant="secondary" onPress={onClose} />
      <Button
        label={`See ${formatCount(openItems.length, 'suggestion')}`}
        onPress={() => {
          onClose();
          onSelectItem(firstItem);
        }}
        style={styles.primaryAction}
      />
    </Row>
  ) : (
    <Button label="Done" onPress={onClose} />
  );

  return (
    <Sheet
      title={`${CATEGORY_LABELS[category]}: ${score} out of 100`}
      onClose={onClose}
      footer={footer}
    >
      <ProgressBar label="Score" progress={score / 100} color={CATEGORY_TINTS[category]} />
      {feedback.scoreReasons[category].map((reason) => (
        <Fragment key={reason}>
          <AppText>{reason}</AppText>
          <Divider />
        </Fragment>
      ))}
      <AppText variant="caption" color="textSecondary">
        {DEPTH_DESCRIPTIONS[feedback.isFullReview ? 'full' : 'quick']}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  primaryAction: { flex: 1 },
});
