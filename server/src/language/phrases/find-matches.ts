import type { TextSpan } from '@offcuff/domain';

import { splitSentences, type Sentence } from '../text/split-sentences';
import { matchPattern } from './match-pattern';
import { listPatternWords, type PhrasePattern } from './phrase-pattern';
import { tokenizePhraseText, type PhraseToken } from './phrase-tokens';

export interface TermPattern {
  term: string;
  pattern: PhrasePattern;
  /** Lemmas whose presence in a sentence rules the term out. */
  literalCues: string[];
}

export interface TermMatch {
  term: string;
  /** Runs of matched words, in text order: two for `pushed it back`. */
  spans: TextSpan[];
}

/** Patterns by their first word. */
export type PatternIndex = ReadonlyMap<string, TermPattern[]>;

export function createPatternIndex(termPatterns: TermPattern[]): PatternIndex {
  const patternIndex = new Map<string, TermPattern[]>();
  for (const termPattern of termPatterns) {
    const [firstWord = ''] = listPatternWords(termPattern.pattern);
    patternIndex.set(firstWord, [...(patternIndex.get(firstWord) ?? []), termPattern]);
  }
  return patternIndex;
}

/** Returns the matches in each sentence of `text`. Matches may overlap. */
export function findMatchesBySentence(text: string, patternIndex: PatternIndex): TermMatch[][] {
  return splitSentences(text).map((sentence) => findSentenceMatches(sentence, patternIndex));
}

function findSentenceMatches(sentence: Sentence, patternIndex: PatternIndex): TermMatch[] {
  const tokens = tokenizePhraseText(sentence.text);
  const sentenceForms = new Set(tokens.flatMap((token) => token.forms));

  return tokens.flatMap((token, startIndex) =>
    token.forms
      .flatMap((form) => patternIndex.get(form) ?? [])
      .filter(({ literalCues }) => !literalCues.some((cue) => sentenceForms.has(cue)))
      .flatMap(({ term, pattern }) => {
        const indexes = matchPattern(pattern, tokens, startIndex);
        return indexes ? { term, spans: createSpans(tokens, indexes, sentence.start) } : [];
      }),
  );
}

function createSpans(tokens: PhraseToken[], indexes: number[], offset: number): TextSpan[] {
  const spans: TextSpan[] = [];
  for (const index of indexes) {
    const { start = 0, end = 0 } = tokens[index] ?? {};
    const lastSpan = spans.at(-1);
    if (lastSpan && indexes.includes(index - 1)) {
      lastSpan.end = offset + end;
    } else {
      spans.push({ start: offset + start, end: offset + end });
    }
  }
  return spans;
}
