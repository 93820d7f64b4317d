import { getWrapWidth, isContinuation } from '../text/split-paragraphs';

/** A shorter line ends where its writer chose, as in a greeting, a signature or a list. */
const MIN_WRAPPED_LINE_LENGTH = 25;

const CODE_BLOCK = /^```[^]*?^```/gm;
const EARLIER_MESSAGE = /^-{2,10} ?(?:Original|Forwarded) message[^]*/im;
const QUOTED_LINE = /^(?: {0,3}>.*|On .{1,200} wrote:$)/gm;
const CODE_LINE = /^(?:\$ .*|(?=.*(?:\w\(| = )).*[;{]$)/gm;
const HEADER_LINE = /^(?:subject|re|to|from|cc|date) ?:/i;

/**
 * Returns `text` with spaces in place of quoted replies, code and hard line wraps, so that each
 * paragraph of the writer's own prose is one line. Offsets do not change.
 */
export function extractProse(text: string): string {
  const ownText = [CODE_BLOCK, EARLIER_MESSAGE, QUOTED_LINE, CODE_LINE].reduce(
    (result, pattern) => result.replace(pattern, replaceWithSpaces),
    text,
  );
  return joinWrappedLines(ownText);
}

function replaceWithSpaces(text: string): string {
  return text.replace(/[^\r\n]/g, ' ');
}

function joinWrappedLines(text: string): string {
  const lines = text.split(/(?<=\n)/);
  const trimmedLines = lines.map((line) => line.trim());
  const wrapWidth = getWrapWidth(trimmedLines);
  return lines
    .map((line, index) =>
      isWrapped(line.trim(), trimmedLines[index + 1] ?? '', wrapWidth)
        ? line.replace(/[\r\n]/g, ' ')
        : line,
    )
    .join('');
}

function isWrapped(line: string, nextLine: string, wrapWidth: number): boolean {
  return (
    line.length >= MIN_WRAPPED_LINE_LENGTH &&
    !HEADER_LINE.test(line) &&
    !HEADER_LINE.test(nextLine) &&
    isContinuation(line, nextLine, wrapWidth)
  );
}
