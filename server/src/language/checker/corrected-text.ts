import { doSpansOverlap } from '@offcuff/domain';

import type { CheckerItem } from './checker-item';

/** Returns `text` with every suggestion of the sorted, non-overlapping `items` accepted. */
export function applyItems(text: string, items: CheckerItem[]): string {
  return items.reduceRight(
    (result, { start, end, suggestion }) =>
      suggestion === null ? result : result.slice(0, start) + suggestion + result.slice(end),
    text,
  );
}

/** Runs `findItems` on the text as the writer meant it, so that one fault does not hide another. */
export function findAfterCorrections(
  text: string,
  corrections: CheckerItem[],
  findItems: (correctedText: string) => CheckerItem[],
): CheckerItem[] {
  const correctedText = applyItems(text, corrections);
  return findItems(correctedText).map((item) =>
    mapToOriginalText(item, correctedText, corrections),
  );
}

/**
 * Maps `item`, which was found in `correctedText`, back to the text before `corrections` were
 * applied. Where it overlaps a correction, it grows to include it, so one tap makes both changes.
 */
function mapToOriginalText(
  item: CheckerItem,
  correctedText: string,
  corrections: CheckerItem[],
): CheckerItem {
  let { start, end } = item;
  let startShift = 0;
  let endShift = 0;
  for (const correction of corrections) {
    const originalLength = correction.end - correction.start;
    const correctedLength = correction.suggestion?.length ?? originalLength;
    const correctedStart = correction.start + endShift;
    const correctedSpan = { start: correctedStart, end: correctedStart + correctedLength };
    if (correctedSpan.start >= item.end) {
      break;
    }
    endShift += correctedLength - originalLength;
    if (doSpansOverlap(correctedSpan, item)) {
      start = Math.min(start, correctedSpan.start);
      end = Math.max(end, correctedSpan.end);
    } else {
      startShift = endShift;
    }
  }

  const prefix = correctedText.slice(start, item.start);
  const suffix = correctedText.slice(item.end, end);
  const suggestion = item.suggestion === null ? null : prefix + item.suggestion + suffix;
  return { ...item, start: start - startShift, end: end - endShift, suggestion };
}
