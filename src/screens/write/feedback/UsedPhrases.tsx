import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Row } from '@/components/Stack';
import { useWords } from '@/hooks/useWords';

const MAX_SHOWN_COUNT = 6;

/** The wordbook entries whose latest use is a sentence of `body`. */
export function UsedPhrases({ body }: { body: string }): ReactElement | null {
  const usedWords = useWords().filter(
    ({ usage }) => usage?.sourceType === 'writing' && body.includes(usage.sentence),
  );
  if (usedWords.length === 0) {
    return null;
  }

  return (
    <Row isWrapping gap="small" style={styles.row}>
      <AppText variant="caption" color="textSecondary">
        From your wordbook
      </AppText>
      {usedWords.slice(0, MAX_SHOWN_COUNT).map(({ id, term }) => (
        <Badge
          key={id}
          label={term}
          tint="green"
          icon="checkmark"
          accessibilityLabel={`${term}, used`}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
});
