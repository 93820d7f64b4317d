import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CoinBadge } from '@/components/CoinBadge';
import { IconBox } from '@/components/IconBox';
import { LinkCard } from '@/components/LinkCard';
import { ScrollScreen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { useCoinBalance } from '@/hooks/useAccount';
import { PRACTICE_ICONS } from '@/theme/semanticTints';

const TILES = [
  { title: 'Write', practiceType: 'writing', routeName: 'WritingTasks' },
  { title: 'Speak', practiceType: 'speaking', routeName: 'Personas' },
  { title: 'Read', practiceType: 'reading', routeName: 'Library' },
  { title: 'Games', practiceType: 'game', routeName: 'Games' },
] as const;

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const header = (
    <TabHeader title="Hello">
      <CoinBadge coins={useCoinBalance()} />
    </TabHeader>
  );

  return (
    <ScrollScreen header={header}>
      <Card variant="featured">
        <AppText variant="statistic" color="onFeatured">
          Start your first practice
        </AppText>
        <Button
          variant="onFeatured"
          label="Start"
          onPress={() => navigation.navigate('Editor', { type: 'email' })}
        />
      </Card>
      {TILES.map(({ title, practiceType, routeName }) => (
        <LinkCard
          key={title}
          title={title}
          leading={<IconBox {...PRACTICE_ICONS[practiceType]} />}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </ScrollScreen>
  );
}
