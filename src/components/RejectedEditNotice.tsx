import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { useUserScope } from '@/hooks/useUserScope';
import type { AnyLocalRecord } from '@/sync/localRecord';

import { ConfirmSheet } from './ConfirmSheet';
import { ErrorNotice, Notice } from './Notice';
import { Presence } from './Presence';

/** Names an edit that the server refused, with the reason, and offers to discard it. */
export function RejectedEditNotice({ record }: { record: AnyLocalRecord }): ReactElement {
  const { sync } = useUserScope();
  const [isConfirming, setIsConfirming] = useState(false);
  const discard = useMutation({
    mutationFn: () => sync.discardRejectedRecord(record),
    onSuccess: () => setIsConfirming(false),
  });

  return (
    <>
      <Notice
        tint="red"
        icon="alert-circle-outline"
        title={`${describeRecord(record)} didn’t sync`}
        message={record.rejectionReason ?? ''}
        action={{ label: 'Discard', onPress: () => setIsConfirming(true) }}
      />
      <Presence>
        {isConfirming && (
          <ConfirmSheet
            title="Discard this change?"
            message="It’s only on this phone, so it will be lost. Anything that synced earlier is kept."
            confirmLabel="Discard change"
            cancelLabel="Keep it"
            isDestructive
            isLoading={discard.isPending}
            onConfirm={() => discard.mutate()}
            onCancel={() => setIsConfirming(false)}
          >
            {discard.isError && <ErrorNotice error={discard.error} />}
          </ConfirmSheet>
        )}
      </Presence>
    </>
  );
}

function describeRecord({ type, data }: AnyLocalRecord): string {
  if (type === 'word' && data) {
    return `“${data.term}”`;
  }
  if (type === 'draft') {
    return data?.title ? `“${data.title}”` : 'A draft';
  }
  return type === 'practice' ? 'Your practice' : 'A change';
}
