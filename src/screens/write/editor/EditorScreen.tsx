import { type ReactElement, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { Card } from '@/components/Card';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton, SkeletonBlock, SkeletonText } from '@/components/Skeleton';
import { useUserScope } from '@/hooks/useUserScope';
import type { ScreenProps } from '@/navigation/routes';
import type { DraftFields } from '@/stores/draftStore';

import { useWritingPrompts } from '../useWritingPrompts';
import { DraftEditor } from './DraftEditor';

export function EditorScreen({ route }: ScreenProps<'Editor'>): ReactElement {
  const { draftId, promptId, type = 'email' } = route.params;
  const { drafts, records } = useUserScope();
  const { data: prompts = [], isFetched } = useWritingPrompts();
  // Read once: from here on the form is the source of the text.
  const [storedDraft] = useState(() =>
    drafts.selectDrafts(records.store.getState()).find(({ id }) => id === draftId),
  );
  const [newDraftId] = useState(() => createUuid());

  if (storedDraft) {
    const { id, version, title, prompt, audience, body } = storedDraft;
    const fields = { type: storedDraft.type, title, prompt, audience, body };
    return <DraftEditor draft={{ id, version, fields }} />;
  }

  const needsPrompt = promptId !== undefined || type === 'prompt';
  if (needsPrompt && !isFetched) {
    return (
      <ScrollScreen header={<ScreenHeader title="New draft" />}>
        <Skeleton>
          <SkeletonBlock height={36} width="65%" />
          <SkeletonBlock height={64} />
          <Card>
            <SkeletonText variant="heading" width="40%" />
            <SkeletonText variant="prose" lineCount={6} />
          </Card>
        </Skeleton>
      </ScrollScreen>
    );
  }

  const prompt = needsPrompt
    ? prompts.find((candidate) => (promptId ? candidate.id === promptId : candidate.type === type))
    : undefined;
  const fields: DraftFields = {
    type: prompt?.type ?? type,
    title: promptId && prompt ? prompt.title : '',
    prompt: prompt?.text ?? null,
    audience: prompt?.audience ?? null,
    body: '',
  };
  return <DraftEditor draft={{ id: newDraftId, version: null, fields }} />;
}
