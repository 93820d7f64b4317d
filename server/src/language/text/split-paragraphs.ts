import { stripVTControlCharacters } from 'node:util';

import { removeRunningHeads } from './remove-running-heads';
import { getZipfFrequency, isCorpusWord } from './word-frequency';

/** A longer line was not wrapped by an email client, an editor or a PDF page. */
const MAX_WRAP_WIDTH = 130;
const MIN_WRAP_WIDTH = 30;
/** Proportional fonts make wrapped lines uneven, so a line counts as full a little early. */
const FULL_LINE_RATIO = 0.85;
const MIN_ESTABLISHED_ZIPF = 2;

const LINE_BREAK = /\r\n?|[\n\v\f\u0085\u2028\u2029]/;
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Cs}\u00AD\u200B\u2060\uFEFF]/gu;
const LIGATURES = /[\uFB00-\uFB06]/g;
const LIST_MARKER = /^(?:[-–•*]|\d{1,2}[.)]|[a-z]\)) /;
/** A number on a line of its own, in the middle of a wrapped sentence. */
const PAGE_NUMBER = /(?<=.{30}[\p{L},-])\n+\d{1,3}(?=\n+\p{Ll})\n+/gu;
const SECTION_NUMBER = /^\d{1,2}(?:\.\d{1,2}\.?){0,3} (?=\p{Lu})/u;
const SECTION_NAME =
  /^(?:\d{1,2}\. )?(?:abstract|introduction|background|related work|methods?|methodology|results|discussion|conclusions?|limitations|acknowledge?ments|references)$/i;
const MAX_SECTION_HEADING_LENGTH = 70;
const FINAL_PUNCTUATION = /[.!?…:]["”’')\]]*$/;

/** Returns `text` on one line, in NFC, without control characters, ligatures or extra spaces. */
export function normalizeLine(text: string): string {
  return stripVTControlCharacters(text)
    .replace(/\p{White_Space}/gu, ' ')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LIGATURES, (ligature) => ligature.normalize('NFKC'))
    .replace(/ {2,}/g, ' ')
    .trim()
    .normalize('NFC');
}

export function hasFinalPunctuation(text: string): boolean {
  return FINAL_PUNCTUATION.test(text);
}

/** True for the heading of a paper's section, such as `Abstract` or `2.1 Participants`. */
export function isSectionHeading(line: string): boolean {
  const isNumbered =
    SECTION_NUMBER.test(line) &&
    line.length <= MAX_SECTION_HEADING_LENGTH &&
    !hasFinalPunctuation(line);
  return isNumbered || (SECTION_NAME.test(line) && line !== line.toLowerCase());
}

/** Returns the normalized paragraphs of plain `text`, with hard line wraps and page breaks repaired. */
export function splitParagraphs(text: string): string[] {
  const lines = splitLines(text);
  const wrapWidth = getWrapWidth(lines);
  const paragraphs: string[][] = [];
  let previousLine = '';
  for (const [index, line] of lines.entries()) {
    const isHeading = isSectionHeading(line) && !/^\p{Ll}/u.test(lines[index + 1] ?? '');
    if (!isHeading && isContinuation(previousLine, line, wrapWidth)) {
      paragraphs.at(-1)?.push(line);
    } else if (line !== '') {
      paragraphs.push([line]);
    }
    previousLine = isHeading ? '' : line;
  }
  return paragraphs.map(joinLines);
}

/** Returns the normalized lines of `text`, without what a page break put between them. */
function splitLines(text: string): string[] {
  const lines = text.trim().split(LINE_BREAK).map(normalizeLine);
  const isWrapped = getWrapWidth(lines) !== Infinity;
  return (isWrapped ? removeRunningHeads(lines) : lines)
    .join('\n')
    .replace(PAGE_NUMBER, '\n')
    .split('\n');
}

/** Returns Infinity for a text that is not hard-wrapped. A line without spaces may be a URL. */
export function getWrapWidth(lines: string[]): number {
  const width = lines
    .filter((line) => line.includes(' '))
    .reduce((maxLength, line) => Math.max(maxLength, line.length), 0);
  return width >= MIN_WRAP_WIDTH && width <= MAX_WRAP_WIDTH ? width : Infinity;
}

/** True if `line` continues the paragraph of `previousLine`. Both must be trimmed. */
export function isContinuation(previousLine: string, line: string, wrapWidth: number): boolean {
  if (previousLine === '' || line === '' || LIST_MARKER.test(line)) {
    return false;
  }
  if (/^\p{Ll}/u.test(line) && !hasFinalPunctuation(previousLine)) {
    return true;
  }
  const [firstWord = ''] = line.split(' ', 1);
  return `${previousLine} ${firstWord}`.length > wrapWidth * FULL_LINE_RATIO;
}

function joinLines(lines: string[]): string {
  return lines
    .join('\n')
    .replace(/(?<!\p{L})(\p{L}+)-\n(?=(\p{L}+))/gu, (_match, prefix: string, suffix: string) =>
      isSplitWord(prefix, suffix) ? prefix : `${prefix}-`,
    )
    .replaceAll('\n', ' ');
}

/** False for a compound such as `well-known`, whose parts are words of their own. */
function isSplitWord(prefix: string, suffix: string): boolean {
  const areFragments = !isCorpusWord(suffix) || ![prefix, suffix].some(isEstablishedWord);
  return (/^\p{Ll}/u.test(suffix) && areFragments) || isEstablishedWord(prefix + suffix);
}

/** The corpus also lists stray syllables such as `fied`, but only with very low counts. */
function isEstablishedWord(word: string): boolean {
  return getZipfFrequency(word) >= MIN_ESTABLISHED_ZIPF;
}
