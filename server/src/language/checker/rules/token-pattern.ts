import { z } from 'zod';

import { readContentFile } from '../../../content-files';
import { parseWordCondition, type WordCondition } from './word-condition';

interface Repetition {
  minCount: number;
  maxCount: number;
}

export type PatternElement =
  | ({ kind: 'word'; condition: WordCondition } & Repetition)
  | ({ kind: 'sequence'; alternatives: TokenPattern[] } & Repetition)
  | { kind: 'mark'; name: string };

/** A compiled pattern. docs/checker-rules.md describes the syntax. */
export type TokenPattern = PatternElement[];

/** Marks the word written with `~` whose form a suggestion copies. */
export const INFLECTION_MARK = '~';

const MAX_REPETITION_COUNT = 6;
const REPETITIONS: Record<string, Repetition> = {
  '?': { minCount: 0, maxCount: 1 },
  '*': { minCount: 0, maxCount: MAX_REPETITION_COUNT },
  '+': { minCount: 1, maxCount: MAX_REPETITION_COUNT },
};
const ONCE: Repetition = { minCount: 1, maxCount: 1 };
const QUANTIFIED_ELEMENT = /^(.*[^|&!])([?*+])$/;

const sequenceSources = readContentFile(
  'checker/sequences.yaml',
  z.record(z.string(), z.array(z.string())),
);

/** Compiles `source`. Brackets become the marks `[` and `]`; capture 1 becomes `(1` and `)1`. */
export function parseTokenPattern(source: string): TokenPattern {
  const parts = source.match(/[[\]()]|[^\s[\]()]+/g) ?? [];
  const inflectedPartIndex = findInflectedPartIndex(parts);
  let captureNumber = 0;
  return parts.flatMap((part, index): TokenPattern => {
    if (part === '(') {
      captureNumber += 1;
    }
    if (part === '(' || part === ')') {
      return [{ kind: 'mark', name: part + captureNumber }];
    }
    if (part === '[' || part === ']') {
      return [{ kind: 'mark', name: part }];
    }
    const element = parseElement(part);
    return index === inflectedPartIndex
      ? [{ kind: 'mark', name: INFLECTION_MARK }, element]
      : [element];
  });
}

/** Prefers a word inside the highlight, since that is the word that the suggestion replaces. */
function findInflectedPartIndex(parts: string[]): number {
  const indexes = parts.flatMap((part, index) => (part.includes(INFLECTION_MARK) ? [index] : []));
  const isHighlighted = (index: number): boolean =>
    index > parts.indexOf('[') && index < parts.indexOf(']');
  return indexes.find(isHighlighted) ?? indexes[0] ?? -1;
}

function parseElement(source: string): PatternElement {
  const [, body = source, quantifier = ''] = QUANTIFIED_ELEMENT.exec(source) ?? [];
  const repetition = REPETITIONS[quantifier] ?? ONCE;
  const sequenceName = /^<(\w+)>$/.exec(body)?.[1];
  if (!sequenceName) {
    return { kind: 'word', condition: parseWordCondition(body), ...repetition };
  }
  return { kind: 'sequence', alternatives: parseSequence(sequenceName), ...repetition };
}

const sequencesByName = new Map<string, TokenPattern[]>();

function parseSequence(name: string): TokenPattern[] {
  const sources = sequenceSources[name];
  if (!sources) {
    throw new Error(`Unknown sequence <${name}>`);
  }
  const alternatives =
    sequencesByName.get(name) ??
    sources.map((source) => parseTokenPattern(source).filter(({ kind }) => kind !== 'mark'));
  sequencesByName.set(name, alternatives);
  return alternatives;
}
