import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useDraft } from '@/hooks/useDrafts';
import type { ScreenProps } from '@/navigation/routes';

import { useFeedback } from '../useFeedback';
import { FeedbackView } from './FeedbackView';

export function FeedbackScreen({ route, navigation }: ScreenProps<'Feedback'>): ReactElement {
  const { draftId } = route.params;
  const draft = useDraft(draftId);
  const { feedback, pollError } = useFeedback(draftId);
  const openEditor = (): void => navigation.replace('Editor', { draftId });

  if (draft && feedback) {
    return (
      <FeedbackView draft={draft} feedback={feedback} pollError={pollError} onEdit={openEditor} />
    );
  }
  return (
    <ScrollScreen header={<ScreenHeader title="Feedback" />}>
      <EmptyState
        icon="document-text-outline"
        tint="blue"
        title="No feedback here"
        message={draft ? 'This draft hasn’t been checked yet.' : 'This draft has been deleted.'}
      >
        {draft && <Button label="Open the draft" onPress={openEditor} />}
      </EmptyState>
    </ScrollScreen>
  );
}
