import { countWords } from '@offcuff/domain';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { FeedbackItem } from '@/api/writing';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Stack';
import { FONTS } from '@/theme/tokens';

const PREVIOUS_WORD = /(?:\S{1,30} )?\S{0,30}$/;
const NEXT_WORD = /^\S{0,30}(?: \S{1,30})?/;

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
      <AppText variant="heading">
        {isDeletion ? 'Leave it out' : suggestion.trim().replace(/\n+/g, ' ¶ ')}
      </AppText>
    </Column>
  );
}

/** A single word such as `about` says little alone, so it is quoted with its neighbors. */
function quoteItem(
  body: string,
  item: FeedbackItem,
): { before: string; original: string; after: string } {
  const spanText = body.slice(item.start, item.end);
  const original = spanText.trim();
  if (countWords(original) > 1) {
    return { before: '', original, after: '' };
  }
  const start = item.start + spanText.indexOf(original);
  return {
    before: PREVIOUS_WORD.exec(body.slice(item.sentenceStart, start))?.[0] ?? '',
    original,
    after: NEXT_WORD.exec(body.slice(start + original.length, item.sentenceEnd))?.[0] ?? '',
  };
}

const styles = StyleSheet.create({
  quote: { fontFamily: FONTS.regular },
  original: { textDecorationLine: 'line-through' },
});
