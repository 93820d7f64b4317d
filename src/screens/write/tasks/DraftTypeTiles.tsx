import { DRAFT_TYPES, type DraftType } from '@offcuff/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconBox } from '@/components/IconBox';
import { Row } from '@/components/Stack';
import type { TintName } from '@/theme/colors';
import { SPACING } from '@/theme/tokens';

import { DRAFT_TYPE_LABELS } from '../labels';

const TYPE_ICONS: Record<DraftType, { icon: IconName; tint: TintName }> = {
  email: { icon: 'mail-outline', tint: 'blue' },
  essay: { icon: 'document-text-outline', tint: 'green' },
  prompt: { icon: 'bulb-outline', tint: 'plum' },
};

export function DraftTypeTiles(): ReactElement {
  const navigation = useNavigation();

  return (
    <Row isWrapping>
      {DRAFT_TYPES.map((type) => (
        <PressableCard
          key={type}
          variant="tile"
          aria-label={`New ${type}`}
          style={styles.tile}
          onPress={() => navigation.navigate('Editor', { type })}
        >
          <IconBox {...TYPE_ICONS[type]} />
          <AppText variant="rowTitle" maxFontSizeMultiplier={1.3}>
            {DRAFT_TYPE_LABELS[type]}
          </AppText>
        </PressableCard>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', paddingHorizontal: SPACING.tight },
});
