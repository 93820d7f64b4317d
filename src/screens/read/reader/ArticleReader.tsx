import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import type { CachedArticle } from '@/stores/articleCache';

import { createArticleIndex } from './articleIndex';
import { ParagraphList } from './ParagraphList';
import { ReaderPanels } from './ReaderPanels';
import { LEAVE_READER_ACTION, useReaderPanel } from './useReaderPanel';
import { useSimplifications } from './useSimplifications';

export function ArticleReader({ cachedArticle }: { cachedArticle: CachedArticle }): ReactElement {
  const navigation = useNavigation();
  const index = createArticleIndex(cachedArticle.article);
  const simplifications = useSimplifications(cachedArticle);
  const { panel, openPanel, closePanel } = useReaderPanel();

  const header = (
    <ScreenHeader onLeadingPress={() => navigation.dispatch(LEAVE_READER_ACTION)}>
      <Column isFlexible />
      {cachedArticle.article.source === 'pasted' && (
        <IconButton
          icon="trash-outline"
          label="Delete text"
          onPress={() => openPanel({ type: 'deletion' })}
        />
      )}
      <IconButton
        icon="text-outline"
        label="Text size"
        onPress={() => openPanel({ type: 'textSize' })}
      />
    </ScreenHeader>
  );
  const openPanels = panel && (
    <ReaderPanels
      index={index}
      panel={panel}
      onOpen={openPanel}
      onSimplify={simplifications.showSimplification}
      onClose={closePanel}
    />
  );

  return (
    <Screen header={header} panel={openPanels}>
      <ParagraphList
        index={index}
        selection={panel && 'sentence' in panel ? panel : undefined}
        simplifications={simplifications}
        onSelect={openPanel}
      />
    </Screen>
  );
}
