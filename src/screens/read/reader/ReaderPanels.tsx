import type { ReactElement } from 'react';

import { type ArticleIndex, getSpanText, type TapTarget } from './articleIndex';
import { ContentsPanel } from './ContentsPanel';
import type { Selection } from './selection';
import { SentencePanel } from './SentencePanel';
import { TermPanel } from './TermPanel';
import { TextSizePanel } from './TextSizePanel';

export type ReaderPanel = Selection | { type: 'textSize' } | { type: 'contents' };

interface ReaderPanelsProps {
  index: ArticleIndex;
  panel: ReaderPanel;
  onOpen(panel: ReaderPanel): void;
  onSimplify(sentence: string): void;
  onSelectParagraph(paragraphIndex: number): void;
  onClose(): void;
}

export function ReaderPanels({
  index,
  panel,
  onOpen,
  onSimplify,
  onSelectParagraph,
  onClose,
}: ReaderPanelsProps): ReactElement {
  if (panel.type === 'textSize') {
    return <TextSizePanel onClose={onClose} />;
  }
  if (panel.type === 'contents') {
    return <ContentsPanel article={index.article} onSelect={onSelectParagraph} onClose={onClose} />;
  }

  const sharedProps = {
    index,
    onClose,
    onSelectTarget: (target: TapTarget) => onOpen({ ...target, type: 'term' }),
    onSimplify() {
      onSimplify(getSpanText(index.article, panel.sentence));
      onClose();
    },
  };
  return panel.type === 'term' ? (
    <TermPanel {...sharedProps} target={panel} />
  ) : (
    <SentencePanel
      {...sharedProps}
      sentence={panel.sentence}
      onSelectSentence={(sentence) => onOpen({ type: 'sentence', sentence })}
    />
  );
}
