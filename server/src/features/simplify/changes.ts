import type { TextSpan } from '@offcuff/domain';
import { diffWordsWithSpace } from 'diff';

/** Returns the spans of `simplified` that are not in `original`. Adjacent words form one span. */
export function findChanges(original: string, simplified: string): TextSpan[] {
  const spans: TextSpan[] = [];
  let offset = 0;
  for (const { value, added, removed } of diffWordsWithSpace(original, simplified, {
    ignoreCase: true,
  })) {
    if (added && /[\p{L}\p{N}]/u.test(value)) {
      const start = offset + value.search(/[\p{L}\p{N}]/u);
      const end = offset + value.trimEnd().length;
      const previous = spans.at(-1);
      if (previous && simplified.slice(previous.end, start).trim() === '') {
        previous.end = end;
      } else {
        spans.push({ start, end });
      }
    }
    offset += removed ? 0 : value.length;
  }
  return spans;
}
