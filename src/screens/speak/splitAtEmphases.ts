import { findWords, type TextSpan } from '@offcuff/domain';

const MAX_CONTEXT_WORD_COUNT = 8;

interface TextSegment {
  text: string;
  isEmphasized: boolean;
}

/**
 * Splits `text` at the first whole-word match of each of `emphases`. A transcript can run on with
 * no punctuation, so each stretch beside or between the matches is shortened to a few words.
 */
export function splitAtEmphases(text: string, emphases: string[]): TextSegment[] {
  const spans = emphases
    .filter((emphasis) => emphasis !== '')
    .flatMap((emphasis) => findPhraseSpan(text, emphasis) ?? [])
    .sort((first, second) => first.start - second.start);

  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of spans) {
    segments.push(
      { text: keepLastWords(text.slice(offset, start)), isEmphasized: false },
      { text: text.slice(Math.max(offset, start), end), isEmphasized: true },
    );
    offset = Math.max(offset, end);
  }
  segments.push({ text: keepFirstWords(text.slice(offset)), isEmphasized: false });
  return segments.filter((segment) => segment.text !== '');
}

function findPhraseSpan(text: string, phrase: string): TextSpan | undefined {
  const words = findWords(text);
  return words
    .map(({ start }) => ({ start, end: start + phrase.length }))
    .find(
      ({ start, end }) =>
        text.startsWith(phrase, start) && !words.some((word) => word.start < end && end < word.end),
    );
}

function keepLastWords(text: string): string {
  const words = findWords(text);
  const lastOmittedWord = words.at(-MAX_CONTEXT_WORD_COUNT - 1);
  return lastOmittedWord
    ? `${text.slice(0, words[0]?.start)}…${text.slice(lastOmittedWord.end)}`
    : text;
}

function keepFirstWords(text: string): string {
  const firstOmittedWord = findWords(text).at(MAX_CONTEXT_WORD_COUNT);
  return firstOmittedWord ? `${text.slice(0, firstOmittedWord.start)}…` : text;
}
