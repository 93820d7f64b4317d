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
  private readonly patternIndex: PatternIndex;

  constructor(readonly phrases: readonly Phrase[]) {
    const wordings = phrases.flatMap(listWordings);
    wordings.forEach((wording) => this.indexPhrase(wording));
    this.patternIndex = createPatternIndex(
      wordings.map(createTermPattern).filter(({ pattern }) => listPatternWords(pattern).length > 1),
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
    const patternIndex = createPatternIndex(terms.map((term) => this.compileTerm(term)));
    return findMatchesBySentence(text, patternIndex).flat();
  }

  private compileTerm(term: string): TermPattern {
    const phrase = this.lookUpPhrase(term);
    return phrase
      ? { ...createTermPattern(phrase), term }
      : { term, pattern: compileTermPattern(getTermKey(term)), literalCues: [] };
  }

  private indexPhrase(phrase: Phrase): void {
    this.phrasesByKey.set(getTermKey(phrase.term), phrase);

    // A one-word key would turn `the point` or `make it` into a match for unrelated input.
    const looseKey = getLooseKey(phrase.term);
    const isPreferred = !this.phrasesByLooseKey.has(looseKey) || phrase.partOfSpeech === 'verb';
    if (looseKey.includes(' ') && isPreferred) {
      this.phrasesByLooseKey.set(looseKey, phrase);
    }
  }
}

/** Reads and compiles `content/phrases/`. Call it once per thread and keep the result. */
export function loadPhraseLexicon(): PhraseLexicon {
  return new PhraseLexicon(readPhrases());
}

/** `check in with` extends `check in` and keeps its other senses; a synonym has only the first. */
function listWordings(phrase: Phrase): Phrase[] {
  const variants = phrase.variants.map((term) => ({
    ...phrase,
    term,
    otherSenses: term.startsWith(phrase.term) ? phrase.otherSenses : [],
  }));
  return [phrase, ...variants];
}

function createTermPattern(phrase: Phrase): TermPattern {
  return {
    term: phrase.term,
    pattern: compilePhrasePattern(phrase),
    literalCues: phrase.literalUse?.cues ?? [],
  };
}

function findByKey(phrasesByKey: ReadonlyMap<string, Phrase>, key: string): Phrase | undefined {
  return listKeyReadings(key)
    .map((reading) => phrasesByKey.get(reading))
    .find((phrase) => phrase !== undefined);
}

function removeOverlaps(matches: TermMatch[]): TermMatch[] {
  const keptMatches: TermMatch[] = [];
  for (const match of matches.toSorted((a, b) => getMatchLength(b) - getMatchLength(a))) {
    if (!keptMatches.some((keptMatch) => doMatchesOverlap(keptMatch, match))) {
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
