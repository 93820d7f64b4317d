import { countWords } from '@offcuff/domain';
import type { ReactElement } from 'react';

import type { Feedback } from '@/api/writing';
import { ErrorNotice, Notice } from '@/components/Notice';
import type { Draft } from '@/stores/draftStore';

import { isCheckableWordCount } from '../editor/draftSchema';
import { useCheckDraft } from '../useFeedback';

const ALL_RESOLVED = { title: 'All done', message: 'No suggestions left.' };
const NO_SUGGESTIONS = { title: 'No suggestions', message: 'We found nothing to change.' };

interface CheckStatusProps {
  draft: Draft;
  feedback: Feedback;
  isStale: boolean;
  pollError: Error | null;
}

/** Says where the check stands, and offers another where it would change the result. */
export function CheckStatus({
  draft,
  feedback: { status, items },
  isStale,
  pollError,
}: CheckStatusProps): ReactElement | null {
  const { mutate: checkDraft, isPending, error } = useCheckDraft(draft.id);
  const checkAgain = (): void => checkDraft(draft);
  const createAction = (label: string): { label: string; onPress(): void } | undefined =>
    isCheckableWordCount(countWords(draft.body)) ? { label, onPress: checkAgain } : undefined;

  if (isPending) {
    return <Notice tint="blue" icon="hourglass-outline" message="Checking your draft…" />;
  }
  if (error) {
    return <ErrorNotice error={error} onRetry={checkAgain} />;
  }
  if (isStale) {
    return (
      <Notice
        tint="gold"
        icon="create-outline"
        message="You’ve edited this draft since this check."
        action={createAction('Check again')}
      />
    );
  }
  if (status === 'failed') {
    return (
      <Notice
        tint="red"
        icon="alert-circle-outline"
        title="The full review failed"
        message="Your text is safe."
        action={createAction('Retry')}
      />
    );
  }
  if (status === 'checking') {
    return pollError ? (
      <ErrorNotice error={pollError} />
    ) : (
      <Notice
        tint="blue"
        icon="hourglass-outline"
        title="Full review in progress"
        message="You can start on these."
      />
    );
  }
  if (items.some(({ state }) => state === 'open')) {
    return null;
  }
  const hasAcceptedItems = items.some(({ state }) => state === 'accepted');
  return (
    <Notice
      tint="green"
      icon="checkmark-circle-outline"
      {...(items.length > 0 ? ALL_RESOLVED : NO_SUGGESTIONS)}
      action={hasAcceptedItems ? createAction('Update scores') : undefined}
    />
  );
}
