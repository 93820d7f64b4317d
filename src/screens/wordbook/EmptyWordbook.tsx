import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Skeleton, SkeletonBlock, SkeletonRow } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { PRACTICE_ICONS } from '@/theme/semanticTints';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

/** Invites a first word, unless this device's first pull may still bring some. */
export function EmptyWordbook(): ReactElement {
  const navigation = useNavigation();
  const { hasSynced, isSyncing } = useSyncStatus();
  if (!hasSynced && isSyncing) {
    return <WordbookSkeleton />;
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

function WordbookSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card>
        <SkeletonRow iconSize={0} hasButton />
      </Card>
      <SkeletonBlock height={MIN_TOUCH_SIZE} />
      <Card>
        <Column gap="large">
          <SkeletonRow iconSize={0} />
          <SkeletonRow iconSize={0} />
          <SkeletonRow iconSize={0} />
        </Column>
      </Card>
    </Skeleton>
  );
}
