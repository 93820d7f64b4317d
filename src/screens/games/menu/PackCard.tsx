import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { GamePack } from '@/api/games';
import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconBox } from '@/components/IconBox';
import { LockIndicator } from '@/components/LockIndicator';
import { Presence } from '@/components/Presence';
import { RowContent } from '@/components/RowContent';
import { Row } from '@/components/Stack';
import { UnlockSheet } from '@/components/UnlockSheet';
import { formatCount } from '@/wording/formatCount';
import { GAME_LABELS } from '@/wording/labels';

import { GAME_DETAILS } from './gameDetails';

export function PackCard({ pack }: { pack: GamePack }): ReactElement {
  const { id, title, description, game, coinCost, itemCount, isUnlocked } = pack;
  const navigation = useNavigation();
  const [isUnlocking, setIsUnlocking] = useState(false);
  const { icon, tint } = GAME_DETAILS[game];

  return (
    <>
      <PressableCard
        variant="tile"
        onPress={() =>
          isUnlocked ? navigation.navigate('GameRound', { game, packId: id }) : setIsUnlocking(true)
        }
      >
        <RowContent title={title} subtitle={description} trailing={<LockIndicator item={pack} />} />
        <Row gap="small">
          <Icon name={icon} size={16} color={tint} />
          <AppText variant="caption" color="textMuted" style={styles.details}>
            {GAME_LABELS[game]} · {formatCount(itemCount, 'question')}
          </AppText>
        </Row>
      </PressableCard>
      <Presence>
        {isUnlocking && (
          <UnlockSheet
            item={{ itemType: 'gamePack', itemId: id, title, description, coinCost }}
            leading={<IconBox icon={icon} tint={tint} size={56} />}
            onUnlocked={() => setIsUnlocking(false)}
            onClose={() => setIsUnlocking(false)}
          />
        )}
      </Presence>
    </>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1 },
});
