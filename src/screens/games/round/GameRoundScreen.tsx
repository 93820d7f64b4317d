import type { Game } from '@offcuff/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { hasErrorCode } from '@/api/errors';
import type { GameRound } from '@/api/games';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState, ErrorState } from '@/components/EmptyState';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton, SkeletonText } from '@/components/Skeleton';
import type { ScreenProps } from '@/navigation/routes';
import { GAME_LABELS } from '@/wording/labels';

import { ItemView } from './ItemView';
import { RoundHeader } from './RoundHeader';
import { RoundResultView } from './RoundResultView';
import type { GradedAnswer } from './roundState';
import { useRoundQuery } from './useRound';

export function GameRoundScreen({ navigation, route }: ScreenProps<'GameRound'>): ReactElement {
  const { game } = route.params;
  const query = useRoundQuery(route.params);

  if (query.data) {
    return (
      <RoundPlayer
        key={query.data.roundId}
        game={game}
        round={query.data}
        onRestart={() => navigation.replace('GameRound', route.params)}
      />
    );
  }
  return (
    <ScrollScreen header={<ScreenHeader title={GAME_LABELS[game]} leadingAction="close" />}>
      {query.error && !query.isFetching ? (
        <RoundError error={query.error} onRetry={() => void query.refetch()} />
      ) : (
        <ItemSkeleton />
      )}
    </ScrollScreen>
  );
}

function ItemSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonText variant="overline" width="40%" />
      <SkeletonText variant="statistic" width="80%" />
      <Card>
        <SkeletonText variant="prose" lineCount={2} />
      </Card>
      <Card variant="tile">
        <SkeletonText variant="prose" width="70%" />
      </Card>
    </Skeleton>
  );
}

function RoundError({ error, onRetry }: { error: Error; onRetry(): void }): ReactElement {
  const navigation = useNavigation();

  if (!hasErrorCode(error, 'packLocked')) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon="lock-closed-outline"
      tint="gold"
      title="This pack is locked"
      message="Unlock it with coins to play it."
    >
      <Button
        label="See the packs"
        onPress={() => navigation.dispatch(StackActions.popTo('Games'))}
      />
    </EmptyState>
  );
}

interface RoundPlayerProps {
  game: Game;
  round: GameRound;
  onRestart(): void;
}

function RoundPlayer({ game, round, onRestart }: RoundPlayerProps): ReactElement {
  const [itemIndex, setItemIndex] = useState(0);
  const [answers, setAnswers] = useState<GradedAnswer[]>([]);
  const item = round.items[itemIndex];

  if (!item) {
    return <RoundResultView game={game} answers={answers} onRestart={onRestart} />;
  }
  return (
    <ItemView
      key={item.id}
      header={<RoundHeader items={round.items} itemIndex={itemIndex} answers={answers} />}
      game={game}
      roundId={round.roundId}
      item={item}
      gradedAnswer={answers[itemIndex]}
      isLastItem={itemIndex === round.items.length - 1}
      onGraded={(answer) => setAnswers((previous) => [...previous.slice(0, itemIndex), answer])}
      onNext={() => setItemIndex(itemIndex + 1)}
      onRestart={onRestart}
    />
  );
}
