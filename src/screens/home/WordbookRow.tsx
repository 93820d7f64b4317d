import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { LinkCard } from '@/components/LinkCard';
import { PressableSurface } from '@/components/PressableSurface';
import { RowContent } from '@/components/RowContent';
import { TitleRow } from '@/components/TitleRow';
import { useToday } from '@/hooks/useToday';
import { useWords } from '@/hooks/useWords';
import { listDueWords } from '@/stores/wordEntry';
import { PRACTICE_ICONS } from '@/theme/semanticTints';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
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
    <Card variant="tile">
      <TitleRow
        trailing={<Button isCompact label="Review" onPress={() => navigation.navigate('Review')} />}
      >
        <PressableSurface isFlat onPress={openWordbook} style={styles.link}>
          <RowContent {...rowProps} />
        </PressableSurface>
      </TitleRow>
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
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
