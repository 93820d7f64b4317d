import { COIN_REWARDS, CONVERSATION_LIMITS } from '@offcuff/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PRACTICE_ICONS } from '@/theme/semanticTints';
import { formatCount } from '@/wording/formatCount';

import { Badge } from './Badge';
import { IconBox } from './IconBox';
import { LinkCard } from './LinkCard';
import { Column } from './Stack';

const EARNING_OPTIONS = [
  {
    routeName: 'Personas',
    title: 'Have a conversation',
    subtitle: `${CONVERSATION_LIMITS.minRewardedUserTurnCount} turns or more`,
    coins: COIN_REWARDS.conversation,
    icon: PRACTICE_ICONS.speaking,
  },
  {
    routeName: 'WritingTasks',
    title: 'Check a draft',
    subtitle: 'Each new draft',
    coins: COIN_REWARDS.draft,
    icon: PRACTICE_ICONS.writing,
  },
  {
    routeName: 'Review',
    title: 'Review words',
    subtitle: 'Once a day',
    coins: COIN_REWARDS.review,
    icon: PRACTICE_ICONS.review,
  },
  {
    routeName: 'Games',
    title: 'Play a game',
    subtitle: 'Each right answer',
    coins: COIN_REWARDS.gameItem,
    icon: PRACTICE_ICONS.game,
  },
] as const;

/** The ways to earn coins, each of which opens its practice. */
export function EarningOptions({ onNavigate }: { onNavigate(): void }): ReactElement {
  const navigation = useNavigation();

  return (
    <Column gap="small">
      {EARNING_OPTIONS.map(({ routeName, title, subtitle, coins, icon }) => (
        <LinkCard
          key={routeName}
          title={title}
          subtitle={subtitle}
          leading={<IconBox {...icon} />}
          trailing={
            <Badge
              tint="gold"
              icon="disc"
              label={`+${coins}`}
              accessibilityLabel={`earns ${formatCount(coins, 'coin')}`}
            />
          }
          onPress={() => {
            onNavigate();
            navigation.navigate(routeName);
          }}
        />
      ))}
    </Column>
  );
}
