import type { Word } from '../words/analyze-sentence';
import type { PatternElement, TokenPattern } from './token-pattern';

/** Word indexes; `endIndex` is exclusive. */
export interface PatternMatch {
  startIndex: number;
  endIndex: number;
  /** The word index at each mark of the pattern. */
  marks: Record<string, number>;
}

/** Tries the rest of the pattern from a word index. Returning false makes the matcher backtrack. */
type Continuation = (wordIndex: number) => boolean;

/** Returns the greedy match of `pattern` at each word where one starts. Matches may overlap. */
export function findMatches(pattern: TokenPattern, words: Word[]): PatternMatch[] {
  const matches: PatternMatch[] = [];
  const marks: Record<string, number> = {};

  function matchFrom(
    elements: TokenPattern,
    elementIndex: number,
    wordIndex: number,
    next: Continuation,
  ): boolean {
    const element = elements[elementIndex];
    if (!element) {
      return next(wordIndex);
    }
    if (element.kind === 'mark') {
      marks[element.name] = wordIndex;
      return matchFrom(elements, elementIndex + 1, wordIndex, next);
    }
    if (element.kind === 'word') {
      for (let count = countRun(element, words, wordIndex); count >= element.minCount; count--) {
        if (matchFrom(elements, elementIndex + 1, wordIndex + count, next)) {
          return true;
        }
      }
      return false;
    }
    return matchSequence(element, 0, wordIndex, (endIndex) =>
      matchFrom(elements, elementIndex + 1, endIndex, next),
    );
  }

  function matchSequence(
    element: Extract<PatternElement, { kind: 'sequence' }>,
    count: number,
    wordIndex: number,
    next: Continuation,
  ): boolean {
    const matchMore: Continuation = (index) => matchSequence(element, count + 1, index, next);
    const hasLongerMatch =
      count < element.maxCount &&
      element.alternatives.some((alternative) => matchFrom(alternative, 0, wordIndex, matchMore));
    return hasLongerMatch || (count >= element.minCount && next(wordIndex));
  }

  for (let startIndex = 0; startIndex < words.length; startIndex += 1) {
    matchFrom(pattern, 0, startIndex, (endIndex) => {
      matches.push({ startIndex, endIndex, marks: { ...marks } });
      return true;
    });
  }
  return matches;
}

function countRun(
  { condition, maxCount }: Extract<PatternElement, { kind: 'word' }>,
  words: Word[],
  startIndex: number,
): number {
  for (let count = 0; count < maxCount; count += 1) {
    const word = words[startIndex + count];
    if (!word || !condition.test(word)) {
      return count;
    }
  }
  return maxCount;
}
