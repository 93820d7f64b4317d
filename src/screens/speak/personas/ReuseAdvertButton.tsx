import type { ReactElement } from 'react';

import { Button } from '@/components/Button';

import { useConversationQuery, useConversationsQuery } from '../useConversationQueries';

/** Offers the advert of the latest interview, because one job is rehearsed more than once. */
export function ReuseAdvertButton({
  onSelect,
}: {
  onSelect(advert: string): void;
}): ReactElement | null {
  const interview = useConversationsQuery().data?.find(({ scenario }) => scenario === 'interview');
  const advert = useConversationQuery(interview?.id).data?.scenarioContext;
  if (!advert) {
    return null;
  }
  return (
    <Button
      label="Use your last advert"
      icon="refresh-outline"
      variant="secondary"
      onPress={() => onSelect(advert)}
    />
  );
}
