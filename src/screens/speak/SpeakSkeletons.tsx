import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton, SkeletonBlock, SkeletonRow, SkeletonText } from '@/components/Skeleton';
import { Row } from '@/components/Stack';
import { RADII, SPACING } from '@/theme/tokens';

const BADGE_WIDTHS = [78, 70, 66];

export function PersonaListSkeleton({ count }: { count: number }): ReactElement {
  return (
    <Skeleton count={count}>
      <Card style={styles.personaCard}>
        <SkeletonRow iconSize={60} />
        <Row gap="tight">
          {BADGE_WIDTHS.map((width) => (
            <SkeletonBlock key={width} height={24} width={width} radius={RADII.badge} />
          ))}
        </Row>
      </Card>
    </Skeleton>
  );
}

export function TranscriptSkeleton(): ReactElement {
  return (
    <Skeleton count={3}>
      <SkeletonBlock height={92} width="85%" radius={RADII.tile} />
      <View style={styles.userSide}>
        <SkeletonBlock height={62} width="70%" radius={RADII.tile} />
      </View>
    </Skeleton>
  );
}

export function ReportSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card>
        <SkeletonText variant="heading" width="45%" />
        <SkeletonText variant="caption" lineCount={2} />
        <SkeletonRow />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  personaCard: { padding: SPACING.screen },
  userSide: { alignItems: 'flex-end' },
});
