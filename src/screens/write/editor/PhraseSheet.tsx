import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { SenseText } from '@/components/SenseText';
import { Sheet } from '@/components/Sheet';
import { Column, Row } from '@/components/Stack';

import type { PhraseSuggestion, PhraseSuggestions } from './usePhraseSuggestions';

export function PhraseSheet({
  phrases,
  showOtherPhrases,
  onClose,
}: PhraseSuggestions & { onClose(): void }): ReactElement {
  const footer = (
    <Row>
      {showOtherPhrases && (
        <Button
          variant="secondary"
          icon="shuffle"
          label="Others"
          accessibilityLabel="Other phrases"
          onPress={showOtherPhrases}
        />
      )}
      <Button label="Done" onPress={onClose} style={styles.primaryAction} />
    </Row>
  );

  return (
    <Sheet title="Try to use" onClose={onClose} footer={footer}>
      <AppText color="textSecondary">
        From your wordbook. Each one counts as used when you check this draft.
      </AppText>
      {phrases.map((phrase) => (
        <Fragment key={phrase.id}>
          <Divider />
          <PhraseDetails phrase={phrase} />
        </Fragment>
      ))}
    </Sheet>
  );
}

function PhraseDetails({ phrase }: { phrase: PhraseSuggestion }): ReactElement {
  const { term, definition, example, isUsed } = phrase;

  return (
    <Column gap="tight">
      <Row isWrapping>
        <AppText role="heading" variant="heading">
          {term}
        </AppText>
        {isUsed && <Badge icon="checkmark" label="In your draft" tint="green" />}
      </Row>
      <SenseText definition={definition || 'No meaning saved yet.'} example={example} />
    </Column>
  );
}

const styles = StyleSheet.create({
  primaryAction: { flexGrow: 1 },
});
