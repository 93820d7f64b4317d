import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconBox } from '@/components/IconBox';
import { IconButton } from '@/components/IconButton';
import { LinkCard } from '@/components/LinkCard';
import { ErrorNotice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { ScrollScreen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';

import { PaceCard } from './charts/PaceCard';
import { WordbookGrowthCard } from './charts/WordbookGrowthCard';
import { WritingCard } from './charts/WritingCard';
import { RecurringMistakesCard } from './mistakes/RecurringMistakesCard';
import { ProfileStatistics } from './ProfileStatistics';
import { useProgress } from './useProgress';

const SKELETON_HEIGHTS = [210, 180];

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useProgress();
  const header = (
    <TabHeader title="Profile">
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );

  return (
    <ScrollScreen header={header}>
      {query.isRefetchError && (
        <ErrorNotice error={query.error} onRetry={() => void query.refetch()} />
      )}
      <ProfileStatistics />
      <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {({ issueRates, mistakeGroups, speakingPaces, wordbookSizes }) => (
          <>
            <WritingCard points={issueRates} />
            <RecurringMistakesCard groups={mistakeGroups} />
            <PaceCard points={speakingPaces} />
            <WordbookGrowthCard points={wordbookSizes} />
          </>
        )}
      </QueryContent>
      <LinkCard
        title="Coins and shop"
        subtitle="Speaking partners and game packs"
        leading={<IconBox icon="disc-outline" tint="gold" />}
        onPress={() => navigation.navigate('Shop')}
      />
    </ScrollScreen>
  );
}
