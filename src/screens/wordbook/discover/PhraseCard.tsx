import { getTermKey } from '@offcuff/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Phrase } from '@/api/phrases';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ExampleText } from '@/components/ExampleText';
import { Column } from '@/components/Stack';
import { TitleRow } from '@/components/TitleRow';
import { useSaveWord } from '@/hooks/useSaveWord';
import { useWordsByTermKey } from '@/hooks/useWords';
import { SPACING } from '@/theme/tokens';
import { capitalizeText } from '@/wording/capitalizeText';

const KIND_LABELS: Record<Phrase['kind'], string> = {
  phrasalVerb: 'phrasal verb',
  idiom: 'idiom',
  collocation: 'collocation',
  expression: 'expression',
  jargon: 'jargon',
};

export function PhraseCard({ phrase }: { phrase: Phrase }): ReactElement {
  const { term, kind, register, definition, example } = phrase;
  const navigation = useNavigation();
  const saveWord = useSaveWord();
  const savedEntry = useWordsByTermKey().get(getTermKey(term));
  const saveButton = savedEntry ? (
    <Button
      isCompact
      variant="text"
      icon="bookmark"
      label="Saved"
      accessibilityLabel={`Saved: open ${term}`}
      onPress={() => navigation.navigate('Word', { wordId: savedEntry.id })}
    />
  ) : (
    <Button
      isCompact
      variant="secondary"
      icon="bookmark-outline"
      label="Add"
      accessibilityLabel={`Add ${term}`}
      onPress={() => saveWord({ term, definition, example, sourceType: 'manual' })}
    />
  );

  return (
    <Card style={styles.card}>
      <TitleRow trailing={saveButton}>
        <AppText role="heading" variant="heading">
          {term}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {register === 'neutral' ? KIND_LABELS[kind] : `${KIND_LABELS[kind]} · ${register}`}
        </AppText>
      </TitleRow>
      <Column gap="tight">
        <AppText>{capitalizeText(definition)}</AppText>
        <ExampleText sentence={example} term={term} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.section },
});
