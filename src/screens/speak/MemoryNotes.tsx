import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Stack';

export function MemoryNotes({ notes }: { notes: readonly string[] }): ReactElement {
  return (
    <Column role="list" gap="small">
      {notes.map((note, index) => (
        <Row key={index} role="listitem" gap="small" style={styles.note}>
          <AppText aria-hidden color="textMuted">
            •
          </AppText>
          <AppText style={styles.text}>{note}</AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
