import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Article } from '@/api/reading';
import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { DockedPanel } from '@/components/DockedPanel';
import { Icon } from '@/components/Icon';
import { PressableSurface } from '@/components/PressableSurface';
import { Column } from '@/components/Stack';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { listSections } from './listSections';
import { PanelHeading } from './PanelHeading';

interface ContentsPanelProps {
  article: Article;
  onSelect(paragraphIndex: number): void;
  onClose(): void;
}

export function ContentsPanel({ article, onSelect, onClose }: ContentsPanelProps): ReactElement {
  return (
    <DockedPanel onDismiss={onClose}>
      <PanelHeading title="Contents" onClose={onClose} />
      <Column gap="none">
        {listSections(article).map(({ title, paragraphIndex }) => (
          <Fragment key={paragraphIndex}>
            <Divider />
            <PressableSurface
              isFlat
              aria-label={title}
              onPress={() => onSelect(paragraphIndex)}
              style={styles.row}
            >
              <AppText variant="prose" style={styles.title}>
                {title}
              </AppText>
              <Icon name="chevron-forward" size={16} color="textMuted" />
            </PressableSurface>
          </Fragment>
        ))}
      </Column>
    </DockedPanel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sibling,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sibling,
    paddingRight: SPACING.section,
  },
  title: { flex: 1 },
});
