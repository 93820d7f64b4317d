import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Skeleton } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { PRACTICE_ICONS } from '@/theme/semanticTints';

const SKELETON_HEIGHTS = [124, 50, 320];

/** Invites a first word, unless this device's first pull may still bring some. */
export function EmptyWordbook(): ReactElement {
  const navigation = useNavigation();
  const { hasSynced, isSyncing } = useSyncStatus();
  if (!hasSynced && isSyncing) {
    return <Skeleton heights={SKELETON_HEIGHTS} />;
  }

  return (
    <EmptyState
      {...PRACTICE_ICONS.review}
      title="Start your wordbook"
      message="Save words as you read, write and speak. We’ll bring each one back before you forget it."
    >
      <Column>
        <Button
          label="Find phrases to learn"
          icon="compass-outline"
          onPress={() => navigation.navigate('Discover')}
        />
        <Button
          label="Add your own"
          icon="add"
          variant="secondary"
          onPress={() => navigation.navigate('WordForm', {})}
        />
      </Column>
    </EmptyState>
  );
}
