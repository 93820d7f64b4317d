import { FEEDBACK_CATEGORIES, type FeedbackCategory } from '@offcuff/domain';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Feedback, FeedbackItem } from '@/api/writing';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Presence } from '@/components/Presence';
import { PressableSurface } from '@/components/PressableSurface';
import { Column, Row } from '@/components/Stack';
import { CATEGORY_TINTS } from '@/theme/semanticTints';
import { SPACING } from '@/theme/tokens';
import { CATEGORY_LABELS } from '@/wording/labels';

import { ScoreRing } from './ScoreRing';
import { ScoreSheet } from './ScoreSheet';

interface ScoreCardProps {
  feedback: Feedback;
  onSelectItem(item: FeedbackItem): void;
}

export function ScoreCard({ feedback, onSelectItem }: ScoreCardProps): ReactElement {
  const [explainedCategory, setExplainedCategory] = useState<FeedbackCategory | null>(null);

  return (
    <Column gap="small">
      <Card style={styles.card}>
        <Row gap="none" style={styles.rings}>
          {FEEDBACK_CATEGORIES.map((category) => (
            <PressableSurface
              key={category}
              isFlat
              aria-label={`${CATEGORY_LABELS[category]} score: ${feedback.scores[category]}`}
              onPress={() => setExplainedCategory(category)}
              style={styles.score}
            >
              <ScoreRing score={feedback.scores[category]} tint={CATEGORY_TINTS[category]} />
              <AppText
                variant="badge"
                color="textSecondary"
                align="center"
                maxFontSizeMultiplier={1.2}
              >
                {CATEGORY_LABELS[category]}
              </AppText>
            </PressableSurface>
          ))}
        </Row>
      </Card>
      <AppText variant="caption" color="textMuted" align="center">
        {feedback.isFullReview ? 'Full review' : 'Quick check'} · tap a score to see why
      </AppText>
      <Presence>
        {explainedCategory && (
          <ScoreSheet
            feedback={feedback}
            category={explainedCategory}
            onSelectItem={onSelectItem}
            onClose={() => setExplainedCategory(null)}
          />
        )}
      </Presence>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.small, paddingVertical: SPACING.screen },
  rings: { alignItems: 'flex-start' },
  // Each takes its label's width first, so that the longest stays on one line on a small phone.
  score: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: SPACING.small },
});
