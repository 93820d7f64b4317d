import type { Feedback, FeedbackItem } from '@/api/writing';

export interface TextSegment {
  text: string;
  item: FeedbackItem | null;
}

type CheckedText = Pick<Feedback, 'body' | 'items'>;

/** Returns the checked body with the accepted items applied, cut at the edges of every item. */
export function splitIntoSegments({ body, items }: CheckedText): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const item of items) {
    const replacement = item.state === 'accepted' ? item.suggestion : null;
    segments.push(
      { text: body.slice(offset, item.start), item: null },
      { text: replacement ?? body.slice(item.start, item.end), item },
    );
    offset = item.end;
  }
  return [...segments, { text: body.slice(offset), item: null }];
}

export function getCorrectedText(checkedText: CheckedText): string {
  return splitIntoSegments(checkedText)
    .map(({ text }) => text)
    .join('');
}

/** Returns the sentence of `item`, with `item` and its neighbors applied unless they are ignored. */
export function getCorrectedSentence({ body, items }: CheckedText, item: FeedbackItem): string {
  const { sentenceStart, sentenceEnd } = item;
  const sentenceItems = items
    .filter(({ start, end }) => start >= sentenceStart && end <= sentenceEnd)
    .filter(({ id, state }) => id === item.id || state !== 'ignored')
    .map((sentenceItem) => ({
      ...sentenceItem,
      start: sentenceItem.start - sentenceStart,
      end: sentenceItem.end - sentenceStart,
      state: 'accepted' as const,
    }));
  return getCorrectedText({ body: body.slice(sentenceStart, sentenceEnd), items: sentenceItems });
}
