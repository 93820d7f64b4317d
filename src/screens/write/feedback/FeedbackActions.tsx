import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Feedback, FeedbackItem } from '@/api/writing';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Stack';
import { formatCount } from '@/wording/formatCount';

interface FeedbackActionsProps {
  feedback: Feedback;
  onSelectItem(item: FeedbackItem | undefined): void;
  onCopy(): void;
  onEdit(): void;
}

export function FeedbackActions({
  feedback: { items, status },
  onSelectItem,
  onCopy,
  onEdit,
}: FeedbackActionsProps): ReactElement {
  const openItems = items.filter(({ state }) => state === 'open');
  const hasOpenItems = openItems.length > 0;
  const completionText =
    items.length > 0
      ? { title: 'All done', message: 'You’ve been through every suggestion.' }
      : { title: 'No suggestions', message: 'We found nothing to change.' };

  return (
    <>
      {hasOpenItems && (
        <Button
          label={`See ${formatCount(openItems.length, 'suggestion')}`}
          onPress={() => onSelectItem(openItems[0])}
        />
      )}
      {!hasOpenItems && status === 'reviewed' && (
        <Notice tint="green" icon="checkmark-circle-outline" {...completionText} />
      )}
      <Row isWrapping>
        <Button
          label="Edit"
          icon="create-outline"
          variant="secondary"
          onPress={onEdit}
          style={styles.action}
        />
        <Button
          label="Copy text"
          icon="copy-outline"
          variant={hasOpenItems ? 'secondary' : 'primary'}
          onPress={onCopy}
          style={styles.action}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
