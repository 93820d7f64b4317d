import { doSpansOverlap, getTermKey } from '@offcuff/domain';

import {
  createPatternIndex,
  findMatchesBySentence,
  type PatternIndex,
  type TermMatch,
  type TermPattern,
} from './find-matches';
import { getLooseKey, listKeyReadings } from './lookup-keys';
import { readPhrases, type Phrase } from './phrase-entries';
import { compilePhrasePattern, compileTermPattern, listPatternWords } from './phrase-pattern';

export type { Phrase, TermMatch };

export class PhraseLexicon {
  private readonly phrasesByKey = new Map<string, Phrase>();
  private readonly phrasesByLooseKey = new Map<string, Phrase>();
  private readonly patternsByPhrase: ReadonlyMap<Phrase, TermPattern[]>;
  private readonly patternIndex: PatternIndex;

  constructor(readonly phrases: readonly Phrase[]) {
    phrases.forEach((phrase) => this.indexPhrase(phrase));
    this.patternsByPhrase = new Map(phrases.map((phrase) => [phrase, compilePatterns(phrase)]));
    this.patternIndex = createPatternIndex(
      [...this.patternsByPhrase.values()]
        .flat()
        .filter(({ pattern }) => listPatternWords(pattern).length > 1),
    );
  }

  /** Returns the entry for `term` as people type it: `To push back`, `kept me in the loop`. */
  lookUpPhrase(term: string): Phrase | undefined {
    const key = getTermKey(term);
    return (
      findByKey(this.phrasesByKey, key) ??
      (/[ -]/.test(key) ? findByKey(this.phrasesByLooseKey, getLooseKey(key)) : undefined)
    );
  }

  /** Returns the multi-word phrases in `text`, in text order. Of two that overlap, the longer. */
  findPhrases(text: string): TermMatch[] {
    return findMatchesBySentence(text, this.patternIndex).flatMap(removeOverlaps);
  }

  /** Returns every use of `terms` in `text`, inflected or split. `term` is echoed as given. */
  findTermUsages(text: string, terms: readonly string[]): TermMatch[] {
    const patternIndex = createPatternIndex(terms.flatMap((term) => this.getTermPatterns(term)));
    return findMatchesBySentence(text, patternIndex).flatMap(removeRepeatedMatches);
  }

  private getTermPatterns(term: string): TermPattern[] {
    const phrase = this.lookUpPhrase(term);
    const patterns = (phrase && this.patternsByPhrase.get(phrase)) ?? [
      { pattern: compileTermPattern(getTermKey(term)), literalCues: [] },
    ];
    return patterns.map((termPattern) => ({ ...termPattern, term }));
  }

  private indexPhrase(phrase: Phrase): void {
    for (const term of [phrase.term, ...phrase.variants]) {
      this.phrasesByKey.set(getTermKey(term), phrase);

      // A one-word key would turn `the point` or `make it` into a match for unrelated input.
      const looseKey = getLooseKey(term);
      const isPreferred = !this.phrasesByLooseKey.has(looseKey) || phrase.partOfSpeech === 'verb';
      if (looseKey.includes(' ') && isPreferred) {
        this.phrasesByLooseKey.set(looseKey, phrase);
      }
    }
  }
}

/** Reads and compiles `content/phrases/`. Call it once per thread and keep the result. */
export function loadPhraseLexicon(): PhraseLexicon {
  return new PhraseLexicon(readPhrases());
}

function compilePatterns(phrase: Phrase): TermPattern[] {
  return [phrase.term, ...phrase.variants].map((term) => ({
    term: phrase.term,
    pattern: compilePhrasePattern(term, phrase),
    literalCues: phrase.literalUse?.cues ?? [],
  }));
}

function findByKey(phrasesByKey: ReadonlyMap<string, Phrase>, key: string): Phrase | undefined {
  return listKeyReadings(key)
    .map((reading) => phrasesByKey.get(reading))
    .find((phrase) => phrase !== undefined);
}

function removeOverlaps(matches: TermMatch[]): TermMatch[] {
  return keepLongestMatches(matches, doMatchesOverlap);
}

/** A phrase and one of its variants can match the same words. */
function removeRepeatedMatches(matches: TermMatch[]): TermMatch[] {
  return keepLongestMatches(
    matches,
    (first, second) => first.term === second.term && doMatchesOverlap(first, second),
  );
}

function keepLongestMatches(
  matches: TermMatch[],
  areInConflict: (first: TermMatch, second: TermMatch) => boolean,
): TermMatch[] {
  const keptMatches: TermMatch[] = [];
  for (const match of matches.toSorted((a, b) => getMatchLength(b) - getMatchLength(a))) {
    if (!keptMatches.some((keptMatch) => areInConflict(keptMatch, match))) {
      keptMatches.push(match);
    }
  }
  return matches.filter((match) => keptMatches.includes(match));
}

function getMatchLength({ spans }: TermMatch): number {
  return spans.reduce((length, span) => length + span.end - span.start, 0);
}

function doMatchesOverlap(first: TermMatch, second: TermMatch): boolean {
  return first.spans.some((span) => second.spans.some((other) => doSpansOverlap(span, other)));
}
