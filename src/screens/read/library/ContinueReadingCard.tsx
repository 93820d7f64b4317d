import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Column, Row } from '@/components/Stack';
import type { ReadingPosition } from '@/stores/readingStore';

import { formatTimeLeft } from '../articleLabels';

export function ContinueReadingCard({ position }: { position: ReadingPosition }): ReactElement {
  const navigation = useNavigation();
  const { articleId, title, minutes, progress } = position;
  const timeLeft = formatTimeLeft(minutes, progress);

  return (
    <PressableCard
      variant="featured"
      aria-label={`Continue reading ${title}, ${timeLeft}`}
      onPress={() => navigation.navigate('Reader', { articleId })}
    >
      <AppText variant="overline" color="onFeaturedAccent">
        Continue reading
      </AppText>
      <AppText variant="proseTitle" color="onFeatured" numberOfLines={3} style={styles.title}>
        {title}
      </AppText>
      <Row>
        <Column isFlexible>
          <ProgressBar
            label="Read so far"
            progress={progress}
            color="onFeaturedAccent"
            trackColor="featuredTrack"
          />
        </Column>
        <AppText variant="caption" color="onFeaturedSecondary">
          {timeLeft}
        </AppText>
      </Row>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 21, lineHeight: 27 },
});
