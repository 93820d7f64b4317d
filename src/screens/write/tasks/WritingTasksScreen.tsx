import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';

import { CoinBadge } from '@/components/CoinBadge';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyState } from '@/components/EmptyState';
import { Presence } from '@/components/Presence';
import { LIST_CONTENT_STYLE, Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeading } from '@/components/SectionHeading';
import { Column } from '@/components/Stack';
import { SyncNotice } from '@/components/SyncNotice';
import { useCoinBalance } from '@/hooks/useAccount';
import { useDraftStatuses } from '@/hooks/useDraftStatuses';
import { useErrorToast } from '@/hooks/useToast';
import { useUserScope } from '@/hooks/useUserScope';
import type { Draft } from '@/stores/draftStore';

import { formatDraftTitle } from '../labels';
import { DraftRow } from './DraftRow';
import { DraftTypeTiles } from './DraftTypeTiles';
import { PromptSuggestions } from './PromptSuggestions';

export function WritingTasksScreen(): ReactElement {
  const { drafts } = useUserScope();
  const showErrorToast = useErrorToast();
  const [draftToDelete, setDraftToDelete] = useState<Draft | null>(null);

  function deleteDraft({ id }: Draft): void {
    setDraftToDelete(null);
    drafts.deleteDraft(id).catch(showErrorToast);
  }

  const header = (
    <>
      <ScreenHeader title="Write">
        <CoinBadge coins={useCoinBalance()} />
      </ScreenHeader>
      <SyncNotice offlineMessage="You can keep writing. Checks need a connection." />
    </>
  );

  return (
    <Screen header={header}>
      <FlashList
        data={useDraftStatuses()}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={NewDraftOptions}
        ListEmptyComponent={NoDrafts}
        renderItem={({ item }) => <DraftRow draft={item} onDelete={() => setDraftToDelete(item)} />}
      />
      <Presence>
        {draftToDelete && (
          <ConfirmSheet
            isDestructive
            title="Delete this draft?"
            message={`“${formatDraftTitle(draftToDelete)}” and its feedback will be deleted from all your devices.`}
            confirmLabel="Delete draft"
            onConfirm={() => deleteDraft(draftToDelete)}
            onCancel={() => setDraftToDelete(null)}
          />
        )}
      </Presence>
    </Screen>
  );
}

function NewDraftOptions(): ReactElement {
  return (
    <Column gap="section">
      <DraftTypeTiles />
      <PromptSuggestions />
      <SectionHeading title="Your drafts" />
    </Column>
  );
}

function NoDrafts(): ReactElement {
  return (
    <EmptyState
      icon="document-text-outline"
      tint="blue"
      title="No drafts yet"
      message="Start from an idea above, or paste an email you’re about to send."
    />
  );
}
