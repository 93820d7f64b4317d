import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import type { CachedArticle } from '@/stores/articleCache';

import { createArticleIndex } from './articleIndex';
import { ParagraphList } from './ParagraphList';
import { type ReaderPanel, ReaderPanels } from './ReaderPanels';
import { useSimplifications } from './useSimplifications';

export function ArticleReader({ cachedArticle }: { cachedArticle: CachedArticle }): ReactElement {
  const index = createArticleIndex(cachedArticle.article);
  const simplifications = useSimplifications(cachedArticle);
  const [panel, setPanel] = useState<ReaderPanel>();

  const header = (
    <ScreenHeader>
      <Column isFlexible />
      {cachedArticle.article.source === 'pasted' && (
        <IconButton
          icon="trash-outline"
          label="Delete text"
          onPress={() => setPanel({ type: 'deletion' })}
        />
      )}
      <IconButton
        icon="text-outline"
        label="Text size"
        onPress={() => setPanel({ type: 'textSize' })}
      />
    </ScreenHeader>
  );
  const openPanels = panel && (
    <ReaderPanels
      index={index}
      panel={panel}
      onOpen={setPanel}
      onSimplify={simplifications.showSimplification}
      onClose={() => setPanel(undefined)}
    />
  );

  return (
    <Screen header={header} panel={openPanels}>
      <ParagraphList
        index={index}
        selection={panel && 'sentence' in panel ? panel : undefined}
        simplifications={simplifications}
        onSelect={setPanel}
      />
    </Screen>
  );
}
