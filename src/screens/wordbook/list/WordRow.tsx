import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableSurface } from '@/components/PressableSurface';
import { Row } from '@/components/Stack';
import type { WordEntry } from '@/stores/wordEntry';
import { SPACING } from '@/theme/tokens';
import { capitalizeText } from '@/wording/capitalizeText';

import { StatusBadge } from '../StatusBadge';
import { formatUseCount, NO_DEFINITION_TEXT, WORD_SOURCE_LABELS } from '../wordbookWording';

export function WordRow({ entry }: { entry: WordEntry }): ReactElement {
  const navigation = useNavigation();

  return (
    <PressableSurface
      isFlat
      onPress={() => navigation.navigate('Word', { wordId: entry.id })}
      style={styles.row}
    >
      <Row>
        <AppText variant="rowTitle" numberOfLines={2} style={styles.text}>
          {entry.term}
        </AppText>
        <StatusBadge status={entry.status} />
      </Row>
      <Row>
        <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.text}>
          {capitalizeText(entry.definition) || NO_DEFINITION_TEXT}
        </AppText>
        <AppText variant="caption" color={entry.rejectionReason ? 'red' : 'textMuted'}>
          {describeEntry(entry)}
        </AppText>
      </Row>
    </PressableSurface>
  );
}

function describeEntry({ rejectionReason, usage, sourceType }: WordEntry): string {
  if (rejectionReason) {
    return 'Not synced';
  }
  return usage ? formatUseCount(usage.useCount) : WORD_SOURCE_LABELS[sourceType];
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: SPACING.section },
  text: { flex: 1 },
});
