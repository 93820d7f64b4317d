import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import type { Article } from '@/api/reading';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { SPACING } from '@/theme/tokens';

import { formatTimeLeft } from '../articleLabels';
import { listSections } from './listSections';
import type { ReaderPanel } from './ReaderPanels';

interface ReaderHeaderProps {
  article: Article;
  progressStore: StoreApi<number>;
  onOpen(panel: ReaderPanel): void;
}

export function ReaderHeader({ article, progressStore, onOpen }: ReaderHeaderProps): ReactElement {
  return (
    <ScreenHeader>
      <ProgressIndicator minutes={article.minutes} progressStore={progressStore} />
      {listSections(article).length > 0 && (
        <IconButton
          icon="list-outline"
          label="Contents"
          onPress={() => onOpen({ type: 'contents' })}
        />
      )}
      <IconButton
        icon="text-outline"
        label="Text size"
        onPress={() => onOpen({ type: 'textSize' })}
      />
    </ScreenHeader>
  );
}

interface ProgressIndicatorProps {
  minutes: number;
  progressStore: StoreApi<number>;
}

function ProgressIndicator({ minutes, progressStore }: ProgressIndicatorProps): ReactElement {
  const progress = useStore(progressStore);

  return (
    <Column gap="tight" isFlexible style={styles.indicator}>
      <AppText variant="caption" color="textSecondary" align="center" numberOfLines={1}>
        {progress === 1 ? 'The end' : formatTimeLeft(minutes, progress)}
      </AppText>
      <ProgressBar label="Read so far" progress={progress} />
    </Column>
  );
}

const styles = StyleSheet.create({
  indicator: { marginHorizontal: SPACING.tight, paddingBottom: SPACING.tight },
});
