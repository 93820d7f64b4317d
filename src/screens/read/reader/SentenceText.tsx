import type { TextSpan } from '@offcuff/domain';
import type { ReactElement, ReactNode } from 'react';
import { type GestureResponderEvent, Text, type TextStyle } from 'react-native';

import { useWordsByTermKey } from '@/hooks/useWords';
import { WORD_STATUS_TINTS } from '@/theme/semanticTints';
import { useTheme } from '@/theme/theme';

import { type ArticleIndex, containsSpan, getSpanText, getTargetSpans } from './articleIndex';
import { type Segment, segmentSentence } from './segmentSentence';
import type { SelectHandler, Selection } from './selection';

interface SentenceTextProps {
  index: ArticleIndex;
  sentence: TextSpan;
  /** Set only if the selection is in this sentence. */
  selection: Selection | undefined;
  isSimplified: boolean;
  onSelect: SelectHandler;
}

export function SentenceText({
  index,
  sentence,
  selection,
  isSimplified,
  onSelect,
}: SentenceTextProps): ReactElement {
  const { colors, tints } = useTheme();
  const segments = segmentSentence(index, sentence, useWordsByTermKey());
  const selectedSpans = selection?.type === 'term' ? getTargetSpans(selection) : [];
  const isHighlighted = isSimplified || selection?.type === 'sentence';

  function selectSentence(event: GestureResponderEvent): void {
    onSelect({ type: 'sentence', sentence }, event.nativeEvent.pageY);
  }

  function getSegmentStyle(segment: Segment): TextStyle | undefined {
    if (selectedSpans.some((span) => containsSpan(span, segment))) {
      return { color: colors.onPrimary, backgroundColor: colors.primary };
    }
    const tint = segment.status && tints[WORD_STATUS_TINTS[segment.status]];
    return (
      tint && {
        color: tint.foreground,
        backgroundColor: tint.background,
        textDecorationLine: 'underline',
      }
    );
  }

  function renderSegment(segment: Segment): ReactNode {
    const { target } = segment;
    const text = getSpanText(index.article, segment);
    const style = getSegmentStyle(segment);
    if (!target && !style) {
      return text;
    }
    // The innermost pressable text takes the touch, so each word needs both handlers.
    return (
      <Text
        key={segment.start}
        role="none"
        style={style}
        onPress={
          target && ((event) => onSelect({ type: 'term', ...target }, event.nativeEvent.pageY))
        }
        onLongPress={selectSentence}
      >
        {text}
      </Text>
    );
  }

  return (
    <Text
      role="none"
      suppressHighlighting
      onLongPress={selectSentence}
      style={isHighlighted && { backgroundColor: tints.blue.background }}
    >
      {segments.map(renderSegment)}
    </Text>
  );
}
