import type { Level } from '@offcuff/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { ArticleSummary } from '@/api/reading';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card, PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Skeleton, SkeletonText } from '@/components/Skeleton';
import { Column, Row } from '@/components/Stack';
import { useUserScope } from '@/hooks/useUserScope';
import { findPosition } from '@/stores/readingStore';
import type { TintName } from '@/theme/colors';
import { joinLabels } from '@/wording/joinLabels';

import { LEVEL_LABELS, SOURCE_LABELS } from '../articleLabels';

const LEVEL_TINTS: Record<Level, TintName> = { B1: 'green', B2: 'blue', C1: 'plum' };

export function ArticleCard({ article }: { article: ArticleSummary }): ReactElement {
  const navigation = useNavigation();
  const { reading, articleCache } = useUserScope();
  const isFinished = useStore(
    reading.state,
    (state) => findPosition(state, article.id)?.isFinished,
  );
  const isSavedOffline = useStore(articleCache.index, ({ entries }) =>
    entries.some(({ summary }) => summary.id === article.id),
  );

  const origin = article.isExplainer ? 'Offcuff explainer' : article.publisher;
  const overline = joinLabels([SOURCE_LABELS[article.source], origin]);
  const level = LEVEL_LABELS[article.cefr];
  const duration = `${article.minutes} min read`;

  return (
    <PressableCard
      aria-label={joinLabels([
        article.title,
        overline,
        level,
        duration,
        isFinished && 'Finished',
        isSavedOffline && 'Saved offline',
      ])}
      onPress={() => navigation.navigate('Reader', { articleId: article.id })}
    >
      <Column gap="tight">
        <AppText variant="overline" color="textMuted" numberOfLines={1}>
          {overline}
        </AppText>
        <AppText variant="proseTitle" numberOfLines={4} style={styles.title}>
          {article.title}
        </AppText>
      </Column>
      <Row>
        <Row isFlexible isWrapping>
          <Badge label={level} tint={LEVEL_TINTS[article.cefr]} />
          <AppText variant="caption" color="textSecondary">
            {duration}
          </AppText>
          {isFinished && <Badge icon="checkmark" label="Finished" tint="green" />}
        </Row>
        {isSavedOffline && <Icon name="cloud-done-outline" size={18} color="textMuted" />}
      </Row>
    </PressableCard>
  );
}

export function ArticleCardSkeleton({ count }: { count: number }): ReactElement {
  return (
    <Skeleton count={count}>
      <Card>
        <SkeletonText variant="overline" width="50%" />
        <SkeletonText variant="heading" width="90%" />
        <SkeletonText width="35%" />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 19, lineHeight: 25 },
});
