import { getTermKey } from '@offcuff/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ExampleText } from '@/components/ExampleText';
import { ListenButton } from '@/components/ListenButton';
import { Column, Row } from '@/components/Stack';
import type { WordEntry } from '@/stores/wordEntry';
import { capitalizeText } from '@/wording/capitalizeText';

import { StatusBadge } from '../StatusBadge';
import { TermHeading } from '../TermHeading';
import { useDefinitionQuery } from '../useDefinitionQuery';
import { NO_DEFINITION_TEXT } from '../wordbookWording';

export function MeaningCard({ entry }: { entry: WordEntry }): ReactElement {
  const { term, termKey, definition, example, status } = entry;
  const lookup = useDefinitionQuery(term).data;
  // The dictionary transcribes the base form, which may differ from the saved term.
  const pronunciation = lookup && getTermKey(lookup.term) === termKey && lookup.pronunciation;

  return (
    <Card>
      <Row style={styles.topRow}>
        <StatusBadge status={status} />
        <ListenButton text={term} />
      </Row>
      <Column gap="tight">
        <TermHeading term={term} />
        {pronunciation ? <AppText color="textSecondary">{`/${pronunciation}/`}</AppText> : null}
      </Column>
      <Divider />
      {definition ? (
        <AppText style={styles.definition}>{capitalizeText(definition)}</AppText>
      ) : (
        <AppText color="textMuted">{`${NO_DEFINITION_TEXT}. Tap Edit to write your own.`}</AppText>
      )}
      {example !== '' && <ExampleText sentence={example} term={term} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  topRow: { justifyContent: 'space-between' },
  definition: { fontSize: 17, lineHeight: 25 },
});
