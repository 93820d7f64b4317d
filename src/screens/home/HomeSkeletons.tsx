import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { DEFAULT_ICON_BOX_SIZE } from '@/components/IconBox';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonRow,
  SkeletonText,
  SkeletonTile,
} from '@/components/Skeleton';
import { Column, Row } from '@/components/Stack';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

export function HomeSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Column style={styles.header}>
        <SkeletonText variant="title" width="50%" />
      </Column>
      <SuggestionShape />
      <Column>
        <TileRowShape />
        <TileRowShape />
      </Column>
      <SkeletonTile />
    </Skeleton>
  );
}

export function SuggestionSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SuggestionShape />
    </Skeleton>
  );
}

function SuggestionShape(): ReactElement {
  return (
    <Card>
      <SkeletonText variant="overline" width="45%" />
      <SkeletonText variant="statistic" width="80%" />
      <SkeletonText lineCount={2} />
      <SkeletonBlock height={MIN_TOUCH_SIZE} />
    </Card>
  );
}

function TileRowShape(): ReactElement {
  const tile = (
    <Card variant="tile" style={styles.tile}>
      <SkeletonBlock height={DEFAULT_ICON_BOX_SIZE} width={DEFAULT_ICON_BOX_SIZE} />
      <SkeletonRow iconSize={0} />
    </Card>
  );
  return (
    <Row>
      {tile}
      {tile}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sibling },
  tile: { flex: 1 },
});
