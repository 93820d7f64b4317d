import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';

import type { ArticleParagraph } from '@/api/reading';
import { Screen } from '@/components/Screen';
import type { CachedArticle } from '@/stores/articleCache';

import { createArticleIndex } from './articleIndex';
import { ParagraphList } from './ParagraphList';
import { ReaderHeader } from './ReaderHeader';
import { type ReaderPanel, ReaderPanels } from './ReaderPanels';
import { useReadingProgress } from './useReadingProgress';
import { useSimplifications } from './useSimplifications';

export function ArticleReader({ cachedArticle }: { cachedArticle: CachedArticle }): ReactElement {
  const { article } = cachedArticle;
  const index = createArticleIndex(article);
  const simplifications = useSimplifications(cachedArticle);
  const progress = useReadingProgress(article);
  const listRef = useRef<FlashListRef<ArticleParagraph>>(null);
  const [panel, setPanel] = useState<ReaderPanel>();

  function scrollToParagraph(paragraphIndex: number): void {
    setPanel(undefined);
    void listRef.current?.scrollToIndex({ index: paragraphIndex });
  }

  const openPanels = panel && (
    <ReaderPanels
      index={index}
      panel={panel}
      onOpen={setPanel}
      onSimplify={simplifications.showSimplification}
      onSelectParagraph={scrollToParagraph}
      onClose={() => setPanel(undefined)}
    />
  );

  return (
    <Screen
      header={<ReaderHeader article={article} progressStore={progress.store} onOpen={setPanel} />}
      panel={openPanels}
    >
      <ParagraphList
        listRef={listRef}
        index={index}
        progress={progress}
        selection={panel && 'sentence' in panel ? panel : undefined}
        simplifications={simplifications}
        onSelect={setPanel}
      />
    </Screen>
  );
}
