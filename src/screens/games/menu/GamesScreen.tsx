import { COIN_REWARDS, GAMES } from '@offcuff/domain';
import type { ReactElement } from 'react';

import { CoinBadge } from '@/components/CoinBadge';
import { IconBox } from '@/components/IconBox';
import { LinkCard } from '@/components/LinkCard';
import { ErrorNotice, OfflineNotice } from '@/components/Notice';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeading } from '@/components/SectionHeading';
import { Skeleton, SkeletonTile } from '@/components/Skeleton';
import { useCoinBalance } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ScreenProps } from '@/navigation/routes';
import { GAME_LABELS } from '@/wording/labels';

import { GAME_DETAILS } from './gameDetails';
import { MistakesCard } from './MistakesCard';
import { PackCard } from './PackCard';
import { useGameMenuQuery } from './useGameMenu';

const REWARD_SUMMARY = `Earn ${COIN_REWARDS.gameItem} coins per right answer`;

export function GamesScreen({ navigation }: ScreenProps<'Games'>): ReactElement {
  const { data: menu, error, isFetching, refetch } = useGameMenuQuery();
  const isOnline = useIsOnline();
  const header = (
    <ScreenHeader title="Games">
      <CoinBadge coins={useCoinBalance()} />
    </ScreenHeader>
  );

  return (
    <ScrollScreen header={header}>
      {!isOnline && <OfflineNotice message="You can play again when you’re back online." />}
      {menu && menu.mistakeItemCount > 0 && <MistakesCard itemCount={menu.mistakeItemCount} />}
      <SectionHeading title={REWARD_SUMMARY} />
      {GAMES.map((game) => (
        <LinkCard
          key={game}
          title={GAME_LABELS[game]}
          subtitle={GAME_DETAILS[game].summary}
          leading={
            <IconBox icon={GAME_DETAILS[game].icon} tint={GAME_DETAILS[game].tint} size={48} />
          }
          onPress={() => navigation.navigate('GameRound', { game })}
        />
      ))}
      {(menu || isOnline) && <SectionHeading title="Game packs" />}
      {menu?.packs.map((pack) => (
        <PackCard key={pack.id} pack={pack} />
      ))}
      {!menu && isOnline && isFetching && (
        <Skeleton count={3}>
          <SkeletonTile iconSize={0} hasButton />
        </Skeleton>
      )}
      {!menu && isOnline && !isFetching && error && (
        <ErrorNotice error={error} onRetry={() => void refetch()} />
      )}
    </ScrollScreen>
  );
}
