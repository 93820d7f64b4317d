import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { LinkCard } from '@/components/LinkCard';
import { PressableSurface } from '@/components/PressableSurface';
import { RowContent } from '@/components/RowContent';
import { useToday } from '@/hooks/useToday';
import { useWords } from '@/hooks/useWords';
import { listDueWords } from '@/stores/wordEntry';
import { PRACTICE_ICONS } from '@/theme/semanticTints';
import { formatCount, formatNumber } from '@/wording/formatCount';

export function WordbookRow(): ReactElement {
  const navigation = useNavigation();
  const words = useWords();
  const dueCount = listDueWords(words, useToday()).length;
  const rowProps = {
    title: 'Wordbook',
    subtitle: describeWordbook(words.length, dueCount),
    leading: <IconBox {...PRACTICE_ICONS.review} />,
  };
  const openWordbook = (): void => navigation.navigate('Tabs', { screen: 'Wordbook' });

  if (dueCount === 0) {
    return <LinkCard {...rowProps} onPress={openWordbook} />;
  }
  return (
    <Card variant="tile" style={styles.card}>
      <PressableSurface isFlat onPress={openWordbook} style={styles.link}>
        <RowContent {...rowProps} />
      </PressableSurface>
      <Button isCompact label="Review" onPress={() => navigation.navigate('Review')} />
    </Card>
  );
}

function describeWordbook(totalCount: number, dueCount: number): string {
  if (dueCount > 0) {
    return `${formatNumber(dueCount)} of ${formatNumber(totalCount)} due today`;
  }
  return totalCount > 0
    ? `${formatCount(totalCount, 'word')}, none due today`
    : 'Save phrases as you meet them';
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
