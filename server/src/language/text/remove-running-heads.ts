import { countWords } from '@offcuff/domain';

import { groupItems } from '../../collections/group-items';

const MIN_REPEAT_COUNT = 2;
/** A shorter line, such as `Table 2` or `Best regards`, can repeat as part of the text. */
const MIN_WORD_COUNT = 3;
/** Lines that repeat closer together than this are a refrain or the rows of a table. */
const MIN_PAGE_LINE_COUNT = 5;

const PAGE_NUMBER_LINE = /^\d{1,4}$/;
const OUTER_PAGE_NUMBER = /^\d{1,4} (?=\p{Lu})| \d{1,4}(?: of \d{1,4})?$/u;
/** A running head starts like a title, and does not end like a sentence or a greeting. */
const HEAD_SHAPE = /^[\p{Lu}©].*(?:[^.!?…,:;"”]|et al\.)$/u;

/**
 * Removes the headers and footers that a PDF repeats on each page, with the page numbers and blank
 * lines around them. `lines` must be trimmed. The opening line stays, as it may be the title.
 */
export function removeRunningHeads(lines: string[]): string[] {
  const removedIndexes = new Set(
    findRunningHeadIndexes(lines).flatMap((index) => [
      ...listPageBreakIndexes(lines, index, -1),
      index,
      ...listPageBreakIndexes(lines, index, 1),
    ]),
  );
  return lines.filter((_line, index) => !removedIndexes.has(index));
}

function findRunningHeadIndexes(lines: string[]): number[] {
  const candidates = lines
    .map((line, index) => ({ text: line.replace(OUTER_PAGE_NUMBER, ''), index }))
    .filter(({ text }) => HEAD_SHAPE.test(text) && countWords(text) >= MIN_WORD_COUNT);
  return groupItems(candidates, ({ text }) => text)
    .map(([, group]) => group.map(({ index }) => index))
    .filter((indexes) => indexes.length >= MIN_REPEAT_COUNT && arePagesApart(indexes))
    .flat()
    .filter((index) => index > 0);
}

function arePagesApart(indexes: number[]): boolean {
  return indexes.every(
    (lineIndex, index) => lineIndex - (indexes[index - 1] ?? -Infinity) >= MIN_PAGE_LINE_COUNT,
  );
}

/** Returns the blank lines and page numbers that adjoin `headIndex` in the direction of `step`. */
function listPageBreakIndexes(lines: string[], headIndex: number, step: 1 | -1): number[] {
  const indexes: number[] = [];
  for (let index = headIndex + step; isPageBreakLine(lines[index]); index += step) {
    indexes.push(index);
  }
  return indexes;
}

function isPageBreakLine(line: string | undefined): boolean {
  return line !== undefined && (line === '' || PAGE_NUMBER_LINE.test(line));
}
