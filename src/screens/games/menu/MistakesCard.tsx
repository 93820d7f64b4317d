import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { formatCount } from '@/wording/formatCount';

export function MistakesCard({ itemCount }: { itemCount: number }): ReactElement {
  const navigation = useNavigation();

  return (
    <Card variant="featured">
      <AppText variant="overline" color="onFeaturedAccent">
        Made for you
      </AppText>
      <AppText role="heading" variant="statistic" color="onFeatured">
        Fix your own sentences
      </AppText>
      <AppText color="onFeaturedSecondary">
        {formatCount(itemCount, 'sentence')} from your writing and conversations, mixed into your
        rounds.
      </AppText>
      <Button
        variant="onFeatured"
        label="Play a round"
        onPress={() => navigation.navigate('GameRound', { game: 'fixSentence' })}
      />
    </Card>
  );
}
