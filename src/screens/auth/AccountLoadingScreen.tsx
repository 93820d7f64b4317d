import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { QueryContent } from '@/components/QueryContent';
import { ScrollScreen } from '@/components/Screen';
import { useAccountQuery } from '@/hooks/useAccount';
import { useSession } from '@/hooks/useSession';
import { HomeSkeleton } from '@/screens/home/HomeSkeletons';

/** Shown after a sign-in until the account has been fetched once on this device. */
export function AccountLoadingScreen(): ReactElement {
  const accountQuery = useAccountQuery();
  const { signOut } = useSession();
  const footer = accountQuery.isError && (
    <Button label="Sign out" variant="text" onPress={() => void signOut()} />
  );

  return (
    <ScrollScreen footer={footer}>
      <QueryContent query={accountQuery} skeleton={<HomeSkeleton />}>
        {() => null}
      </QueryContent>
    </ScrollScreen>
  );
}
