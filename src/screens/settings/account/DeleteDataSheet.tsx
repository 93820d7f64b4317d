import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { deleteAccount } from '@/api/account';
import { ConnectionError } from '@/api/errors';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ErrorNotice } from '@/components/Notice';
import { useRefreshAccount } from '@/hooks/useAccount';
import { useSession } from '@/hooks/useSession';
import { useUserScope } from '@/hooks/useUserScope';

export function DeleteDataSheet({ onClose }: { onClose(): void }): ReactElement {
  const { endSession } = useSession();
  const { api } = useUserScope();
  const refreshAccount = useRefreshAccount();

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      await deleteAccount(api);
      await endSession('accountDeleted');
    },
    onError(deletionError) {
      // If only the reply was lost, the next call gets `accountDeleted`, which wipes the device.
      if (deletionError instanceof ConnectionError) {
        refreshAccount();
      }
    },
  });

  return (
    <ConfirmSheet
      title="Delete all your data?"
      message="This deletes your account, with your words, drafts, conversations, streak and coins, from our server and from this phone. It can’t be undone. To keep a copy, export your data first."
      confirmLabel="Delete everything"
      cancelLabel={isPending ? 'Close' : 'Keep my data'}
      isDestructive
      isLoading={isPending}
      onConfirm={mutate}
      onCancel={onClose}
    >
      {error && <ErrorNotice error={error} />}
    </ConfirmSheet>
  );
}
