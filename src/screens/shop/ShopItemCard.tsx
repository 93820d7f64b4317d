import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ShopItem } from '@/api/shop';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { PersonaPortrait } from '@/components/PersonaPortrait';
import { RowContent } from '@/components/RowContent';
import { Row } from '@/components/Stack';
import { useCoinBalance } from '@/hooks/useAccount';
import { GAME_ICONS } from '@/theme/semanticTints';
import { formatCount } from '@/wording/formatCount';

export const PICTURE_SIZE = 52;
const OPEN_LABELS = { persona: 'Talk', gamePack: 'Play' };
const OPEN_ICONS = { persona: 'mic-outline', gamePack: 'game-controller-outline' } as const;

interface ShopItemCardProps {
  item: ShopItem;
  onUnlock(): void;
}

export function ShopItemCard({ item, onUnlock }: ShopItemCardProps): ReactElement {
  const navigation = useNavigation();
  const balance = useCoinBalance();
  const isAffordable = !item.isUnlocked && item.coinCost <= balance;
  const label = item.isUnlocked ? OPEN_LABELS[item.itemType] : 'Unlock';

  function openItem(): void {
    if (item.itemType === 'persona') {
      navigation.navigate('ScenarioPicker', { personaId: item.itemId });
    } else {
      navigation.navigate('GameRound', { game: item.game, packId: item.itemId });
    }
  }

  return (
    <Card variant="tile">
      <RowContent
        title={item.title}
        subtitle={item.description}
        leading={<ShopItemPicture item={item} />}
      />
      <Row isWrapping style={styles.actions}>
        {item.isUnlocked ? (
          <Badge tint="green" icon="checkmark" label="Unlocked" />
        ) : (
          <Badge tint="gold" icon="disc" label={formatCount(item.coinCost, 'coin')} />
        )}
        <Button
          isCompact
          variant={isAffordable ? 'primary' : 'secondary'}
          icon={item.isUnlocked ? OPEN_ICONS[item.itemType] : 'lock-open-outline'}
          label={label}
          accessibilityLabel={`${label}: ${item.title}`}
          onPress={item.isUnlocked ? openItem : onUnlock}
        />
      </Row>
    </Card>
  );
}

export function ShopItemPicture({ item }: { item: ShopItem }): ReactElement {
  return item.itemType === 'persona' ? (
    <PersonaPortrait persona={item} size={PICTURE_SIZE} />
  ) : (
    <IconBox {...GAME_ICONS[item.game]} size={PICTURE_SIZE} />
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'space-between' },
});
