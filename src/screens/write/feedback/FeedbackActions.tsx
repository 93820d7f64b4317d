import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Feedback, FeedbackItem } from '@/api/writing';
import { Button } from '@/components/Button';
import { Row } from '@/components/Stack';
import { formatCount } from '@/wording/formatCount';

interface FeedbackActionsProps {
  feedback: Feedback;
  onSelectItem(item: FeedbackItem | undefined): void;
  onCopy(): void;
  onEdit(): void;
}

/** Leads to the open suggestions, and to the finished text once there are none. */
export function FeedbackActions({
  feedback,
  onSelectItem,
  onCopy,
  onEdit,
}: FeedbackActionsProps): ReactElement {
  const openItems = feedback.items.filter(({ state }) => state === 'open');

  return (
    <Row>
      <Button label="Edit" icon="create-outline" variant="secondary" onPress={onEdit} />
      {openItems.length > 0 ? (
        <Button
          label={`See ${formatCount(openItems.length, 'suggestion')}`}
          onPress={() => onSelectItem(openItems[0])}
          style={styles.primaryAction}
        />
      ) : (
        <Button
          label="Copy text"
          icon="copy-outline"
          onPress={onCopy}
          style={styles.primaryAction}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  primaryAction: { flex: 1 },
});
