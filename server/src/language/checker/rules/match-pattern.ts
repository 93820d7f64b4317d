import type { Word } from '../words/analyze-sentence';
import type { PatternElement, TokenPattern } from './token-pattern';
import type { WordCondition } from './word-condition';

/** Word indexes; `endIndex` is exclusive. */
export interface PatternMatch {
  startIndex: number;
  endIndex: number;
  /** The word index at each mark of the pattern. */
  marks: Record<string, number>;
}

/** Returns the greedy match of `pattern` at each word where one starts. Matches may overlap. */
export type PatternMatcher = (pattern: TokenPattern) => PatternMatch[];

type WordElement = Extract<PatternElement, { kind: 'word' }>;
type SequenceElement = Extract<PatternElement, { kind: 'sequence' }>;

/** Most attempts fail on their first word, so they share one result. */
const NO_ENDS: number[] = [];

/** Creates the matcher of one sentence. Rules share sequences, so it caches where each one ends. */
export function createPatternMatcher(words: Word[]): PatternMatcher {
  const endIndexesBySequence = new Map<TokenPattern[], number[][]>();
  const startIndexesByOpener = new Map<WordCondition | TokenPattern[], number[]>();
  const wordIndexes = [...words.keys()];
  let marks: PatternMatch['marks'] = {};

  /** Returns the end of the first match, or undefined. A successful match leaves its `marks`. */
  function findEnd(pattern: TokenPattern, elementIndex: number, index: number): number | undefined {
    const element = pattern[elementIndex];
    if (!element) {
      return index;
    }
    for (const nextIndex of listElementEnds(element, index)) {
      const endIndex = findEnd(pattern, elementIndex + 1, nextIndex);
      if (endIndex !== undefined) {
        if (element.kind === 'mark') {
          marks[element.name] = index;
        }
        return endIndex;
      }
    }
    return undefined;
  }

  /** Like the other lists of ends, this one is in order of preference. */
  function listElementEnds(element: PatternElement, index: number): number[] {
    if (element.kind === 'mark') {
      return [index];
    }
    if (element.kind === 'word') {
      return listRunEnds(element, words, index);
    }
    return element.minCount === 1 && element.maxCount === 1
      ? listSequenceEnds(element.alternatives, index)
      : listRepetitionEnds(element, index, 0);
  }

  function listRepetitionEnds(element: SequenceElement, index: number, count: number): number[] {
    if (count === element.maxCount) {
      return [index];
    }
    const endIndexes = listSequenceEnds(element.alternatives, index);
    const longerEnds =
      count + 1 === element.maxCount
        ? endIndexes
        : endIndexes.flatMap((endIndex) => listRepetitionEnds(element, endIndex, count + 1));
    return count >= element.minCount ? [...new Set(longerEnds), index] : longerEnds;
  }

  function listSequenceEnds(alternatives: TokenPattern[], index: number): number[] {
    let endsByStart = endIndexesBySequence.get(alternatives);
    if (!endsByStart) {
      endsByStart = [];
      endIndexesBySequence.set(alternatives, endsByStart);
    }
    return (endsByStart[index] ??= collectEnds(alternatives, index));
  }

  function collectEnds(alternatives: TokenPattern[], index: number): number[] {
    const endIndexes: number[] = [];
    for (const pattern of alternatives) {
      addEnds(pattern, 0, index, endIndexes);
    }
    return endIndexes;
  }

  function addEnds(
    pattern: TokenPattern,
    elementIndex: number,
    index: number,
    endIndexes: number[],
  ): void {
    const element = pattern[elementIndex];
    if (element) {
      for (const nextIndex of listElementEnds(element, index)) {
        addEnds(pattern, elementIndex + 1, nextIndex, endIndexes);
      }
    } else if (!endIndexes.includes(index)) {
      endIndexes.push(index);
    }
  }

  /** Many patterns open with the same element, so each one is tried on the sentence only once. */
  function listStartIndexes(pattern: TokenPattern): number[] {
    const element = pattern.find(({ kind }) => kind !== 'mark');
    if (!element || element.kind === 'mark' || element.minCount === 0) {
      return wordIndexes;
    }
    const opener = element.kind === 'word' ? element.condition : element.alternatives;
    const startIndexes =
      startIndexesByOpener.get(opener) ??
      wordIndexes.filter((index) => listElementEnds(element, index).length > 0);
    startIndexesByOpener.set(opener, startIndexes);
    return startIndexes;
  }

  return (pattern) => {
    const matches: PatternMatch[] = [];
    for (const startIndex of listStartIndexes(pattern)) {
      const endIndex = findEnd(pattern, 0, startIndex);
      if (endIndex !== undefined) {
        matches.push({ startIndex, endIndex, marks });
        marks = {};
      }
    }
    return matches;
  };
}

function listRunEnds(element: WordElement, words: Word[], startIndex: number): number[] {
  const { condition, minCount, maxCount } = element;
  const firstWord = words[startIndex];
  if (!firstWord || !condition.test(firstWord)) {
    return minCount === 0 ? [startIndex] : NO_ENDS;
  }
  const endIndexes = minCount === 0 ? [startIndex, startIndex + 1] : [startIndex + 1];
  for (let index = startIndex + 1; index < startIndex + maxCount; index += 1) {
    const word = words[index];
    if (!word || !condition.test(word)) {
      break;
    }
    endIndexes.push(index + 1);
  }
  return endIndexes.reverse();
}
