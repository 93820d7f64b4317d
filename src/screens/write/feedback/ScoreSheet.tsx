import type { FeedbackCategory } from '@offcuff/domain';
import { Fragment, type ReactElement } from 'react';

import type { Feedback } from '@/api/writing';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { ProgressBar } from '@/components/ProgressBar';
import { Sheet } from '@/components/Sheet';
import { CATEGORY_TINTS } from '@/theme/semanticTints';
import { CATEGORY_LABELS } from '@/wording/labels';

const DEPTH_DESCRIPTIONS = {
  quick:
    'This was a quick check. It looks for known mistakes and measures your text, but it can miss awkward wording and doesn’t judge your ideas.',
  full: 'This was a full review. A language model read your text as well, and it can occasionally be wrong.',
};

interface ScoreSheetProps {
  feedback: Feedback;
  category: FeedbackCategory;
  onClose(): void;
}

export function ScoreSheet({ feedback, category, onClose }: ScoreSheetProps): ReactElement {
  const score = feedback.scores[category];

  return (
    <Sheet
      title={`${CATEGORY_LABELS[category]}: ${score} out of 100`}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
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
