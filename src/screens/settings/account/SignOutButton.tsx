import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ErrorNotice } from '@/components/Notice';
import { Presence } from '@/components/Presence';
import { useSession } from '@/hooks/useSession';
import { useUserScope } from '@/hooks/useUserScope';
import { formatCount } from '@/wording/formatCount';

export function SignOutButton(): ReactElement {
  const { signOut } = useSession();
  const { sync } = useUserScope();
  const [unsyncedEditCount, setUnsyncedEditCount] = useState(0);

  async function signOutIfSynced(): Promise<void> {
    if (sync.countUnsyncedEdits() > 0) {
      await sync.syncNow();
    }
    const editCount = sync.countUnsyncedEdits();
    setUnsyncedEditCount(editCount);
    if (editCount === 0) {
      await signOut();
    }
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: ({ isConfirmed }: { isConfirmed: boolean }) =>
      isConfirmed ? signOut() : signOutIfSynced(),
    onError: () => setUnsyncedEditCount(0),
  });

  return (
    <>
      {error && <ErrorNotice error={error} />}
      <Button
        label="Sign out"
        variant="secondary"
        icon="log-out-outline"
        isLoading={isPending}
        onPress={() => mutate({ isConfirmed: false })}
      />
      <Presence>
        {unsyncedEditCount > 0 && (
          <ConfirmSheet
            title={formatCount(unsyncedEditCount, 'change hasn’t synced', 'changes haven’t synced')}
            message="Unsynced changes are only on this phone. If you sign out, they’ll wait here and sync when you next sign in on it."
            confirmLabel="Sign out anyway"
            cancelLabel="Stay signed in"
            isDestructive
            isLoading={isPending}
            onConfirm={() => mutate({ isConfirmed: true })}
            onCancel={() => setUnsyncedEditCount(0)}
          />
        )}
      </Presence>
    </>
  );
}
