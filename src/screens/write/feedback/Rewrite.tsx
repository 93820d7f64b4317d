import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { FeedbackItem } from '@/api/writing';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Stack';
import { FONTS } from '@/theme/tokens';

import { quoteItem } from './quoteItem';

interface RewriteProps {
  body: string;
  item: FeedbackItem;
  suggestion: string;
}

/** What the learner wrote, struck out, above its replacement. */
export function Rewrite({ body, item, suggestion }: RewriteProps): ReactElement {
  const { before, original, after } = quoteItem(body, item);
  const isDeletion = suggestion.trim() === '';

  return (
    <Column gap="none">
      <AppText
        variant="heading"
        color="textMuted"
        aria-label={`You wrote: ${before}${original}${after}`}
        style={styles.quote}
      >
        {before}
        <Text style={styles.original}>{original}</Text>
        {after}
      </AppText>
      {isDeletion ? (
        <AppText variant="heading">Leave it out</AppText>
      ) : (
        <AppText variant="heading" style={styles.quote}>
          {before}
          <AppText variant="heading">{suggestion.trim().replace(/\n+/g, ' ¶ ')}</AppText>
          {after}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  quote: { fontFamily: FONTS.regular },
  original: { textDecorationLine: 'line-through' },
});
