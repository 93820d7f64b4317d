import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { IconButton } from '@/components/IconButton';
import { LinkCard } from '@/components/LinkCard';
import { ErrorNotice, OfflineNotice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { ScrollScreen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { SectionHeading } from '@/components/SectionHeading';
import { Skeleton, SkeletonBlock, SkeletonRow, SkeletonText } from '@/components/Skeleton';
import { useIsOnline } from '@/hooks/useIsOnline';

import { CHART_HEIGHT } from './charts/chartLayout';
import { PaceCard } from './charts/PaceCard';
import { WordbookGrowthCard } from './charts/WordbookGrowthCard';
import { WritingCard } from './charts/WritingCard';
import { RecurringMistakesCard } from './mistakes/RecurringMistakesCard';
import { ProfileStatistics } from './ProfileStatistics';
import { useProgress } from './useProgress';

const SKELETON = (
  <Skeleton>
    <Card>
      <SkeletonRow iconSize={0} />
      <SkeletonBlock height={CHART_HEIGHT} />
    </Card>
    <Card>
      <SkeletonText variant="heading" />
      <SkeletonRow iconSize={0} hasButton />
      <SkeletonRow iconSize={0} hasButton />
    </Card>
  </Skeleton>
);

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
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
      {!isOnline && query.data && (
        <OfflineNotice title="Offline" message="Your charts will update later." />
      )}
      {isOnline && query.isRefetchError && (
        <ErrorNotice error={query.error} onRetry={() => void query.refetch()} />
      )}
      <ProfileStatistics />
      <QueryContent query={query} skeleton={SKELETON}>
        {({ issueRates, mistakeGroups, speakingPaces, wordbookSizes }) => (
          <>
            {issueRates.length + speakingPaces.length === 0 && (
              <SectionHeading title="Start tracking your progress" />
            )}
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
