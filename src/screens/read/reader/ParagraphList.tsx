import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type RefObject, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Article, ArticleParagraph } from '@/api/reading';
import { LIST_CONTENT_STYLE } from '@/components/Screen';
import { useServices } from '@/hooks/useServices';
import { SPACING } from '@/theme/tokens';

import { ArticleHeading } from './ArticleHeading';
import { type ArticleIndex, getParagraphText } from './articleIndex';
import { FinishCard } from './FinishCard';
import { ParagraphRow } from './ParagraphRow';
import type { Selection } from './selection';
import { useAutoScroll } from './useAutoScroll';
import type { ReadingProgress } from './useReadingProgress';
import type { Simplifications } from './useSimplifications';

interface ParagraphListProps {
  listRef: RefObject<FlashListRef<ArticleParagraph> | null>;
  index: ArticleIndex;
  progress: ReadingProgress;
  selection: Selection | undefined;
  simplifications: Simplifications;
  onSelect(selection: Selection): void;
}

/** Mounts only the paragraphs near the screen. */
export function ParagraphList({
  listRef,
  index,
  progress,
  selection,
  simplifications,
  onSelect,
}: ParagraphListProps): ReactElement {
  const { article } = index;
  const { haptics } = useServices();
  const frameRef = useRef<View>(null);
  const autoScroll = useAutoScroll({ listRef, frameRef, selection });

  function selectText(newSelection: Selection, pageY?: number): void {
    autoScroll.recordTouch(pageY);
    if (newSelection.type === 'sentence') {
      haptics.playEffect('selection');
    }
    onSelect(newSelection);
  }

  return (
    <View ref={frameRef} onLayout={autoScroll.revealTouch} style={styles.frame}>
      <FlashList
        ref={listRef}
        data={article.paragraphs}
        initialScrollIndex={progress.initialIndex}
        renderItem={({ item }) =>
          isTitleParagraph(article, item) ? null : (
            <ParagraphRow
              index={index}
              paragraph={item}
              selection={
                selection && item.sentences.includes(selection.sentence) ? selection : undefined
              }
              simplifications={simplifications}
              onSelect={selectText}
              onCardLayout={autoScroll.revealCard}
            />
          )
        }
        ListHeaderComponent={<ArticleHeading article={article} />}
        ListFooterComponent={<FinishCard article={article} />}
        onViewableItemsChanged={progress.savePosition}
        onScroll={progress.trackScroll}
        onScrollBeginDrag={autoScroll.stopRevealing}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

/** A text that was pasted with no title takes its first line as one, which the heading shows. */
function isTitleParagraph(article: Article, paragraph: ArticleParagraph): boolean {
  const [firstParagraph, secondParagraph] = article.paragraphs;
  return (
    paragraph === firstParagraph &&
    secondParagraph !== undefined &&
    getParagraphText(article, paragraph) === article.title
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { ...LIST_CONTENT_STYLE, paddingHorizontal: SPACING.screen + SPACING.tight },
});
