import type { TextSegment } from '@/stores/feedbackText';

/** Groups `segments` by line. A segment that holds line breaks is divided between its lines. */
export function splitIntoLines(segments: TextSegment[]): TextSegment[][] {
  const lines: TextSegment[][] = [[]];
  for (const { text, item } of segments.flatMap(separateOuterSpaces)) {
    text.split(/\r?\n/).forEach((linePart, partIndex) => {
      if (partIndex > 0) {
        lines.push([]);
      }
      if (linePart !== '') {
        lines.at(-1)?.push({ text: linePart, item });
      }
    });
  }
  return lines;
}

/** An item that deletes a word also spans the space beside it, which is not to be highlighted. */
function separateOuterSpaces({ text, item }: TextSegment): TextSegment[] {
  const trimmedText = text.trim();
  if (!item || trimmedText === '') {
    return [{ text, item }];
  }
  const start = text.indexOf(trimmedText);
  return [
    { text: text.slice(0, start), item: null },
    { text: trimmedText, item },
    { text: text.slice(start + trimmedText.length), item: null },
  ];
}

/** Returns how far into `line` the item starts, from 0 to 1, or null if it is not on this line. */
export function findItemPosition(line: TextSegment[], itemId: string | undefined): number | null {
  const segmentIndex = line.findIndex(({ item }) => item !== null && item.id === itemId);
  return segmentIndex === -1 ? null : sumLengths(line.slice(0, segmentIndex)) / sumLengths(line);
}

function sumLengths(segments: TextSegment[]): number {
  return segments.reduce((length, { text }) => length + text.length, 0);
}
