import { groupItems } from '../../collections/group-items';
import type { Token } from '../text/tokenize';

export interface CueMatch {
  /** Token index, inclusive. */
  startIndex: number;
  /** Token index, exclusive. */
  endIndex: number;
}

const NEGATIONS = new Set(['not', 'no', 'never', 'without']);
const CLAUSE_SEPARATORS = new Set([
  '.',
  ',',
  ';',
  ':',
  '!',
  '?',
  '—',
  'and',
  'but',
  'so',
  'because',
]);

/** The words of each cue, by its first word. */
type CueIndex = Map<string, string[][]>;

/** Cached, because each reply searches the same few hundred cues on the main thread. */
const cueIndexes = new WeakMap<string[], CueIndex>();

/** Returns every run of `tokens` that equals a cue in any inflection. */
export function findCues(tokens: Token[], cues: string[]): CueMatch[] {
  return matchCues(
    tokens,
    cues,
    (token, word) => isExactWord(token, word) || token?.lemma === word,
  );
}

/** Like `findCues`, but the tense matters: `I lived in` does not match `i live in`. */
export function findExactCues(tokens: Token[], cues: string[]): CueMatch[] {
  return matchCues(tokens, cues, isExactWord);
}

/** Like `findCues`, without matches that follow a negation in their clause. */
export function findAffirmedCues(tokens: Token[], cues: string[]): CueMatch[] {
  return findCues(tokens, cues).filter(
    ({ startIndex }) =>
      !getClauseBefore(tokens, startIndex).some(({ normal }) => NEGATIONS.has(normal)),
  );
}

/** Returns the tokens from the start of the clause to `index`, exclusive. */
export function getClauseBefore(tokens: Token[], index: number): Token[] {
  const earlierTokens = tokens.slice(0, index);
  const separatorIndex = earlierTokens.findLastIndex(({ normal }) => CLAUSE_SEPARATORS.has(normal));
  return earlierTokens.slice(separatorIndex + 1);
}

function matchCues(
  tokens: Token[],
  cues: string[],
  isWord: (token: Token | undefined, word: string) => boolean,
): CueMatch[] {
  const cueIndex = getCueIndex(cues);
  const matches: CueMatch[] = [];
  for (const [startIndex, { text, normal, lemma }] of tokens.entries()) {
    for (const firstWord of new Set([text, normal, lemma])) {
      for (const words of cueIndex.get(firstWord) ?? []) {
        if (words.every((word, offset) => isWord(tokens[startIndex + offset], word))) {
          matches.push({ startIndex, endIndex: startIndex + words.length });
        }
      }
    }
  }
  return matches;
}

function getCueIndex(cues: string[]): CueIndex {
  const cueIndex =
    cueIndexes.get(cues) ??
    new Map(
      groupItems(
        cues.map((cue) => cue.split(' ')),
        ([firstWord = '']) => firstWord,
      ),
    );
  cueIndexes.set(cues, cueIndex);
  return cueIndex;
}

/** `normal` is in American spelling, so a cue in British spelling matches `text`. */
function isExactWord(token: Token | undefined, word: string): boolean {
  return token?.normal === word || token?.text === word;
}
