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
import type { ReadingProgress } from './useReadingProgress';
import type { Simplifications } from './useSimplifications';

/** The space that stays visible between a touch and the panel that it opens. */
const TOUCH_CLEARANCE = 48;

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
  /** The last touch's `pageY` plus the scroll offset at that time. */
  const touchOffsetRef = useRef<number>(undefined);

  function selectText(newSelection: Selection, pageY?: number): void {
    const scrollOffset = listRef.current?.getAbsoluteLastScrollOffset() ?? 0;
    touchOffsetRef.current = pageY === undefined ? undefined : pageY + scrollOffset;
    if (newSelection.type === 'sentence') {
      haptics.playEffect('selection');
    }
    onSelect(newSelection);
  }

  /** A panel shortens the list as it opens or grows, which could hide the touched word. */
  function revealTouch(): void {
    const touchOffset = touchOffsetRef.current;
    if (!selection || touchOffset === undefined) {
      return;
    }
    frameRef.current?.measureInWindow((_x, top, _width, height) => {
      const offset = touchOffset + TOUCH_CLEARANCE - (top + height);
      if (listRef.current && offset > listRef.current.getAbsoluteLastScrollOffset()) {
        listRef.current.scrollToOffset({ offset, animated: true });
      }
    });
  }

  return (
    <View ref={frameRef} onLayout={revealTouch} style={styles.frame}>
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
            />
          )
        }
        ListHeaderComponent={<ArticleHeading article={article} />}
        ListFooterComponent={<FinishCard article={article} />}
        onViewableItemsChanged={progress.savePosition}
        onScroll={progress.trackScroll}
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
