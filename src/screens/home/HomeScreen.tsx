import type { ReactElement } from 'react';

import { ScrollScreen } from '@/components/Screen';
import { StreakCard } from '@/components/StreakCard';
import { SyncNotice } from '@/components/SyncNotice';

import { HomeHeader } from './HomeHeader';
import { PracticeTiles } from './PracticeTiles';
import { SuggestionCard } from './SuggestionCard';
import { useDashboard } from './useDashboard';
import { useOfflineContent } from './useOfflineContent';
import { WordbookRow } from './WordbookRow';

export function HomeScreen(): ReactElement {
  const { dashboard, suggestion } = useDashboard();
  useOfflineContent(dashboard);

  return (
    <ScrollScreen header={<HomeHeader />}>
      <SyncNotice />
      <SuggestionCard suggestion={suggestion} />
      <PracticeTiles dashboard={dashboard} />
      <WordbookRow />
      <StreakCard />
    </ScrollScreen>
  );
}
