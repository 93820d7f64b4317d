import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Feedback, FeedbackItem } from '@/api/writing';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { DockedPanel } from '@/components/DockedPanel';
import { IconButton } from '@/components/IconButton';
import { SavePhraseButton } from '@/components/SavePhraseButton';
import { Column, Row } from '@/components/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { CATEGORY_TINTS } from '@/theme/semanticTints';
import { SPACING } from '@/theme/tokens';
import { CATEGORY_LABELS } from '@/wording/labels';

import { Rewrite } from './Rewrite';
import type { ItemReview } from './useItemReview';

const STATE_SUFFIXES = { open: '', accepted: ' · accepted', ignored: ' · ignored' };
/** Below this width, a third labeled button would wrap and leave no room for the explanation. */
const MIN_THREE_LABEL_WIDTH = 360;

interface ItemPanelProps {
  item: FeedbackItem;
  feedback: Feedback;
  review: ItemReview;
  /** The draft has been edited since the check, so its text can no longer be changed from here. */
  isStale: boolean;
}

export function ItemPanel(props: ItemPanelProps): ReactElement {
  const { item, feedback, review } = props;
  const { items, body } = feedback;
  const index = items.indexOf(item);
  const closePanel = (): void => review.selectItem(undefined);
  useAnnouncement(`${body.slice(item.start, item.end)}: ${item.message}`);

  return (
    <DockedPanel onDismiss={closePanel} footer={<ItemActions {...props} />}>
      <Row gap="tight">
        <Row gap="small" isFlexible isWrapping>
          <Badge label={CATEGORY_LABELS[item.category]} tint={CATEGORY_TINTS[item.category]} />
          <AppText variant="caption" color="textSecondary">
            {index + 1} of {items.length}
            {STATE_SUFFIXES[item.state]}
          </AppText>
        </Row>
        <IconButton
          icon="chevron-back"
          label="Previous suggestion"
          isDisabled={index === 0}
          onPress={() => review.selectItem(items[index - 1])}
        />
        <IconButton
          icon="chevron-forward"
          label="Next suggestion"
          isDisabled={index === items.length - 1}
          onPress={() => review.selectItem(items[index + 1])}
        />
        <IconButton variant="plain" icon="close" label="Close suggestion" onPress={closePanel} />
      </Row>
      <Column gap="small">
        {item.suggestion !== null && (
          <Rewrite body={body} item={item} suggestion={item.suggestion} />
        )}
        <AppText color="textSecondary">{item.message}</AppText>
      </Column>
    </DockedPanel>
  );
}

function ItemActions({ item, review, isStale }: ItemPanelProps): ReactElement {
  const hasSuggestion = item.suggestion !== null;
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= MIN_THREE_LABEL_WIDTH;

  return (
    <Row gap="small" isWrapping>
      {item.state === 'open' ? (
        <>
          <Button
            label={hasSuggestion ? 'Accept' : 'Got it'}
            isDisabled={isStale && hasSuggestion}
            onPress={() => review.resolveItem(item, 'accepted')}
            style={styles.action}
          />
          <Button
            label="Ignore"
            variant="secondary"
            onPress={() => review.resolveItem(item, 'ignored')}
            style={styles.action}
          />
        </>
      ) : (
        <Button
          label="Undo"
          accessibilityLabel="Undo this suggestion"
          icon="arrow-undo-outline"
          variant="secondary"
          onPress={() => review.reopenItem(item)}
          style={styles.action}
        />
      )}
      <SavePhraseButton
        phrase={review.createPhrase(item)}
        variant={isWide ? 'labeled' : 'secondary'}
        style={styles.action}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: SPACING.sibling },
});
