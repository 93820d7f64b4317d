import { type ReactElement, type RefObject, useEffect, useState } from 'react';
import {
  type LayoutRectangle,
  type ScrollView,
  StyleSheet,
  Text,
  type TextStyle,
  useWindowDimensions,
  View,
} from 'react-native';

import type { Feedback, FeedbackItem } from '@/api/writing';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { splitIntoSegments, type TextSegment } from '@/stores/feedbackText';
import { CATEGORY_TINTS } from '@/theme/semanticTints';
import { type Theme, useTheme } from '@/theme/theme';
import { FONTS, SPACING, TYPOGRAPHY } from '@/theme/tokens';

import { findItemPosition, splitIntoLines } from './splitIntoLines';

/** Space kept below the selected highlight: three lines, or this share of a shorter viewport. */
const HIGHLIGHT_MARGIN = 3 * TYPOGRAPHY.prose.lineHeight;
const MAX_MARGIN_RATIO = 0.7;

interface HighlightedTextProps {
  feedback: Feedback;
  selectedItem: FeedbackItem | undefined;
  onSelectItem(item: FeedbackItem): void;
  /** The parent, which is scrolled to keep the selected highlight in view. */
  scrollViewRef: RefObject<ScrollView | null>;
  viewportHeight: number;
}

export function HighlightedText({ feedback, ...lineProps }: HighlightedTextProps): ReactElement {
  const [cardTop, setCardTop] = useState(0);

  return (
    <Card style={styles.card} onLayout={({ nativeEvent }) => setCardTop(nativeEvent.layout.y)}>
      {splitIntoLines(splitIntoSegments(feedback)).map((line, index) =>
        line.length === 0 ? (
          <View key={index} style={styles.blankLine} />
        ) : (
          <Line key={index} {...lineProps} line={line} cardTop={cardTop} />
        ),
      )}
    </Card>
  );
}

interface LineProps extends Omit<HighlightedTextProps, 'feedback'> {
  line: TextSegment[];
  cardTop: number;
}

function Line({
  line,
  cardTop,
  selectedItem,
  onSelectItem,
  scrollViewRef,
  viewportHeight,
}: LineProps): ReactElement {
  const theme = useTheme();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  // Nested text reports no layout, so the position is estimated from the character offset.
  const position = findItemPosition(line, selectedItem?.id);
  const highlightTop = layout && position !== null && cardTop + layout.y + layout.height * position;

  const { fontScale } = useWindowDimensions();
  const margin = Math.min(HIGHLIGHT_MARGIN * fontScale, viewportHeight * MAX_MARGIN_RATIO);

  useEffect(() => {
    if (highlightTop) {
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, highlightTop + margin - viewportHeight),
      });
    }
  }, [highlightTop, margin, scrollViewRef, viewportHeight]);

  return (
    <AppText variant="prose" onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
      {line.map(({ text, item }, index) =>
        item ? (
          <Text
            key={index}
            role="link"
            onPress={() => onSelectItem(item)}
            style={getHighlightStyle(theme, item, item.id === selectedItem?.id)}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

function getHighlightStyle(theme: Theme, item: FeedbackItem, isSelected: boolean): TextStyle {
  const { foreground, background } = theme.tints[CATEGORY_TINTS[item.category]];
  if (isSelected) {
    return { color: theme.colors.card, backgroundColor: foreground };
  }
  if (item.state === 'open') {
    return { color: foreground, backgroundColor: background, textDecorationLine: 'underline' };
  }
  const isRewritten = item.state === 'accepted' && item.suggestion !== null;
  return isRewritten ? { fontFamily: FONTS.serifBold } : {};
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  blankLine: { height: SPACING.section },
});
